import { equal } from "../operators";
import type { Scope } from "../scope";
import {
  toBoolean,
  toChosen,
  toNodes,
  toNumber,
  toScalar,
  toScalars,
  toText,
  type Value,
} from "../value";
import type { FormulaFunctions } from "./definition";

function selected(answer: Value, option: Value): boolean {
  const scalar = toScalar(answer);
  if (typeof scalar === "boolean") return equal(scalar, toScalar(option));
  const wanted = toText(option).trim();
  const answers = Array.isArray(answer)
    ? answer.map((node) => [node])
    : [answer];
  return answers.some((one) =>
    toChosen(one).some((value) => value.trim() === wanted),
  );
}

/** Given a whole repeat from inside it, this is the place of one's own entry. */
function position({ focus }: Scope, of: Value = [focus]): number {
  const nodes = toNodes(of);
  const node = nodes.find(({ group }) => group === focus.group) ?? nodes[0];
  return node ? node.group.position() : NaN;
}

export const answerFunctions: FormulaFunctions = {
  true: { takes: [0, 0], run: () => true },
  false: { takes: [0, 0], run: () => false },
  not: { takes: [1, 1], run: (_, value) => !toBoolean(value) },
  boolean: { takes: [1, 1], run: (_, value) => toBoolean(value) },
  "boolean-from-string": {
    takes: [1, 1],
    run: (_, value) => ["true", "1"].includes(toText(value)),
  },
  empty: { takes: [1, 1], run: (_, value) => toText(value) === "" },
  coalesce: {
    takes: [2, Infinity],
    run: (_, ...values) => values.find((value) => toText(value) !== "") ?? "",
  },
  once: {
    takes: [1, 1],
    run: ({ current }, value) => (current.value === "" ? value : current.value),
  },
  selected: {
    takes: [2, 2],
    run: (_, answer, option) => selected(answer, option),
  },
  "selected-at": {
    takes: [2, 2],
    run: (_, answer, index) =>
      toChosen(answer)[Math.trunc(toNumber(index))] ?? "",
  },
  "count-selected": {
    takes: [1, 1],
    run: (_, answer) => toChosen(answer).length,
  },
  count: { takes: [1, 1], run: (_, nodes) => toNodes(nodes).length },
  "count-non-empty": {
    takes: [1, 1],
    run: (_, nodes) => toScalars(nodes).filter((value) => value !== "").length,
  },
  position: { takes: [0, 1], run: position },
  index: { takes: [0, 0], run: ({ current }) => current.group.position() },
};
