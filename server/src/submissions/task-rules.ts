import type { Flag } from "@fieldwork/core/workflow/submission";
import {
  taskAllows,
  taskStateAfter,
  type TaskEvent,
} from "@fieldwork/core/workflow/task-states";
import type { Org } from "../db/org";
import { Problem } from "../http/problem";
import { updateTask } from "../tasks/changes";
import type { TaskRow } from "../tasks/tables";
import type { SubmissionRow } from "./tables";

/** A new submission as it is stored for its task. A former assignee's work is accepted too. */
export function forTask(
  task: TaskRow,
  submission: SubmissionRow,
): SubmissionRow {
  const assignees = [task.assignee_id, ...task.former_assignee_ids];
  if (!assignees.includes(submission.author_id))
    throw new Problem("not_assignee", "This task is assigned to someone else.");
  if (task.template_id !== submission.template_id)
    throw new Problem("broken_rule", "This task is for another form.");

  return {
    ...submission,
    site_id: task.site_id ?? submission.site_id,
    flags: [...submission.flags, ...taskFlags(task, submission)],
  };
}

export function taskFlags(task: TaskRow, submission: SubmissionRow): Flag[] {
  return follows(task, submission, "submit") ? [] : ["task_changed"];
}

/** A task takes its assignee's submission, and from then on follows only that one. */
function follows(
  task: TaskRow,
  submission: SubmissionRow,
  event: TaskEvent,
): boolean {
  if (!taskAllows(task.state, event)) return false;
  if (task.submission_id !== null) return task.submission_id === submission.id;
  return event === "submit" && task.assignee_id === submission.author_id;
}

/** Moves the task on, if it follows this submission. */
export async function moveTask(
  org: Org,
  task: TaskRow,
  submission: SubmissionRow,
  event: TaskEvent,
): Promise<void> {
  if (!follows(task, submission, event)) return;
  await updateTask(org, task.id, {
    state: taskStateAfter(task.state, event),
    submission_id: submission.id,
    submitted_at: submission.filed_at,
  });
}
