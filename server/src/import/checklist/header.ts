import {
  cellAt,
  textAt,
  type Cell,
  type Formatting,
  type Row,
} from "../workbook/sheet";
import {
  isAnswerWord,
  isBlankOrMark,
  isOptionLabel,
  isOptionList,
  labelsIn,
} from "./options";
import { identifies, isPeriod, listsOptions, roleOf } from "./vocabulary";
import { isAsked, shareOf, wordCount, wordsOf } from "./words";

const ROWS_SEARCHED = 40;
const NEARLY_BEST = 0.6;
const MAX_SHORT_WORDS = 4;

function isShort({ text }: Cell): boolean {
  return wordCount(text) <= MAX_SHORT_WORDS;
}

function isItemHeading(text: string): boolean {
  return ["item", "description"].includes(roleOf(text) ?? "");
}

function isKnown({ text }: Cell): boolean {
  return (
    roleOf(text) !== undefined ||
    listsOptions(text) ||
    isOptionLabel(text) ||
    labelsIn(text) !== undefined
  );
}

/** Such as `Date:` or `Site ______`, which belong to a title block. */
function isBlankToFill({ text }: Cell): boolean {
  return /:|__/.test(text.replace(/\([^()]*\)/g, ""));
}

/** Whether two cells of a column are alike in the way of rows, not of a heading and its row. */
function areAlike({ text }: Cell, other: Cell | undefined): boolean {
  const isAnswer = (word: string): boolean =>
    /\p{L}/u.test(word) && (isAnswerWord(word) || isOptionList(word));
  return (
    other !== undefined &&
    (other.text === text || (isAnswer(text) && isAnswer(other.text)))
  );
}

/** The cells that could head a column: not blanks to fill, an item's number, or what the `others` say too. */
function headingsIn(row: Row, others: Row[]): Cell[] {
  return row.cells.filter((cell, place) => {
    const alike = shareOf(others, (other) =>
      areAlike(cell, cellAt(other, cell.column)),
    );
    const isNumbering =
      place === 0 &&
      /^[\d.]+$/.test(cell.text) &&
      others.some((other) => cellAt(other, cell.column));
    return !isBlankToFill(cell) && !isNumbering && alike < 0.5;
  });
}

/** How sure it is that a row is the header. 0 if it is not. */
function scoreOf(row: Row, below: Row[]): number {
  const headings = headingsIn(row, below);
  const known = headings.filter(isKnown);
  const answerWords = known.filter(({ text }) => isOptionLabel(text));
  // One answer beside an item is a filled-in row, not a pair of tick columns.
  const isFilledIn =
    answerWords.length === 1 &&
    known.length === 2 &&
    roleOf(row.cells[0]?.text ?? "") !== "number" &&
    !row.cells.every(({ text }) => wordCount(text) === 1);
  const namesContent = known.some(({ text }) => roleOf(text) !== "remark");
  const namesItems = known.some(({ text }) => isItemHeading(text));
  const different = new Set(known.map(({ text }) => text)).size;
  if (different >= 2 && namesContent && !isFilledIn)
    return namesItems ? different + 2 : different;

  const [first] = headings;
  const isGrid =
    headings.length >= 4 &&
    first !== undefined &&
    headings
      .slice(0, 2)
      .some(
        (cell) =>
          isShort(cell) && identifies(cell.text) && !/\d/.test(cell.text),
      );
  return isGrid ? 2 : 0;
}

/** In a language that we do not know: a row of headings over columns that are left blank, or a bold row. */
function looksLikeHeader(
  row: Row,
  below: Row[],
  formatting: Formatting,
): boolean {
  const headings = headingsIn(row, below);
  if (
    headings.length < 2 ||
    headings.length < row.cells.length ||
    !row.cells.slice(0, 2).every(isShort)
  )
    return false;
  const blank = headings.filter(
    ({ column }) =>
      shareOf(below, (other) => !isBlankOrMark(textAt(other, column))) < 0.2,
  );
  return (
    blank.length >= 2 ||
    row.cells.every(({ column }) => formatting.isBold(row.number, column))
  );
}

/** A row of short cells that opens with a word such as “Item”. */
function opensWithItemHeading({ cells }: Row): boolean {
  const [cell] = cells;
  if (!cell || !cells.every(isShort) || cells.some(({ text }) => isAsked(text)))
    return false;
  const name = wordsOf(cell.text).replace(
    /^(checklist|inspection|check|audit) (?=item|question|point)/,
    "",
  );
  return wordCount(name) === 1 && isItemHeading(name);
}

/** Whether `lower` divides headings of `upper` into ticks, days or checks. */
function subdivides(upper: Row, lower: Row): boolean {
  if (upper.cells.some(isBlankToFill) || lower.cells.length < 2) return false;
  const [first] = lower.cells;
  const startsFurtherRight =
    first !== undefined &&
    upper.cells.some(({ column }) => column < first.column);
  if (!startsFurtherRight || upper.cells.length < 2) return false;
  const parts = lower.cells.filter(
    ({ text }) => isOptionLabel(text) || isPeriod(text),
  );
  const isUnderMerge = upper.cells.some(
    ({ column, span }) => span > 1 && column === first.column,
  );
  const isMostlyParts =
    parts.length >= lower.cells.length / 2 && parts.includes(first);
  return isMostlyParts || (isUnderMerge && lower.cells.every(isShort));
}

function mainRow(rows: Row[], formatting: Formatting): Row | undefined {
  const top = rows.slice(0, ROWS_SEARCHED);
  // The last row has nothing below it, so it is held against the last full one above.
  const below = (place: number): Row[] =>
    place === rows.length - 1
      ? top
          .filter((row) => row !== rows[place] && row.cells.length > 1)
          .slice(-1)
      : rows.slice(place + 1, place + 1 + ROWS_SEARCHED);
  const scores = top.map((row, place) => scoreOf(row, below(place)));
  // A title block may name a heading or two, and a later table may name more than the first.
  const enough = Math.max(...scores, 1) * NEARLY_BEST;
  return (
    top[scores.findIndex((score) => score >= enough)] ??
    top.find(
      (row, place) =>
        place <= rows.length / 2 &&
        looksLikeHeader(row, below(place), formatting),
    ) ??
    top.slice(0, 5).findLast(opensWithItemHeading)
  );
}

/** The rows that head the table: none, one, or two. */
export function findHeader(rows: Row[], formatting: Formatting): Row[] {
  const main = mainRow(rows, formatting);
  if (!main) return [];
  const place = rows.indexOf(main);
  const above = rows[place - 1];
  const under = rows[place + 1];
  if (under && subdivides(main, under)) return [main, under];
  return above && subdivides(above, main) ? [above, main] : [main];
}

/** Whether a later row says again what the header says, as at the top of each page or section. */
export function repeatsHeader(row: Row, header: Row[]): boolean {
  const same = row.cells.filter(({ column, text }) =>
    header.some(
      (heading) =>
        cellAt(heading, column)?.text.toLowerCase() === text.toLowerCase(),
    ),
  );
  if (same.length === 1)
    return (
      row.cells.length === 1 && !same.some(({ text }) => isAnswerWord(text))
    );
  // A section's number and name may stand in place of two headings.
  return same.length > 1 && same.length >= row.cells.length - 2;
}
