import type { FieldDef, Option } from "./field";

const indexes = new WeakMap<Option[], Map<string, Option>>();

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
