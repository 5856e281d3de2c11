import { daysOf } from "./calendar";

/** An unanswered question is the empty text. Dates and times are text too. */
export type Scalar = string | number | boolean;

/** What a node lies in: the form itself, one entry of a repeat, or an option. */
export type Group = {
  /** Counts from 1. */
  position: () => number;
  /** Whether this is a repeat's entry, with an answer of its own for the key. */
  owns: (key: string) => boolean;
  /** What a name means from here. Hidden fields are left out. */
  find: (name: string) => FormNode[];
};

/** An answer, or a repeat's entry, as a formula sees it. */
export type FormNode = {
  value: Scalar;
  /** The chosen options, kept apart because a value may have spaces in it. */
  chosen?: string[];
  group: Group;
};

/** A reference gives a list: from outside a repeat, one node for each entry. */
export type Value = Scalar | FormNode[];

const DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

/** Past this many digits lies only binary noise, as in 0.1 + 0.2. */
const SIGNIFICANT_DIGITS = 15;

export function withoutNoise(number: number): number {
  // Adding zero turns -0, which JSON cannot carry, into 0.
  if (Number.isInteger(number)) return number + 0;
  return Number(number.toPrecision(SIGNIFICANT_DIGITS));
}

/** A finite number in plain digits, where JavaScript would write `1e-7`. */
export function decimalText(number: number): string {
  const written = String(number);
  if (!written.includes("e")) return written;
  const [mantissa = "", exponent] = String(Math.abs(number)).split("e");
  const sign = number < 0 ? "-" : "";
  const digits = mantissa.replace(".", "");
  const power = Number(exponent);
  if (power > 0) return sign + digits.padEnd(power + 1, "0");
  return `${sign}0.${"0".repeat(-power - 1)}${digits}`;
}

export function toScalar(value: Value): Scalar {
  return Array.isArray(value) ? (value[0]?.value ?? "") : value;
}

export function toScalars(value: Value): Scalar[] {
  return Array.isArray(value) ? value.map((node) => node.value) : [value];
}

export function toNodes(value: Value): FormNode[] {
  return Array.isArray(value) ? value : [];
}

export function toText(value: Value): string {
  const scalar = toScalar(value);
  if (typeof scalar !== "number") return String(scalar);
  return Number.isFinite(scalar) ? decimalText(withoutNoise(scalar)) : "";
}

/** An empty answer is NaN, not 0, so it fails every comparison. */
export function toNumber(value: Value): number {
  const scalar = toScalar(value);
  if (typeof scalar !== "string") return Number(scalar);
  const text = scalar.trim();
  return DECIMAL.test(text) ? Number(text) : daysOf(text);
}

export function toBoolean(value: Value): boolean {
  return Boolean(toScalar(value));
}

/** The options chosen in an answer, or the words of a text. */
export function toChosen(value: Value): string[] {
  return (
    toNodes(value)[0]?.chosen ?? toText(value).split(/\s+/).filter(Boolean)
  );
}

const CHARACTERS_A_STEP = 8;

/** Roughly how many steps of work it takes to go through a value. */
export function sizeOf(value: Value): number {
  if (typeof value === "string") return 1 + value.length / CHARACTERS_A_STEP;
  if (!Array.isArray(value)) return 1;
  return value.reduce((size, node) => size + sizeOf(node.value), 1);
}
