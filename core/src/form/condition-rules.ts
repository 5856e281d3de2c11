import { parseFormula } from "../formula/parse";
import type { Expression, Operator } from "../formula/syntax";
import { decimalText, type Scalar } from "../formula/value";
import type { Condition, FieldDef } from "./field";

/** One line of a condition that is built by tapping. On a multichoice, "is" means "includes". */
export type Rule =
  | { key: string; test: "is" | "is_not" | "above" | "below"; value: Scalar }
  | { key: string; test: "answered" };

export type Rules = { match: "all" | "any"; rules: Rule[] };

const OPERATORS = {
  is: "=",
  is_not: "!=",
  above: ">",
  below: "<",
} satisfies Record<string, Operator>;
const COMPARING_TESTS = ["is", "is_not", "above", "below"] as const;

/** A value as it is written in a formula. */
export function formulaLiteral(value: Scalar): string {
  if (typeof value === "boolean") return `${value}()`;
  if (typeof value === "number") return decimalText(value);
  if (!value.includes("'")) return `'${value}'`;
  if (!value.includes('"')) return `"${value}"`;
  // XPath has no way to escape a quote.
  return `concat('${value.split("'").join(`', "'", '`)}')`;
}

export function writeRule(rule: Rule, fields: FieldDef[]): string {
  const answer = `\${${rule.key}}`;
  if (rule.test === "answered") return `${answer} != ''`;
  const value = formulaLiteral(rule.value);
  if (fields.find(({ key }) => key === rule.key)?.type === "multichoice") {
    if (rule.test === "is") return `selected(${answer}, ${value})`;
    if (rule.test === "is_not") return `not(selected(${answer}, ${value}))`;
  }
  return `${answer} ${OPERATORS[rule.test]} ${value}`;
}

/** The `show_if` for some rules: none for no rules, and `{key, equals}` where that is enough. */
export function conditionFromRules(
  { match, rules }: Rules,
  fields: FieldDef[],
): Condition | undefined {
  const [first] = rules;
  if (!first) return undefined;
  if (rules.length === 1 && first.test === "is")
    return { key: first.key, equals: first.value };
  const parts = rules.map((rule) => writeRule(rule, fields));
  return { formula: parts.join(match === "all" ? " and " : " or ") };
}

function readLiteral(expression: Expression | undefined): Scalar | undefined {
  if (expression?.kind === "literal") return expression.value;
  if (expression?.kind !== "call") return undefined;
  if (expression.name === "true" || expression.name === "false")
    return expression.name === "true";
  if (expression.name !== "concat") return undefined;
  const parts = expression.args.map(readLiteral);
  return parts.every((part) => typeof part === "string")
    ? parts.join("")
    : undefined;
}

function readComparison(
  test: (typeof COMPARING_TESTS)[number] | undefined,
  [answer, literal]: (Expression | undefined)[],
): Rule | undefined {
  const value = readLiteral(literal);
  if (!test || answer?.kind !== "reference" || value === undefined)
    return undefined;
  if (test === "is_not" && value === "")
    return { key: answer.key, test: "answered" };
  return { key: answer.key, test, value };
}

function argumentsOf(
  name: string,
  expression: Expression | undefined,
): Expression[] {
  return expression?.kind === "call" && expression.name === name
    ? expression.args
    : [];
}

function readRule(expression: Expression): Rule | undefined {
  if (expression.kind === "chain" && expression.rest.length === 1) {
    const [link] = expression.rest;
    const test = COMPARING_TESTS.find(
      (name) => OPERATORS[name] === link?.operator,
    );
    return readComparison(test, [expression.first, link?.operand]);
  }
  const [negated] = argumentsOf("not", expression);
  return readComparison(
    negated ? "is_not" : "is",
    argumentsOf("selected", negated ?? expression),
  );
}

function splitRules(expression: Expression): {
  match: Rules["match"];
  parts: Expression[];
} {
  if (expression.kind === "chain") {
    const operator = expression.rest[0]?.operator;
    const parts = [
      expression.first,
      ...expression.rest.map(({ operand }) => operand),
    ];
    if (operator === "and") return { match: "all", parts };
    if (operator === "or") return { match: "any", parts };
  }
  return { match: "all", parts: [expression] };
}

/** The rules that a `show_if` is made of, or undefined if it is a free formula. */
export function rulesFromCondition(
  condition: Condition | undefined,
): Rules | undefined {
  if (!condition) return { match: "all", rules: [] };
  if ("key" in condition) {
    return {
      match: "all",
      rules: [{ key: condition.key, test: "is", value: condition.equals }],
    };
  }
  const parsed = parseFormula(condition.formula, "show_if");
  if (!parsed.ok) return undefined;
  const { match, parts } = splitRules(parsed.formula.expression);
  const rules = parts.map(readRule);
  return rules.every((rule) => rule !== undefined)
    ? { match, rules }
    : undefined;
}
