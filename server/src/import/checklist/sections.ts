// Tells section rows from item rows. Authors set a section apart in one of a few
// ways, and a way counts only if most of the rows are not like that.

import type { Cell, Formatting, Row } from "../workbook/sheet";
import { isAsked, shareOf, wordCount } from "./words";

/** A row of the table, with its wording parted from its number. */
export type Line = {
  row: Row;
  cell: Cell;
  wording: string;
  /** Such as `3`, `2.1` or `B`. Empty if it has none. */
  number: string;
  /** Whether it says nothing but its wording and its number. */
  isAlone: boolean;
  /** Whether its wording stands outside the column of items, or above a header. */
  isOutdented: boolean;
  /** Whether a box, a drop-down list or an answer stands beside it. */
  hasAnswerPlace: boolean;
};

const MAX_SECTION_WORDS = 14;
const MAX_PLAIN_SECTION_WORDS = 4;

/** What a column such as “Type” calls a section row. */
const ROW_KIND = /^(section|header|heading)$/i;

const SECTION_WORD =
  /^(section|part|secci[oó]n|parte|partie|sezione|teil|abschnitt) (\d+|[a-z]|[ivx]+)\b/i;

/** `2.1` and `14.3` have one shape; `2`, `2.0` and `B` have others. */
function shapeOf({ number }: Line): string {
  return number
    .replace(/\.0$/, "")
    .replace(/\d+/g, "9")
    .replace(/[A-Z]+/g, "A")
    .replace(/[a-z]+/g, "a");
}

/** As `2` heads `2.1`, and `B` heads `1` or `B1`. */
function outranks(line: Line, next: Line | undefined): boolean {
  if (!next || line.number === "") return false;
  const stem = line.number.replace(/\.0$/, "");
  return (
    next.number.startsWith(`${stem}.`) ||
    (shapeOf(line) === "A" && shapeOf(next).includes("9"))
  );
}

function isCapitals({ wording }: Line): boolean {
  return (
    /\p{Lu}{3}/u.test(wording) &&
    !/\p{Ll}/u.test(wording.replace(/\([^()]*\)/g, ""))
  );
}

/** The lines that pass a test, unless they are too many to be the exceptions. */
function exceptions(
  lines: Line[],
  test: (line: Line, place: number) => boolean,
): Line[] {
  const found = lines.filter(test);
  return found.length <= lines.length / 2 ? found : [];
}

function byLayout(lines: Line[]): Line[] {
  return [
    ...lines.filter(
      ({ isOutdented, wording }) => isOutdented || SECTION_WORD.test(wording),
    ),
    ...exceptions(lines, ({ row }) =>
      row.cells.some(({ text }) => ROW_KIND.test(text)),
    ),
    ...lines.filter((line, place) => outranks(line, lines[place + 1])),
  ];
}

function byFormatting(lines: Line[], formatting: Formatting): Line[] {
  const isBold = ({ row, cell }: Line): boolean =>
    formatting.isBold(row.number, cell.column);
  const spans = lines
    .map(({ cell }) => cell.span)
    .sort((one, other) => one - other);
  const usualSpan = spans[Math.floor((spans.length - 1) / 2)] ?? 1;
  const fills = new Map<string | undefined, number>();
  for (const { cell } of lines)
    fills.set(cell.fill, (fills.get(cell.fill) ?? 0) + 1);
  // Every other row of a striped table is coloured, which is more than this.
  const isRareFill = (fill: string | undefined): boolean =>
    fill !== undefined && (fills.get(fill) ?? 0) < lines.length * 0.4;

  const banded = lines.filter(
    ({ cell, isAlone }) =>
      cell.span > usualSpan || (isAlone && isRareFill(cell.fill)),
  );
  if (banded.length === 0) return exceptions(lines, isBold);
  // Under such bands, bold picks out items. It heads only the plain lines that open a band.
  const bands = new Set<Line | undefined>(banded);
  const isSubheading = (line: Line, place: number): boolean =>
    bands.has(lines[place - 1]) &&
    isBold(line) &&
    !lines.slice(place + 1, place + 3).some(isBold);
  return [...banded, ...lines.filter(isSubheading)];
}

/** Weaker signs, for a sheet without formatting. The first that finds anything decides. */
function byWording(lines: Line[]): Line[] {
  const isShort = ({ wording }: Line): boolean =>
    wordCount(wording) <= MAX_PLAIN_SECTION_WORDS;
  const startsBlock = (line: Line, place: number): boolean =>
    lines[place - 1]?.row.number !== line.row.number - 1 &&
    lines[place + 2]?.row.number === line.row.number + 2;
  const blockStarts = lines.filter(startsBlock);
  const headsBlock = (line: Line): boolean => wordCount(line.wording) <= 2;
  const hasHeadedBlocks =
    blockStarts.length > 1 &&
    blockStarts.every(headsBlock) &&
    shareOf(lines, headsBlock) <= 0.4;

  const unnumbered = exceptions(lines, ({ number }) => number === "");
  const standingAlone = [
    exceptions(lines, isCapitals).filter(
      ({ wording }, _, all) => all.length > 1 || wording.length > 4,
    ),
    exceptions(lines, ({ wording }) => wording.endsWith(":")),
    exceptions(lines, ({ hasAnswerPlace }) => !hasAnswerPlace).filter(isShort),
    exceptions(lines, ({ wording }) => !isAsked(wording)).filter(isShort),
    hasHeadedBlocks ? blockStarts : [],
  ].map((found) => found.filter(({ isAlone }) => isAlone));
  // A sheet with sections opens with one.
  return (
    [unnumbered, ...standingAlone].find(
      (found) => found[0] !== undefined && found[0] === lines[0],
    ) ?? []
  );
}

export function findSections(lines: Line[], formatting: Formatting): Set<Line> {
  const laidOut = byLayout(lines);
  const formatted = new Set(byFormatting(lines, formatting));
  const itemShapes = new Set(
    lines
      .filter((line) => !formatted.has(line) && line.number !== "")
      .map(shapeOf),
  );
  // An item that is picked out in bold or colour is still numbered in turn.
  const isNumberedInTurn = (line: Line, next: Line | undefined): boolean =>
    itemShapes.has(shapeOf(line)) &&
    line.row.cells[0] !== line.cell &&
    next?.number !== "1";
  const marked = [
    ...laidOut,
    ...lines.filter(
      (line, place) =>
        formatted.has(line) && !isNumberedInTurn(line, lines[place + 1]),
    ),
  ];

  const canHead = (line: Line): boolean =>
    !isAsked(line.wording) &&
    wordCount(line.wording) <= MAX_SECTION_WORDS &&
    line !== lines.at(-1);
  const sections = marked.filter(canHead);
  return new Set(
    sections.length > 0 ? sections : byWording(lines).filter(canHead),
  );
}
