import type { Option } from "@fieldwork/core/form/field";
import type { Account } from "../account";
import { fitted } from "../fitted";
import type { Sheet } from "../workbook/sheet";
import { plainText } from "./plain-text";
import {
  cellUnder,
  plainName,
  readTable,
  sheetsNamed,
  type Cells,
} from "./table";

/** The rows of each choice list, by its name. */
export type Lists = Map<string, Cells[]>;

export function readLists(
  sheets: Sheet[],
  language: string | undefined,
): Lists {
  const lists: Lists = new Map();
  for (const sheet of sheetsNamed(
    sheets,
    "choices",
    "choice",
    "external_choices",
    "columns",
    "choices_and_columns",
  )) {
    for (const { cells } of readTable(sheet, ["list_name"], language)?.lines ??
      []) {
      const name = cells.get("list_name");
      if (name === undefined || !(cells.has("name") || cells.has("label")))
        continue;
      const list = lists.get(name) ?? [];
      list.push(cells);
      lists.set(name, list);
    }
  }
  return lists;
}

export function findList(lists: Lists, name = ""): Cells[] | undefined {
  return (
    lists.get(name) ??
    [...lists].find(([other]) => plainName(other) === plainName(name))?.[1]
  );
}

export function choiceName(choice: Cells): string {
  return choice.get("name") ?? choice.get("label") ?? "";
}

export function choiceLabel(choice: Cells): string {
  return plainText(choice.get("label")) || choiceName(choice);
}

/**
 * A list's options, with those of its `columns` that it has. Our values are
 * unique, so a name's later uses get a number, and keep the name as a column.
 */
export function optionsOf(
  list: Cells[],
  columns: string[],
  account: Account,
): Option[] {
  const names = new Set(list.map(choiceName));
  const uses = new Map<string, number>();
  const seen = new Set<string>();

  function unusedValue(name: string): string {
    let use = (uses.get(name) ?? 0) + 1;
    while (use > 1 && names.has(`${name}_${use}`)) use += 1;
    uses.set(name, use);
    return use === 1 ? name : `${name}_${use}`;
  }

  return list.flatMap((choice) => {
    const name = fitted(choiceName(choice), account);
    const label = fitted(choiceLabel(choice), account);
    const attributes = columns.flatMap((column): [string, string][] => {
      const text = cellUnder(choice, column);
      return text === undefined ? [] : [[column, fitted(text, account)]];
    });
    const content = JSON.stringify([name, label, attributes]);
    if (seen.has(content)) return [];
    seen.add(content);

    const value = unusedValue(name);
    if (value !== name) attributes.push(["name", name]);
    if (attributes.length === 0) return { value, label };
    return { value, label, attributes: Object.fromEntries(attributes) };
  });
}
