import type { ReactNode } from "react";
import { sortedByName } from "../../../store/sorted-by-name";
import { SelectField } from "../../../ui/select-field";
import { fieldsText } from "./field-choice";
import { BLANK_LAYOUT, type LayoutProps } from "./layout-fields";
import { useLayouts } from "./use-layouts";

/** Offers the layouts that an admin saved for this form, if there are any. */
export function SavedLayoutField({
  templateId,
  layout,
  onChange,
}: LayoutProps): ReactNode {
  const { data = [] } = useLayouts();
  const saved = data.filter(({ template_id }) => template_id === templateId);
  if (saved.length === 0) return null;

  const layouts = [BLANK_LAYOUT, ...sortedByName(saved, ({ title }) => title)];
  return (
    <SelectField
      label="Saved layout"
      placeholder="Adjusted for this report"
      choices={layouts.map(({ title, fields }, place) => ({
        value: place,
        label: title || "None",
        detail: fieldsText(fields),
      }))}
      value={layouts.indexOf(layout)}
      onChange={(place) => onChange(layouts[place] ?? BLANK_LAYOUT)}
    />
  );
}
