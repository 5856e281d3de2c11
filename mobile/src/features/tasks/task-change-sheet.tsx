import type { Task } from "@fieldwork/core/api/tasks";
import {
  instantAt,
  wallClockIn,
  type WallClock,
} from "@fieldwork/core/calendar";
import { useState, type ReactNode } from "react";
import { useSession } from "../../account/session-context";
import { sendChange } from "../../api/send-change";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { Sheet } from "../../ui/sheet";
import { useToast } from "../../ui/toast";
import { useAction } from "../../ui/use-action";
import { AssigneeField } from "./assignment-fields";
import { DueFields } from "./due-fields";

type Props = { task: Task; onClose: () => void };

/** Sends only what was changed here, so that a colleague's change stands. */
export function TaskChangeSheet({ task, onClose }: Props): ReactNode {
  const session = useSession();
  const toast = useToast();
  const zone = session.organization.time_zone;
  const [assigneeId, setAssigneeId] = useState<string>();
  const [due, setDue] = useState<WallClock>();

  const saving = useAction(async () => {
    const change = {
      assignee_id: assigneeId,
      due_at: due && instantAt(due, zone),
    };
    await sendChange(session, "PATCH", `/tasks/${task.id}`, change);
    toast({ message: "Task changed." });
    onClose();
  });

  const restarts =
    task.state !== "open" &&
    assigneeId !== undefined &&
    assigneeId !== task.assignee_id;
  return (
    <Sheet
      title="Reassign or reschedule"
      onClose={onClose}
      unsaved={assigneeId !== undefined || due !== undefined}
      footer={<Button label="Save" busy={saving.busy} onPress={saving.run} />}
    >
      <Banner tone="stop" message={saving.error} />
      <AssigneeField
        value={assigneeId ?? task.assignee_id}
        error={saving.fieldErrors.assignee_id}
        onChange={setAssigneeId}
      />
      {restarts && (
        <Banner
          tone="caution"
          message={`${task.assignee_name} has begun this task. A new assignee starts with an empty form.`}
        />
      )}
      <DueFields
        dateLabel="Due date"
        value={due ?? wallClockIn(task.due_at, zone)}
        error={saving.fieldErrors.due_at}
        onChange={setDue}
      />
    </Sheet>
  );
}
