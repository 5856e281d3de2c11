import { formulaLiteral } from "@fieldwork/core/form/condition-rules";
import { isRepeat, type FieldDef } from "@fieldwork/core/form/field";
import { placeholderKeys } from "@fieldwork/core/form/placeholders";
import type { FormulaUse } from "@fieldwork/core/formula/inspect";
import { formulaProblem } from "@fieldwork/core/formula/parse";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../../ui/button";
import type { Choice } from "../../../../ui/choice-row";
import { PickerSheet } from "../../../../ui/picker-sheet";
import { Row } from "../../../../ui/row";
import { Text } from "../../../../ui/text";
import { useColors } from "../../../../ui/theme";
import { space } from "../../../../ui/tokens";
import { useAfterPause } from "../../../../ui/use-after-pause";
import { labelOf } from "../../edit/describe";
import { hasAnswer } from "../../edit/rules";
import { AS_CODE, WordingField } from "../wording-field";

const EXCERPT_CHARACTERS = 20;

type Props = {
  label: string;
  hint?: string;
  use: FormulaUse;
  field: FieldDef;
  fields: FieldDef[];
  value: string | undefined;
  onChange: (written: { formula: string } | undefined) => void;
};

export function FormulaField({
  label,
  hint,
  use,
  field,
  fields,
  value = "",
  onChange,
}: Props): ReactNode {
  const [selection, setSelection] = useState<{ start: number; end: number }>();
  const [offer, setOffer] = useState<{ title: string; choices: Choice[] }>();
  const { start, end } = selection ?? {
    start: value.length,
    end: value.length,
  };

  const checked = useAfterPause(value);
  const hasKey = (wanted: string): boolean =>
    fields.some(({ key }) => key === wanted);
  const problem = checked.trim()
    ? formulaProblem(checked, use, hasKey)
    : undefined;

  // An option is nearly always compared with the field that was named just before it.
  const lastNamed = placeholderKeys(value.slice(0, start)).at(-1);
  const { options = [] } = fields.find(({ key }) => key === lastNamed) ?? field;

  function offerFields(): void {
    const choices = fields
      .filter(
        (other) =>
          other.key !== field.key && (hasAnswer(other) || isRepeat(other)),
      )
      .map((other) => ({
        value: `\${${other.key}}`,
        label: labelOf(other),
        detail: other.key,
      }));
    setOffer({ title: "Insert a field", choices });
  }

  function offerOptions(): void {
    const choices = options.map((option) => ({
      value: formulaLiteral(option.value),
      label: labelOf(option),
    }));
    setOffer({ title: "Insert an option", choices });
  }

  function insert(text: string): void {
    setOffer(undefined);
    setSelection(
      selection && { start: start + text.length, end: start + text.length },
    );
    onChange({ formula: value.slice(0, start) + text + value.slice(end) });
  }

  return (
    <View style={styles.formula}>
      <WordingField
        {...AS_CODE}
        label={label}
        hint={hint}
        value={value}
        onChange={(formula) =>
          onChange(formula === undefined ? undefined : { formula })
        }
        onSelectionChange={(event) => setSelection(event.nativeEvent.selection)}
        error={problem && `At character ${problem.at + 1}: ${problem.message}`}
      />
      {problem && <Excerpt formula={checked} at={problem.at} />}
      <Row>
        <Button
          kind="plain"
          label="Insert a field"
          spokenLabel={`Insert a field in ${label}`}
          onPress={offerFields}
        />
        {options.length > 0 && (
          <Button
            kind="plain"
            label="Insert an option"
            spokenLabel={`Insert an option in ${label}`}
            onPress={offerOptions}
          />
        )}
      </Row>
      {offer && (
        <PickerSheet
          {...offer}
          kind="radio"
          chosen={[]}
          onPress={insert}
          onClose={() => setOffer(undefined)}
        />
      )}
    </View>
  );
}

/** The formula around its fault, with the character at fault marked. */
function Excerpt({ formula, at }: { formula: string; at: number }): ReactNode {
  const { band, onBand } = useColors().stop;
  return (
    <Text aria-hidden variant="detail" muted>
      {formula.slice(Math.max(at - EXCERPT_CHARACTERS, 0), at)}
      <Text variant="label" style={{ backgroundColor: band, color: onBand }}>
        {`\u00A0${formula[at] ?? "?"}\u00A0`}
      </Text>
      {formula.slice(at + 1, at + EXCERPT_CHARACTERS)}
    </Text>
  );
}

const styles = StyleSheet.create({ formula: { gap: space.xs } });
