import {
  conditionFromRules,
  type Rule,
  type Rules,
} from "@fieldwork/core/form/condition-rules";
import type { Condition, FieldDef } from "@fieldwork/core/form/field";
import { useState, type ReactNode } from "react";
import { Button } from "../../../../ui/button";
import type { Choice } from "../../../../ui/choice-row";
import { PickerSheet } from "../../../../ui/picker-sheet";
import { Segments } from "../../../../ui/segments";
import { Text } from "../../../../ui/text";
import { labelOf } from "../../edit/describe";
import {
  asFormula,
  hasAnswer,
  isComplete,
  ruleOn,
  tappableRules,
} from "../../edit/rules";
import { FormulaField } from "./formula-field";
import { RuleEditor } from "./rule-editor";

const MATCHES: Choice<Rules["match"]>[] = [
  { value: "all", label: "All of these" },
  { value: "any", label: "Any of these" },
];

type Props = {
  title: string;
  addLabel: string;
  use: "show_if" | "required";
  field: FieldDef;
  fields: FieldDef[];
  condition: Condition | undefined;
  onChange: (condition: Condition | undefined) => void;
};

export function ConditionEditor({
  title,
  addLabel,
  use,
  field,
  fields,
  condition,
  onChange,
}: Props): ReactNode {
  // Kept here, since a rule that still lacks its value is not part of the condition.
  // Undefined while the condition is edited as a formula.
  const [tapped, setTapped] = useState(() => tappableRules(condition));
  const [choosing, setChoosing] = useState(false);

  if (!tapped) {
    const tappable = tappableRules(condition);
    return (
      <>
        <FormulaField
          label={title}
          hint="Such as ${depth} > 1.2 and ${soil} = 'clay'."
          use={use}
          field={field}
          fields={fields}
          value={condition && asFormula(condition, fields).formula}
          onChange={onChange}
        />
        {tappable && (
          <Button
            kind="plain"
            label="Build it by tapping"
            onPress={() => setTapped(tappable)}
          />
        )}
      </>
    );
  }

  const { match, rules } = tapped;

  function change(next: Rules): void {
    setTapped(next);
    onChange(
      conditionFromRules(
        { ...next, rules: next.rules.filter(isComplete) },
        fields,
      ),
    );
  }

  function replace(index: number, ...replacements: Rule[]): void {
    change({ match, rules: rules.toSpliced(index, 1, ...replacements) });
  }

  function addRuleOn(key: string): void {
    setChoosing(false);
    const source = fields.find((other) => other.key === key);
    if (source) change({ match, rules: [...rules, ruleOn(source)] });
  }

  return (
    <>
      {rules.length > 0 && <Text variant="strong">{title}</Text>}
      {rules.length > 1 && (
        <Segments
          label={title}
          choices={MATCHES}
          value={match}
          onChange={(next) => change({ match: next, rules })}
        />
      )}
      {rules.map((rule, index) => (
        <RuleEditor
          // With the count, so that no typed text passes to the next rule when one is removed.
          key={`${index} of ${rules.length}`}
          rule={rule}
          source={fields.find(({ key }) => key === rule.key)}
          onChange={(changed) => replace(index, changed)}
          onRemove={() => replace(index)}
        />
      ))}
      <Button
        kind="secondary"
        icon="source-branch"
        label={rules.length > 0 ? "Add another condition" : addLabel}
        onPress={() => setChoosing(true)}
      />
      <Button
        kind="plain"
        label="Write a formula"
        spokenLabel={`${title}: write a formula`}
        onPress={() => setTapped(undefined)}
      />
      {choosing && (
        <PickerSheet
          title="Which answer decides?"
          kind="radio"
          choices={fields
            .filter((other) => other.key !== field.key && hasAnswer(other))
            .map((other) => ({ value: other.key, label: labelOf(other) }))}
          chosen={[]}
          onPress={addRuleOn}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
