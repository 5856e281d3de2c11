import { patternOf } from "../pattern";
import { FormulaLimit, spend, type Scope } from "../scope";
import {
  sizeOf,
  toNumber,
  toScalars,
  toText,
  type Scalar,
  type Value,
} from "../value";
import type { FormulaFunction, FormulaFunctions } from "./definition";

/** Room to join a short answer from every entry of the longest repeat. */
export const MAX_RESULT_CHARACTERS = 100_000;

function checkLength(characters: number): void {
  if (characters > MAX_RESULT_CHARACTERS) {
    throw new FormulaLimit(
      `A formula here makes a text of over ${MAX_RESULT_CHARACTERS} characters.`,
    );
  }
}

/** Without a value, these read the field's own answer. */
function ofOne(compute: (text: string) => Scalar): FormulaFunction {
  return {
    takes: [0, 1],
    run: ({ focus }, text = focus.value) => compute(toText(text)),
  };
}

function ofTwo(
  compute: (text: string, part: string) => Scalar,
): FormulaFunction {
  return {
    takes: [2, 2],
    run: (_, text, part) => compute(toText(text), toText(part)),
  };
}

function join(separator: string, values: Value[]): string {
  const texts = values.flatMap(toScalars).map(toText);
  checkLength(
    texts.reduce((length, text) => length + text.length + separator.length, 0),
  );
  return texts.join(separator);
}

function split(list: string, separator: string): string[] {
  return list === "" ? [] : list.split(separator);
}

function slice(text: Value, start: number, end: number): string {
  if (Number.isNaN(start)) return "";
  return [...toText(text)].slice(start, end).join("");
}

function translate(text: string, from: string, to: string): string {
  const replacements = [...to];
  const table = new Map<string, string>();
  [...from].forEach((character, index) => {
    if (!table.has(character)) table.set(character, replacements[index] ?? "");
  });
  return [...text]
    .map((character) => table.get(character) ?? character)
    .join("");
}

function regex({ budget }: Scope, value: Value, source: Value): boolean {
  const pattern = patternOf(toText(source));
  const text = toText(value);
  spend(budget, sizeOf(text) * pattern.size);
  if (!pattern.ok) throw new FormulaLimit(pattern.message);
  return pattern.matches(text);
}

function uuid({ context }: Scope, length?: Value): string {
  if (length === undefined) return context.uuid();
  const characters = toNumber(length);
  checkLength(characters);
  let text = "";
  while (text.length < characters)
    text += Math.floor(context.random() * 36).toString(36);
  return text;
}

export const textFunctions: FormulaFunctions = {
  // XLSForms find a sum with an empty term by `string(...) = 'NaN'`.
  string: {
    takes: [0, 1],
    run: ({ focus }, value = focus.value) =>
      Number.isNaN(value) ? "NaN" : toText(value),
  },
  "string-length": ofOne((text) => [...text].length),
  "normalize-space": ofOne((text) => text.trim().replace(/\s+/g, " ")),
  trim: ofOne((text) => text.trim()),
  lower: ofOne((text) => text.toLowerCase()),
  upper: ofOne((text) => text.toUpperCase()),
  contains: ofTwo((text, part) => text.includes(part)),
  "starts-with": ofTwo((text, part) => text.startsWith(part)),
  "ends-with": ofTwo((text, part) => text.endsWith(part)),
  "substring-before": ofTwo((text, part) =>
    text.includes(part) ? text.slice(0, text.indexOf(part)) : "",
  ),
  "substring-after": ofTwo((text, part) =>
    text.includes(part) ? text.slice(text.indexOf(part) + part.length) : "",
  ),
  concat: { takes: [1, Infinity], run: (_, ...values) => join("", values) },
  join: {
    takes: [2, Infinity],
    run: (_, separator, ...values) => join(toText(separator), values),
  },
  substr: {
    takes: [2, 3],
    run: (_, text, start, end = Infinity) =>
      slice(text, toNumber(start), toNumber(end)),
  },
  substring: {
    takes: [2, 3],
    run: (_, text, first, length = Infinity) => {
      const start = Math.round(toNumber(first)) - 1;
      const end = start + Math.round(toNumber(length));
      return slice(text, Math.max(start, 0), Math.max(end, 0));
    },
  },
  translate: {
    takes: [3, 3],
    run: (_, text, from, to) =>
      translate(toText(text), toText(from), toText(to)),
  },
  linebreak: { takes: [0, 0], run: () => "\n" },
  "count-items": ofTwo((separator, list) => split(list, separator).length),
  "item-at": {
    takes: [3, 3],
    run: (_, separator, list, index) =>
      split(toText(list), toText(separator))[toNumber(index)] ?? "",
  },
  "item-present": {
    takes: [3, 3],
    run: (_, separator, list, item) =>
      split(toText(list), toText(separator)).includes(toText(item)),
  },
  "de-duplicate": ofTwo((separator, list) =>
    [...new Set(split(list, separator))].join(separator),
  ),
  regex: { takes: [2, 2], run: regex },
  uuid: { takes: [0, 1], run: uuid },
};
