import type { Task } from "@fieldwork/core/api/tasks";
import {
  isTaskOverdue,
  isToDo,
  type TaskState,
} from "@fieldwork/core/workflow/task-states";
import type { IconName } from "../../ui/icon";
import type { StampProps } from "../../ui/stamp";

type Look = StampProps & { icon: IconName };

export const TASK_LOOKS: Record<TaskState | "overdue", Look> = {
  overdue: { label: "Overdue", tone: "stop", icon: "clock-alert" },
  open: { label: "Open", tone: "info", icon: "clipboard-clock" },
  in_progress: {
    label: "In progress",
    tone: "caution",
    icon: "progress-pencil",
  },
  submitted: { label: "Submitted", tone: "info", icon: "send-check" },
  returned: { label: "Returned", tone: "stop", icon: "undo-variant" },
  approved: { label: "Approved", tone: "go", icon: "check-decagram" },
  cancelled: { label: "Cancelled", tone: "neutral", icon: "cancel" },
};

export function stampsOf(task: Task, now: Date): StampProps[] {
  const stamps: StampProps[] = [TASK_LOOKS[task.state]];
  if (isTaskOverdue(task, now)) stamps.push(TASK_LOOKS.overdue);
  if (isToDo(task.state) && !task.assignee_available)
    stamps.push({ label: "Needs reassigning", tone: "stop" });
  return stamps;
}
