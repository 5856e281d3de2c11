import {
  rowText,
  type Formatting,
  type Row,
  type Sheet,
} from "../workbook/sheet";
import { actionTable, splitFooter } from "./footer";
import { findHeader, repeatsHeader } from "./header";
import { titleBlockLength } from "./margins";
import {
  isAnswerWord,
  isNotApplicable,
  isOptionLabel,
  isOptionList,
  labelsIn,
} from "./options";
import { isPeriod, roleOf, type Role } from "./vocabulary";
import { shareOf, wordsOf } from "./words";

export type Column = {
  number: number;
  /** Empty if it has none. */
  heading: string;
  /** In a header of two rows, the heading that it shares with its neighbours. */
  parent: string | undefined;
  role: Role | "tick" | undefined;
  /** Its cells below the header. */
  texts: string[];
};

/** A sheet parted into its title block, its header, its own rows and its sign-off. */
export type Table = {
  sheet: Sheet;
  formatting: Formatting;
  above: Row[];
  header: Row[];
  body: Row[];
  footer: Row[];
  /** A table for corrective actions. */
  actions: Row[];
  /** Where each section has a header of its own, the rows of the body that name them. */
  captions: Row[];
  columns: Column[];
};

/** More numbered columns than this are the days of a month, not a rating scale. */
const MAX_SCALE_STEPS = 11;

/** Whether a cell is words for people, as opposed to a number, a code, a tick or an answer. */
export function isWording(text: string): boolean {
  const isCode = /^[\w./-]+$/.test(text) && /[\d_]|[a-z][A-Z]/.test(text);
  return (
    /\p{L}[\p{L}\p{M}]/u.test(text) &&
    !isCode &&
    !isAnswerWord(text) &&
    !isOptionList(text)
  );
}

export function holdsWording({ texts }: Column): boolean {
  return shareOf(texts, isWording) > 0.5;
}

function readColumns(sheet: Sheet, header: Row[], body: Row[]): Column[] {
  const columns = new Map<number, Column>();
  function columnAt(number: number): Column {
    const column = columns.get(number) ?? {
      number,
      heading: "",
      parent: undefined,
      role: undefined,
      texts: [],
    };
    columns.set(number, column);
    return column;
  }

  const [upper, lower] = header;
  for (const { column, text } of header.flatMap(({ cells }) => cells))
    Object.assign(columnAt(column), {
      heading: text.replace(/\s+/g, " "),
      role: roleOf(text),
    });
  for (const { column } of lower?.cells ?? [])
    columnAt(column).parent = upper?.cells.findLast(
      (cell) => cell.column <= column,
    )?.text;
  for (const row of body.filter((row) => !repeatsHeader(row, header))) {
    for (const { column, text } of row.cells) columnAt(column).texts.push(text);
  }
  return [...columns.values()]
    .filter(({ number }) => !sheet.hiddenColumns.has(number))
    .sort((one, other) => one.number - other.number);
}

/** Neighbouring columns that are headed, hold no wording, and have no other known use. */
function tickableRuns(columns: Column[], body: Row[]): Column[][] {
  const runs: Column[][] = [[]];
  const firstWording = columns.find(holdsWording)?.number ?? 1;
  for (const column of columns.filter(({ heading }) => heading !== "")) {
    const { heading, role, number, texts } = column;
    const isFree =
      isOptionLabel(heading) ||
      (number > firstWording && (role === undefined || role === "period"));
    // A remark that strayed into a tick column does not make it a column of text.
    const isStray = isOptionLabel(heading) && texts.length < body.length / 2;
    if (isFree && (isStray || !holdsWording(column))) runs.at(-1)?.push(column);
    else runs.push([]);
  }
  return runs.filter((run) => run.length > 1);
}

/** Verdicts that we do not know show themselves by an N/A at their end, or by their opposite. */
function areVerdicts(run: Column[]): boolean {
  const words = run.map(({ heading }) => wordsOf(heading));
  const [first, second] = words;
  const areOpposites = second === `not ${first}` || second === "absent";
  return (
    isNotApplicable(words.at(-1) ?? "") || (run.length <= 3 && areOpposites)
  );
}

function markTicks(run: Column[]): void {
  const known = run.filter(({ heading }) => isOptionLabel(heading));
  // S, F and Sat are days among days, and verdicts among verdicts.
  const isCalendar =
    run.filter(({ heading }) => isPeriod(heading)).length > 2 ||
    new Set(known.map(({ heading }) => heading)).size > MAX_SCALE_STEPS;
  const stems = new Set(run.map(({ heading }) => heading.replace(/\d+$/, "")));
  const isSeries = stems.size === 1 && !stems.has("");

  const isUnderAnswerHeading = run.every(
    ({ parent }) => parent !== undefined && roleOf(parent) === "answer",
  );

  if (isCalendar || isSeries) {
    for (const column of run) column.role = "period";
  } else if (known.length > 1) {
    const [first = 0, last = 0] = [known[0]?.number, known.at(-1)?.number];
    for (const column of run.filter(
      ({ number }) => number >= first && number <= last,
    ))
      column.role = "tick";
  } else if (
    isUnderAnswerHeading ||
    areVerdicts(run) ||
    (known[0] === run[0] && run.length <= 3)
  ) {
    for (const column of run) column.role = "tick";
  }
}

function captionsOf(first: Row | undefined, header: Row[], body: Row[]): Row[] {
  const isHeader = (row: Row | undefined): boolean =>
    row !== undefined &&
    header.some((heading) => rowText(heading) === rowText(row));
  const later = body.filter(
    (row, place) => !isHeader(row) && isHeader(body[place + 1]),
  );
  if (!first || later.length === 0) return [];
  const captions = [first, ...later];
  const isName = ({ cells }: Row): boolean =>
    cells.length === 1 && cells.every(({ text }) => !/[?_]/.test(text));
  return captions.every(isName) ? captions : [];
}

export function readTable(sheet: Sheet): Table {
  const formatting = sheet.readFormatting();
  const actions = actionTable(sheet.rows);
  const rows = sheet.rows.filter((row) => !actions.includes(row));
  const header = findHeader(rows, formatting);
  const start = header[0] ? rows.indexOf(header[0]) : titleBlockLength(rows);
  const above = rows.slice(0, start);
  const { body, footer } = splitFooter(rows.slice(start + header.length));
  const captions = captionsOf(above.at(-1), header, body);
  if (captions.length > 0) body.unshift(...above.splice(-1));
  const columns = readColumns(sheet, header, body);
  tickableRuns(columns, body).forEach(markTicks);
  for (const column of columns) {
    if (labelsIn(column.heading) && !holdsWording(column))
      column.role = "answer";
  }
  return {
    sheet,
    formatting,
    above,
    header,
    body,
    footer,
    actions,
    captions,
    columns,
  };
}
