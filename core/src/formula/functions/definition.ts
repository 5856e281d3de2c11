import type { Scope } from "../scope";
import type { Value } from "../value";

export type Arity = [least: number, most: number];

/** A function is only ever run with a number of values that it `takes`. */
export type FormulaFunction = {
  takes: Arity;
  run: (scope: Scope, ...values: Value[]) => Value;
};

export type FormulaFunctions = Record<string, FormulaFunction>;
