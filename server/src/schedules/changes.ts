import type { Member } from "@fieldwork/core/api/accounts";
import type { Schedule, ScheduleRequest } from "@fieldwork/core/api/schedules";
import type { Insertable } from "kysely";
import type { Org } from "../db/org";
import type { Tables } from "../db/tables";
import { Problem } from "../http/problem";
import { resolveWorkplace } from "../sites/workplace";
import { requireAssignable, requirePublished } from "../tasks/assignment";
import { lastDatePassed } from "./occurrences";
import { planSchedule } from "./plan";
import { getSchedule, lockSchedule } from "./queries";
import { passEditOn, withdrawUpcoming } from "./upcoming-tasks";

type Columns = Omit<Insertable<Tables["schedules"]>, "org_id" | "created_by">;

export function createSchedule(
  org: Org,
  supervisor: Member,
  request: ScheduleRequest,
  now: Date,
): Promise<Schedule> {
  return org.transaction(async (org) => {
    const columns = await columnsOf(org, request, now);
    const { id } = await org.db
      .insertInto("schedules")
      .values({
        ...columns,
        id: request.id,
        org_id: org.id,
        created_by: supervisor.id,
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning("id")
      .executeTakeFirstOrThrow(
        () =>
          new Problem(
            "conflict",
            "This schedule was already saved. Find it under Schedules.",
          ),
      );
    return planAndAnnounce(org, supervisor, id, now);
  });
}

export function editSchedule(
  org: Org,
  supervisor: Member,
  id: string,
  request: ScheduleRequest,
  now: Date,
): Promise<Schedule> {
  return org.transaction(async (org) => {
    const before = await lockSchedule(org, id, now);
    const columns = await columnsOf(org, request, now);
    await org.db
      .updateTable("schedules")
      .set(columns)
      .where("id", "=", id)
      .execute();

    const after = await getSchedule(org, id, now);
    await passEditOn(org, supervisor.id, before, after, now);
    return planAndAnnounce(org, supervisor, id, now);
  });
}

export function setPaused(
  org: Org,
  supervisor: Member,
  id: string,
  paused: boolean,
  now: Date,
): Promise<Schedule> {
  return org.transaction(async (org) => {
    const schedule = await lockSchedule(org, id, now);
    await org.db
      .updateTable("schedules")
      .set({
        paused,
        planned_through: lastDatePassed(schedule, now, org.time_zone),
      })
      .where("id", "=", id)
      .execute();

    if (paused) await withdrawUpcoming(org, id, now);
    return planAndAnnounce(org, supervisor, id, now);
  });
}

export function deleteSchedule(org: Org, id: string, now: Date): Promise<void> {
  return org.transaction(async (org) => {
    await lockSchedule(org, id, now);
    await withdrawUpcoming(org, id, now);
    await org.db
      .updateTable("tasks")
      .set({ schedule_id: null, occurrence: null })
      .where("schedule_id", "=", id)
      .execute();
    await org.db.deleteFrom("schedules").where("id", "=", id).execute();
    org.announce({ entity: "schedule", id, roles: ["supervisor"] });
  });
}

async function columnsOf(
  org: Org,
  { id, ...request }: ScheduleRequest,
  now: Date,
): Promise<Columns> {
  await requirePublished(org, request.template_id);
  await requireAssignable(org, request.assignee_id);
  return {
    ...request,
    ...(await resolveWorkplace(org, request)),
    repeat: JSON.stringify(request.repeat),
    planned_through: lastDatePassed(request, now, org.time_zone),
  };
}

async function planAndAnnounce(
  org: Org,
  supervisor: Member,
  id: string,
  now: Date,
): Promise<Schedule> {
  await planSchedule(org, id, now, supervisor.id);
  org.announce({ entity: "schedule", id, roles: ["supervisor"] });
  return getSchedule(org, id, now);
}
