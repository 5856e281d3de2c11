import type { Reminder } from "../device/launchers";
import { ACTION_TABLES, listOwnActions } from "../store/actions";
import { getPreferences } from "../store/preferences";
import type { Table } from "../store/schema";
import type { Local } from "../store/store";
import { listOwnTasks, TASK_TABLES } from "../store/tasks";
import { oneAtATime } from "../sync/one-at-a-time";
import { dueReminders } from "./due-reminders";

const SOURCES: Table[] = [...TASK_TABLES, ...ACTION_TABLES, "preferences"];

/** Keeps the system's reminders in step with the member's work. It needs no screen. */
export type ReminderKeeper = {
  /** Never rejects. What fails is tried again at the next change. */
  update: () => Promise<void>;
  storedChanged: (tables: Table[]) => void;
  /** The reminders stay, to show while the app is closed. */
  stop: () => Promise<void>;
};

export function keepReminders(
  { device, store }: Local,
  timeZone: () => string,
): ReminderKeeper {
  let scheduledJson: string | undefined;
  let isStopped = false;

  async function listWanted(): Promise<Reminder[]> {
    if ((await device.reminders.permission()) !== "granted") return [];
    if (!(await store.read(getPreferences)).reminders) return [];

    const tasks = await store.read(listOwnTasks);
    const actions = await store.read(listOwnActions);
    return dueReminders({ tasks, actions }, device.clock.now(), timeZone());
  }

  const updates = oneAtATime(async () => {
    if (isStopped) return;
    const wanted = await listWanted();
    const json = JSON.stringify(wanted);
    if (json === scheduledJson) return;

    // If this fails half-way, nobody knows what is scheduled.
    scheduledJson = undefined;
    await device.reminders.replaceAll(wanted);
    scheduledJson = json;
  });

  // The permission may have been changed in the system's settings.
  const stopWatching = device.lifecycle.onChange(() => void updates.run());
  void updates.run();

  return {
    update: updates.run,
    storedChanged(tables) {
      if (tables.some((table) => SOURCES.includes(table))) void updates.run();
    },
    stop() {
      isStopped = true;
      stopWatching();
      return updates.idle();
    },
  };
}
