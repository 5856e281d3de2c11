import { FormulaLimit } from "../../formula/scope";
import { toBoolean } from "../../formula/value";
import { entriesText } from "../answer-text";
import { isQuestion, isRepeat } from "../field";
import { remark } from "../remarks";
import { isFinding, scoreOf, type Score } from "../scoring";
import { entryLimits, type Cell, type Sheet } from "./cells";
import { fillIn } from "./fill-in";
import { offersNothing, run } from "./run-formula";

export type Problem = {
  /** Nothing is entered yet; what is entered is wrong; or the remark falls short. */
  kind: "missing" | "invalid" | "remark";
  message: string;
};

/** What the rules make of a settled cell. No other cell depends on it. */
export type Verdict = {
  required: boolean;
  problem: Problem | undefined;
  finding: boolean;
  score: Score | null;
};

const NOTHING_TO_JUDGE: Verdict = {
  required: false,
  problem: undefined,
  finding: false,
  score: null,
};

const UNANSWERED: Problem = { kind: "missing", message: "This is required." };

function invalid(message: string): Problem {
  return { kind: "invalid", message };
}

function isRequired(sheet: Sheet, cell: Cell): boolean {
  const { def, formulas } = cell.field;
  if (!isQuestion(def) && !isRepeat(def)) return false;
  const isWanted = formulas.required
    ? toBoolean(run(sheet, cell, formulas.required, cell.answer))
    : def.required === true;
  if (!isWanted || cell.answer !== undefined) return isWanted;
  // Nobody could ever submit a form that demands a choice from no options.
  return !offersNothing(sheet, cell);
}

function unanswered({ field }: Cell): Problem {
  const message = field.def.required_message?.trim();
  return message ? { kind: "missing", message } : UNANSWERED;
}

function constraintProblem(sheet: Sheet, cell: Cell): Problem | undefined {
  const { def, formulas } = cell.field;
  if (!formulas.constraint) return undefined;
  if (toBoolean(run(sheet, cell, formulas.constraint, cell.answer)))
    return undefined;
  const message = fillIn(
    sheet,
    cell.entry,
    def.constraint?.message ?? "",
    sheet.budget,
  );
  return invalid(message.trim() || "This answer is not allowed.");
}

function entriesProblem(
  sheet: Sheet,
  section: Cell,
  required: boolean,
): Problem | undefined {
  const { def, formulas } = section.field;
  const min = Math.max(entryLimits(sheet.form, def).min, required ? 1 : 0);
  // Where a formula sets the count, nobody could add the missing entries.
  if (!formulas.count && section.shownEntries < min) {
    return { kind: "missing", message: `Add at least ${entriesText(min)}.` };
  }
  return section.shownEntries > 0
    ? constraintProblem(sheet, section)
    : undefined;
}

function answerProblem(
  sheet: Sheet,
  cell: Cell,
  required: boolean,
): Problem | undefined {
  const error = cell.formulaError ?? cell.givenError;
  if (error) return invalid(error);
  if (isRepeat(cell.field.def)) return entriesProblem(sheet, cell, required);
  if (cell.answer === undefined) return required ? unanswered(cell) : undefined;
  return constraintProblem(sheet, cell);
}

function remarkProblem(cell: Cell, finding: boolean): Problem | undefined {
  const issue = cell.remark && remark.safeParse(cell.remark).error?.issues[0];
  if (issue) return { kind: "remark", message: issue.message };

  const needs = cell.field.def.on_finding;
  if (!finding || !needs) return undefined;
  const lacking: string[] = [];
  if (needs.note && !cell.remark?.note?.trim()) lacking.push("a note");
  if (needs.photo && !cell.remark?.photos?.length) lacking.push("a photo");
  if (lacking.length === 0) return undefined;
  return {
    kind: "remark",
    message: `Add ${lacking.join(" and ")} for this finding.`,
  };
}

export function judge(sheet: Sheet, cell: Cell): Verdict {
  if (!cell.visible) return NOTHING_TO_JUDGE;
  const { def } = cell.field;
  try {
    const required = isRequired(sheet, cell);
    const finding = isFinding(def, cell.answer);
    const problem =
      answerProblem(sheet, cell, required) ?? remarkProblem(cell, finding);
    return { required, problem, finding, score: scoreOf(def, cell.answer) };
  } catch (error) {
    if (!(error instanceof FormulaLimit)) throw error;
    return { ...NOTHING_TO_JUDGE, problem: invalid(error.message) };
  }
}
