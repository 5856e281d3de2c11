import { isQuestion, type FieldDef } from "@fieldwork/core/form/field";
import { fillPlaceholders } from "@fieldwork/core/form/placeholders";
import { explain } from "../account";
import { fitted } from "../fitted";
import { ancestorsOf, isBlock, type Item } from "./item";
import type { Names } from "./names";
import { plainText } from "./plain-text";
import { flagOf } from "./table";

/** A label, hint or message, with each `${name}` turned into a key that the form has. */
export function worded(text: string, item: Item, names: Names): string {
  const filled = fillPlaceholders(text, (name) => {
    const source = names.find(name, item);
    if (source && source.fields.length > 0 && !isBlock(source))
      return `\${${source.key}}`;
    explain(
      item.account,
      `Its text shows “…” in place of “${name}”, which is not in the form.`,
    );
    return "…";
  });
  return fitted(filled, item.account);
}

export function allOf(conditions: string[]): Pick<FieldDef, "show_if"> {
  const [only, second] = conditions;
  if (only === undefined) return {};
  if (second === undefined) return { show_if: { formula: only } };
  return {
    show_if: {
      formula: conditions.map((condition) => `(${condition})`).join(" and "),
    },
  };
}

function requirement(
  item: Item,
): Pick<FieldDef, "required" | "required_message"> {
  const formula = item.logic.get("required");
  if (!formula && !flagOf(item.cells.get("required"))) return {};

  const unconditioned = [item, ...ancestorsOf(item)].find(
    ({ conditionLost }) => conditionLost,
  );
  if (unconditioned) {
    explain(
      item.account,
      `It is now optional: without the condition in row ${unconditioned.account.row}, it may be shown where it does not apply.`,
    );
    return {};
  }
  const required = formula ? { formula } : true;
  const message = fillPlaceholders(
    plainText(item.cells.get("required_message")),
    () => "…",
  );
  return message
    ? { required, required_message: fitted(message, item.account) }
    : { required };
}

function ownRules(item: Item, names: Names): Partial<FieldDef> {
  const rules: Partial<FieldDef> = {};
  const constraint = item.logic.get("constraint");
  if (constraint) {
    const message = worded(
      plainText(item.cells.get("constraint_message")),
      item,
      names,
    );
    rules.constraint = message
      ? { formula: constraint, message }
      : { formula: constraint };
  }
  const filter = item.logic.get("choice_filter");
  if (filter) rules.choice_filter = { formula: filter };
  if (item.logic.has("formula")) rules.formula = item.logic.get("formula");
  return rules;
}

/** An item's fields with the logic that was kept, shown under all of the `conditions`. */
export function finishedFields(
  item: Item,
  conditions: string[],
  names: Names,
): FieldDef[] {
  return item.fields.map((base) => {
    const field = { ...base, label: worded(base.label, item, names) };
    if (base.hint) field.hint = worded(base.hint, item, names);
    if (base.options?.some(({ label }) => label.includes("${")))
      field.options = base.options.map((option) => ({
        ...option,
        label: worded(option.label, item, names),
      }));
    // The text of `or_other` follows its select, and needs nothing more.
    if (base.show_if) return field;

    Object.assign(field, allOf(conditions));
    if (field.key === item.key) Object.assign(field, ownRules(item, names));
    if (!isQuestion(field)) return field;

    const formula = item.logic.get("default");
    if (formula) field.default = { formula };
    return { ...field, ...requirement(item) };
  });
}
