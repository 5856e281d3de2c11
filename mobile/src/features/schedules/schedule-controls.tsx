import type { Schedule } from "@fieldwork/core/api/schedules";
import type { ReactNode } from "react";
import { useSession } from "../../account/session-context";
import { sendChange } from "../../api/send-change";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { Row } from "../../ui/row";
import { useAction } from "../../ui/use-action";

type Props = { schedule: Schedule; onDeleted: () => void };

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
    const step = paused ? "resume" : "pause";
    await sendChange(session, "POST", `/schedules/${id}/${step}`);
  });

  const deleting = useAction(async () => {
    if (!(await confirm("Delete"))) return;
    await sendChange(session, "DELETE", `/schedules/${id}`);
    onDeleted();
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
