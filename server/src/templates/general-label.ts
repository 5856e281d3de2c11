import { fillPlaceholders } from "@fieldwork/core/form/placeholders";

/** A label that stands for all submissions has no one answer to put in for `${key}`. */
export function generalLabel(label: string): string {
  return fillPlaceholders(label, () => "…");
}
