import { answerFunctions } from "./answers";
import { dateFunctions } from "./dates";
import type { Arity } from "./definition";
import { numberFunctions } from "./numbers";
import { positionFunctions } from "./positions";
import { textFunctions } from "./text";

export const FUNCTIONS = new Map(
  Object.entries({
    ...answerFunctions,
    ...dateFunctions,
    ...numberFunctions,
    ...textFunctions,
    ...positionFunctions,
  }),
);

/** These choose how their arguments are evaluated, so the evaluator runs them. */
const SPECIAL_FORMS = new Map<string, Arity>([
  ["if", [3, 3]],
  ["indexed-repeat", [3, 3]],
  ["jr:choice-name", [2, 2]],
  ["choice-label", [2, 2]],
  ["choice-column", [2, 2]],
  ["count-if", [2, 2]],
  ["sum-if", [2, 2]],
  ["min-if", [2, 2]],
  ["max-if", [2, 2]],
  ["join-if", [3, 3]],
]);

/** How many values a function takes, or undefined if there is no such function. */
export function arityOf(name: string): Arity | undefined {
  return FUNCTIONS.get(name)?.takes ?? SPECIAL_FORMS.get(name);
}
