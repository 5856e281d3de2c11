import { task, type Task } from "@fieldwork/core/api/tasks";
import { taskStateAfter } from "@fieldwork/core/workflow/task-states";
import type { Sql } from "../device/storage";
import { getMirrored, listMirrored, putMirrored, type Mirror } from "./mirror";
import { enqueue, listQueued, type OutboxKind } from "./outbox";
import type { Table } from "./schema";
import type { Local } from "./store";

/** What a task's state on this phone is read from. */
export const TASK_TABLES: Table[] = ["tasks", "outbox", "submissions"];

export const tasksMirror: Mirror<Task> = {
  name: "tasks",
  entities: ["task", "template"],
  path: (member) => `/tasks?only=current&assignee_id=${member.id}`,
  item: task,
};

export const taskStartKind: OutboxKind<{ id: string }, Task> = {
  name: "task_start",
  label: "Task started",
  send: (api, { id }) =>
    api.post(
      `/tasks/${id}/start`,
      {},
      task.refine((answer) => answer.id === id),
    ),
  keepReceipt: (sql, { id }) => keepTaskEvent(sql, id, "start"),
  tables: ["tasks"],
};

export function startTask(
  { store }: Local,
  { id, template_name }: Task,
): Promise<void> {
  return store.write(["outbox"], (sql) =>
    enqueue(sql, taskStartKind, {
      refId: id,
      title: template_name,
      payload: { id },
    }),
  );
}

/** For an event that leaves the outbox, so that it still shows until the next pull. */
export async function keepTaskEvent(
  sql: Sql,
  id: string,
  event: "start" | "submit",
): Promise<void> {
  const stored = await getMirrored(sql, tasksMirror, id);
  if (!stored) return;

  const state = taskStateAfter(stored.state, event);
  await putMirrored(sql, tasksMirror, { ...stored, state });
}

/** The member's own tasks, in no particular order. */
export async function listOwnTasks(sql: Sql): Promise<Task[]> {
  return withUnsentEvents(sql, await listMirrored(sql, tasksMirror));
}

export async function getOwnTask(sql: Sql, id: string): Promise<Task | null> {
  const stored = await getMirrored(sql, tasksMirror, id);
  const [own] = stored ? await withUnsentEvents(sql, [stored]) : [];
  return own ?? null;
}

/** What waits in the outbox is applied on reading, so that no pull can undo it. */
async function withUnsentEvents(sql: Sql, tasks: Task[]): Promise<Task[]> {
  const started = new Set(await listQueued(sql, taskStartKind));
  const queued = await sql.all<{ task_id: string | null }>(
    "select task_id from submissions where state = 'queued'",
  );
  const submitted = new Set(queued.map((row) => row.task_id));

  return tasks.map((stored) => {
    let { state } = stored;
    if (started.has(stored.id)) state = taskStateAfter(state, "start");
    if (submitted.has(stored.id)) state = taskStateAfter(state, "submit");
    return { ...stored, state };
  });
}
