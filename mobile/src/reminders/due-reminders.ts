import type { ActionSummary } from "@fieldwork/core/api/actions";
import type { Task } from "@fieldwork/core/api/tasks";
import { HOUR_MS, instantAt, wallClockIn } from "@fieldwork/core/calendar";
import { isToDo } from "@fieldwork/core/workflow/task-states";
import type { Reminder } from "../device/launchers";

/** iOS keeps no more. */
const MAX_REMINDERS = 64;
const TASK_NOTICE_MS = 2 * HOUR_MS;
const ACTION_REMINDER_TIME = "08:00";

/** The soonest reminders that are still to come. */
export function dueReminders(
  work: { tasks: Task[]; actions: ActionSummary[] },
  now: Date,
  timeZone: string,
): Reminder[] {
  const tasks = work.tasks.filter(({ state }) => isToDo(state));
  const actions = work.actions.filter(({ state }) => state === "open");
  return [
    ...tasks.map((task) => taskReminder(task, timeZone)),
    ...actions.map((action) => actionReminder(action, timeZone)),
  ]
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at.getTime() - b.at.getTime())
    .slice(0, MAX_REMINDERS);
}

function taskReminder(task: Task, timeZone: string): Reminder {
  const { time } = wallClockIn(task.due_at, timeZone);
  return {
    at: new Date(Date.parse(task.due_at) - TASK_NOTICE_MS),
    title: task.template_name,
    body: withSite(`Due at ${time}`, task.site_label),
    path: `/tasks/${task.id}`,
  };
}

function actionReminder(action: ActionSummary, timeZone: string): Reminder {
  const morning = { date: action.due_on, time: ACTION_REMINDER_TIME };
  return {
    at: new Date(instantAt(morning, timeZone)),
    title: action.title,
    body: withSite("Due today", action.site_name),
    path: `/actions/${action.id}`,
  };
}

function withSite(text: string, site: string | null): string {
  return site ? `${text} · ${site}` : text;
}
