import { FormulaLimit } from "../../formula/scope";
import type { Answer } from "../answer";
import type { FieldDef, Option } from "../field";
import { keysInOptions } from "../options";
import type { Path } from "../path";
import type { Remark } from "../remarks";
import { pathOfCell, type Cell, type Sheet } from "../sheet/cells";
import { fillIn } from "../sheet/fill-in";
import { judge, type Problem, type Verdict } from "../sheet/judge";
import { offeredAmong } from "../sheet/run-formula";

/** All that a screen needs to draw one field. */
export type FieldState = {
  path: Path;
  field: FieldDef;
  /** The label and the hint have each `${key}` filled in. */
  label: string;
  hint: string | undefined;
  visible: boolean;
  required: boolean;
  /** What to show in the control, valid or not. */
  answer: Answer | undefined;
  /** Typed text that could not be read, to show in place of an answer. */
  unreadText: string | undefined;
  error: string | undefined;
  /** Lets a screen hold back a "missing" error until the field has been visited. */
  errorKind: Problem["kind"] | undefined;
  /** The options that the choice filter offers. */
  options: Option[];
  finding: boolean;
  remark: Remark | undefined;
};

/** A calculation without a label works out of sight, unless it needs attention. */
export function isDisplayed(def: FieldDef, { problem }: Verdict): boolean {
  return (
    def.type !== "calculated" ||
    def.label.trim() !== "" ||
    problem !== undefined
  );
}

function offeredOptions(sheet: Sheet, cell: Cell): Option[] {
  const { options = [] } = cell.field.def;
  try {
    return cell.visible ? offeredAmong(sheet, cell, options) : [];
  } catch (error) {
    if (!(error instanceof FormulaLimit)) throw error;
    // The option that is then chosen still has to pass the filter.
    return options;
  }
}

function shownOptions(sheet: Sheet, cell: Cell): Option[] {
  const offered = offeredOptions(sheet, cell);
  if (keysInOptions(cell.field.def).length === 0) return offered;
  return offered.map((option) => ({
    ...option,
    label: fillIn(sheet, cell.entry, option.label).trim() || option.value,
  }));
}

export function fieldStateOf(sheet: Sheet, cell: Cell): FieldState {
  const { def, formulas } = cell.field;
  const verdict = judge(sheet, cell);
  const isDerived = formulas.formula ?? formulas.choice_filter;
  return {
    path: pathOfCell(cell),
    field: def,
    label: fillIn(sheet, cell.entry, def.label),
    hint: def.hint && fillIn(sheet, cell.entry, def.hint),
    visible: cell.visible && isDisplayed(def, verdict),
    required: verdict.required,
    answer: isDerived && !cell.givenError ? cell.answer : cell.given,
    unreadText: cell.unreadText,
    error: verdict.problem?.message,
    errorKind: verdict.problem?.kind,
    options: shownOptions(sheet, cell),
    finding: verdict.finding,
    remark: cell.remark,
  };
}
