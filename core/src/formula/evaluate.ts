import { FUNCTIONS } from "./functions/catalogue";
import { operate } from "./operators";
import { spend, type Scope } from "./scope";
import {
  keyNamedBy,
  type Call,
  type Chain,
  type Expression,
  type Step,
} from "./syntax";
import {
  sizeOf,
  toBoolean,
  toChosen,
  toNodes,
  toNumber,
  toText,
  type FormNode,
  type Value,
} from "./value";

/** Runs a parsed formula. Throws `FormulaLimit` if that is too much work. */
export function evaluate(expression: Expression, scope: Scope): Value {
  const value = valueOf(expression, scope);
  spend(scope.budget, sizeOf(value));
  return value;
}

function valueOf(expression: Expression, scope: Scope): Value {
  switch (expression.kind) {
    case "literal":
      return expression.value;
    case "reference":
      return lookUp(expression.key, scope);
    case "name":
      return scope.focus.group.find(expression.name);
    case "context":
      return [scope.focus];
    case "current":
      return [scope.current];
    case "chain":
      return evaluateChain(expression, scope);
    case "call":
      return evaluateCall(expression, scope);
    case "path":
      return expression.steps.reduce(
        (nodes, step) => follow(step, nodes, scope),
        toNodes(evaluate(expression.start, scope)),
      );
  }
}

/** The formula's own entry comes first, then the entry that a filter is testing. */
function lookUp(key: string, { current, focus }: Scope): FormNode[] {
  const isInFocus = focus.group.owns(key) && !current.group.owns(key);
  return (isInFocus ? focus : current).group.find(key);
}

function follow(step: Step, nodes: FormNode[], scope: Scope): FormNode[] {
  spend(scope.budget, nodes.length);
  switch (step.kind) {
    case "parent":
      return nodes.map(({ group }) => ({ value: "", group }));
    case "name":
      return nodes.flatMap((focus) =>
        toNodes(evaluate(step, { ...scope, focus })),
      );
    case "filter":
      return nodes.filter((focus, index) => {
        const result = evaluate(step.test, { ...scope, focus });
        return typeof result === "number"
          ? result === index + 1
          : toBoolean(result);
      });
  }
}

function evaluateChain({ first, rest }: Chain, scope: Scope): Value {
  let result = evaluate(first, scope);
  for (const { operator, operand } of rest) {
    if (operator === "and") {
      result = toBoolean(result) && toBoolean(evaluate(operand, scope));
    } else if (operator === "or") {
      result = toBoolean(result) || toBoolean(evaluate(operand, scope));
    } else {
      result = operate(
        operator,
        result,
        evaluate(operand, scope),
        scope.budget,
      );
    }
  }
  return result;
}

const EMPTY: Expression = { kind: "literal", value: "" };

function evaluateCall({ name, args }: Call, scope: Scope): Value {
  const [first = EMPTY, second = EMPTY, third = EMPTY] = args;
  switch (name) {
    case "if":
      return evaluate(
        toBoolean(evaluate(first, scope)) ? second : third,
        scope,
      );
    case "indexed-repeat": {
      const entries = toNodes(evaluate(second, scope));
      const entry = entries[toNumber(evaluate(third, scope)) - 1];
      return entry
        ? evaluate(first, { ...scope, current: entry, focus: entry })
        : "";
    }
    case "jr:choice-name":
      return optionLabel(second, first, scope);
    case "choice-label":
      return optionLabel(first, second, scope);
    case "choice-column": {
      const key = keyNamedBy(first) ?? "";
      const column = toText(evaluate(second, scope));
      return toChosen(evaluate(first, scope))
        .map((value) => scope.optionColumn(key, value, column))
        .join(" ");
    }
    case "count-if":
    case "sum-if":
    case "min-if":
    case "max-if":
      return run(
        name.replace("-if", ""),
        [passing(first, second, scope)],
        scope,
      );
    case "join-if":
      return run(
        "join",
        [evaluate(first, scope), passing(second, third, scope)],
        scope,
      );
    default:
      return run(
        name,
        args.map((arg) => evaluate(arg, scope)),
        scope,
      );
  }
}

function run(name: string, values: Value[], scope: Scope): Value {
  const known = FUNCTIONS.get(name);
  if (!known) throw new Error(`${name}() got past the parser.`);
  return known.run(scope, ...values);
}

function optionLabel(
  field: Expression,
  value: Expression,
  scope: Scope,
): string {
  return scope.optionColumn(
    keyNamedBy(field) ?? "",
    toText(evaluate(value, scope)),
    "label",
  );
}

/** Those of a repeat's entries or answers for which a test holds in their own entry. */
function passing(all: Expression, test: Expression, scope: Scope): FormNode[] {
  return toNodes(evaluate(all, scope)).filter((node) =>
    toBoolean(evaluate(test, { ...scope, current: node, focus: node })),
  );
}
