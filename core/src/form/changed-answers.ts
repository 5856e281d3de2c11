import type { AuditChange } from "../api/submissions";
import type { Form } from "./compile";
import type { Path } from "./path";
import { answerRows, type StoredAnswers } from "./read-submission";
import { same } from "./same";

/** The fields whose answer or remark differs between two revisions: changed and added ones, then removed ones. */
export function changedAnswers(
  form: Form,
  before: StoredAnswers,
  after: StoredAnswers,
): AuditChange[] {
  const changes = new Map<Path, AuditChange>();
  for (const { path, label, answer, remark } of answerRows(form, after)) {
    changes.set(path, { path, label, after: answer, remark_after: remark });
  }
  for (const { path, label, answer, remark } of answerRows(form, before)) {
    changes.set(path, {
      path,
      label,
      ...changes.get(path),
      before: answer,
      remark_before: remark,
    });
  }
  return [...changes.values()].filter(
    (change) =>
      !same(change.before, change.after) ||
      !same(change.remark_before, change.remark_after),
  );
}
