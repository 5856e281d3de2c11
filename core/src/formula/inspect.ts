import { arityOf } from "./functions/catalogue";
import type { Arity } from "./functions/definition";
import {
  keyNamedBy,
  type Call,
  type Expression,
  type Name,
  type Step,
} from "./syntax";

/** The property of a field that holds the formula. */
export type FormulaUse =
  | "show_if"
  | "required"
  | "constraint"
  | "default"
  | "formula"
  | "choice_filter"
  | "count";

/** `at` is a place in the formula's text, from 0. */
export type FormulaProblem = { at: number; message: string };

export type Mention = { key: string; at: number };

export type Formula = {
  expression: Expression;
  /** The fields whose answers it reads. */
  reads: Mention[];
  /** The fields whose option labels it reads. */
  optionLists: Mention[];
  /** Its bare words: columns in a choice filter, and mistakes anywhere else. */
  words: Mention[];
  /** The names of the functions that it calls. */
  calls: string[];
  /** The patterns written in it. They are compiled only when needed. */
  patterns: { source: string; at: number }[];
};

type Inspection = {
  use: FormulaUse;
  formula: Formula;
  problems: FormulaProblem[];
};

/** What `.` and a bare name refer to, at some place in a formula. */
type Focus = "field" | "option" | "entry";

const NEEDS_OUTSIDE_DATA = ["pulldata", "instance", "search"];

/** Functions that give another result each time. */
export const DRAWS = ["random", "uuid"];

/** Walks a parsed formula once, for what it depends on and what is wrong in it. */
export function inspect(expression: Expression, use: FormulaUse): Inspection {
  const formula: Formula = {
    expression,
    reads: [],
    optionLists: [],
    words: [],
    calls: [],
    patterns: [],
  };
  const inspection: Inspection = { use, formula, problems: [] };
  visit(expression, use === "choice_filter" ? "option" : "field", inspection);
  return inspection;
}

function visit(expression: Expression, focus: Focus, into: Inspection): void {
  switch (expression.kind) {
    case "literal":
      return;
    case "reference":
      into.formula.reads.push(expression);
      return;
    case "name":
      return visitName(expression, focus, into);
    case "context":
      if (focus === "field") visitOwnAnswer(expression.at, into);
      return;
    case "current":
      return visitOwnAnswer(expression.at, into);
    case "path":
      return visitPath(expression.start, expression.steps, focus, into);
    case "call":
      return visitCall(expression, focus, into);
    case "chain":
      visit(expression.first, focus, into);
      for (const { operand } of expression.rest) visit(operand, focus, into);
  }
}

function visitOwnAnswer(at: number, { use, problems }: Inspection): void {
  if (use === "constraint" || use === "required") return;
  problems.push({
    at,
    message: "This formula decides the field's answer, so it cannot read it.",
  });
}

function visitName({ name, at }: Name, focus: Focus, into: Inspection): void {
  if (focus === "entry") into.formula.reads.push({ key: name, at });
  else into.formula.words.push({ key: name, at });
  if (focus === "field") {
    into.problems.push({
      at,
      message: `Write \${${name}} for a question, or '${name}' for a text.`,
    });
  }
}

function visitPath(
  start: Expression,
  steps: Step[],
  focus: Focus,
  into: Inspection,
): void {
  const startsHere = start.kind === "context" || start.kind === "current";
  // `..` leaves the field without reading its answer.
  if (!(startsHere && steps[0]?.kind === "parent")) visit(start, focus, into);
  for (const step of steps) {
    if (step.kind === "name") visit(step, "entry", into);
    if (step.kind === "filter") visit(step.test, "entry", into);
  }
}

function visitCall(call: Call, focus: Focus, into: Inspection): void {
  const { name, args, at } = call;
  into.formula.calls.push(name);
  const message = callProblem(call, into.use);
  if (message) into.problems.push({ at, message });
  if (name === "regex" && args[1]?.kind === "literal") {
    into.formula.patterns.push({ source: String(args[1].value), at });
  }

  args.forEach((arg, index) => {
    if (name === "jr:choice-name" && index === 1) {
      into.formula.optionLists.push({ key: keyNamedBy(arg) ?? "", at });
    } else {
      visit(arg, focus, into);
    }
  });
  if (name.startsWith("choice-") && args[0]?.kind === "reference")
    into.formula.optionLists.push(args[0]);
}

function callProblem(
  { name, args }: Call,
  use: FormulaUse,
): string | undefined {
  if (NEEDS_OUTSIDE_DATA.includes(name)) {
    return `${name}() reads data from outside the form, which is not supported.`;
  }
  const arity = arityOf(name);
  if (!arity) return `There is no function ${name}().`;
  if (args.length < arity[0] || args.length > arity[1]) {
    return `${name}() takes ${describeArity(arity)}, not ${args.length}.`;
  }
  // Only a result that is stored lets the server see what the phone saw.
  const isStored = use === "formula" || use === "default";
  if (!isStored && (DRAWS.includes(name) || name === "once")) {
    return `Put ${name}() in a calculated field, and refer to that field here.`;
  }
  return undefined;
}

function describeArity([least, most]: Arity): string {
  if (most === Infinity) return `${least} or more values`;
  if (least !== most) return `${least} or ${most} values`;
  return least === 1 ? "1 value" : `${least} values`;
}
