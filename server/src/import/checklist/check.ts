import { CHECK_OPTIONS } from "@fieldwork/core/starters/starter";
import type { Unkeyed } from "./draft";
import { optionsFrom } from "./options";

/** A check with the sheet's own options, or else Pass / Fail / N/A. */
export function checkField(
  label: string,
  labels: string[] | undefined,
): Unkeyed {
  return {
    label,
    type: "choice",
    required: true,
    options: labels ? optionsFrom(labels) : CHECK_OPTIONS,
  };
}
