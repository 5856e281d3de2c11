import { evaluate } from "../../formula/evaluate";
import type { Formula } from "../../formula/inspect";
import { spend, type Scope } from "../../formula/scope";
import {
  toBoolean,
  type FormNode,
  type Group,
  type Scalar,
  type Value,
} from "../../formula/value";
import { isGps, isSignature, itemsOf, own, type Answer } from "../answer";
import { hasOptions, isRepeat, type Option } from "../field";
import { optionOf } from "../options";
import { cellsSeenFrom, type Cell, type Entry, type Sheet } from "./cells";
import { fillIn } from "./fill-in";

/** An answer as ODK writes it: lists and positions are words with spaces between. */
function scalarOf(answer: Answer | undefined): Scalar {
  if (typeof answer !== "object") return answer ?? "";
  if (isSignature(answer)) return "signed";
  if (!isGps(answer)) return itemsOf(answer).join(" ");
  const { lat, lng, accuracy_m = 0, address = "" } = answer;
  return lat === undefined ? address : `${lat} ${lng} 0 ${accuracy_m}`;
}

function nodeOf(
  sheet: Sheet,
  cell: Cell,
  answer: Answer | undefined,
): FormNode {
  return {
    value: scalarOf(answer),
    chosen: hasOptions(cell.field.def) ? itemsOf(answer) : undefined,
    group: groupOf(sheet, cell.entry),
  };
}

function findNodes(sheet: Sheet, from: Entry, key: string): FormNode[] {
  const field = sheet.form.byKey.get(key);
  if (!field) return [];
  const cells = cellsSeenFrom(sheet, from, field);
  spend(sheet.budget, cells.length);
  const section = cells[0];
  if (section && isRepeat(field.def)) {
    return section.entries.slice(0, section.shownEntries).map((entry) => ({
      value: entry.index + 1,
      group: groupOf(sheet, entry),
    }));
  }
  return cells
    .filter((cell) => cell.visible)
    .map((cell) => nodeOf(sheet, cell, cell.answer));
}

function groupOf(sheet: Sheet, entry: Entry): Group {
  entry.group ??= {
    position: () => entry.index + 1,
    owns: (key) =>
      entry.section !== undefined &&
      sheet.form.byKey.get(key)?.repeat === entry.section.field,
    find: (key) => findNodes(sheet, entry, key),
  };
  return entry.group;
}

function scopeOf(
  sheet: Sheet,
  cell: Cell,
  ownAnswer: Answer | undefined,
): Scope {
  const current = nodeOf(sheet, cell, ownAnswer);
  return {
    current,
    focus: current,
    context: sheet.context,
    budget: sheet.budget,
    optionColumn: (key, value, column) => {
      const field = sheet.form.byKey.get(key);
      const option = field && optionOf(field.def, value);
      return option
        ? fillIn(sheet, cell.entry, columnOf(option, column), sheet.budget)
        : "";
    },
  };
}

/** Runs one of a cell's formulas, with `ownAnswer` as `.`. May throw `FormulaLimit`. */
export function run(
  sheet: Sheet,
  cell: Cell,
  formula: Formula,
  ownAnswer?: Answer,
): Value {
  return evaluate(formula.expression, scopeOf(sheet, cell, ownAnswer));
}

function columnOf(option: Option, name: string): string {
  const attribute = option.attributes && own(option.attributes, name);
  if (attribute !== undefined) return attribute;
  if (name === "name" || name === "value") return option.value;
  return name === "label" ? option.label : "";
}

function filterTest(
  sheet: Sheet,
  cell: Cell,
  filter: Formula,
): (option: Option) => boolean {
  const scope = scopeOf(sheet, cell, undefined);
  return (option) => {
    const group: Group = {
      position: scope.current.group.position,
      owns: () => false,
      find: (name) => [{ value: columnOf(option, name), group }],
    };
    scope.focus = { value: option.value, group };
    return toBoolean(evaluate(filter.expression, scope));
  };
}

/** Those of the options that the cell's choice filter lets through. */
export function offeredAmong(
  sheet: Sheet,
  cell: Cell,
  options: Option[],
): Option[] {
  const filter = cell.field.formulas.choice_filter;
  return filter ? options.filter(filterTest(sheet, cell, filter)) : options;
}

/** Whether the cell's choice filter lets no option through. */
export function offersNothing(sheet: Sheet, cell: Cell): boolean {
  const { def, formulas } = cell.field;
  if (!formulas.choice_filter) return false;
  return !def.options?.some(filterTest(sheet, cell, formulas.choice_filter));
}
