import { answerFunctions } from "./answers";
import { dateFunctions } from "./dates";
import type { Arity } from "./definition";
import { distance } from "./distance";
import { numberFunctions } from "./numbers";
import { textFunctions } from "./text";

export const FUNCTIONS = new Map(
  Object.entries({
    ...answerFunctions,
    ...dateFunctions,
    ...numberFunctions,
    ...textFunctions,
    distance,
  }),
);

/** These choose how their arguments are evaluated, so the evaluator runs them. */
const SPECIAL_FORMS = new Map<string, Arity>([
  ["if", [3, 3]],
  ["indexed-repeat", [3, 3]],
  ["jr:choice-name", [2, 2]],
]);

/** How many values a function takes, or undefined if there is no such function. */
export function arityOf(name: string): Arity | undefined {
  return FUNCTIONS.get(name)?.takes ?? SPECIAL_FORMS.get(name);
}
