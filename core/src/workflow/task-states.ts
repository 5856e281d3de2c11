export const TASK_STATES = [
  "open",
  "in_progress",
  "submitted",
  "approved",
  "returned",
  "cancelled",
] as const;
export type TaskState = (typeof TASK_STATES)[number];

export type TaskEvent =
  "start" | "submit" | "approve" | "return" | "cancel" | "reassign";

/** The states in which the assignee still has work to do. */
export const TO_DO_STATES: readonly TaskState[] = [
  "open",
  "in_progress",
  "returned",
];

/** Every way in which a task's state can change. */
const TASK_CHANGES: Record<
  TaskEvent,
  { from: readonly TaskState[]; to: TaskState }
> = {
  start: { from: ["open"], to: "in_progress" },
  // From open too: a submission can reach the server ahead of its Start.
  submit: { from: TO_DO_STATES, to: "submitted" },
  approve: { from: ["submitted", "returned"], to: "approved" },
  return: { from: ["submitted"], to: "returned" },
  cancel: { from: TO_DO_STATES, to: "cancelled" },
  // The new assignee starts afresh: drafts and returned work stay with their author.
  reassign: { from: TO_DO_STATES, to: "open" },
};

export function taskAllows(state: TaskState, event: TaskEvent): boolean {
  return TASK_CHANGES[event].from.includes(state);
}

/** An event that the state does not allow changes nothing. */
export function taskStateAfter(state: TaskState, event: TaskEvent): TaskState {
  return taskAllows(state, event) ? TASK_CHANGES[event].to : state;
}

export function isToDo(state: TaskState): boolean {
  return TO_DO_STATES.includes(state);
}

export function isTaskOverdue(
  task: { state: TaskState; due_at: string },
  now: Date,
): boolean {
  return isToDo(task.state) && Date.parse(task.due_at) < now.getTime();
}
