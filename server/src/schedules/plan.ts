import { addDays, dateIn, instantAt } from "@fieldwork/core/calendar";
import type { Org } from "../db/org";
import {
  announceTask,
  AUDIENCE_COLUMNS,
  tellAssignee,
} from "../tasks/announce";
import { dateAfterDone, datesBetween, lastDatePassed } from "./occurrences";
import { lockSchedule, makesTasks, type StoredSchedule } from "./queries";

/** A phone that syncs once a week has each of its tasks in time. */
export const PLAN_AHEAD_DAYS = 7;

/** `key` is its date or, where dates are not fixed, the task that it follows. */
type Occurrence = { key: string; date: string };

/**
 * Makes the tasks that a schedule still lacks. Safe to repeat, in any process.
 * `actorId` is the supervisor whose change called for it, if one did.
 */
export function planSchedule(
  org: Org,
  scheduleId: string,
  now: Date,
  actorId: string | null = null,
): Promise<void> {
  return org.transaction(async (org) => {
    const schedule = await lockSchedule(org, scheduleId, now);
    if (!makesTasks(schedule)) {
      // What passes while a schedule is stopped is not made up for later.
      const passed = lastDatePassed(schedule, now, org.time_zone);
      return markPlanned(org, scheduleId, passed);
    }

    const horizon = addDays(dateIn(now, org.time_zone), PLAN_AHEAD_DAYS);
    for (const occurrence of unplanned(schedule, horizon, now, org.time_zone))
      await makeTask(org, schedule, occurrence, actorId);
    await markPlanned(org, scheduleId, horizon);
  });
}

function unplanned(
  schedule: StoredSchedule,
  horizon: string,
  now: Date,
  timeZone: string,
): Occurrence[] {
  const { repeat, planned_through, last_task } = schedule;
  if (repeat.kind === "after_done") {
    const date = dateAfterDone(schedule, last_task, now, timeZone);
    return date && date <= horizon
      ? [{ key: last_task?.id ?? "first", date }]
      : [];
  }
  return datesBetween(schedule, addDays(planned_through, 1), horizon).map(
    (date) => ({ key: date, date }),
  );
}

async function makeTask(
  org: Org,
  schedule: StoredSchedule,
  { key, date }: Occurrence,
  actorId: string | null,
): Promise<void> {
  const task = await org.db
    .insertInto("tasks")
    .values({
      org_id: org.id,
      schedule_id: schedule.id,
      occurrence: key,
      due_at: instantAt({ date, time: schedule.due_time }, org.time_zone),
      template_id: schedule.template_id,
      assignee_id: schedule.assignee_id,
      created_by: schedule.created_by,
      site_id: schedule.site_id,
      site_label: schedule.site_label,
      site_lat: schedule.site_lat,
      site_lng: schedule.site_lng,
    })
    .onConflict((conflict) =>
      conflict.columns(["schedule_id", "occurrence"]).doNothing(),
    )
    .returning(AUDIENCE_COLUMNS)
    .executeTakeFirst();
  if (!task) return;
  announceTask(org, task);
  await tellAssignee(org, task, actorId);
}

async function markPlanned(
  org: Org,
  scheduleId: string,
  date: string,
): Promise<void> {
  await org.db
    .updateTable("schedules")
    .set({ planned_through: date })
    .where("id", "=", scheduleId)
    .where("planned_through", "<", date)
    .execute();
}
