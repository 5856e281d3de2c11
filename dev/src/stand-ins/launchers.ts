import type {
  Reminder,
  Reminders,
  Shortcuts,
} from "@fieldwork/mobile/src/device/launchers";
import { readConditions } from "../preview/conditions";
import { dialogs, showNotice } from "./dialogs";

const REMINDER_CHECK_MS = 5_000;

/** As on Android. The link that the notice gives works as the icon would. */
export const shortcuts: Shortcuts = {
  kind: "pinned",
  async pin({ label, path }) {
    await showNotice(
      "Home screen",
      `A phone pins “${label}” here. Its icon opens ${window.location.origin}${path}`,
    );
    return "asked";
  },
};

let waiting: Reminder[] = [];

/** A reminder shows as a dialog, if the page is open when it falls due. */
export const reminders: Reminders = {
  permission: async () => readConditions().notifications,
  requestPermission: async () => readConditions().notifications,
  async replaceAll(next) {
    waiting = next;
  },
  onOpen(listener) {
    async function showNextDue(): Promise<void> {
      const due = waiting.find(({ at }) => at <= new Date());
      if (!due) return;
      waiting = waiting.filter((reminder) => reminder !== due);
      const question = {
        title: due.title,
        message: due.body,
        confirmLabel: "Open",
      };
      if (await dialogs.confirm(question)) listener(due.path);
    }
    const checks = setInterval(() => void showNextDue(), REMINDER_CHECK_MS);
    return () => clearInterval(checks);
  },
};
