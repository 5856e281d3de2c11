import { task, taskCounts } from "@fieldwork/core/api/tasks";
import { TASK_STATES } from "@fieldwork/core/workflow/task-states";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { withQuery } from "../../api/api";
import { Button } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";
import { IconButton } from "../../ui/icon-button";
import { useNow } from "../../ui/use-now";
import { TASK_LOOKS } from "./task-look";
import { TaskTag } from "./task-tag";
import { TeamListScreen, type ListParams } from "./team-list-screen";

const GROUPS = (["to_do", "overdue", ...TASK_STATES] as const).map((value) => ({
  value,
  label: value === "to_do" ? "To do" : TASK_LOOKS[value].label,
}));

export function TasksScreen(): ReactNode {
  const { site_id: site } = useLocalSearchParams<ListParams>();
  const now = useNow();
  return (
    <TeamListScreen
      entity="task"
      title="Tasks"
      item={task}
      counts={taskCounts}
      groups={GROUPS}
      render={(item) => <TaskTag task={item} now={now} withAssignee />}
      empty={
        <EmptyState
          icon="clipboard-check-outline"
          title="No tasks here"
          message="Assign one, or choose another state or filter above."
        />
      }
      actions={
        <>
          <IconButton
            icon="calendar-sync"
            label="Schedules"
            onHolder
            onPress={() => router.navigate("/schedules")}
          />
          <IconButton
            icon="timer-outline"
            label="Time spent"
            onHolder
            onPress={() => router.navigate("/time-spent")}
          />
        </>
      }
      footer={
        <Button
          label="New task"
          icon="plus"
          onPress={() => router.navigate(withQuery("/tasks/new", { site }))}
        />
      }
    />
  );
}
