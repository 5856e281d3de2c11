import type { ReactNode } from "react";
import { SelectField } from "../../ui/select-field";
import { useFilterChoices } from "../submissions/filter/use-filter-choices";

type Props = {
  value: string | undefined;
  onChange: (templateId: string) => void;
};

/** Chooses a template that has been published. */
export function FormField({ value, onChange }: Props): ReactNode {
  const choices = useFilterChoices().template_id;
  return (
    <SelectField
      label="Form"
      placeholder={
        choices.length > 0 ? "Choose a form" : "Publish a form first"
      }
      choices={choices}
      value={value}
      onChange={onChange}
    />
  );
}
