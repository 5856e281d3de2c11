// What stands around a checklist's table: its title, instructions, and blanks
// such as “Inspector: ______” above it and a signature below.

import { rowText, type Cell, type Row } from "../workbook/sheet";
import type { Draft, Unkeyed } from "./draft";
import { optionsFrom, splitAtBoxes } from "./options";
import {
  asksForDate,
  asksForDetail,
  asksForSignature,
  isTotal,
} from "./vocabulary";
import { isAsked, oneOf, wordCount } from "./words";

const MAX_LABEL_WORDS = 7;
const BLANK = /[_…]{2,}[_…/\s:]*|\.{4,}/;
const INSTRUCTION =
  /^(notes?|instructions?|directions|important|warning|caution|key|legend|nb|nota|instrucciones|hinweis)\s*[:!–-]\s*[^\s_.]/i;
const TITLE_WORD =
  /check ?(list|sheet)|inspection$|audit$|form$|report$|log$|lista de/i;

const SIGNER =
  /\b(inspector|auditor|assessor|supervisor|operator|driver|manager)(['’]s)?\b/i;

const isSignOffWord = oneOf(
  "signature,signed,sign,date,name,print name,designation,job title,time,date of inspection,next inspection due,comments,remarks,notes,initials,firma,fecha,observaciones,unterschrift,datum",
  "additional comments,general comments,inspected by,checked by,completed by,prepared by,reviewed by,approved by,verified by",
);

function isSignOff(label: string): boolean {
  const rest = label.replace(SIGNER, "").trim();
  const isKnown = rest.split(/ and |&|\//i).every(isSignOffWord);
  return isKnown || (rest === "" && SIGNER.test(label));
}

/** The field for a blank with this label. */
export function typeOf(label: string): Unkeyed["type"] {
  if (asksForDate(label) || /^data$/i.test(label))
    return /signature/i.test(label) ? "signature" : "date";
  if (asksForSignature(label)) return "signature";
  return /^(\w+ )?(time|hora|heure|uhrzeit)$/i.test(label) ? "time" : "text";
}

function namesDetail(text: string): boolean {
  const isKnown =
    asksForDetail(text) || asksForDate(text) || asksForSignature(text);
  return (
    isKnown &&
    wordCount(text) <= MAX_LABEL_WORDS &&
    !/\d/.test(text) &&
    !TITLE_WORD.test(text)
  );
}

/** The blanks in one cell. Where blanks are `expected`, any short text is the label of one. */
function blanksIn(text: string, expected: boolean): Unkeyed[] {
  const { wording, labels } = splitAtBoxes(text);
  if (labels) {
    const options = optionsFrom(labels).map(({ value, label }) => ({
      value,
      label,
    }));
    return [
      { label: wording.replace(/(?<=.):$/, ""), type: "choice", options },
    ];
  }
  const isShort = wordCount(text) <= MAX_LABEL_WORDS;
  const isOpen =
    BLANK.test(text) || (isShort && (text.endsWith(":") || expected));
  // What follows the colon is the answer of whoever last used the sheet.
  const parts = isOpen
    ? text.split(BLANK)
    : text.split(":", 1).filter(namesDetail);
  return parts
    .map((part) => part.trim().replace(/\s*:$/, ""))
    .filter((label) => /\p{L}/u.test(label))
    .map((label) => ({ label, type: typeOf(label) }));
}

export function blanksOf({ cells }: Row, expected = false): Unkeyed[] {
  return cells.flatMap(({ text, column }, place) => {
    const before = cells[place - 1];
    const isAnswer =
      before?.text.endsWith(":") &&
      before.column + before.span === column &&
      !/:|__/.test(text);
    return isAnswer ? [] : blanksIn(text, expected && place === 0);
  });
}

export function isInstruction(row: Row): boolean {
  const text = rowText(row);
  const isLegend =
    text.split(/\S = \p{L}/u).length > 2 &&
    !isAsked(text) &&
    /^(key|legend|\S{1,3} =)/i.test(text);
  return INSTRUCTION.test(text) || isLegend;
}

export function isTotalRow({ cells }: Row): boolean {
  const [first] = cells;
  return first !== undefined && isTotal(first.text);
}

/** In `Driver | Holds a licence`, the first cell is the item's section. */
function namesSection({ cells: [first, ...rest] }: Row): boolean {
  const isItem = ({ text }: Cell): boolean =>
    /\p{L} \p{Ll}/u.test(text) && !isSignOff(text) && !BLANK.test(text);
  return /^\p{L}+$/u.test(first?.text ?? "") && rest.some(isItem);
}

/** A blank to fill in, an instruction or a total. */
export function isMarginRow(row: Row): boolean {
  const text = row.cells[0]?.text ?? "";
  const [label = ""] = text.split(/:|__/);
  const isBlank =
    label !== text &&
    label !== "" &&
    !splitAtBoxes(text).labels &&
    blanksOf(row).length > 0 &&
    /^[^:]*:?[\s_.]*$|__/.test(text);
  return (
    (isBlank && !isAsked(text) && !/^\d/.test(text)) ||
    (isSignOff(label) && !namesSection(row)) ||
    isInstruction(row) ||
    isTotalRow(row)
  );
}

/** A line of small print, such as a form's number or `Page 1 of 2`. */
export function isSmallPrint({ cells }: Row): boolean {
  return /^(# ?)?(```|page \d|form \S*\d|rev(ision|\.)? ?\d|version \d|©|copyright|\*\S|source:|generated|exported|printed on)/i.test(
    cells[0]?.text ?? "",
  );
}

/** In a sheet without a header, how many rows at the top are its title block. */
export function titleBlockLength(rows: Row[]): number {
  const [first, second] = rows;
  if (!first || !second) return 0;
  const text = rowText(first);
  const standsApart =
    second.number > first.number + 1 && rows[2]?.number === second.number + 1;
  const hasTitle =
    first.cells.length === 1 &&
    !isAsked(text) &&
    (TITLE_WORD.test(text) || standsApart || isMarginRow(second));
  const isBlanks = (row: Row): boolean =>
    isMarginRow(row)
      ? BLANK.test(rowText(row)) ||
        blanksOf(row).some(({ label }) => namesDetail(label))
      : row.cells.length > 1 &&
        row.cells.every(
          ({ text }) => wordCount(text) <= 2 && namesDetail(text),
        );
  const length = rows.findIndex(
    (row, place) =>
      !(place === 0 && hasTitle) && !isBlanks(row) && !isSmallPrint(row),
  );
  return Math.max(length, 0);
}

export function takeMarginRow(row: Row, blanks: Unkeyed[], draft: Draft): void {
  const text = row.cells.map((cell) => cell.text).join(" ");
  const isProse =
    blanks.length === 0 &&
    wordCount(text) > MAX_LABEL_WORDS &&
    !isSmallPrint(row);
  if (isTotalRow(row))
    draft.skip(row, "Scores are added up as the form is filled in.");
  else if (isInstruction(row) || isProse)
    draft.take(row, [{ label: text, type: "note" }]);
  else if (blanks.length > 0 && !isSmallPrint(row)) draft.take(row, blanks);
  else draft.skip(row, "It stands outside the table, and asks nothing.");
}

/** Such as `Inspector: Ana`, or `Project | Riverside`. */
function opensWithDetail({ cells }: Row): boolean {
  const [label = ""] = cells[0]?.text.split(":") ?? [];
  const isBesideAnswer = cells.length > 1 && wordCount(label) <= 2;
  return isSignOff(label) || (isBesideAnswer && namesDetail(label));
}

/** Takes the rows above the table, and gives the title if one of them is that. */
export function takeTitleBlock(rows: Row[], draft: Draft): string | undefined {
  const couldBeTitle = (row: Row): boolean =>
    !/:$|__/.test(row.cells[0]?.text ?? "") &&
    !isInstruction(row) &&
    !isSmallPrint(row);
  const candidates = rows.slice(0, 3).filter(couldBeTitle);
  const titleRow =
    candidates.find(
      ({ cells }) =>
        TITLE_WORD.test(cells[0]?.text ?? "") && !cells[0]?.text.endsWith("."),
    ) ?? candidates.find((row) => row === rows[0] && !opensWithDetail(row));

  // Between two blanks, a short text is a blank too.
  const withBlanks = rows
    .filter((row) => row !== titleRow && blanksOf(row).length > 0)
    .map(({ number }) => number);
  for (const row of rows) {
    const isAmongBlanks =
      row.number > Math.min(...withBlanks) &&
      row.number < Math.max(...withBlanks);
    if (row === titleRow) draft.take(row, []);
    else takeMarginRow(row, blanksOf(row, isAmongBlanks), draft);
  }
  return titleRow?.cells[0]?.text;
}
