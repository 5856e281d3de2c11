import { hasOptions } from "@fieldwork/core/form/field";
import type { ReactNode } from "react";
import { SelectField } from "../../../../ui/select-field";
import { filterBy } from "../../edit/choice-filter";
import { labelOf } from "../../edit/describe";
import { FormulaField } from "../logic/formula-field";
import type { SettingsProps } from "../settings-props";

export function FilterSetting({
  field,
  fields,
  set,
}: SettingsProps): ReactNode {
  const formula = field.choice_filter?.formula;
  const choices = fields
    .filter((other) => other !== field && hasOptions(other))
    .map((other) => ({
      value: filterBy(other).formula,
      label: labelOf(other),
    }));
  const canBeTapped = formula
    ? choices.some(({ value }) => value === formula)
    : choices.length > 0;

  return (
    <>
      {canBeTapped && (
        <SelectField
          label="Options depend on"
          hint="Then tap each option to say which answer it belongs to."
          placeholder="Choose a question"
          choices={choices}
          value={formula}
          onChange={(chosen) => set({ choice_filter: { formula: chosen } })}
        />
      )}
      <FormulaField
        label="Offer an option only if"
        hint="Such as size > ${load}. Each option then asks for its size."
        use="choice_filter"
        field={field}
        fields={fields}
        value={formula}
        onChange={(choice_filter) => set({ choice_filter })}
      />
    </>
  );
}
