import type { ReactNode } from "react";
import { useDevice } from "../../runtime-context";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { Heading, Panel } from "../../ui/panel";
import { Toggle } from "../../ui/toggle";
import { useAction } from "../../ui/use-action";
import { useReminders } from "./use-reminders";

export function RemindersPanel(): ReactNode {
  const { status, turning } = useReminders();
  const opening = useAction(useDevice().otherApps.openSettings);
  return (
    <>
      <Heading>Reminders</Heading>
      <Panel>
        <Toggle
          label="Remind me on this phone"
          hint="Two hours before a task is due, and on the morning an action is. They need no signal."
          value={status === "granted" || status === "denied"}
          onChange={turning.run}
        />
        {status === "denied" && (
          <Banner
            tone="caution"
            message="This phone blocks Fieldwork's notifications."
          >
            <Button
              kind="secondary"
              label="Open Settings"
              onPress={opening.run}
            />
          </Banner>
        )}
        <Banner tone="stop" message={turning.error ?? opening.error} />
      </Panel>
    </>
  );
}
