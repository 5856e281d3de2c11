import type { Member } from "@fieldwork/core/api/accounts";
import type { Task, TaskChange, TaskRequest } from "@fieldwork/core/api/tasks";
import {
  isToDo,
  taskAllows,
  taskStateAfter,
  type TaskState,
} from "@fieldwork/core/workflow/task-states";
import type { UpdateObject } from "kysely";
import type { Org } from "../db/org";
import type { Tables } from "../db/tables";
import { Problem } from "../http/problem";
import { resolveWorkplace } from "../sites/workplace";
import { announceTask, AUDIENCE_COLUMNS, tellAssignee } from "./announce";
import { handedTo, requireAssignable, requirePublished } from "./assignment";
import { getTask, lockTask } from "./queries";

export function createTask(
  org: Org,
  supervisor: Member,
  request: TaskRequest,
): Promise<Task> {
  return org.transaction(async (org) => {
    const { id, template_id, assignee_id, due_at } = request;
    await requirePublished(org, template_id);
    await requireAssignable(org, assignee_id);
    const workplace = await resolveWorkplace(org, request);

    const task = await org.db
      .insertInto("tasks")
      .values({
        id,
        org_id: org.id,
        created_by: supervisor.id,
        template_id,
        assignee_id,
        due_at,
        ...workplace,
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning(AUDIENCE_COLUMNS)
      .executeTakeFirstOrThrow(
        () =>
          new Problem(
            "conflict",
            "This task was already assigned. Find it under Tasks.",
          ),
      );
    announceTask(org, task);
    await tellAssignee(org, task, supervisor.id);
    return getTask(org, task.id);
  });
}

/** A Start that waited on a phone while the task moved on changes nothing. */
export function startTask(
  org: Org,
  member: Member,
  taskId: string,
): Promise<Task> {
  return org.transaction(async (org) => {
    const task = await lockTask(org, taskId);
    if (task.assignee_id === member.id) {
      if (taskAllows(task.state, "start"))
        await updateTask(org, taskId, {
          state: taskStateAfter(task.state, "start"),
        });
      return getTask(org, taskId);
    }

    if (!task.former_assignee_ids.includes(member.id))
      throw new Problem("not_assignee", "Only its assignee can start a task.");
    // What the new assignee sent is not for a former one to read.
    return {
      ...(await getTask(org, taskId)),
      submission_id: null,
      review_comment: null,
    };
  });
}

export function cancelTask(org: Org, taskId: string): Promise<Task> {
  return org.transaction(async (org) => {
    const state = taskStateAfter((await lockTask(org, taskId)).state, "cancel");
    if (state !== "cancelled") throw movedOn(state);

    await updateTask(org, taskId, { state });
    return getTask(org, taskId);
  });
}

export function changeTask(
  org: Org,
  supervisor: Member,
  taskId: string,
  { assignee_id, due_at }: TaskChange,
): Promise<Task> {
  return org.transaction(async (org) => {
    const task = await lockTask(org, taskId);
    if (!isToDo(task.state)) throw movedOn(task.state);

    if (due_at) await updateTask(org, taskId, { due_at });
    if (assignee_id && assignee_id !== task.assignee_id) {
      await requireAssignable(org, assignee_id);
      await updateTask(org, taskId, {
        ...handedTo(assignee_id),
        state: taskStateAfter(task.state, "reassign"),
        submission_id: null,
        submitted_at: null,
      });
      await tellAssignee(org, { id: taskId, assignee_id }, supervisor.id);
    }
    return getTask(org, taskId);
  });
}

export async function updateTask(
  org: Org,
  taskId: string,
  columns: UpdateObject<Tables, "tasks">,
): Promise<void> {
  const task = await org.db
    .updateTable("tasks")
    .set(columns)
    .where("id", "=", taskId)
    .returning(AUDIENCE_COLUMNS)
    .executeTakeFirstOrThrow();
  announceTask(org, task);
}

function movedOn(state: TaskState): Problem {
  return new Problem("conflict", `This task is already ${state}.`);
}
