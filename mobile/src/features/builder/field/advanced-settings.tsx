import {
  hasOptions,
  isQuestion,
  type FieldDef,
  type FieldType,
} from "@fieldwork/core/form/field";
import { patternOf } from "@fieldwork/core/formula/pattern";
import { useState, type ReactNode } from "react";
import { Button } from "../../../ui/button";
import { Heading, Panel } from "../../../ui/panel";
import { useAfterPause } from "../../../ui/use-after-pause";
import { asFormula } from "../edit/rules";
import { ConditionEditor } from "./logic/condition-editor";
import { FormulaField } from "./logic/formula-field";
import { FilterSetting } from "./options/filter-setting";
import type { SettingsProps } from "./settings-props";
import { AS_CODE, WordingField } from "./wording-field";

/** Only these types have an answer that a formula can give. */
const DEFAULT_EXAMPLES: Partial<Record<FieldType, string>> = {
  text: "Such as 'North gate', with the quotes.",
  number: "Such as 0.",
  date: "Such as today().",
  time: "Such as '08:00' or now().",
  yesno: "true() for Yes, false() for No.",
  choice: "Insert one of its options.",
  multichoice: "Insert one of its options.",
};

function usesAny({
  regex,
  constraint,
  choice_filter,
  required,
  repeat,
  ...field
}: FieldDef): boolean {
  return (
    [
      regex,
      constraint,
      choice_filter,
      field.default,
      field.required_message,
      repeat?.count,
    ].some(Boolean) || typeof required === "object"
  );
}

/** Folded away until it is asked for or in use, so that a simple form never meets it. */
export function AdvancedSettings({
  children,
  ...props
}: SettingsProps & { children: ReactNode }): ReactNode {
  const { field, fields, set } = props;
  const [open, setOpen] = useState(usesAny(field));
  if (!open)
    return (
      <Button
        kind="plain"
        icon="chevron-down"
        label="Advanced"
        onPress={() => setOpen(true)}
      />
    );

  const scope = { field, fields };
  return (
    <>
      <Heading>Advanced</Heading>
      <Panel>
        {children}
        {field.required && (
          <WordingField
            label="Message when it is left unanswered"
            value={field.required_message}
            onChange={(required_message) => set({ required_message })}
          />
        )}
        {field.type === "text" && <PatternSetting {...props} />}
        {(DEFAULT_EXAMPLES[field.type] ?? field.default) && (
          <FormulaField
            {...scope}
            label="Default answer"
            hint={DEFAULT_EXAMPLES[field.type]}
            use="default"
            value={field.default?.formula}
            onChange={(written) => set({ default: written })}
          />
        )}
        {hasOptions(field) && <FilterSetting {...props} />}
        {field.repeat && (
          <FormulaField
            {...scope}
            label="Number of entries"
            hint="Such as ${people}. Entries are then not added by hand."
            use="count"
            value={field.repeat.count?.formula}
            onChange={(count) => set({ repeat: { ...field.repeat, count } })}
          />
        )}
      </Panel>
      {(isQuestion(field) || field.constraint) && (
        <ConstraintSetting {...props} />
      )}
      {isQuestion(field) && field.required !== true && (
        <Panel>
          <ConditionEditor
            {...scope}
            title="Required only if"
            addLabel="Require it only sometimes"
            use="required"
            condition={field.required || undefined}
            onChange={(condition) =>
              set({ required: condition && asFormula(condition, fields) })
            }
          />
        </Panel>
      )}
    </>
  );
}

function PatternSetting({ field, set }: SettingsProps): ReactNode {
  const source = useAfterPause(field.regex);
  const pattern = source ? patternOf(source) : undefined;
  return (
    <WordingField
      {...AS_CODE}
      label="Pattern"
      hint="A regular expression for the whole answer, such as [A-Z]{2}-[0-9]{4}."
      value={field.regex}
      onChange={(regex) => set({ regex })}
      error={pattern?.ok === false ? pattern.message : undefined}
    />
  );
}

function ConstraintSetting({ field, fields, set }: SettingsProps): ReactNode {
  const { formula = "", message } = field.constraint ?? {};

  function change(constraint: NonNullable<FieldDef["constraint"]>): void {
    set({
      constraint:
        constraint.formula || constraint.message ? constraint : undefined,
    });
  }

  return (
    <Panel>
      <FormulaField
        label="Accept the answer only if"
        hint="A dot stands for this answer, as in . <= today()."
        use="constraint"
        field={field}
        fields={fields}
        value={formula}
        onChange={(written) =>
          change({ formula: written?.formula ?? "", message })
        }
      />
      {field.constraint && (
        <WordingField
          label="Message when it is refused"
          value={message}
          onChange={(text) => change({ formula, message: text })}
        />
      )}
    </Panel>
  );
}
