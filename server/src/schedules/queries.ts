import type { Page, PageQuery } from "@fieldwork/core/api/common";
import type { Schedule } from "@fieldwork/core/api/schedules";
import { instantAt } from "@fieldwork/core/calendar";
import { sql, type SelectQueryBuilder } from "kysely";
import { jsonObjectFrom } from "kysely/helpers/postgres";
import type { Org } from "../db/org";
import type { Tables } from "../db/tables";
import { pageById } from "../http/paging";
import { notFound } from "../http/problem";
import { CAN_FILL_IN } from "../tasks/assignment";
import { dateAfter, dateAfterDone, type LastTask } from "./occurrences";

/** Here `next_due_at` knows only of tasks that have been made. */
export type StoredSchedule = Schedule & {
  planned_through: string;
  last_task: LastTask | null;
};

const PROBLEM = sql<Schedule["problem"]>`case
  when templates.state <> 'published' then 'template_archived'
  when (select archived from sites where sites.id = schedules.site_id) then 'site_archived'
  when not ${CAN_FILL_IN} then 'assignee_unavailable'
end`;

function selectSchedules(
  org: Org,
  now: Date,
): SelectQueryBuilder<
  Tables,
  "schedules" | "templates" | "members",
  StoredSchedule
> {
  return org.db
    .selectFrom("schedules")
    .innerJoin("templates", "templates.id", "schedules.template_id")
    .innerJoin("members", "members.id", "schedules.assignee_id")
    .selectAll("schedules")
    .select((eb) => {
      const tasks = eb
        .selectFrom("tasks")
        .whereRef("tasks.schedule_id", "=", "schedules.id");
      const next = tasks
        .select("tasks.due_at")
        .where("tasks.state", "in", ["open", "in_progress"])
        .where("tasks.due_at", ">", now.toISOString())
        .orderBy("tasks.due_at")
        .limit(1);
      const last = tasks
        .select([
          "tasks.id",
          "tasks.state",
          "tasks.due_at",
          "tasks.submitted_at",
        ])
        .where("tasks.occurrence", "is not", null)
        .orderBy("tasks.created_at", "desc")
        .limit(1);
      return [
        "templates.name as template_name",
        "members.display_name as assignee_name",
        PROBLEM.as("problem"),
        next.as("next_due_at"),
        jsonObjectFrom(last).as("last_task"),
      ];
    });
}

/** Tasks are still made for an unavailable assignee, so that the work shows as undone. */
export function makesTasks({ paused, problem }: Schedule): boolean {
  return !paused && (problem === null || problem === "assignee_unavailable");
}

function withNextDue(org: Org, stored: StoredSchedule, now: Date): Schedule {
  const { planned_through, last_task, ...schedule } = stored;
  if (schedule.next_due_at || !makesTasks(schedule)) return schedule;

  const date =
    schedule.repeat.kind === "after_done"
      ? dateAfterDone(schedule, last_task, now, org.time_zone)
      : dateAfter(schedule, planned_through);
  if (!date) return schedule;
  return {
    ...schedule,
    next_due_at: instantAt({ date, time: schedule.due_time }, org.time_zone),
  };
}

export async function listSchedules(
  org: Org,
  page: PageQuery,
  now: Date,
): Promise<Page<Schedule>> {
  const query = selectSchedules(org, now);
  const { items, next_cursor } = await pageById(query, page, "schedules");
  return { items: items.map((row) => withNextDue(org, row, now)), next_cursor };
}

export async function getSchedule(
  org: Org,
  scheduleId: string,
  now: Date,
): Promise<Schedule> {
  const stored = await selectSchedules(org, now)
    .where("schedules.id", "=", scheduleId)
    .executeTakeFirstOrThrow(() => notFound("schedule"));
  return withNextDue(org, stored, now);
}

/** Reads after locking, so that it sees the tasks of whoever held the lock before. */
export async function lockSchedule(
  org: Org,
  scheduleId: string,
  now: Date,
): Promise<StoredSchedule> {
  await org.db
    .selectFrom("schedules")
    .select("id")
    .where("id", "=", scheduleId)
    .forNoKeyUpdate()
    .execute();
  return selectSchedules(org, now)
    .where("schedules.id", "=", scheduleId)
    .executeTakeFirstOrThrow(() => notFound("schedule"));
}
