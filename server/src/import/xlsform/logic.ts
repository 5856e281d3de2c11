// Decides which formulas are kept. One that is not supported is left out, and so
// is each one that would then read a missing or misleading answer: a condition
// on such an answer would hide its question for good.

import { compileForm } from "@fieldwork/core/form/compile";
import { fieldsInCycles } from "@fieldwork/core/form/dependencies";
import type { FieldDef } from "@fieldwork/core/form/field";
import { keysInOptions } from "@fieldwork/core/form/options";
import type { FormulaUse } from "@fieldwork/core/formula/inspect";
import { formulaProblem, parseFormula } from "@fieldwork/core/formula/parse";
import { explain, loseLogic } from "../account";
import { shortened } from "../shortened";
import type { Conversion } from "./conversion";
import {
  ancestorsOf,
  flatten,
  hasContent,
  isBlock,
  nameOf,
  repeats,
  type Item,
} from "./item";
import { translate } from "./translate";

const MAX_QUOTED_CHARACTERS = 80;

const LOSSES: Record<FormulaUse, { what: string; result: string }> = {
  show_if: { what: "condition", result: "it is always shown" },
  required: { what: "rule for being required", result: "it is optional" },
  constraint: { what: "constraint", result: "any answer is accepted" },
  default: { what: "default", result: "it starts empty" },
  formula: { what: "calculation", result: "the row is too" },
  choice_filter: { what: "choice filter", result: "every option is offered" },
  count: { what: "repeat count", result: "entries are added by hand" },
};

/** The formulas that decide what a field's answer is, and so cannot wait for it. */
const DECIDING: FormulaUse[] = ["show_if", "formula", "choice_filter", "count"];

/** `${key} != ''`, or `string-length(${key}) > 0`. */
const IS_ANSWERED =
  /\$\{[^{}]+\}\s*!?=\s*(''|"")|string-length\(\s*\$\{[^{}]+\}\s*\)\s*(>|!?=)\s*0(?![\d.])/g;

function keysRead(formula: string, use: FormulaUse): string[] {
  const parsed = parseFormula(formula, use);
  if (!parsed.ok) return [];
  return [...parsed.formula.reads, ...parsed.formula.optionLists].map(
    ({ key }) => key,
  );
}

function drop(item: Item, use: FormulaUse, cause: string): void {
  const { what, result } = LOSSES[use];
  const formula = shortened(
    (item.logic.get(use) ?? "").replace(/\s+/g, " "),
    MAX_QUOTED_CHARACTERS,
  );
  // A default only saves typing: it decides nothing.
  const report = use === "default" ? explain : loseLogic;
  report(
    item.account,
    `Its ${what} “${formula}” is left out, so ${result}. ${cause}`,
  );
  item.logic.delete(use);
  if (use === "show_if") item.conditionLost = true;
  if (use === "formula") {
    item.fields = [];
    item.readKey = undefined;
    item.logic.clear();
  }
}

function dropReadersOfLostAnswers(items: Item[]): void {
  const readers = new Map<string, { item: Item; use: FormulaUse }[]>(
    items.map(({ key }) => [key, []]),
  );
  for (const item of items) {
    for (const [use, formula] of item.logic) {
      for (const key of keysRead(formula, use))
        readers.get(key)?.push({ item, use });
    }
  }

  const lost = new Set(
    items.filter((item) => item.readKey === undefined || !hasContent(item)),
  );
  // The loop also visits the calculations, and the emptied repeats, that it adds.
  for (const source of lost) {
    const repeat = ancestorsOf(source).findLast(repeats);
    if (repeat && !hasContent(repeat)) lost.add(repeat);
    const fate = hasContent(source)
      ? "now takes another kind of answer"
      : "is left out";
    for (const { item, use } of readers.get(source.key) ?? []) {
      const formula = item.logic.get(use);
      if (formula === undefined || onlyAsksIfAnswered(formula, use, source))
        continue;
      drop(
        item,
        use,
        `It reads “${nameOf(source)}” (row ${source.account.row}), which ${fate}.`,
      );
      if (use === "formula") lost.add(item);
    }
  }
}

/** Whether a question was answered at all means the same for any kind of answer. */
function onlyAsksIfAnswered(
  formula: string,
  use: FormulaUse,
  source: Item,
): boolean {
  const rest = formula.replace(IS_ANSWERED, "true()");
  return (
    !isBlock(source) &&
    hasContent(source) &&
    !keysRead(rest, use).includes(source.key)
  );
}

function placeProblem(formula: string, item: Item): string | undefined {
  const isInInnerRepeat = ancestorsOf(item).filter(repeats).length > 1;
  if (isInInnerRepeat && /\b(position|index)\s*\(/.test(formula))
    return "It counts the entries of a repeat inside a repeat.";
  return undefined;
}

function keepIfSupported(
  item: Item,
  use: FormulaUse,
  form: Conversion,
  keys: Set<string>,
): void {
  const translation = translate(item.logic.get(use) ?? "", use, item, form);
  if ("problem" in translation) return drop(item, use, translation.problem);

  const { formula, repairs } = translation;
  const problem =
    formulaProblem(formula, use, (key) => keys.has(key))?.message ??
    placeProblem(formula, item);
  if (problem) return drop(item, use, problem);
  item.logic.set(use, formula);
  for (const repair of repairs) explain(item.account, repair);
}

/** Rewrites every formula in our keys, and leaves out those that cannot work. */
export function settleLogic(items: Item[], form: Conversion): void {
  const keys = new Set(
    items.flatMap((item) => [item, ...item.fields].map(({ key }) => key)),
  );
  for (const item of items) {
    for (const use of item.logic.keys()) keepIfSupported(item, use, form, keys);
  }
  dropReadersOfLostAnswers(items);
}

/** Every circle has a formula that reads its own row or a later one. Those are left out. */
export function breakCircles(items: Item[], fields: FieldDef[]): void {
  const circling = new Set(
    fieldsInCycles(compileForm(fields).fields).map(({ def }) => def.key),
  );
  if (circling.size === 0) return;

  const places = new Map(
    items.flatMap((item, place) =>
      item.fields.map(({ key }) => [key, place] as const),
    ),
  );
  // A formula that reads an option's label also reads the answers shown in it.
  const inOptions = new Map(fields.map((def) => [def.key, keysInOptions(def)]));
  items.forEach((item, place) => {
    if (!flatten([item]).some(({ key }) => circling.has(key))) return;
    const closesCircle = (key: string): boolean =>
      circling.has(key) && (places.get(key) ?? -1) >= place;
    for (const [use, formula] of item.logic) {
      const keys = keysRead(formula, use);
      const shown = formula.includes("choice-")
        ? keys.flatMap((key) => inOptions.get(key) ?? [])
        : [];
      if (DECIDING.includes(use) && [...keys, ...shown].some(closesCircle))
        drop(item, use, "It depends on its own result.");
    }
  });
  dropReadersOfLostAnswers(items);
}
