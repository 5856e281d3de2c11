import { answersText } from "../answer-text";
import { fillPlaceholders } from "../placeholders";
import { cellsSeenFrom, type Entry, type Sheet } from "./cells";

/** A label, hint or message with the answers seen from an entry in place of each `${key}`. */
export function fillIn(sheet: Sheet, entry: Entry, text: string): string {
  return fillPlaceholders(text, (key) => {
    const field = sheet.form.byKey.get(key);
    if (!field) return undefined;
    const answers = cellsSeenFrom(sheet, entry, field).map(
      (cell) => cell.answer,
    );
    return answersText(field.def, answers);
  });
}
