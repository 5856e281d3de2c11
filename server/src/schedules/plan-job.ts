import { sql } from "kysely";
import { openOrg } from "../db/org";
import type { Job } from "../jobs/queue";
import { loggable } from "../loggable";
import { PLAN_AHEAD_DAYS, planSchedule } from "./plan";

const AWAITS_ITS_NEXT_TASK = sql<boolean>`(
  schedules.repeat->>'kind' = 'after_done' and not exists (
    select from tasks
    where tasks.schedule_id = schedules.id and tasks.state in ('open', 'in_progress')
  ))`;

export const planSchedulesJob: Job<unknown> = {
  name: "plan-schedules",
  cron: "*/5 * * * *",
  async run(parts) {
    const now = parts.now();
    const today = sql`(${now}::timestamptz at time zone organizations.time_zone)::date`;
    const isBehind = sql<boolean>`schedules.planned_through < ${today} + ${PLAN_AHEAD_DAYS}::integer`;
    const waiting = await parts.db
      .selectFrom("schedules")
      .innerJoin("organizations", "organizations.id", "schedules.org_id")
      .selectAll("organizations")
      .select("schedules.id as scheduleId")
      .where("schedules.paused", "=", false)
      .where((eb) => eb.or([isBehind, AWAITS_ITS_NEXT_TASK]))
      .execute();

    for (const { scheduleId, ...organization } of waiting) {
      try {
        await planSchedule(openOrg(parts, organization), scheduleId, now);
      } catch (error) {
        // One schedule must not hold up the rest. The next run tries it again.
        parts.log.error(
          { scheduleId, ...loggable(error) },
          "schedule was not planned",
        );
      }
    }
  },
};
