import type { FieldDef } from "@fieldwork/core/form/field";
import { bareWords } from "@fieldwork/core/formula/parse";
import { MAX_OPTIONS } from "@fieldwork/core/limits";
import { explain, loseLogic } from "../account";
import { findList, optionsOf } from "./choices";
import type { Conversion } from "./conversion";
import { appears, type Item } from "./item";
import type { Cells } from "./table";

const OTHER = "other";

/** The select's list, or why it cannot be had. */
function listOf({ type, cells }: Item, form: Conversion): Cells[] | string {
  const name = type.list ?? "";
  if (/search\s*\(/.test(cells.get("appearance") ?? ""))
    return "Its options are in a file outside the workbook";
  if (name.startsWith("${"))
    return "Its options are the answers given in a repeat";
  const list = findList(form.lists, name);
  if (!list) {
    return /\.(csv|xml|geojson)$/i.test(name)
      ? `Its options are in the file ${name}, outside the workbook`
      : `The workbook has no list “${name}”`;
  }
  return list.length < form.optionsLeft
    ? list
    : `Its list would take the form past ${MAX_OPTIONS} options`;
}

function typedInstead(item: Item, base: FieldDef, cause: string): FieldDef {
  explain(item.account, `${cause}, so the answer is typed.`);
  if (item.cells.has("choice_filter"))
    loseLogic(item.account, "Its choice filter is left out.");
  item.readKey = undefined;
  return base;
}

/** Formulas still compare with the names that the form's author gave the options. */
function originalNameField(item: Item, form: Conversion): FieldDef {
  item.readKey = form.names.newKey(`${item.key} name`);
  return {
    key: item.readKey,
    label: "",
    type: "calculated",
    formula: `choice-column(\${${item.key}}, 'name')`,
  };
}

export function selectFields(
  item: Item,
  base: FieldDef,
  form: Conversion,
): FieldDef[] {
  const { type, cells, account, key } = item;
  // This row only draws the headings of a table of selects.
  if (appears(item, "label")) cells.delete("required");
  const list = listOf(item, form);
  if (typeof list === "string") return [typedInstead(item, base, list)];

  const filter = cells.get("choice_filter");
  if (filter)
    item.logic.set(
      "choice_filter",
      type.orOther ? `(${filter}) or name = '${OTHER}'` : filter,
    );
  const columns = new Set([
    ...bareWords(filter ?? "").map((word) => word.key),
    ...form.lookedUpColumns,
  ]);
  columns.delete("name");
  columns.delete("label");
  const options = optionsOf(list, [...columns], account);
  const fields: FieldDef[] = [
    {
      ...base,
      type: type.name === "select_one" ? "choice" : "multichoice",
      options,
    },
  ];

  if (list.some((choice) => choice.has("image")))
    explain(account, "The pictures of its options are left out.");
  if (options.some(({ attributes }) => attributes?.name !== undefined)) {
    explain(
      account,
      "Options that share a name are numbered, to tell them apart.",
    );
    if (form.isReadByFormula(item) || cells.has("constraint"))
      fields.push(originalNameField(item, form));
  }
  if (type.name === "rank") {
    explain(account, "Its options are ticked instead of put in order.");
    item.readKey = undefined;
  }
  if (type.orOther) {
    if (!options.some(({ value }) => value === OTHER))
      options.push({ value: OTHER, label: "Other" });
    fields.push({
      key: form.names.newKey(`${key}_other`),
      label: "Specify other",
      type: "text",
      show_if: { key, equals: OTHER },
    });
  }
  form.optionsLeft -= options.length;
  return fields;
}
