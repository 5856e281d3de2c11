import type { ReactNode } from "react";
import { SelectField } from "../../../../ui/select-field";
import type { Column } from "../../edit/choice-filter";
import { quoted } from "../../edit/describe";
import { testWords } from "../../edit/rules";
import { AS_CODE, WordingField } from "../wording-field";

type Props = {
  column: Column;
  value: string | undefined;
  onChange: (value: string) => void;
};

/** Another question's option is picked, since its value is not the label that the designer sees. */
export function ColumnField({
  column: { name, source },
  value,
  onChange,
}: Props): ReactNode {
  if (!source)
    return (
      <WordingField
        {...AS_CODE}
        label={`Column ${name}`}
        value={value}
        onChange={(text = "") => onChange(text)}
      />
    );
  return (
    <SelectField
      label={`Offered when ${quoted(source)} ${testWords("is", source)}`}
      choices={source.options ?? []}
      placeholder={value || undefined}
      value={value}
      onChange={onChange}
    />
  );
}
