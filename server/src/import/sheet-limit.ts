import { MAX_FIELDS } from "@fieldwork/core/limits";
import { Refused } from "./refusal";
import type { Sheet } from "./workbook/sheet";

/** Leaves room for the rows that become no field, such as the end of a group. */
export const MAX_QUESTION_ROWS = 5 * MAX_FIELDS;

const MAX_COLUMNS = 500;

/** As in Excel. */
const MAX_CELL_CHARACTERS = 32_767;

/** Refuses a sheet of questions that is plainly too large, before any work is spent on it. */
export function checkSheetSize({ name, rows }: Sheet): void {
  const wide = rows.find(({ cells }) => cells.length > MAX_COLUMNS);
  if (wide)
    throw new Refused(
      "too_large",
      `Row ${wide.number} has more than the limit of ${MAX_COLUMNS} columns.`,
    );
  const long = rows.find(({ cells }) =>
    cells.some(({ text }) => text.length > MAX_CELL_CHARACTERS),
  );
  if (long)
    throw new Refused(
      "too_large",
      `Row ${long.number} has a cell of more than ${MAX_CELL_CHARACTERS} characters.`,
    );
  if (rows.length <= MAX_QUESTION_ROWS) return;
  throw new Refused(
    "too_large",
    `The sheet “${name}” has ${rows.length} rows, and a form can have at most ${MAX_FIELDS} fields.`,
  );
}
