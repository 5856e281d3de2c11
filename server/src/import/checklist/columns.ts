import { utils } from "@e965/xlsx";
import { shortened } from "../shortened";
import { cellAt } from "../workbook/sheet";
import { holdsWording, isWording, type Column, type Table } from "./table";
import { mentions, wordsOf } from "./words";

const SAMPLES = 3;
const MAX_SAMPLE_CHARACTERS = 80;

/** A column with under this share of the fullest column's different texts is not the items. */
const MIN_VARIETY = 0.6;

const namesQuestions = mentions("question,pregunta,pergunta,domanda,frage");

/** How many different wordings a column holds. */
export function varietyOf({ texts }: Column): number {
  return new Set(texts.filter(isWording)).size;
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
    varied.filter(({ role }) => role !== "section"),
  ];
  const best = ranks.find((rank) => rank.length > 0) ?? varied;
  return areTranslations(best) ? best.slice(0, 1) : best;
}

/** The column that names each item's section, on every row or only on the first of each. */
export function sectionColumn(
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
export function hintColumns(
  { columns }: Table,
  taken: (Column | undefined)[],
): Column[] {
  return columns.filter((column) => {
    if (taken.includes(column) || column.texts.length === 0) return false;
    if (column.role === "guidance") return true;
    return (
      holdsWording(column) &&
      [undefined, "description", "item", "section"].includes(column.role)
    );
  });
}
