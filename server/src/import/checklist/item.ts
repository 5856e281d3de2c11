// The field that one row of a list becomes.

import type { FieldType } from "@fieldwork/core/form/field";
import { capitalized } from "@fieldwork/core/wording";
import { textAt } from "../workbook/sheet";
import { checkField } from "./check";
import type { List } from "./columns";
import type { Draft } from "./draft";
import { isOptionLabel, isOptionList, labelsIn, splitAtBoxes } from "./options";
import type { Line } from "./sections";
import { isWording } from "./table";
import { namesType } from "./vocabulary";
import { oneOf, wordsOf } from "./words";

const OPEN_QUESTION =
  /^(what|which|who|why|how|(when|where) (is|are|was|were|do|does|did|will))\b[^?]*\?/i;
const CLOSED_QUESTION = /^(is|are|was|were|do|does|did|has|have|can|will)\b/i;
const REQUEST =
  /^(if (yes|no|not|so),? )?(please )?(describe|explain|specify|give details)\b/i;

/** What a column such as “Response type” may say. */
const NAMED_TYPES = new Map<string, FieldType>([
  ["text", "text"],
  ["free text", "text"],
  ["number", "number"],
  ["numeric", "number"],
  ["date", "date"],
  ["time", "time"],
  ["photo", "photo"],
  ["signature", "signature"],
  ["gps", "gps"],
]);

const isYesNoType = oneOf("yes no,yesno,y n,boolean");
const isMultipleType = oneOf(
  "multiselect,multi select,select multiple,checkboxes",
);

/** What the item's row says under a heading such as “Response type”. */
function typeNames({ row }: Line, { table }: List): string[] {
  return table.columns
    .filter(({ heading }) => namesType(heading))
    .map(({ number }) => wordsOf(textAt(row, number)));
}

/** Such as `Good; Fair; Poor`. Commas part the options only where nothing else does. */
function listedOptions({ row }: Line, { options }: List): string[] | undefined {
  const text = textAt(row, options?.number);
  const labels = text
    .split(/[;|\n]/.test(text) ? /[;|\n]/ : /,|(?<!\bN)\//i)
    .map((label) => label.trim())
    .filter(Boolean);
  return labels.length > 1 ? labels : undefined;
}

/** The options of one item: from its own row if that has any, else from the header. */
function optionLabels(line: Line, list: List): string[] | undefined {
  const { row, cell } = line;
  const { table, answers } = list;
  const ticks = table.columns.filter(({ role }) => role === "tick");
  if (ticks.length > 0) return ticks.map(({ heading }) => heading);

  const beside = row.cells
    .filter(({ column }) => column > cell.column)
    .map(({ text }) => text);
  const toCircle = beside.filter(isOptionLabel);
  const sources = [
    listedOptions(line, list),
    ...beside.filter(isOptionList).map(labelsIn),
    typeNames(line, list).some(isYesNoType) ? ["Yes", "No"] : undefined,
    table.header.length === 0 && new Set(toCircle).size > 1
      ? toCircle
      : undefined,
    ...answers.map(({ number }) =>
      table.formatting.dropDown(row.number, number),
    ),
    ...answers.map(({ heading }) => labelsIn(heading)),
  ];
  return sources.find((labels) => labels !== undefined);
}

/** `start_of_day` is `Start of day`. */
export function readable(name: string): string {
  return /^([a-z]+|\w+_\w+)$/.test(name)
    ? capitalized(name.toLowerCase().replaceAll("_", " "))
    : name;
}

export function hintOf({ row, cell }: Line, { hints }: List): string {
  const texts = hints.flatMap(({ number, heading }) => {
    const text = number === cell.column ? "" : textAt(row, number);
    if (text === "") return [];
    return heading && (hints.length > 1 || !isWording(text))
      ? `${readable(heading)}: ${text}`
      : text;
  });
  return [...texts, ...row.cells.flatMap(({ comment }) => comment ?? [])].join(
    "\n",
  );
}

/** A sheet that asks for information under “Answers” wants words, not a verdict. */
function isQuestionnaire({ items, answers }: List): boolean {
  return (
    /information/i.test(items.heading) &&
    answers.some(({ heading }) => /^(answer|response)s?$/i.test(heading))
  );
}

/** The type of an item that is no check, if it is none. */
function otherType(line: Line, list: List): FieldType | undefined {
  const { wording } = line;
  const [named] = typeNames(line, list).flatMap(
    (name) => NAMED_TYPES.get(name) ?? [],
  );
  if (named) return named;
  if (
    OPEN_QUESTION.test(wording) ||
    (isQuestionnaire(list) && !CLOSED_QUESTION.test(wording))
  )
    return "text";
  const wantsReadings =
    list.answers.length > 0 &&
    list.answers.every(({ heading }) => /reading/i.test(heading));
  return wantsReadings ? "number" : undefined;
}

export function takeItem(line: Line, list: List, draft: Draft): void {
  const { wording, labels = optionLabels(line, list) } = splitAtBoxes(
    line.wording,
  );
  const hint = hintOf(line, list);
  let type = labels ? undefined : otherType(line, list);
  if (wording.includes("___") || REQUEST.test(wording)) type = "text";
  if (!type) {
    const check = { ...checkField(wording, labels), hint };
    if (labels && typeNames(line, list).some(isMultipleType))
      check.type = "multichoice";
    return draft.take(line.row, [check]);
  }

  const label = wording.replace(/(?<=[^\s_:]):?\s*_{3,}$/, "");
  draft.take(
    line.row,
    [{ label, type, hint }],
    `It asks for more than a tick, so it is a ${type} field instead of a check.`,
  );
}
