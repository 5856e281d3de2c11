import {
  formulaLiteral,
  type Rule,
} from "@fieldwork/core/form/condition-rules";
import {
  hasOptions,
  type Condition,
  type FieldDef,
  type Option,
} from "@fieldwork/core/form/field";
import { formulaTexts } from "@fieldwork/core/form/field-formulas";
import { optionOf } from "@fieldwork/core/form/options";
import { rangeText } from "@fieldwork/core/form/range-text";
import { counted } from "@fieldwork/core/wording";
import { kindOf } from "./field-kinds";
import { dependantsOf } from "./references";
import { tappableRules, testWords } from "./rules";

const MAX_NAMED_ITEMS = 5;
const MAX_QUOTED_CHARACTERS = 40;

export function labelOf({ label }: { label: string }): string {
  return label.trim() || "Untitled";
}

export function quoted(field: { label: string }): string {
  const characters = [...labelOf(field)];
  const start = characters.slice(0, MAX_QUOTED_CHARACTERS).join("");
  return characters.length > MAX_QUOTED_CHARACTERS
    ? `“${start}…”`
    : `“${start}”`;
}

function firstFew<Item>(items: Item[], nameOf: (item: Item) => string): string {
  const names = items.slice(0, MAX_NAMED_ITEMS).map(nameOf).join(", ");
  const others = items.length - MAX_NAMED_ITEMS;
  return others > 0 ? `${names} and ${others} more` : names;
}

/** A field's rules, each in a few words. */
export function ruleTexts(field: FieldDef): string[] {
  const { required, options = [], acceptable, on_finding, repeat } = field;
  const texts = [
    required === true && "Required",
    typeof required === "object" && "Sometimes required",
    hasOptions(field) &&
      kindOf(field) !== "check" &&
      firstFew(options, labelOf),
    rangeText(field),
    rangeText(acceptable) && `Acceptable: ${rangeText(acceptable)}`,
    field.max_len !== undefined &&
      `Up to ${counted(field.max_len, "character")}`,
    field.max_items !== undefined && `Up to ${field.max_items}`,
    field.regex && `Pattern ${field.regex}`,
    field.formula,
    field.constraint && `Allowed if ${field.constraint.formula}`,
    field.default && `Starts as ${field.default.formula}`,
    field.choice_filter && "Filtered",
    on_finding?.note && !on_finding.photo && "Note on a finding",
    on_finding?.photo &&
      `${on_finding.note ? "Note and photo" : "Photo"} on a finding`,
    repeat &&
      (repeat.count ? `Repeats ${repeat.count.formula} times` : "Repeats"),
    rangeText(repeat?.count ? { max: repeat.max } : repeat),
  ];
  return texts.filter((text): text is string => Boolean(text));
}

function ruleText(rule: Rule, fields: FieldDef[]): string {
  const source = fields.find(({ key }) => key === rule.key);
  if (!source) return "a deleted question";
  const start = `${quoted(source)} ${testWords(rule.test, source)}`;
  if (rule.test === "answered") return start;
  if (typeof rule.value === "boolean")
    return `${start} ${rule.value ? "Yes" : "No"}`;
  return `${start} ${optionOf(source, String(rule.value))?.label ?? rule.value}`;
}

export function conditionText(
  condition: Condition,
  fields: FieldDef[],
): string {
  const { match, rules = [] } = tappableRules(condition) ?? {};
  if (!match && "formula" in condition) return condition.formula;
  return rules
    .map((rule) => ruleText(rule, fields))
    .join(match === "any" ? " or " : " and ");
}

function dependantsText(dependants: FieldDef[]): string {
  if (dependants.length === 0) return "";
  return ` ${firstFew(dependants, quoted)} ${dependants.length === 1 ? "depends" : "depend"} on it.`;
}

/** Says what deleting a field does to the rest of the form. */
export function deletionText(fields: FieldDef[], deleted: FieldDef): string {
  const rest = deleted.type === "section" ? " Its fields stay." : "";
  return `Deleted ${quoted(deleted)}.${rest}${dependantsText(dependantsOf(fields, deleted.key))}`;
}

export function optionRemovalText(
  fields: FieldDef[],
  owner: FieldDef,
  removed: Option,
): string {
  function namesIt(field: FieldDef): boolean {
    const { show_if } = field;
    if (show_if && "equals" in show_if && show_if.equals === removed.value)
      return true;
    return formulaTexts(field).some(({ text }) =>
      text.includes(formulaLiteral(removed.value)),
    );
  }
  return `Removed ${quoted(removed)}.${dependantsText(dependantsOf(fields, owner.key).filter(namesIt))}`;
}
