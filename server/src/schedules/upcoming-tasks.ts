// A change to a schedule reaches its upcoming tasks: those that nobody has
// started and that are not yet due. All others stay as they are.

import { isDeepStrictEqual } from "node:util";
import type { Schedule } from "@fieldwork/core/api/schedules";
import { workplace } from "@fieldwork/core/api/sites";
import { dateIn, instantAt } from "@fieldwork/core/calendar";
import type { Org } from "../db/org";
import { tellAssignee } from "../tasks/announce";
import { handedTo } from "../tasks/assignment";
import { updateTask } from "../tasks/changes";
import { datesBetween } from "./occurrences";

type Upcoming = { id: string; occurrence: string | null; due_at: string };

export async function withdrawUpcoming(
  org: Org,
  scheduleId: string,
  now: Date,
): Promise<void> {
  for (const task of await lockUpcoming(org, scheduleId, now))
    await withdraw(org, task);
}

/** Only what the edit changed is passed on, so a task's own changes stand. */
export async function passEditOn(
  org: Org,
  editorId: string,
  before: Schedule,
  after: Schedule,
  now: Date,
): Promise<void> {
  const { assignee_id } = after;
  const place = workplace.parse(after);
  const hasMoved = !isDeepStrictEqual(workplace.parse(before), place);

  for (const task of await lockUpcoming(org, after.id, now)) {
    if (!stillOccurs(task, before, after)) {
      await withdraw(org, task);
      continue;
    }
    if (hasMoved) await updateTask(org, task.id, place);
    if (assignee_id !== before.assignee_id) {
      await updateTask(org, task.id, handedTo(assignee_id));
      await tellAssignee(org, { id: task.id, assignee_id }, editorId);
    }
    if (after.due_time !== before.due_time)
      await moveToTime(org, task, after.due_time, now);
  }
}

function stillOccurs(
  { occurrence }: Upcoming,
  before: Schedule,
  after: Schedule,
): boolean {
  if (after.template_id !== before.template_id) return false;
  if (after.repeat.kind === "after_done" || before.repeat.kind === "after_done")
    return (
      isDeepStrictEqual(after.repeat, before.repeat) &&
      after.starts_on === before.starts_on
    );
  return (
    occurrence !== null &&
    datesBetween(after, occurrence, occurrence).length > 0
  );
}

/** An edit never makes a task overdue. */
async function moveToTime(
  org: Org,
  task: Upcoming,
  time: string,
  now: Date,
): Promise<void> {
  const date = dateIn(task.due_at, org.time_zone);
  const due_at = instantAt({ date, time }, org.time_zone);
  if (new Date(due_at) > now) await updateTask(org, task.id, { due_at });
}

/** Frees the occurrence too, so that the schedule can make it again. */
function withdraw(org: Org, task: Upcoming): Promise<void> {
  return updateTask(org, task.id, { state: "cancelled", occurrence: null });
}

function lockUpcoming(
  org: Org,
  scheduleId: string,
  now: Date,
): Promise<Upcoming[]> {
  return org.db
    .selectFrom("tasks")
    .select(["id", "occurrence", "due_at"])
    .where("schedule_id", "=", scheduleId)
    .where("state", "=", "open")
    .where("due_at", ">", now.toISOString())
    .forUpdate()
    .execute();
}
