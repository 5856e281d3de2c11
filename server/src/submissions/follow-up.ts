import { keepActionsOf, raisesActions } from "../actions/from-submission";
import type { Org } from "../db/org";
import type { TaskRow } from "../tasks/tables";
import type { SubmissionRow } from "./tables";
import { moveTask } from "./task-rules";

/** Whether `followUp` has anything to do. If not, the write needs no transaction. */
export function needsFollowUp(submission: SubmissionRow): boolean {
  return submission.task_id !== null || raisesActions(submission);
}

/** All else that a revision causes. Runs once, in the transaction that stored it. */
export async function followUp(
  org: Org,
  submission: SubmissionRow,
  task: TaskRow | undefined,
): Promise<void> {
  if (task) await moveTask(org, task, submission, "submit");
  await keepActionsOf(org, submission);
}
