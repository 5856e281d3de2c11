import type { FieldDef } from "@fieldwork/core/form/field";
import type { FormulaUse } from "@fieldwork/core/formula/inspect";
import type { Account } from "../account";
import type { RowType } from "./row-type";
import type { Cells } from "./table";

/** A survey row on its way to becoming fields. A group or a repeat has children. */
export type Item = {
  type: RowType;
  cells: Cells;
  account: Account;
  parent: Item | undefined;
  children: Item[];

  key: string;
  /** Its own field first, then any that help it. None if it is left out. */
  fields: FieldDef[];
  /** The key that formulas read it by. Unset if no field holds the answer that they expect. */
  readKey: string | undefined;
  /** Its formulas: as written at first, and later only those that are kept. */
  logic: Map<FormulaUse, string>;
  conditionLost: boolean;
};

export function newItem(
  type: RowType,
  cells: Cells,
  account: Account,
  parent: Item | undefined,
): Item {
  return {
    type,
    cells,
    account,
    parent,
    children: [],
    key: "",
    fields: [],
    readKey: undefined,
    logic: new Map(),
    conditionLost: false,
  };
}

export function nameOf({ cells }: Item): string {
  return cells.get("name") ?? "";
}

export function isBlock({ type }: Item): boolean {
  return type.name.startsWith("begin_");
}

export function repeats({ type }: Item): boolean {
  return type.name === "begin_repeat";
}

/** The groups and repeats around an item, the nearest first. */
export function ancestorsOf({ parent }: Item): Item[] {
  return parent ? [parent, ...ancestorsOf(parent)] : [];
}

/** Some items and all that is inside them, in the order of their rows. */
export function flatten(items: Item[]): Item[] {
  return items.flatMap((item) => [item, ...flatten(item.children)]);
}

/** Whether the item puts any field in the form. An empty group does not. */
export function hasContent(item: Item): boolean {
  return isBlock(item)
    ? item.children.some(hasContent)
    : item.fields.length > 0;
}

export function appears({ cells }: Item, ...styles: string[]): boolean {
  const words = (cells.get("appearance") ?? "").toLowerCase().split(/\s+/);
  return styles.some((style) => words.includes(style));
}
