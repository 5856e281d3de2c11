import { DRAWS, type Formula } from "../../formula/inspect";
import { FormulaLimit, spend } from "../../formula/scope";
import { toBoolean, toNumber } from "../../formula/value";
import { isBlank, itemsOf, type Answer } from "../answer";
import type { Field } from "../compile";
import { isRepeat } from "../field";
import { optionOf } from "../options";
import { appendEntry, awaitDefaults, type Cell, type Sheet } from "./cells";
import { resultAsAnswer } from "./result-answer";
import { offeredAmong, run } from "./run-formula";

/** Whether this is a calculated field that calls any of these functions. */
export function calculatesWith(field: Field, names: string[]): boolean {
  return (
    field.formulas.formula?.calls.some((name) => names.includes(name)) ?? false
  );
}

function isVisible(sheet: Sheet, cell: Cell): boolean {
  const { field, entry } = cell;
  const { section } = field.page;
  if (entry.section && entry.index >= entry.section.shownEntries) return false;
  if (section && section !== field && !sheet.root.cells.get(section)?.visible)
    return false;
  const condition = field.formulas.show_if;
  return !condition || toBoolean(run(sheet, cell, condition));
}

function countEntries(sheet: Sheet, section: Cell): number {
  const { def, formulas } = section.field;
  if (!formulas.count) return section.entries.length;
  const wanted = Math.trunc(toNumber(run(sheet, section, formulas.count)));
  const count = wanted > 0 ? Math.min(wanted, def.repeat?.max ?? wanted) : 0;
  if (count > sheet.form.maxEntries) {
    throw new FormulaLimit(
      `This section repeats at most ${sheet.form.maxEntries} times. Lower the answer that says how often.`,
    );
  }
  while (section.entries.length < count)
    awaitDefaults(sheet, appendEntry(section));
  return count;
}

function calculate(sheet: Sheet, cell: Cell, formula: Formula): void {
  // once() reads the last result.
  const result = run(sheet, cell, formula, cell.given);
  cell.given = resultAsAnswer(result, "calculated");
  // Results are stored, so copying a long text into every entry must not be cheap.
  if (typeof cell.given === "string") spend(sheet.budget, cell.given.length);
  cell.keepsResult = calculatesWith(cell.field, DRAWS);
  // An empty draw is saved too, or the next to open these answers would draw again.
  if (isBlank(cell.given)) cell.given = cell.keepsResult ? "" : undefined;
}

/** As with a hidden field, a choice that its filter no longer offers does not count. */
function offeredPart(sheet: Sheet, cell: Cell): Answer | undefined {
  const chosen = itemsOf(cell.given).flatMap(
    (value) => optionOf(cell.field.def, value) ?? [],
  );
  const offered = offeredAmong(sheet, cell, chosen);
  if (offered.length === chosen.length) return cell.given;
  return offered.length > 0 ? offered.map(({ value }) => value) : undefined;
}

function answerOf(sheet: Sheet, cell: Cell): Answer | undefined {
  const { formula, choice_filter } = cell.field.formulas;
  if (formula && !cell.keepsResult) calculate(sheet, cell, formula);
  if (cell.givenError || isBlank(cell.given)) return undefined;
  return choice_filter ? offeredPart(sheet, cell) : cell.given;
}

/**
 * Works out whether a cell shows and which answer counts, from cells that are
 * already settled. Returns whether anything that other cells can read changed.
 */
export function settle(sheet: Sheet, cell: Cell): boolean {
  const { visible, answer, shownEntries } = cell;
  try {
    cell.visible = isVisible(sheet, cell);
    cell.answer = cell.visible ? answerOf(sheet, cell) : undefined;
    cell.shownEntries =
      cell.visible && isRepeat(cell.field.def) ? countEntries(sheet, cell) : 0;
    cell.formulaError = undefined;
  } catch (error) {
    if (!(error instanceof FormulaLimit)) throw error;
    cell.visible = true;
    cell.answer = undefined;
    cell.shownEntries = 0;
    cell.formulaError = error.message;
  }
  return (
    cell.visible !== visible ||
    cell.answer !== answer ||
    cell.shownEntries !== shownEntries
  );
}
