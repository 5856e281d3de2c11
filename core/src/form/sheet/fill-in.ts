import { spend, type Budget } from "../../formula/scope";
import { fillAnswers } from "../answer-text";
import { cellsSeenFrom, type Entry, type Sheet } from "./cells";

/**
 * A label, hint or message with the answers seen from an entry in place of each
 * `${key}`. Given a budget, it may throw `FormulaLimit`.
 */
export function fillIn(
  sheet: Sheet,
  entry: Entry,
  text: string,
  budget?: Budget,
): string {
  return fillAnswers(text, (key) => {
    const field = sheet.form.byKey.get(key);
    const cells = field ? cellsSeenFrom(sheet, entry, field) : [];
    if (budget) spend(budget, 1 + cells.length);
    return (
      field && { def: field.def, answers: cells.map((cell) => cell.answer) }
    );
  });
}
