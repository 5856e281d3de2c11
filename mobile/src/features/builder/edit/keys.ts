import type { PublishedKey } from "@fieldwork/core/api/templates";
import type { FieldDef } from "@fieldwork/core/form/field";
import { keyFromLabel } from "@fieldwork/core/form/keys";
import { keysNamedBy } from "./references";

/** Marks the key of a field that waits for its label. No label gives such a key. */
const PROVISIONAL = "_new_";

export function isProvisional(key: string): boolean {
  return key.startsWith(PROVISIONAL);
}

export type KeyMaker = (label: string) => string;

/**
 * Makes keys that no field has, no formula still names and that are not `retired`.
 * A blank label gives a provisional key.
 */
export function keyMaker(
  fields: FieldDef[],
  retired: { key: string }[],
): KeyMaker {
  const taken = new Set([
    ...[...fields, ...retired].map(({ key }) => key),
    ...fields.flatMap(keysNamedBy),
  ]);

  function provisionalKey(): string {
    let number = 1;
    while (taken.has(PROVISIONAL + number)) number += 1;
    return PROVISIONAL + number;
  }

  return (label) => {
    const key = label.trim() ? keyFromLabel(label, taken) : provisionalKey();
    taken.add(key);
    return key;
  };
}

/** For each provisional key whose field has its label by now, the key that it will keep. */
export function lastingKeys(
  fields: FieldDef[],
  published: PublishedKey[],
): Map<string, string> {
  const ready = fields.filter(
    ({ key, label }) =>
      isProvisional(key) &&
      label.trim() !== "" &&
      !published.some((earlier) => earlier.key === key),
  );
  if (ready.length === 0) return new Map();

  const newKey = keyMaker(fields, published);
  return new Map(ready.map(({ key, label }) => [key, newKey(label)]));
}
