import { answerError } from "@fieldwork/core/form/answer-schema";
import type { Rule } from "@fieldwork/core/form/condition-rules";
import type { FieldDef } from "@fieldwork/core/form/field";
import { optionOf } from "@fieldwork/core/form/options";
import { spelledBoolean } from "@fieldwork/core/formula/operators";
import type { Scalar } from "@fieldwork/core/formula/value";
import type { ReactNode } from "react";
import { View } from "react-native";
import { DateField } from "../../../../ui/date-field";
import { FieldError } from "../../../../ui/field-frame";
import { IconButton } from "../../../../ui/icon-button";
import { Segments } from "../../../../ui/segments";
import { SelectField } from "../../../../ui/select-field";
import { Text } from "../../../../ui/text";
import { themedStyles } from "../../../../ui/theme";
import { border, space } from "../../../../ui/tokens";
import { useAskBeforeLeaving } from "../../../../ui/unsaved";
import { labelOf } from "../../edit/describe";
import { isComplete, ruleOn, testsFor, testWords } from "../../edit/rules";
import { NumberSetting } from "../number-setting";
import { WordingField } from "../wording-field";

const YES_OR_NO = [
  { value: true, label: "Yes" },
  { value: false, label: "No" },
];

type Props = {
  rule: Rule;
  /** The field that the rule tests, unless that was deleted. */
  source: FieldDef | undefined;
  onChange: (rule: Rule) => void;
  onRemove: () => void;
};

export function RuleEditor({
  rule,
  source,
  onChange,
  onRemove,
}: Props): ReactNode {
  const styles = useStyles();
  const name = source ? labelOf(source) : "A deleted question";
  const value = "value" in rule ? rule.value : undefined;
  useAskBeforeLeaving(!isComplete(rule));

  return (
    <View style={styles.rule}>
      <View style={styles.top}>
        <Text
          variant="strong"
          tone="info"
          numberOfLines={3}
          style={styles.name}
        >
          {name}
        </Text>
        <IconButton
          icon="close"
          label={`Remove the condition on ${name}`}
          onPress={onRemove}
        />
      </View>
      {source ? (
        <SelectField
          label="Its answer"
          choices={testsFor(source).map((test) => ({
            value: test,
            label: testWords(test, source),
          }))}
          placeholder={testWords(rule.test, source)}
          value={rule.test}
          onChange={(test) => onChange(ruleOn(source, test, value))}
        />
      ) : (
        <FieldError message="Remove this condition before publishing." />
      )}
      {source && value !== undefined && (
        <RuleValue
          source={source}
          value={value}
          onChange={(next = "") => onChange(ruleOn(source, rule.test, next))}
        />
      )}
    </View>
  );
}

type ValueProps = {
  source: FieldDef;
  value: Scalar;
  onChange: (value: Scalar | undefined) => void;
};

function RuleValue({ source, value, onChange }: ValueProps): ReactNode {
  const { type, options = [] } = source;
  const text = String(value);
  const label = "Value";
  if (type === "yesno")
    return (
      <Segments
        label={label}
        choices={YES_OR_NO}
        value={spelledBoolean(value)}
        onChange={onChange}
      />
    );
  // A typed formula may compare these with anything at all.
  const fitsPicker = text === "" || !answerError(source, value);
  if ((type === "date" || type === "time") && fitsPicker)
    return (
      <DateField
        label={label}
        mode={type}
        value={text || undefined}
        onChange={onChange}
      />
    );
  if (type === "choice" || type === "multichoice") {
    const error = optionOf(source, text)
      ? undefined
      : "Choose one of the options.";
    return (
      <SelectField
        label={label}
        choices={options}
        value={text}
        onChange={onChange}
        error={error}
      />
    );
  }
  if (type === "text" || Number.isNaN(Number(text)))
    return <WordingField label={label} value={text} onChange={onChange} />;
  return (
    <NumberSetting
      label={label}
      value={text === "" ? undefined : Number(text)}
      onChange={onChange}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  rule: {
    gap: space.s,
    paddingLeft: space.m,
    borderLeftColor: colors.info.band,
    borderLeftWidth: border.thick,
  },
  top: { flexDirection: "row", alignItems: "center" },
  name: { flex: 1 },
}));
