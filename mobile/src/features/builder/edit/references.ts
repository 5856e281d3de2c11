import type { FieldDef } from "@fieldwork/core/form/field";
import { formulaTexts } from "@fieldwork/core/form/field-formulas";
import {
  fillPlaceholders,
  placeholderKeys,
} from "@fieldwork/core/form/placeholders";
import { parseFormula } from "@fieldwork/core/formula/parse";

/** The keys that a field's conditions, formulas and wording name. */
export function keysNamedBy(field: FieldDef): string[] {
  const { label, hint, constraint, show_if } = field;
  const formulas = formulaTexts(field).map(({ text }) => text);
  const keys = placeholderKeys(
    [label, hint, constraint?.message, ...formulas].join(" "),
  );
  return show_if && "key" in show_if ? [...keys, show_if.key] : keys;
}

/** A path names a key without `${}`, as `seal` in `${kits}[seal = 'fail']`. */
function readsByPath(field: FieldDef, key: string): boolean {
  return formulaTexts(field).some(({ text, use }) => {
    if (!text.includes(key)) return false;
    const parsed = parseFormula(text, use);
    return parsed.ok && parsed.formula.reads.some((read) => read.key === key);
  });
}

export function dependantsOf(fields: FieldDef[], key: string): FieldDef[] {
  return fields.filter(
    (field) =>
      field.key !== key &&
      (keysNamedBy(field).includes(key) || readsByPath(field, key)),
  );
}

/** Gives fields new keys, and makes what refers to them follow. */
export function renameKeys(
  fields: FieldDef[],
  newKeys: Map<string, string>,
): FieldDef[] {
  const keyFor = (key: string): string => newKeys.get(key) ?? key;
  const inText = (_name: string, value: unknown): unknown =>
    typeof value === "string"
      ? fillPlaceholders(value, (key) => `\${${keyFor(key)}}`)
      : value;

  return fields.map((field) => {
    if (![field.key, ...keysNamedBy(field)].some((key) => newKeys.has(key)))
      return field;

    const renamed = JSON.parse(JSON.stringify(field, inText)) as FieldDef;
    renamed.key = keyFor(field.key);
    if (renamed.show_if && "key" in renamed.show_if)
      renamed.show_if.key = keyFor(renamed.show_if.key);
    return renamed;
  });
}
