import type { ReactNode } from "react";
import { Screen } from "../../ui/screen";
import { AccountPanel } from "./account-panel";
import { CachePanel } from "./cache-panel";
import { UploadsPanel } from "./uploads-panel";

export function SettingsScreen(): ReactNode {
  return (
    <Screen title="Settings">
      <UploadsPanel />
      <CachePanel />
      <AccountPanel />
    </Screen>
  );
}
