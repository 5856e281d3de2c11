import {
  hasOptions,
  isMediaKind,
  isQuestion,
  type FieldDef,
  type FieldType,
} from "@fieldwork/core/form/field";
import { same } from "@fieldwork/core/form/same";
import { CHECK_OPTIONS } from "@fieldwork/core/starters/starter";
import { isProvisional, type KeyMaker } from "./keys";

/** What a designer picks from. A check is stored as a choice. */
export type FieldKind = FieldType | "check";

export function kindOf({ type, options = [] }: FieldDef): FieldKind {
  const isCheck =
    type === "choice" &&
    options.length === CHECK_OPTIONS.length &&
    options.every(({ label }, index) => label === CHECK_OPTIONS[index]?.label);
  return isCheck ? "check" : type;
}

export function newField(kind: FieldKind, key: string, label = ""): FieldDef {
  // A check has N/A for what does not apply, so there is no reason to skip one.
  if (kind === "check")
    return {
      key,
      label,
      type: "choice",
      options: CHECK_OPTIONS,
      required: true,
    };
  return { key, label, type: kind };
}

export function newChecks(labels: string[], newKey: KeyMaker): FieldDef[] {
  return labels.map((label) => newField("check", newKey(label), label));
}

/** A question that was added and then left, with nothing typed or set. */
export function isAbandoned(field: FieldDef): boolean {
  return (
    isProvisional(field.key) &&
    isQuestion(field) &&
    same(field, newField(kindOf(field), field.key))
  );
}

function propertiesOf(field: FieldDef): (keyof FieldDef)[] {
  const { type } = field;
  const names: (keyof FieldDef)[] = ["key", "label", "type", "hint", "show_if"];
  if (isQuestion(field)) names.push("required");
  if (hasOptions(field)) names.push("options", "choice_filter", "on_finding");
  if (isMediaKind(type)) names.push("max_items");
  return names;
}

/** Keeps what means the same for the new kind, and drops the old kind's rules. */
export function withKind(field: FieldDef, kind: FieldKind): FieldDef {
  if (kind === kindOf(field)) return field;
  const fresh = newField(kind, field.key, field.label);
  const names: string[] = propertiesOf(fresh);
  const kept = Object.entries(field).filter(([name]) => names.includes(name));
  return { ...Object.fromEntries(kept), ...fresh };
}

export function canBeFinding({ options = [], acceptable }: FieldDef): boolean {
  return acceptable !== undefined || options.some(({ finding }) => finding);
}
