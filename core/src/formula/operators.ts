import { spend, type Budget } from "./scope";
import type { Operator } from "./syntax";
import { sizeOf, toNumber, toScalars, type Scalar, type Value } from "./value";

/** As in ODK Collect, so that 0.1 + 0.2 = 0.3. */
const TOLERANCE = 1e-12;

const BOOLEAN_WORDS = new Map([
  ["yes", true],
  ["true", true],
  ["1", true],
  ["no", false],
  ["false", false],
  ["0", false],
]);

/** The yes/no answer that a value spells, if it spells one. */
export function spelledBoolean(value: Scalar): boolean | undefined {
  return BOOLEAN_WORDS.get(String(value).toLowerCase());
}

export function equal(left: Scalar, right: Scalar): boolean {
  if (left === right) return true;
  if (typeof left === "boolean") return left === spelledBoolean(right);
  if (typeof right === "boolean") return right === spelledBoolean(left);
  if (typeof left === "string" && typeof right === "string") return false;
  return Math.abs(toNumber(left) - toNumber(right)) < TOLERANCE;
}

/** A hidden field has no node, and compares as an unanswered one does. */
function comparable(value: Value): Scalar[] {
  const scalars = toScalars(value);
  return scalars.length > 0 ? scalars : [""];
}

const TIME_OF_DAY = /^\d\d:/;

/** By how much one value is above another. Against a time of day, a moment counts by its own time of day. */
function excess(left: Scalar, right: Scalar): number {
  const byClock = [left, right].some(
    (value) => typeof value === "string" && TIME_OF_DAY.test(value),
  );
  const measure = (value: Scalar): number =>
    toNumber(byClock ? String(value).replace(/^[\d-]{10}T/, "") : value);
  const difference = measure(left) - measure(right);
  // What is equal is not also above or below.
  return Math.abs(difference) < TOLERANCE ? 0 : difference;
}

const COMPARISONS = {
  "=": equal,
  "!=": (left, right) => !equal(left, right),
  "<": (left, right) => excess(left, right) < 0,
  "<=": (left, right) => excess(left, right) <= 0,
  ">": (left, right) => excess(left, right) > 0,
  ">=": (left, right) => excess(left, right) >= 0,
} satisfies Record<string, (left: Scalar, right: Scalar) => boolean>;

export function operate(
  operator: Exclude<Operator, "and" | "or">,
  left: Value,
  right: Value,
  budget: Budget,
): Scalar {
  switch (operator) {
    case "+":
      return toNumber(left) + toNumber(right);
    case "-":
      return toNumber(left) - toNumber(right);
    case "*":
      return toNumber(left) * toNumber(right);
    case "div":
      return toNumber(left) / toNumber(right);
    case "mod":
      return toNumber(left) % toNumber(right);
    default: {
      // A comparison with a repeat's answers holds if it holds for any of them.
      const holds = COMPARISONS[operator];
      const others = comparable(right);
      return comparable(left).some((one) =>
        others.some((other) => {
          spend(budget, sizeOf(one) + sizeOf(other));
          return holds(one, other);
        }),
      );
    }
  }
}
