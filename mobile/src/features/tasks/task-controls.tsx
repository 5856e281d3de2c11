import type { Task } from "@fieldwork/core/api/tasks";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useSession } from "../../account/session-context";
import { sendChange } from "../../api/send-change";
import { Banner } from "../../ui/banner";
import { LinkRow } from "../../ui/link-row";
import { Panel } from "../../ui/panel";
import { useConfirmedAction } from "../../ui/use-action";
import { TaskChangeSheet } from "./task-change-sheet";

/** What a supervisor can do with a task that is still to do. */
export function TaskControls({ task }: { task: Task }): ReactNode {
  const session = useSession();
  const [changing, setChanging] = useState(false);

  const cancelling = useConfirmedAction(
    {
      title: "Cancel this task?",
      message: `${task.assignee_name} will no longer be asked to do it. Work that is already done still arrives.`,
      confirmLabel: "Yes, cancel it",
      declineLabel: "Keep it",
      destructive: true,
    },
    () => sendChange(session, "POST", `/tasks/${task.id}/cancel`),
  );

  return (
    <Panel>
      <Banner tone="stop" message={cancelling.error} />
      <View>
        <LinkRow
          icon="account-clock"
          label="Reassign or reschedule"
          onPress={() => setChanging(true)}
        />
        {task.schedule_id && (
          <LinkRow
            icon="calendar-sync"
            label="Open its schedule"
            onPress={() => router.navigate(`/schedules/${task.schedule_id}`)}
          />
        )}
        <LinkRow
          icon="cancel"
          label="Cancel task"
          destructive
          onPress={cancelling.run}
        />
      </View>
      {changing && (
        <TaskChangeSheet task={task} onClose={() => setChanging(false)} />
      )}
    </Panel>
  );
}
