// Kobo's rating, ranking and matrix blocks, and the `loop` of old forms, each
// stand for a group of ordinary rows. This writes them out.

import { MAX_FIELDS } from "@fieldwork/core/limits";
import { explain } from "../account";
import { Refused } from "../refusal";
import { choiceLabel, choiceName, findList, type Lists } from "./choices";
import { flatten, nameOf, newItem, type Item } from "./item";
import type { Cells } from "./table";

function askEachFromList(block: Item, listColumn: string): void {
  for (const child of block.children) {
    if (["score_row", "rank_level"].includes(child.type.name))
      child.type = { name: "select_one", list: block.cells.get(listColumn) };
  }
}

function forbidTies({ children, cells }: Item): void {
  children.forEach((child, place) => {
    if (place === 0) return;
    const differences = children
      .slice(0, place)
      .map((earlier) => `. != \${${nameOf(earlier)}}`);
    child.cells.set("constraint", differences.join(" and "));
    child.cells.set(
      "constraint_message",
      cells.get("kobo_rank_constraint_message") ??
        "Choose each item only once.",
    );
  });
}

/** Copies keep their names: a reference finds the nearest row of a name, which is in its own copy. */
function copyFor(choice: Cells, item: Item, parent: Item): Item {
  const cells: Cells = new Map();
  for (const [column, text] of item.cells) {
    cells.set(
      column,
      text.replace(/%\((name|label)\)s/g, (_, part) =>
        part === "name" ? choiceName(choice) : choiceLabel(choice),
      ),
    );
  }
  const label = item.cells.get("label");
  if (label && !label.includes("%("))
    cells.set("label", `${choiceLabel(choice)}: ${label}`);

  const copy = newItem(item.type, cells, item.account, parent);
  copy.children = item.children.map((child) => copyFor(choice, child, copy));
  return copy;
}

function askForEachChoice(block: Item, list: Cells[] | undefined): void {
  if (!list)
    return explain(
      block.account,
      "Its list is missing, so its questions are asked once.",
    );
  const rows = block.children;
  if (list.length * flatten(rows).length > MAX_FIELDS)
    throw new Refused(
      "too_large",
      `Row ${block.account.row} stands for more than the limit of ${MAX_FIELDS} fields.`,
    );

  block.children = list.map((choice) => {
    const group = newItem(
      { name: "begin_group" },
      new Map(),
      block.account,
      block,
    );
    group.children = rows.map((row) => copyFor(choice, row, group));
    return group;
  });
  explain(
    block.account,
    `Its questions are written out for each of its ${list.length} items.`,
  );
}

export function expandShorthand(items: Item[], lists: Lists): void {
  for (const item of items) {
    expandShorthand(item.children, lists);
    switch (item.type.name) {
      case "begin_score":
        askEachFromList(item, "kobo_score_choices");
        break;
      case "begin_rank":
        askEachFromList(item, "kobo_rank_items");
        forbidTies(item);
        break;
      case "begin_kobomatrix":
      case "begin_loop":
        askForEachChoice(
          item,
          findList(lists, item.type.list ?? item.cells.get("kobo_matrix_list")),
        );
    }
  }
}
