import { appLink } from "@fieldwork/core/api/links";
import { requireNativeModule, type EventSubscription } from "expo";
import { Platform } from "react-native";
import type {
  PinnedShortcuts,
  QuickActions,
  Shortcut,
  Shortcuts,
} from "../launchers";

/** modules/pinned-shortcuts */
type PinnedShortcutsModule = {
  requestPin: (id: string, label: string, link: string) => Promise<boolean>;
};

/** modules/quick-actions */
type QuickActionsModule = {
  list: () => Promise<Shortcut[]>;
  replaceAll: (shortcuts: Shortcut[]) => Promise<void>;
  takeTappedPath: () => Promise<string | null>;
  addListener: (event: "onTap", listener: () => void) => EventSubscription;
};

function pinnedShortcuts(): PinnedShortcuts {
  const native = requireNativeModule<PinnedShortcutsModule>("PinnedShortcuts");
  return {
    kind: "pinned",
    async pin({ id, label, path }) {
      const asked = await native.requestPin(id, label, appLink(path));
      return asked ? "asked" : "unsupported";
    },
  };
}

function quickActions(): QuickActions {
  const native = requireNativeModule<QuickActionsModule>("QuickActions");
  return {
    kind: "quick_actions",
    list: () => native.list(),
    replaceAll: (shortcuts) => native.replaceAll(shortcuts),
    onOpen(listener) {
      async function report(): Promise<void> {
        const path = await native.takeTappedPath();
        if (path) listener(path);
      }
      const subscription = native.addListener("onTap", () => void report());
      void report();
      return () => subscription.remove();
    },
  };
}

export const expoShortcuts: Shortcuts =
  Platform.OS === "ios" ? quickActions() : pinnedShortcuts();
