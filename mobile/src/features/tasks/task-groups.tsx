import type { TaskCounts } from "@fieldwork/core/api/tasks";
import { TASK_STATES } from "@fieldwork/core/workflow/task-states";
import type { ReactNode } from "react";
import { CountTabs } from "../../ui/count-tabs";
import { TASK_LOOKS } from "./task-look";

export type TaskGroup = keyof TaskCounts;

const GROUPS = (["to_do", "overdue", ...TASK_STATES] as const).map((value) => ({
  value,
  label: value === "to_do" ? "To do" : TASK_LOOKS[value].label,
}));

type Props = {
  counts: TaskCounts | undefined;
  value: TaskGroup;
  onChange: (group: TaskGroup) => void;
};

export function TaskGroups(props: Props): ReactNode {
  return (
    <CountTabs
      label="Tasks to list"
      groups={GROUPS}
      alarming="overdue"
      {...props}
    />
  );
}
