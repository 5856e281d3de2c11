import { inspect, type Formula, type FormulaUse } from "../formula/inspect";
import { parseFormula } from "../formula/parse";
import type { Expression } from "../formula/syntax";
import type { Scalar } from "../formula/value";
import { hasOptions, isQuestion, type FieldDef } from "./field";

export type Formulas = Partial<Record<FormulaUse, Formula>>;

/** The formulas written on a field, but for blank ones and those its type has no use for. */
export function formulaTexts(
  def: FieldDef,
): { use: FormulaUse; text: string }[] {
  const texts: { use: FormulaUse; text: string }[] = [];
  function add(use: FormulaUse, text: string | undefined): void {
    if (text?.trim()) texts.push({ use, text });
  }

  if (def.show_if && "formula" in def.show_if)
    add("show_if", def.show_if.formula);
  if (typeof def.required === "object") add("required", def.required.formula);
  if (def.constraint) add("constraint", def.constraint.formula);
  if (def.default && isQuestion(def)) add("default", def.default.formula);
  if (def.choice_filter && hasOptions(def))
    add("choice_filter", def.choice_filter.formula);
  if (def.type === "calculated") add("formula", def.formula);
  if (def.type === "section") add("count", def.repeat?.count?.formula);
  return texts;
}

/** `{key, equals}` as a formula, so that there is one kind of condition to run. */
function equalsFormula(source: FieldDef, equals: Scalar): Formula {
  const answer: Expression = { kind: "reference", key: source.key, at: 0 };
  const wanted: Expression = { kind: "literal", value: equals };
  const test: Expression =
    source.type === "multichoice"
      ? { kind: "call", name: "selected", args: [answer, wanted], at: 0 }
      : {
          kind: "chain",
          first: answer,
          rest: [{ operator: "=", operand: wanted }],
        };
  return inspect(test, "show_if").formula;
}

/** Parses a field's formulas. Bad ones are left out, so that a draft can be previewed. */
export function compileFormulas(
  def: FieldDef,
  defOf: (key: string) => FieldDef | undefined,
): Formulas {
  const formulas: Formulas = {};
  for (const { use, text } of formulaTexts(def)) {
    const parsed = parseFormula(text, use);
    if (parsed.ok) formulas[use] = parsed.formula;
  }
  if (def.show_if && "key" in def.show_if) {
    const source = defOf(def.show_if.key);
    if (source) formulas.show_if = equalsFormula(source, def.show_if.equals);
  }
  return formulas;
}
