import type { PublishedKey } from "@fieldwork/core/api/templates";
import type { FieldDef } from "@fieldwork/core/form/field";

/** Adds a new version's keys and option values to those of earlier versions. */
export function withKeysOf(
  fields: FieldDef[],
  earlier: PublishedKey[],
): PublishedKey[] {
  const byKey = new Map(earlier.map((published) => [published.key, published]));
  for (const { key, type, options = [] } of fields) {
    const values = new Set(byKey.get(key)?.values);
    for (const { value } of options) values.add(value);
    byKey.set(key, { key, type, values: [...values] });
  }
  return [...byKey.values()];
}
