import {
  toNumber,
  toScalars,
  withoutNoise,
  type Scalar,
  type Value,
} from "../value";
import type { FormulaFunction, FormulaFunctions } from "./definition";

function ofOne(compute: (x: number) => number): FormulaFunction {
  return { takes: [1, 1], run: (_, x) => compute(toNumber(x)) };
}

function ofTwo(compute: (x: number, y: number) => number): FormulaFunction {
  return { takes: [2, 2], run: (_, x, y) => compute(toNumber(x), toNumber(y)) };
}

/** Unanswered entries are skipped, so that a total shows while it is filled in. */
function ofAll(
  combine: (x: number, y: number) => number,
  ofNone: number,
): FormulaFunction {
  return {
    takes: [1, Infinity],
    run: (_, ...values) => {
      const numbers = values
        .flatMap(toScalars)
        .filter((value) => value !== "")
        .map(toNumber);
      return numbers.length === 0
        ? ofNone
        : numbers.reduce((x, y) => combine(x, y));
    },
  };
}

function round(number: number, places: number): number {
  const scale = 10 ** Math.trunc(places);
  return Math.round(withoutNoise(number * scale)) / scale;
}

/** A negative bound is no bound. */
function isWithin(total: number, least: Value, most: Value): boolean {
  const min = toNumber(least);
  const max = toNumber(most);
  return (min < 0 || total >= min) && (max < 0 || total <= max);
}

function isTicked(answer: Scalar = ""): boolean {
  return answer === "yes" || toNumber(answer) > 0;
}

/** Takes answers and weights in turn, and adds the weights of the ticked ones. */
function tickedWeight(pairs: Value[]): number {
  const answers = pairs
    .filter((_, index) => index % 2 === 0)
    .flatMap(toScalars);
  const weights = pairs
    .filter((_, index) => index % 2 === 1)
    .flatMap(toScalars);
  return weights
    .filter((_, index) => isTicked(answers[index]))
    .reduce<number>((total, weight) => total + toNumber(weight), 0);
}

export const numberFunctions: FormulaFunctions = {
  number: ofOne((x) => x),
  int: ofOne(Math.trunc),
  floor: ofOne(Math.floor),
  ceiling: ofOne(Math.ceil),
  abs: ofOne(Math.abs),
  sqrt: ofOne(Math.sqrt),
  exp: ofOne(Math.exp),
  exp10: ofOne((x) => 10 ** x),
  log: ofOne(Math.log),
  log10: ofOne(Math.log10),
  sin: ofOne(Math.sin),
  cos: ofOne(Math.cos),
  tan: ofOne(Math.tan),
  asin: ofOne(Math.asin),
  acos: ofOne(Math.acos),
  atan: ofOne(Math.atan),
  atan2: ofTwo(Math.atan2),
  pow: ofTwo(Math.pow),
  sum: ofAll((x, y) => x + y, 0),
  min: ofAll(Math.min, NaN),
  max: ofAll(Math.max, NaN),
  pi: { takes: [0, 0], run: () => Math.PI },
  random: { takes: [0, 0], run: ({ context }) => context.random() },
  round: {
    takes: [1, 2],
    run: (_, x, places = 0) => round(toNumber(x), toNumber(places)),
  },
  checklist: {
    takes: [2, Infinity],
    run: (_, least, most, ...answers) => {
      const ticked = answers.flatMap(toScalars).filter(isTicked);
      return isWithin(ticked.length, least, most);
    },
  },
  "weighted-checklist": {
    takes: [2, Infinity],
    run: (_, least, most, ...pairs) =>
      isWithin(tickedWeight(pairs), least, most),
  },
};
