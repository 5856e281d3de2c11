import type { ReactNode } from "react";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { Row } from "../../ui/row";
import { useReminders } from "./use-reminders";

/** Shown once there is work to be reminded of, so that the system's question comes with a reason. */
export function ReminderOffer(): ReactNode {
  const { status, turning } = useReminders();
  if (status !== "not_asked") return null;
  return (
    <Banner
      tone="info"
      icon="bell-ring-outline"
      message={turning.error ?? "Get a reminder when your work is due?"}
    >
      <Row>
        <Button
          kind="secondary"
          label="Remind me"
          onPress={() => turning.run(true)}
        />
        <Button
          kind="plain"
          label="No thanks"
          onPress={() => turning.run(false)}
        />
      </Row>
    </Banner>
  );
}
