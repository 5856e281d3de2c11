import type { Values } from "../answer";
import { withoutBlanks, type Remarks } from "../remarks";
import { allCells, pathOfCell, type Entry, type Sheet } from "./cells";

function valuesThatCount(entry: Entry): Values {
  const values: Values = {};
  for (const cell of entry.cells.values()) {
    const { key } = cell.field.def;
    if (cell.shownEntries > 0) {
      values[key] = cell.entries
        .slice(0, cell.shownEntries)
        .map(valuesThatCount);
    } else if (cell.answer !== undefined) {
      values[key] = cell.answer;
    } else if (cell.visible && cell.keepsResult) {
      // A draw that came out empty: see `calculate`.
      values[key] = "";
    }
  }
  return values;
}

/** What is submitted: nothing that is hidden or blank. */
export function whatCounts(sheet: Sheet): { values: Values; remarks: Remarks } {
  const remarks: Remarks = {};
  for (const cell of allCells(sheet)) {
    const remark = cell.visible && cell.remark && withoutBlanks(cell.remark);
    if (remark) remarks[pathOfCell(cell)] = remark;
  }
  return { values: valuesThatCount(sheet.root), remarks };
}

/** Every answer as it was entered, hidden and invalid ones too. */
export function valuesGiven(entry: Entry): Values {
  const values: Values = {};
  for (const { field, entries, given } of entry.cells.values()) {
    if (entries.length > 0) values[field.def.key] = entries.map(valuesGiven);
    else if (given !== undefined) values[field.def.key] = given;
  }
  return values;
}
