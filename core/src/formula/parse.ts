import { MAX_LABEL_CHARACTERS } from "../limits";
import {
  inspect,
  type Formula,
  type FormulaProblem,
  type FormulaUse,
  type Mention,
} from "./inspect";
import { parse, SyntaxError as ParserError } from "./parser.generated";
import { patternOf } from "./pattern";

type ParsedFormula =
  { ok: true; formula: Formula } | { ok: false; problem: FormulaProblem };

/** What people type out of habit from spreadsheets and other languages. */
const ADVICE = new Map([
  ["/", "Write div to divide."],
  ["%", "Write mod for a remainder."],
  ["&", "Write and, or concat() to join texts."],
  ["|", "Write or."],
  ["=", "Compare with =, !=, <= or >=."],
  [">", "Compare with =, !=, <= or >=."],
  [";", "Put commas between values."],
  ["$", "Write a question as ${key}."],
]);

function syntaxProblem(text: string, error: ParserError): FormulaProblem {
  const at = error.location.start.offset;
  // The grammar's own errors expect nothing, and are already in plain words.
  if (!error.expected) return { at, message: error.message };
  const found = text[at];
  if (found === undefined) {
    return {
      at,
      message:
        "The formula ends too soon. Look for a missing value, quote or bracket.",
    };
  }
  return {
    at,
    message:
      `“${found}” is not expected here. ${ADVICE.get(found) ?? ""}`.trim(),
  };
}

/** Reads a formula, and checks its syntax and its functions. */
export function parseFormula(text: string, use: FormulaUse): ParsedFormula {
  if (text.length > MAX_LABEL_CHARACTERS) {
    const message = `Use at most ${MAX_LABEL_CHARACTERS} characters.`;
    return { ok: false, problem: { at: MAX_LABEL_CHARACTERS, message } };
  }
  try {
    const {
      formula,
      problems: [problem],
    } = inspect(parse(text), use);
    return problem ? { ok: false, problem } : { ok: true, formula };
  } catch (error) {
    if (!(error instanceof ParserError)) throw error;
    return { ok: false, problem: syntaxProblem(text, error) };
  }
}

/** The words that stand without quotes or `${}`. None if the syntax is wrong. */
export function bareWords(text: string): Mention[] {
  if (text.length > MAX_LABEL_CHARACTERS) return [];
  try {
    return inspect(parse(text), "formula").formula.words;
  } catch (error) {
    if (!(error instanceof ParserError)) throw error;
    return [];
  }
}

/**
 * Why a formula is not supported, and where; undefined if it is. `hasKey` says
 * which keys the form has. Only the publish check can see a cycle.
 */
export function formulaProblem(
  text: string,
  use: FormulaUse,
  hasKey: (key: string) => boolean,
): FormulaProblem | undefined {
  const parsed = parseFormula(text, use);
  if (!parsed.ok) return parsed.problem;
  const { reads, optionLists, patterns } = parsed.formula;
  for (const { source, at } of patterns) {
    const pattern = patternOf(source);
    if (!pattern.ok) return { at, message: pattern.message };
  }
  const unknown = [...reads, ...optionLists].find(({ key }) => !hasKey(key));
  return (
    unknown && {
      at: unknown.at,
      message: `No question has the key “${unknown.key}”.`,
    }
  );
}
