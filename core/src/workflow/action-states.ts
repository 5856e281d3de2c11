export const ACTION_STATES = [
  "open",
  "completed",
  "verified",
  "cancelled",
] as const;
export type ActionState = (typeof ACTION_STATES)[number];

export const ACTION_STATE_NAMES: Record<ActionState, string> = {
  open: "Open",
  completed: "To verify",
  verified: "Verified",
  cancelled: "Cancelled",
};

/** What an action's audit trail can record. */
export const ACTION_STEPS = [
  "raised",
  "changed",
  "completed",
  "completed_late",
  "verified",
  "reopened",
  "cancelled",
] as const;
export type ActionStep = (typeof ACTION_STEPS)[number];

/** The states that allow each step. One without `to` leaves the state as it is. */
const ACTION_CHANGES: Record<
  ActionStep,
  { from: readonly ActionState[]; to?: ActionState }
> = {
  raised: { from: [] },
  changed: { from: ["open"] },
  completed: { from: ["open"], to: "completed" },
  // It waited on a phone while the action moved on, and is kept for the record.
  completed_late: { from: ACTION_STATES },
  verified: { from: ["completed"], to: "verified" },
  reopened: { from: ["completed", "verified", "cancelled"], to: "open" },
  cancelled: { from: ["open"], to: "cancelled" },
};

export function actionAllows(state: ActionState, step: ActionStep): boolean {
  return ACTION_CHANGES[step].from.includes(state);
}

/** A step that the state does not allow changes nothing. */
export function actionStateAfter(
  state: ActionState,
  step: ActionStep,
): ActionState {
  const { to = state } = ACTION_CHANGES[step];
  return actionAllows(state, step) ? to : state;
}

/** `today` is the date in the organization's time zone. */
export function isActionOverdue(
  action: { state: ActionState; due_on: string },
  today: string,
): boolean {
  return action.state === "open" && action.due_on < today;
}
