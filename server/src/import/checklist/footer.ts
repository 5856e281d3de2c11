// What stands under a checklist's table: a table for corrective actions,
// a declaration, and the sign-off.

import { rowText, type Row } from "../workbook/sheet";
import type { Draft } from "./draft";
import {
  blanksOf,
  isMarginRow,
  isSmallPrint,
  isTotalRow,
  takeMarginRow,
} from "./margins";
import { roleOf } from "./vocabulary";
import { mentions, shareOf } from "./words";

const MAX_FOOTER_ROWS = 12;
const DECLARATION = /^(I|we) (hereby )?(confirm|certify|declare)\b/i;
const HANDING_IN =
  /^(please )?((return|send|submit|keep|file) )?(this|(the )?completed) (form|checklist|sheet)/i;

const speaksOfActions = mentions(
  "action,corrective,accion,acao,azione,maßnahme,maßnahmen",
);

function isClosingRemark(row: Row): boolean {
  const text = rowText(row);
  return (
    row.cells.length === 1 && (DECLARATION.test(text) || HANDING_IN.test(text))
  );
}

function isFooter(row: Row): boolean {
  return isMarginRow(row) || isSmallPrint(row) || isClosingRemark(row);
}

/** Such as `Hazard | Action | Who | When`. */
function headsActions({ cells }: Row): boolean {
  const headings = cells
    .map(({ text }) => text)
    .filter((text) => roleOf(text) !== "number");
  const isFollowUp = (text: string): boolean =>
    speaksOfActions(text) || roleOf(text) === "remark";
  return (
    headings.length >= 3 &&
    headings.some(speaksOfActions) &&
    shareOf(headings, isFollowUp) > 0.5 &&
    // A grid may end in such columns too, but has its checks before them.
    headings.findIndex(isFollowUp) <= 2
  );
}

/** The rows of a table for corrective actions, if the sheet ends in one. */
export function actionTable(rows: Row[]): Row[] {
  const place = rows.findLastIndex(headsActions);
  const header = rows[place];
  const above = rows[place - 1];
  if (!header || !above) return [];
  const { body } = splitFooter(rows.slice(place + 1));
  const filled = body.filter((row) => /\p{L}/u.test(rowText(row)));
  const isCaption = above.cells.length === 1 && speaksOfActions(rowText(above));
  // The checklist itself may have such headings, and is then the longer part.
  if (isCaption && filled.length < place - 1) return [above, header, ...body];
  return filled.length === 0 ? [header, ...body] : [];
}

/** Parts the rows under the header into the table's own, and the sign-off below it. */
export function splitFooter(rows: Row[]): { body: Row[]; footer: Row[] } {
  const start = rows.findLastIndex((row) => !isFooter(row)) + 1;
  // So many blanks are the form itself.
  const end = rows.length - start > MAX_FOOTER_ROWS ? rows.length : start;
  return { body: rows.slice(0, end), footer: rows.slice(end) };
}

export function takeFooter(rows: Row[], draft: Draft): void {
  const asks = rows.some((row) => !isTotalRow(row) && !isSmallPrint(row));
  if (asks && draft.fields.some(({ type }) => type === "section"))
    draft.add({ label: "Sign-off", type: "section" });
  for (const row of rows) {
    if (isClosingRemark(row) && !isMarginRow(row))
      draft.take(row, [{ label: rowText(row), type: "note" }]);
    else takeMarginRow(row, blanksOf(row, true), draft);
  }
}
