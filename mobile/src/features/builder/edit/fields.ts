import type { FieldDef } from "@fieldwork/core/form/field";
import type { KeyMaker } from "./keys";
import { renameKeys } from "./references";

export function insertAt<Item>(
  items: Item[],
  index: number,
  added: Item[],
): Item[] {
  return [...items.slice(0, index), ...added, ...items.slice(index)];
}

export function changeField(
  fields: FieldDef[],
  key: string,
  change: (field: FieldDef) => FieldDef,
): FieldDef[] {
  return fields.map((field) => (field.key === key ? change(field) : field));
}

export function removeField(fields: FieldDef[], key: string): FieldDef[] {
  return fields.filter((field) => field.key !== key);
}

/** Undoes a removal. A field that was added meanwhile may have taken the key. */
export function restoreField(
  fields: FieldDef[],
  index: number,
  removed: FieldDef,
  newKey: KeyMaker,
): FieldDef[] {
  const isTaken = fields.some(({ key }) => key === removed.key);
  const key = isTaken ? newKey(removed.label) : removed.key;
  return insertAt(fields, index, [{ ...removed, key }]);
}

function isSection(field: FieldDef | undefined): boolean {
  return field?.type === "section";
}

/** What moves, or is duplicated, as one: a field, or a section with its fields. */
function blockAt(fields: FieldDef[], index: number): FieldDef[] {
  if (!isSection(fields[index])) return fields.slice(index, index + 1);
  const next = fields.findIndex((field, at) => at > index && isSection(field));
  return fields.slice(index, next < 0 ? undefined : next);
}

/**
 * The gaps that a field can move to, each as the number of fields before it.
 * A section never lands inside another, where it would take over that one's fields.
 */
export function placesFor(fields: FieldDef[], index: number): number[] {
  const end = index + blockAt(fields, index).length;
  const fits = (place: number): boolean =>
    !isSection(fields[index]) ||
    place === fields.length ||
    isSection(fields[place]);
  return [...fields.keys(), fields.length].filter(
    (place) => (place < index || place > end) && fits(place),
  );
}

export function moveField(
  fields: FieldDef[],
  index: number,
  place: number,
): FieldDef[] {
  const block = blockAt(fields, index);
  const others = [
    ...fields.slice(0, index),
    ...fields.slice(index + block.length),
  ];
  return insertAt(others, place > index ? place - block.length : place, block);
}

/**
 * Copies to put after the field at `index`, or after its section. The first waits
 * for its new label. Conditions inside a copied section follow the copies.
 */
export function copiesOf(
  fields: FieldDef[],
  index: number,
  newKey: KeyMaker,
): FieldDef[] {
  const block = blockAt(fields, index);
  const newKeys = new Map(
    block.map(({ key, label }, at) => [key, newKey(at === 0 ? "" : label)]),
  );
  return renameKeys(block, newKeys);
}
