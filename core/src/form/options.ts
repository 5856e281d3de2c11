import type { FieldDef, Option } from "./field";

const indexes = new WeakMap<Option[], Map<string, Option>>();

const naming = new WeakMap<Option[], Option[]>();

/** The options whose label shows an answer, as `${key}`. */
export function optionsWithPlaceholders({ options }: FieldDef): Option[] {
  if (!options) return [];
  let found = naming.get(options);
  if (!found) {
    found = options.filter(({ label }) => label.includes("${"));
    naming.set(options, found);
  }
  return found;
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
