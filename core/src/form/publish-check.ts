import type { FormulaUse } from "../formula/inspect";
import { spelledBoolean } from "../formula/operators";
import { formulaProblem } from "../formula/parse";
import { patternOf } from "../formula/pattern";
import { toNumber, type Scalar } from "../formula/value";
import { MAX_FIELDS, MAX_MEDIA_ITEMS, MAX_OPTIONS } from "../limits";
import { answerError } from "./answer-schema";
import { compileForm, type Form } from "./compile";
import { fieldsInCycles } from "./dependencies";
import {
  hasOptions,
  isMediaKind,
  isQuestion,
  isRepeat,
  type FieldDef,
} from "./field";
import { formulaTexts } from "./field-formulas";
import { keyProblem } from "./keys";
import { optionOf } from "./options";

/** The key under which a problem of the whole form is reported. No field can have it. */
export const WHOLE_FORM = "[form]";

const MAX_SCORE_POINTS = 1_000_000;
const MAX_FORM_PATTERN_INSTRUCTIONS = 200_000;

const FORMULA_NAMES: Record<FormulaUse, string> = {
  show_if: "The condition",
  required: "The formula for required",
  constraint: "The constraint",
  default: "The default",
  formula: "The formula",
  choice_filter: "The choice filter",
  count: "The repeat count",
};

function isUpsideDown({
  min = -Infinity,
  max = Infinity,
}: { min?: number; max?: number } = {}): boolean {
  return min > max;
}

function numberProblem(def: FieldDef): string | undefined {
  const { min = -Infinity, max = Infinity } = def;
  if (min > max) return "The minimum is above the maximum.";
  if (def.integer && Math.ceil(min) > max)
    return "No whole number lies between the minimum and the maximum.";
  if (isUpsideDown(def.acceptable))
    return "The acceptable range starts above its end.";
  return undefined;
}

function textProblem({ max_len = 1, regex }: FieldDef): string | undefined {
  if (max_len < 1) return "The maximum length must be 1 or more.";
  const pattern = regex ? patternOf(regex) : undefined;
  return pattern?.ok === false ? pattern.message : undefined;
}

function optionsProblem({
  options = [],
  max_items = 1,
}: FieldDef): string | undefined {
  if (options.length === 0) return "Add at least one option.";
  if (max_items < 1) return "Allow at least one option to be chosen.";
  const seen = new Set<string>();
  for (const { value, label, score = 0 } of options) {
    if (label.trim() === "" || value.trim() === "")
      return "An option is blank. Name it or remove it.";
    if (seen.has(value)) return `Two options have the value “${value}”.`;
    if (Math.abs(score) > MAX_SCORE_POINTS)
      return `Keep scores within ${MAX_SCORE_POINTS} points.`;
    seen.add(value);
  }
  return undefined;
}

function mediaProblem({ max_items = 1 }: FieldDef): string | undefined {
  const isAllowed = max_items >= 1 && max_items <= MAX_MEDIA_ITEMS;
  return isAllowed ? undefined : `Allow from 1 to ${MAX_MEDIA_ITEMS} items.`;
}

function repeatProblem(
  { key, repeat }: FieldDef,
  form: Form,
): string | undefined {
  const { min = 0, max = form.maxEntries } = repeat ?? {};
  if (Math.max(min, max) > form.maxEntries)
    return `A section repeats at most ${form.maxEntries} times.`;
  if (min < 0) return "The minimum cannot be negative.";
  if (max < 1) return "Allow at least one entry.";
  if (min > max) return "The minimum is above the maximum.";
  if (form.byKey.get(key)?.page.fields.length === 0)
    return "Add a question to this repeating section.";
  return undefined;
}

function rulesProblem(def: FieldDef, form: Form): string | undefined {
  if (isQuestion(def) && def.label.trim() === "")
    return "Give this question a label.";
  if (def.type === "number") return numberProblem(def);
  if (def.type === "text") return textProblem(def);
  if (hasOptions(def)) return optionsProblem(def);
  if (isMediaKind(def.type)) return mediaProblem(def);
  if (isRepeat(def)) return repeatProblem(def, form);
  if (def.type === "calculated" && !def.formula?.trim())
    return "Enter a formula.";
  return undefined;
}

function canEqual(source: FieldDef, value: Scalar): boolean {
  switch (source.type) {
    case "choice":
    case "multichoice":
      return optionOf(source, String(value)) !== undefined;
    case "yesno":
      return spelledBoolean(value) !== undefined;
    case "number":
      return typeof value !== "boolean" && !Number.isNaN(toNumber(value));
    case "date":
    case "time":
      return answerError(source, value) === undefined;
    default:
      return source.type === "text" || source.type === "calculated";
  }
}

function conditionProblem(
  { show_if }: FieldDef,
  form: Form,
): string | undefined {
  if (!show_if || !("key" in show_if)) return undefined;
  const source = form.byKey.get(show_if.key)?.def;
  if (!source)
    return `The condition needs the question “${show_if.key}”, which is not in the form.`;
  if (canEqual(source, show_if.equals)) return undefined;
  return `The condition needs the answer “${show_if.equals}”, which “${source.label}” cannot have.`;
}

function formulasProblem(def: FieldDef, form: Form): string | undefined {
  for (const { use, text } of formulaTexts(def)) {
    const problem = formulaProblem(text, use, (key) => form.byKey.has(key));
    if (problem)
      return `${FORMULA_NAMES[use]}, at character ${problem.at + 1}: ${problem.message}`;
  }
  return undefined;
}

function sizeProblem(fields: FieldDef[]): string | undefined {
  if (fields.length > MAX_FIELDS)
    return `A form has at most ${MAX_FIELDS} fields.`;
  const options = fields.reduce(
    (count, def) => count + (def.options?.length ?? 0),
    0,
  );
  return options > MAX_OPTIONS
    ? `A form has at most ${MAX_OPTIONS} options.`
    : undefined;
}

/** Stops at the field that passes the limit, since compiling the rest could take minutes. */
function fieldPastPatternLimit(form: Form): FieldDef | undefined {
  const seen = new Set<string>();
  let instructions = 0;
  for (const { def, formulas } of form.fields) {
    const inFormulas = Object.values(formulas).flatMap(({ patterns }) =>
      patterns.map(({ source }) => source),
    );
    for (const source of [def.regex, ...inFormulas]) {
      if (!source || seen.has(source)) continue;
      seen.add(source);
      instructions += patternOf(source).size;
      if (instructions > MAX_FORM_PATTERN_INSTRUCTIONS) return def;
    }
  }
  return undefined;
}

/**
 * Why a form cannot be published: one message for each field at fault, by key,
 * or under `WHOLE_FORM`. Empty if it can. `earlier` holds the fields of all its
 * published versions.
 */
export function publishProblems(
  fields: FieldDef[],
  earlier: Pick<FieldDef, "key" | "type">[] = [],
): Record<string, string> {
  const tooLarge = sizeProblem(fields);
  if (tooLarge) return { [WHOLE_FORM]: tooLarge };

  const form = compileForm(fields);
  const pastLimit = fieldPastPatternLimit(form);
  if (pastLimit)
    return {
      [pastLimit.key]: "The form's patterns are too large. Make them simpler.",
    };

  const earlierTypes = new Map(earlier.map(({ key, type }) => [key, type]));
  const seen = new Set<string>();
  const problems = new Map<string, string>();

  function identityProblem({ key, type }: FieldDef): string | undefined {
    if (seen.has(key)) return `Two fields have the key “${key}”.`;
    const before = earlierTypes.get(key) ?? type;
    if (before === type) return keyProblem(key);
    return `An earlier version has this as a ${before} field. Add a new field instead of changing its type.`;
  }

  if (!fields.some(isQuestion))
    problems.set(WHOLE_FORM, "Add at least one question.");
  for (const { def } of fieldsInCycles(form.fields)) {
    problems.set(
      def.key,
      "This depends on itself, through a circle of conditions or formulas.",
    );
  }
  for (const def of fields) {
    const problem =
      identityProblem(def) ??
      rulesProblem(def, form) ??
      conditionProblem(def, form) ??
      formulasProblem(def, form);
    if (problem) problems.set(def.key, problem);
    seen.add(def.key);
  }
  return Object.fromEntries(problems);
}
