import { nothing } from "@fieldwork/core/api/common";
import {
  schedule as scheduleSchema,
  type Schedule,
} from "@fieldwork/core/api/schedules";
import type { ReactNode } from "react";
import { useSession } from "../../account/session-context";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { Row } from "../../ui/row";
import { useAction } from "../../ui/use-action";
import { tasksChanged } from "../tasks/tasks-changed";

type Props = { schedule: Schedule; onDeleted: () => Promise<void> };

export function ScheduleControls({ schedule, onDeleted }: Props): ReactNode {
  const session = useSession();
  const { id, paused } = schedule;

  function confirm(verb: string): Promise<boolean> {
    return session.device.dialogs.confirm({
      title: `${verb} this schedule?`,
      message:
        "Its upcoming tasks are cancelled. Those that are started or overdue stay.",
      confirmLabel: verb,
      destructive: true,
    });
  }

  const pausing = useAction(async () => {
    if (!paused && !(await confirm("Pause"))) return;
    await session.api.post(
      `/schedules/${id}/${paused ? "resume" : "pause"}`,
      {},
      scheduleSchema,
    );
    await tasksChanged(session);
  });

  const deleting = useAction(async () => {
    if (!(await confirm("Delete"))) return;
    await session.api.delete(`/schedules/${id}`, nothing);
    await onDeleted();
  });

  return (
    <>
      <Banner tone="stop" message={pausing.error ?? deleting.error} />
      {paused && (
        <Banner
          tone="neutral"
          icon="pause"
          message="Paused. It makes no tasks until you resume it."
        />
      )}
      <Row>
        <Button
          grow
          kind="secondary"
          icon={paused ? "play" : "pause"}
          label={paused ? "Resume" : "Pause"}
          busy={pausing.busy}
          onPress={pausing.run}
        />
        <Button
          grow
          kind="danger"
          icon="trash-can-outline"
          label="Delete"
          busy={deleting.busy}
          onPress={deleting.run}
        />
      </Row>
    </>
  );
}
