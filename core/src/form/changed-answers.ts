import type { Answer, Values } from "./answer";
import type { Form } from "./compile";
import type { Path } from "./path";
import { answerRows } from "./read-submission";
import { same } from "./same";

/** `before` or `after` is absent where the field was unanswered. */
export type ChangedAnswer = {
  path: Path;
  label: string;
  before?: Answer;
  after?: Answer;
};

/** The answers that differ between two revisions: changed and added ones, then removed ones. */
export function changedAnswers(
  form: Form,
  before: Values,
  after: Values,
): ChangedAnswer[] {
  const changes = new Map<Path, ChangedAnswer>();
  for (const { path, label, answer } of answerRows(form, { values: after })) {
    changes.set(path, { path, label, after: answer });
  }
  for (const { path, label, answer } of answerRows(form, { values: before })) {
    changes.set(path, { path, label, ...changes.get(path), before: answer });
  }
  return [...changes.values()].filter(
    (change) => !same(change.before, change.after),
  );
}
