import { MAX_FIELDS } from "@fieldwork/core/limits";
import { Refused } from "./refusal";
import type { Sheet } from "./workbook/sheet";

/** Leaves room for the rows that become no field, such as the end of a group. */
export const MAX_QUESTION_ROWS = 5 * MAX_FIELDS;

/** Refuses a sheet of questions that is plainly too long, before any work is spent on it. */
export function checkRowCount({ name, rows }: Sheet): void {
  if (rows.length <= MAX_QUESTION_ROWS) return;
  throw new Refused(
    "too_large",
    `The sheet “${name}” has ${rows.length} rows, and a form can have at most ${MAX_FIELDS} fields.`,
  );
}
