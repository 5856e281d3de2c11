import {
  hasOptions,
  type FieldDef,
  type Option,
} from "@fieldwork/core/form/field";
import { optionOf } from "@fieldwork/core/form/options";
import { parseFormula } from "@fieldwork/core/formula/parse";
import type { Expression } from "@fieldwork/core/formula/syntax";

/** The column of a filter that was made by tapping. */
const TAPPED_COLUMN = "offered_for";

/** Every option has these without being given them. */
const BUILT_IN_COLUMNS = ["name", "value", "label"];

/** `source` is the choice question whose answer the filter compares it with, if there is one. */
export type Column = { name: string; source: FieldDef | undefined };

/** Offers each option for one answer to `source`. */
export function filterBy({ key, type }: FieldDef): { formula: string } {
  return {
    formula:
      type === "multichoice"
        ? `selected(\${${key}}, ${TAPPED_COLUMN})`
        : `${TAPPED_COLUMN} = \${${key}}`,
  };
}

function operandsOf(expression: Expression): Expression[] {
  if (expression.kind === "call") return expression.args;
  if (expression.kind !== "chain") return [];
  return [expression.first, ...expression.rest.map(({ operand }) => operand)];
}

function isMatch(expression: Expression): boolean {
  if (expression.kind === "call") return expression.name === "selected";
  return expression.kind === "chain" && expression.rest[0]?.operator === "=";
}

function keysMatchedWith(column: string, expression: Expression): string[] {
  const operands = operandsOf(expression);
  const namesColumn = operands.some(
    (operand) => operand.kind === "name" && operand.name === column,
  );
  if (isMatch(expression) && namesColumn)
    return operands.flatMap((operand) =>
      operand.kind === "reference" ? operand.key : [],
    );
  return operands.flatMap((operand) => keysMatchedWith(column, operand));
}

/** The columns that a field's filter reads, and that each option should so fill in. */
export function columnsOf(
  { choice_filter }: FieldDef,
  fields: FieldDef[],
): Column[] {
  const parsed =
    choice_filter && parseFormula(choice_filter.formula, "choice_filter");
  if (!parsed?.ok) return [];

  const { words, expression } = parsed.formula;
  return [...new Set(words.map(({ key }) => key))]
    .filter((name) => !BUILT_IN_COLUMNS.includes(name))
    .map((name) => {
      const keys = keysMatchedWith(name, expression);
      return {
        name,
        source: fields.find(
          (field) => keys.includes(field.key) && hasOptions(field),
        ),
      };
    });
}

/** What an option has in each column, in the words that the designer knows. */
export function columnsText({ attributes }: Option, columns: Column[]): string {
  return columns
    .map(({ name, source }) => {
      const value = attributes?.[name];
      if (!value) return "Filter not set";
      return (source && optionOf(source, value)?.label) ?? value;
    })
    .join(" · ");
}
