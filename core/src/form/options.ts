import type { FieldDef, Option } from "./field";
import { placeholderKeys } from "./placeholders";

const indexes = new WeakMap<Option[], Map<string, Option>>();

const keysShown = new WeakMap<Option[], string[]>();

/** The keys of the answers that a field's option labels show, as `${key}`. */
export function keysInOptions({ options }: FieldDef): string[] {
  if (!options) return [];
  let keys = keysShown.get(options);
  if (!keys) {
    keys = [...new Set(options.flatMap(({ label }) => placeholderKeys(label)))];
    keysShown.set(options, keys);
  }
  return keys;
}

/** Finds an option by its value, at the same cost in a list of any length. */
export function optionOf(
  { options }: FieldDef,
  value: string,
): Option | undefined {
  if (!options) return undefined;
  let index = indexes.get(options);
  if (!index) {
    index = new Map(options.map((option) => [option.value, option]));
    indexes.set(options, index);
  }
  return index.get(value);
}
