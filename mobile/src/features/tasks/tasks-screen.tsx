import { task, taskCounts } from "@fieldwork/core/api/tasks";
import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { withQuery } from "../../api/api";
import { useRemote, useRemotePages } from "../../api/use-remote";
import { Button } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";
import { IconButton } from "../../ui/icon-button";
import { List } from "../../ui/list";
import { Loaded } from "../../ui/loaded";
import { Screen } from "../../ui/screen";
import { TaskFilters } from "./task-filters";
import { TaskGroups, type TaskGroup } from "./task-groups";
import { TaskTag } from "./task-tag";
import { useNow } from "./use-now";

export function TasksScreen(): ReactNode {
  const { assignee_id, site_id } = useLocalSearchParams<{
    assignee_id?: string;
    site_id?: string;
  }>();
  const [group, setGroup] = useState<TaskGroup>("to_do");
  const now = useNow();

  const filter = { assignee_id, site_id };
  const selection =
    group === "to_do" || group === "overdue"
      ? { only: group }
      : { state: group };
  const counts = useRemote(
    ["task"],
    withQuery("/task-counts", filter),
    taskCounts,
  );
  const pages = useRemotePages(
    ["task", "member"],
    withQuery("/tasks", { ...filter, ...selection }),
    task,
  );

  return (
    <Screen
      title="Tasks"
      scroll={false}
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
      pinned={
        <TaskGroups counts={counts.data} value={group} onChange={setGroup} />
      }
      footer={
        <Button
          label="New task"
          icon="plus"
          onPress={() =>
            router.navigate(withQuery("/tasks/new", { site: site_id }))
          }
        />
      }
    >
      <Loaded query={pages}>
        {(tasks) => (
          <List
            items={tasks}
            keyOf={({ id }) => id}
            render={(item) => <TaskTag task={item} now={now} withAssignee />}
            header={
              <TaskFilters
                value={filter}
                onChange={(change) => router.setParams(change)}
              />
            }
            empty={
              <EmptyState
                icon="clipboard-check-outline"
                title="No tasks here"
                message="Assign one, or choose another state or filter above."
              />
            }
            onRefresh={() => Promise.all([pages.refetch(), counts.refetch()])}
            onEndReached={pages.loadMore}
          />
        )}
      </Loaded>
    </Screen>
  );
}
