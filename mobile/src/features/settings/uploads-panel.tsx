import type { ReactNode } from "react";
import { useSession } from "../../account/session-context";
import { setPreference } from "../../store/preferences";
import { usePreferences } from "../../store/use-preferences";
import { Banner } from "../../ui/banner";
import { Heading, Panel } from "../../ui/panel";
import { Toggle } from "../../ui/toggle";
import { useAction } from "../../ui/use-action";

export function UploadsPanel(): ReactNode {
  const session = useSession();
  const preferences = usePreferences();
  const saving = useAction((on: boolean) =>
    setPreference(session, "wifiOnlyMedia", on),
  );
  return (
    <>
      <Heading>Uploads</Heading>
      <Panel>
        <Toggle
          label="Upload media on Wi-Fi only"
          hint="Answers still go at once. Photos, video and audio wait for Wi-Fi."
          value={preferences?.wifiOnlyMedia ?? false}
          onChange={saving.run}
        />
        <Banner tone="stop" message={saving.error} />
      </Panel>
    </>
  );
}
