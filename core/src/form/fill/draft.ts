import type { FormContext } from "../../formula/context";
import type { Values } from "../answer";
import type { Form } from "../compile";
import { isRepeat } from "../field";
import type { Path } from "../path";
import type { Remarks } from "../remarks";
import {
  allCells,
  appendEntry,
  awaitDefaults,
  cellAt,
  entryLimits,
  pathOfCell,
  type Cell,
  type Sheet,
} from "../sheet/cells";
import { openSheet } from "../sheet/open-sheet";
import { valuesGiven } from "../sheet/save";
import { propagate } from "./propagate";

/** Typed text that could not be read as an answer, and why not. */
export type Unread = { text: string; message: string };

/** All that was entered, as plain JSON. A stored submission's answers are a draft too. */
export type Draft = {
  values: Values;
  remarks?: Remarks;
  unread?: Record<Path, Unread>;
};

export function holdUnread(cell: Cell, { text, message }: Unread): void {
  cell.given = undefined;
  cell.givenError = message;
  cell.unreadText = text;
}

export function draftOf(sheet: Sheet): Required<Draft> {
  const draft: Required<Draft> = {
    values: valuesGiven(sheet.root),
    remarks: {},
    unread: {},
  };
  for (const cell of allCells(sheet)) {
    if (cell.remark) draft.remarks[pathOfCell(cell)] = cell.remark;
    if (cell.unreadText !== undefined && cell.givenError) {
      draft.unread[pathOfCell(cell)] = {
        text: cell.unreadText,
        message: cell.givenError,
      };
    }
  }
  return draft;
}

export function sheetFromDraft(
  form: Form,
  { values, remarks = {}, unread = {} }: Draft,
  context: FormContext,
): Sheet {
  const { sheet } = openSheet(
    form,
    { kind: "draft", values, remarks },
    context,
  );
  for (const [path, typed] of Object.entries(unread)) {
    const cell = cellAt(sheet, path);
    if (cell) holdUnread(cell, typed);
  }
  propagate(sheet, []);
  return sheet;
}

/** A form opened for the first time: with its defaults, and each repeat's fewest entries. */
export function newSheet(form: Form, context: FormContext): Sheet {
  const { sheet } = openSheet(
    form,
    { kind: "draft", values: {}, remarks: {} },
    context,
  );
  // An entry's defaults may read the form's, so those go first.
  const inCountedEntries = sheet.awaitingDefault.splice(0);
  awaitDefaults(sheet, sheet.root);
  sheet.awaitingDefault = sheet.awaitingDefault.concat(inCountedEntries);

  const repeats = [...sheet.root.cells.values()].filter(
    ({ field }) => isRepeat(field.def) && !field.formulas.count,
  );
  for (const section of repeats) {
    const { min } = entryLimits(form, section.field.def);
    while (section.entries.length < min)
      awaitDefaults(sheet, appendEntry(section));
  }
  propagate(sheet, repeats);
  return sheet;
}
