import type { TemplateRequest } from "../api/templates";
import type { FieldDef, Option } from "../form/field";
import { optionValueFromLabel } from "../form/keys";

export type Starter = TemplateRequest & { summary: string };

export const CHECK_OPTIONS: Option[] = [
  { value: "pass", label: "Pass", score: 1 },
  { value: "fail", label: "Fail", score: 0, finding: true },
  { value: "na", label: "N/A" },
];

/** A Pass / Fail / N/A question, which needs a note when it fails. */
export function check(
  key: string,
  label: string,
  more?: Partial<FieldDef>,
): FieldDef {
  return {
    key,
    label,
    type: "choice",
    options: CHECK_OPTIONS,
    required: true,
    on_finding: { note: true },
    ...more,
  };
}

/** For a fault that someone who was not there needs to see. */
export const WITH_PHOTO = { on_finding: { note: true, photo: true } };

export function section(
  key: string,
  label: string,
  more?: Partial<FieldDef>,
): FieldDef {
  return { key, label, type: "section", ...more };
}

/** A question that must be answered, unless `more` says otherwise. */
export function ask(
  type: FieldDef["type"],
  key: string,
  label: string,
  more?: Partial<FieldDef>,
): FieldDef {
  return { key, label, type, required: true, ...more };
}

export const OPTIONAL = { required: false };
export const COUNT = { min: 0, integer: true };
export const TODAY = { default: { formula: "today()" } };

/** Text that appears when a formula holds. */
export function warning(key: string, label: string, formula: string): FieldDef {
  return { key, label, type: "note", show_if: { formula } };
}

export function options(...labels: string[]): Option[] {
  return labels.map((label) => ({
    value: optionValueFromLabel(label, new Set()),
    label,
  }));
}

export function anyFails(...keys: string[]): string {
  return keys.map((key) => `\${${key}} = 'fail'`).join(" or ");
}
