import { isMediaKind, type FieldDef } from "@fieldwork/core/form/field";
import { explain } from "../account";
import type { Conversion } from "./conversion";
import { appears, nameOf, type Item } from "./item";
import { NEAREST_FIELD } from "./row-type";
import { selectFields } from "./select";
import { flagOf } from "./table";

const DEFAULT_RANGE = { start: 1, end: 10, step: 1 };

function rangeRules({ cells }: Item): Partial<FieldDef> {
  function parameter(name: keyof typeof DEFAULT_RANGE): number {
    const written = new RegExp(`\\b${name}\\s*=\\s*(-?[\\d.]+)`, "i").exec(
      cells.get("parameters") ?? "",
    );
    return Number.isFinite(Number(written?.[1]))
      ? Number(written?.[1])
      : DEFAULT_RANGE[name];
  }
  const ends = [parameter("start"), parameter("end")];
  return {
    min: Math.min(...ends),
    max: Math.max(...ends),
    integer: [...ends, parameter("step")].every(Number.isInteger),
  };
}

function dateTimeFields(
  item: Item,
  base: FieldDef,
  form: Conversion,
): FieldDef[] {
  explain(item.account, "It became a date and a time of day.");
  const time = form.names.newKey(`${item.key} time`);
  const fields: FieldDef[] = [
    { ...base, type: "date" },
    { key: time, label: `${base.label} (time)`, type: "time" },
  ];
  if (!form.isReadByFormula(item) && !item.cells.has("constraint"))
    return fields;

  item.readKey = form.names.newKey(`${item.key} moment`);
  const formula = `date-time(\${${item.key}} + coalesce(\${${time}}, 0))`;
  return [
    ...fields,
    { key: item.readKey, label: "", type: "calculated", formula },
  ];
}

function nearestField(item: Item, base: FieldDef): FieldDef {
  const { name } = item.type;
  if (name === "image" && appears(item, "signature", "draw"))
    return { ...base, type: "signature" };

  const { type, change, misleads } = NEAREST_FIELD.get(name) ?? {
    type: "text",
    change: `There is no type “${item.cells.get("type")}” here, so it became text.`,
    misleads: true,
  };
  if (change) explain(item.account, change);
  if (misleads) item.readKey = undefined;
  if (name === "range") return { ...base, type, ...rangeRules(item) };
  if (name === "integer") return { ...base, type, integer: true };
  return isMediaKind(type)
    ? { ...base, type, max_items: 1 }
    : { ...base, type };
}

export function questionFields(
  item: Item,
  unlabelled: FieldDef,
  form: Conversion,
): FieldDef[] {
  const { cells, logic, account, type } = item;
  const base = {
    ...unlabelled,
    label: unlabelled.label || unlabelled.hint || nameOf(item) || item.key,
  };
  if (!unlabelled.label) {
    explain(
      account,
      `It has no label, so its ${base.hint ? "hint" : "name"} is shown.`,
    );
    delete base.hint;
  }
  const required = cells.get("required");
  if (required && flagOf(required) === undefined)
    logic.set("required", required);
  const constraint = cells.get("constraint");
  if (constraint) logic.set("constraint", constraint);

  if (["select_one", "select_multiple", "rank"].includes(type.name))
    return selectFields(item, base, form);
  if (type.name === "datetime") return dateTimeFields(item, base, form);
  if (type.name === "acknowledge")
    return [
      { ...base, type: "choice", options: [{ value: "OK", label: "OK" }] },
    ];
  return [nearestField(item, base)];
}
