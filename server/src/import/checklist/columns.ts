import { utils } from "@e965/xlsx";
import { shortened } from "../shortened";
import { cellAt, type Row } from "../workbook/sheet";
import { isBlankOrMark } from "./options";
import { holdsWording, isWording, type Column, type Table } from "./table";
import { listsOptions, namesAnswerType } from "./vocabulary";
import { isAsked, mentions, shareOf, wordsOf } from "./words";

const SAMPLES = 3;
const MAX_SAMPLE_CHARACTERS = 80;

/** A column with under this share of the fullest column's different texts is not the items. */
const MIN_VARIETY = 0.6;

const isEnglish = mentions("en,english");
const namesQuestions = mentions("question,pregunta,pergunta,domanda,frage");

/** How many different wordings a column holds. Items count again where they come round again, as for each room. */
function varietyOf({ texts, role }: Column): number {
  const wordings = texts.filter(isWording);
  return role === "item"
    ? wordings.filter((text, place) => text !== wordings[place - 1]).length
    : new Set(wordings).size;
}

export function nameOf({ heading, number }: Column): string {
  const letter = `Column ${utils.encode_col(number - 1)}`;
  return heading
    ? `${letter}: ${shortened(heading, MAX_SAMPLE_CHARACTERS)}`
    : letter;
}

export function samplesOf(texts: string[]): string[] {
  return texts
    .slice(0, SAMPLES)
    .map((text) => shortened(text.replace(/\s+/g, " "), MAX_SAMPLE_CHARACTERS));
}

/** Such as `label_en` and `label_zh`, or one heading over sites that stand side by side. */
function areTranslations(columns: Column[]): boolean {
  const stems = columns.map(({ heading }) =>
    wordsOf(heading.replace(/\([^()]*\)/g, "")).replace(/ [a-z]{2}$/, ""),
  );
  return new Set(stems).size === 1 && stems[0] !== "";
}

/** The columns that may hold the items. More than one means that only the author can say. */
export function itemCandidates({ columns }: Table): Column[] {
  const worded = columns.filter(holdsWording);
  const likely = worded.filter(
    ({ role }) =>
      role === undefined || ["item", "description", "section"].includes(role),
  );
  const possible = likely.length > 0 ? likely : worded;
  const most = Math.max(...possible.map(varietyOf));
  const varied = possible.filter(
    (column) => varietyOf(column) >= most * MIN_VARIETY,
  );

  const items = varied.filter(({ role }) => role === "item");
  const ranks = [
    items.filter(({ heading }) => namesQuestions(heading)),
    items,
    varied.filter(({ texts }) => shareOf(texts, isAsked) > 0.5),
    varied.filter(({ role }) => role !== "section"),
  ];
  const best = ranks.find((rank) => rank.length > 0) ?? varied;
  if (!areTranslations(best)) return best;
  return [...best.filter(({ heading }) => isEnglish(heading)), ...best].slice(
    0,
    1,
  );
}

/** The column that names each item's section, on every row or only on the first of each. */
function sectionColumn(
  { columns, body }: Table,
  items: Column,
): Column | undefined {
  const itemRows = body.filter((row) => cellAt(row, items.number));
  function groups(column: Column): boolean {
    const names = itemRows.flatMap(
      (row) => cellAt(row, column.number)?.text ?? [],
    );
    const different = new Set(names).size;
    if (different === 0 || column === items) return false;
    if (column.role === "section") return different < itemRows.length;
    const isUnclaimed =
      column.role === undefined ||
      column.role === "item" ||
      column.role === "description";
    return (
      isUnclaimed &&
      column.number < items.number &&
      names.every(isWording) &&
      different <= itemRows.length / 2
    );
  }
  return (
    columns.filter(({ role }) => role === "section").find(groups) ??
    columns.find(groups)
  );
}

/** The columns whose text tells how to judge an item. */
function hintColumns(
  { columns }: Table,
  items: Column,
  taken: (Column | undefined)[],
): Column[] {
  return columns.filter((column) => {
    const { heading, role, texts, number } = column;
    if (
      column === items ||
      taken.includes(column) ||
      namesAnswerType(heading) ||
      texts.every(isBlankOrMark)
    )
      return false;
    if (role === "guidance") return true;
    // Such as a limit, or the quantity that a kit must hold.
    if (role === undefined && heading !== "" && number > items.number)
      return true;
    return (
      holdsWording(column) &&
      [undefined, "description", "item", "section"].includes(role)
    );
  });
}

/** A table whose columns have each been given their use. */
export type List = {
  table: Table;
  items: Column;
  sections: Column | undefined;
  hints: Column[];
  answers: Column[];
  /** Where each row lists options of its own. */
  options: Column | undefined;
};

/** Blank, or the same prompt on every row. */
function isUniform({ texts, role }: Column): boolean {
  return (
    texts.length === 0 ||
    (role !== "guidance" && texts.length > 2 && new Set(texts).size === 1)
  );
}

function listOf(table: Table, items: Column): List {
  const sections = sectionColumn(table, items);
  const after = table.columns.filter(({ number }) => number > items.number);
  const named = after.filter(
    ({ role }) => role === "answer" || role === "period",
  );
  // Further right, a drop-down list may be a priority or an owner.
  const beside = after
    .slice(0, 1)
    .filter((column) => column.role !== "remark" && isUniform(column));
  const answers = [...named, ...beside];
  const options = after.find(({ heading }) => listsOptions(heading));
  return {
    table,
    items,
    sections,
    answers,
    options,
    hints: hintColumns(table, items, [sections, options, ...answers]),
  };
}

function columnsBetween(table: Table, first: number, end: number): Table {
  const isInside = (column: number): boolean => column >= first && column < end;
  const narrowed = (rows: Row[]): Row[] =>
    rows
      .map((row) => ({
        ...row,
        cells: row.cells.filter(({ column }) => isInside(column)),
      }))
      .filter(({ cells }) => cells.length > 0);
  return {
    ...table,
    header: narrowed(table.header),
    body: narrowed(table.body),
    columns: table.columns.filter(({ number }) => isInside(number)),
  };
}

/** The table's list of items, or each of several that stand side by side under the same heading. */
export function listsIn(table: Table, items: Column): List[] {
  const twins = table.columns.filter(
    (column) =>
      column.heading !== "" &&
      column.heading === items.heading &&
      holdsWording(column),
  );
  if (twins.length < 2 || twins[0] !== items) return [listOf(table, items)];

  const indent = items.number - (table.columns[0]?.number ?? 1);
  const starts = twins.map((twin) =>
    twin === items ? 1 : twin.number - indent,
  );
  return twins.map((twin, place) =>
    listOf(
      columnsBetween(table, starts[place] ?? 1, starts[place + 1] ?? Infinity),
      twin,
    ),
  );
}
