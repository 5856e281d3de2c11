// A checklist with one item on each row.

import { cellAt, rowText, textAt, type Row } from "../workbook/sheet";
import type { List } from "./columns";
import type { Draft } from "./draft";
import { repeatsHeader } from "./header";
import { hintOf, readable, takeItem } from "./item";
import { blanksOf, isInstruction, isTotalRow, takeMarginRow } from "./margins";
import { findSections, type Line } from "./sections";
import { isWording, type Column } from "./table";
import { asksForComments, roleOf } from "./vocabulary";
import { isAsked, wordsOf } from "./words";

const NUMBER =
  /^\(?([A-Za-z]{0,4}[-.]?\d+([.,-]\d+)*[a-z]?|[A-Za-z]|[IVX]+)[.)]?$/;
const LEADING_NUMBER =
  /^(?:\(?(\d+(?:\.\d+)*|[A-Za-z]|[IVX]+)[.)]\s+|(\d+(?:\.\d+)+)\s+(?=\p{Lu}\p{L}))/u;
const BULLET = /^(?:[•·▪●☐□❏]\s*|[-–*]\s+|_{2,}\s*|\[ ?\]\s*)/;

function lineOf(row: Row, list: List): Line | undefined {
  const { items, sections } = list;
  const own = cellAt(row, items.number);
  const cell =
    own ??
    row.cells.find(
      ({ column, text }) => column < items.number && isWording(text),
    );
  if (!cell || !/[\p{L}\p{N}]/u.test(cell.text)) return undefined;

  const numberCell = row.cells.find(
    ({ column, text }) => column < cell.column && NUMBER.test(text),
  );
  const text = cell.text.replace(BULLET, "");
  const [prefix = "", marked, dotted] = LEADING_NUMBER.exec(text) ?? [];
  const others = row.cells.filter(
    (other) =>
      other !== cell &&
      other !== numberCell &&
      other.column !== sections?.number,
  );
  return {
    row,
    cell,
    wording: text.slice(prefix.length),
    number:
      NUMBER.exec(numberCell?.text ?? "")?.[1]?.replace(",", ".") ??
      marked ??
      dotted ??
      "",
    isAlone: others.length === 0,
    isOutdented: !own || list.table.captions.includes(row),
    hasAnswerPlace: others.some(
      (other) => other.column > cell.column && !isWording(other.text),
    ),
  };
}

/** A header such as `Housekeeping | Yes | No` names a section where the others say “Item”. */
function sectionInHeader(row: Row, { items }: List): string | undefined {
  const text = textAt(row, items.number);
  return isWording(text) && text !== items.heading
    ? text.replace(LEADING_NUMBER, "")
    : undefined;
}

function takeHeader(list: List, draft: Draft): void {
  const { table, items } = list;
  const namesSections = table.body.some(
    (row) => repeatsHeader(row, table.header) && sectionInHeader(row, list),
  );
  for (const row of table.header) {
    const text = textAt(row, items.number);
    if (
      namesSections &&
      text !== "" &&
      roleOf(text.split(" ", 1)[0] ?? "") !== "item" &&
      roleOf(text) !== "description"
    )
      draft.take(row, [
        { label: text.replace(LEADING_NUMBER, ""), type: "section" },
      ]);
    else draft.skip(row, "Column headings.");
  }
}

function columnNotes({ table, items, sections, hints }: List): string[] {
  const headings = (columns: Column[]): string =>
    [...new Set(columns.map(({ heading }) => `“${heading}”`))].join(", ");
  const ticks = table.columns.filter(({ role }) => role === "tick");
  const periods = table.columns.filter(({ role }) => role === "period");
  const unused = table.columns.filter(
    (column) =>
      column.heading !== "" &&
      ![items, sections, ...hints].includes(column) &&
      [undefined, "remark"].includes(column.role),
  );

  const notes: string[] = [];
  if (ticks.length > 0)
    notes.push(`The columns ${headings(ticks)} became each check's options.`);
  if (periods.length > 1)
    notes.push(
      `Fill the form in once for each of the columns from “${periods[0]?.heading}” to “${periods.at(-1)?.heading}”.`,
    );
  if (unused.length > 0)
    notes.push(
      `Columns left out: ${headings(unused)}. Any answer can take a note, photos and an action.`,
    );
  return notes;
}

/** Where every row names its section, the rows of each are brought together. */
function inSectionOrder({ table, sections }: List): Row[] {
  const bySection = new Map<string, Row[]>();
  for (const row of table.body) {
    const name = wordsOf(textAt(row, sections?.number));
    if (name === "") return table.body;
    const rows = bySection.get(name) ?? [];
    rows.push(row);
    bySection.set(name, rows);
  }
  return [...bySection.values()].flat();
}

export function takeList(list: List, draft: Draft): void {
  const { table } = list;
  const rows = inSectionOrder(list);
  const isAside = (row: Row): boolean =>
    repeatsHeader(row, table.header) ||
    isInstruction(row) ||
    isTotalRow(row) ||
    asksForComments(rowText(row));
  const lines = new Map(
    rows.filter((row) => !isAside(row)).map((row) => [row, lineOf(row, list)]),
  );
  const worded = [...lines.values()].filter((line) => line !== undefined);
  const sections = list.sections
    ? new Set(worded.filter(({ isOutdented }) => isOutdented))
    : findSections(worded, table.formatting);
  let sectionName = "";

  function takeLine(line: Line, next: Line | undefined): void {
    const { row, wording } = line;
    const named = textAt(row, list.sections?.number);
    const opensSection =
      named !== "" && wordsOf(named) !== wordsOf(sectionName);
    if (opensSection) sectionName = named;

    if (sections.has(line))
      return draft.take(row, [
        {
          label: wording.replace(/:$/, ""),
          type: "section",
          hint: hintOf(line, list),
        },
      ]);
    if (opensSection) draft.add({ label: readable(named), type: "section" });
    const leadsIn = wording.endsWith(":") && next?.number === "a";
    if (leadsIn || (line.isOutdented && !isAsked(wording)))
      draft.take(row, [{ label: wording, type: "note" }]);
    else takeItem(line, list, draft);
  }

  function takeAside(row: Row, next: Line | undefined): void {
    const label =
      next && !sections.has(next) ? sectionInHeader(row, list) : undefined;
    if (isTotalRow(row) || isInstruction(row)) takeMarginRow(row, [], draft);
    else if (asksForComments(rowText(row)))
      draft.take(row, blanksOf(row, true));
    else if (label) draft.take(row, [{ label, type: "section" }]);
    else draft.skip(row, "Column headings.");
  }

  takeHeader(list, draft);
  rows.forEach((row, place) => {
    const line = lines.get(row);
    const nextRow = rows[place + 1];
    const next = nextRow && lines.get(nextRow);
    if (line) takeLine(line, next);
    else if (lines.has(row))
      draft.skip(row, "It has no wording in the column of items.");
    else takeAside(row, next);
  });
  draft.notes.push(...columnNotes(list));
}
