import type { ReactNode } from "react";
import { Screen } from "../../ui/screen";
import { Text } from "../../ui/text";
import { MailsPanel } from "../notices/mails-panel";
import { RemindersPanel } from "../notices/reminders-panel";
import { AccountPanel } from "./account-panel";
import { CachePanel } from "./cache-panel";
import { UploadsPanel } from "./uploads-panel";

export function SettingsScreen(): ReactNode {
  return (
    <Screen title="Settings">
      <UploadsPanel />
      <RemindersPanel />
      <MailsPanel />
      <CachePanel />
      <AccountPanel />
      <Text variant="detail" muted>
        Place names come from geonames.org, under the licence CC BY 4.0.
      </Text>
    </Screen>
  );
}
