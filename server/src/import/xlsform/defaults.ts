import { answerError } from "@fieldwork/core/form/answer-schema";
import { formulaLiteral } from "@fieldwork/core/form/condition-rules";
import type { FieldDef } from "@fieldwork/core/form/field";
import { resultAsAnswer } from "@fieldwork/core/form/sheet/result-answer";

/** A reference, a function's call, or a sum of numbers. */
const DYNAMIC = /\$\{|^[a-z][a-z:-]*\(.*\)|^[\d.]+ (\+|\*|div|mod) [\d.]+$/s;

/** A `default` cell as a formula, or undefined if it is an answer that the field cannot have. */
export function defaultFormula(
  written: string,
  field: FieldDef,
): string | undefined {
  if (DYNAMIC.test(written)) return written;
  const text = written.replace(/^(['"])(.*)\1$/s, "$2");
  if (field.type === "calculated") return formulaLiteral(text);

  const answer = resultAsAnswer(text, field.type);
  const isPossible =
    answer !== undefined && answer !== "" && !answerError(field, answer);
  if (!isPossible) return undefined;
  return formulaLiteral(typeof answer === "number" ? answer : text);
}
