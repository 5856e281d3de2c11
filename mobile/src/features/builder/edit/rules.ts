import {
  rulesFromCondition,
  writeRule,
  type Rule,
  type Rules,
} from "@fieldwork/core/form/condition-rules";
import {
  hasOptions,
  type Condition,
  type FieldDef,
} from "@fieldwork/core/form/field";
import type { Scalar } from "@fieldwork/core/formula/value";

type Test = Rule["test"];

export function hasAnswer({ type }: FieldDef): boolean {
  return type !== "section" && type !== "note";
}

/** The tests that make sense on a field's answer, the most likely first. */
export function testsFor(source: FieldDef): [Test, ...Test[]] {
  switch (source.type) {
    case "choice":
    case "multichoice":
    case "yesno":
      return ["is", "is_not", "answered"];
    case "text":
      return ["answered", "is", "is_not"];
    case "number":
    case "calculated":
    case "date":
    case "time":
      return ["above", "below", "is", "is_not", "answered"];
    default:
      return ["answered"];
  }
}

export function testWords(test: Test, { type }: FieldDef): string {
  const isMoment = type === "date" || type === "time";
  const isList = type === "multichoice";
  return {
    is: isList ? "includes" : "is",
    is_not: isList ? "does not include" : "is not",
    above: isMoment ? "is after" : "is above",
    below: isMoment ? "is before" : "is below",
    answered: "is answered",
  }[test];
}

/** A follow-up question is most often about a Yes or a finding. */
function likelyValue(source: FieldDef): Scalar {
  if (source.type === "yesno") return true;
  const options = hasOptions(source) ? (source.options ?? []) : [];
  return (options.find(({ finding }) => finding) ?? options[0])?.value ?? "";
}

export function ruleOn(
  source: FieldDef,
  test = testsFor(source)[0],
  value = likelyValue(source),
): Rule {
  return test === "answered"
    ? { key: source.key, test }
    : { key: source.key, test, value };
}

export function isComplete(rule: Rule): boolean {
  return rule.test === "answered" || rule.value !== "";
}

/** A condition as rules to tap, or undefined where only its formula says all of it. */
export function tappableRules(
  condition: Condition | undefined,
): Rules | undefined {
  const rules = rulesFromCondition(condition);
  const isFormula = condition !== undefined && "formula" in condition;
  return isFormula && !rules?.rules.every(isComplete) ? undefined : rules;
}

export function asFormula(
  condition: Condition,
  fields: FieldDef[],
): { formula: string } {
  if ("formula" in condition) return condition;
  return {
    formula: writeRule(
      { key: condition.key, test: "is", value: condition.equals },
      fields,
    ),
  };
}
