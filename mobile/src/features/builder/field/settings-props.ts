import type { FieldDef, Option } from "@fieldwork/core/form/field";

export type SettingsProps = {
  field: FieldDef;
  /** The whole form, for what a condition or a formula can name. */
  fields: FieldDef[];
  /** Changes these properties, and leaves every other as it is. */
  set: (changes: Partial<Omit<FieldDef, "key" | "type">>) => void;
  changeOptions: (edit: (options: Option[]) => Option[]) => void;
};
