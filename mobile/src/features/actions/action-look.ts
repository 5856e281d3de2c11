import type { ActionOutline } from "@fieldwork/core/api/actions";
import {
  ACTION_STATE_NAMES,
  isActionOverdue,
  type ActionState,
} from "@fieldwork/core/workflow/action-states";
import type { OwnAction } from "../../store/actions";
import type { StampProps } from "../../ui/stamp";
import type { Band } from "../../ui/tag";
import { PRIORITY_TONES } from "./priorities";

/** An action, with as much as its reader may know. */
export type ShownAction = ActionOutline & Partial<OwnAction>;

export const ACTION_LOOKS: Record<ActionState | "reopened", Band> = {
  open: { icon: "wrench", tone: "info" },
  reopened: { icon: "undo-variant", tone: "stop" },
  completed: { icon: "wrench-check", tone: "caution" },
  verified: { icon: "check-decagram", tone: "go" },
  cancelled: { icon: "cancel", tone: "neutral" },
};

export function isReopened({ state, reopen_comment }: ShownAction): boolean {
  return state === "open" && Boolean(reopen_comment);
}

export function lookOf(action: ShownAction, today: string): Band {
  if (isReopened(action)) return ACTION_LOOKS.reopened;
  if (isActionOverdue(action, today))
    return { icon: "wrench-clock", tone: "stop" };
  return ACTION_LOOKS[action.state];
}

function stateStamp(action: ShownAction): StampProps {
  if (action.isQueued) return { label: "Done, not sent", tone: "caution" };
  if (isReopened(action)) return { label: "Reopened", tone: "stop" };
  const { state } = action;
  return { label: ACTION_STATE_NAMES[state], tone: ACTION_LOOKS[state].tone };
}

export function stampsOf(action: ShownAction, today: string): StampProps[] {
  const stamps = [stateStamp(action)];
  if (action.state !== "open") return stamps;

  if (isActionOverdue(action, today))
    stamps.push({ label: "Overdue", tone: "stop" });
  if (action.owner_active === false)
    stamps.push({ label: "Needs reassigning", tone: "stop" });
  const { priority } = action;
  stamps.push({
    label: `${priority} priority`,
    tone: PRIORITY_TONES[priority],
  });
  return stamps;
}
