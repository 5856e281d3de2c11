import type { FormContext } from "./context";
import type { FormNode } from "./value";

/** Shared by every formula of one submission, or of one change on the phone. */
const MAX_STEPS = 5_000_000;

/** A formula went past a limit while it ran. The message is for the user. */
export class FormulaLimit extends Error {}

export type Budget = { stepsLeft: number };

/** Where a formula runs. */
export type Scope = {
  /** The field that the formula belongs to: `current()`. */
  current: FormNode;
  /** `.`: the same field, or the option or entry that a filter is testing. */
  focus: FormNode;
  context: FormContext;
  budget: Budget;
  /** The label, or another column, of one of a field's options. */
  optionColumn: (key: string, value: string, column: string) => string;
};

export function newBudget(): Budget {
  return { stepsLeft: MAX_STEPS };
}

export function spend(budget: Budget, steps: number): void {
  budget.stepsLeft -= steps;
  if (budget.stepsLeft < 0) {
    throw new FormulaLimit(
      "This form's formulas are too much work for so many answers.",
    );
  }
}
