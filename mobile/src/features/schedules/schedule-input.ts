import {
  scheduleRequest,
  type Repeat,
  type Schedule,
  type ScheduleRequest,
} from "@fieldwork/core/api/schedules";
import type { WallClock, Weekday } from "@fieldwork/core/calendar";
import { withPlainDigits } from "@fieldwork/core/form/typed-number";
import { pointOf, pointText } from "../sites/typed-point";
import { requestOf, type Assignment } from "../tasks/assignment";

/** Holds the fields of every kind, so that trying another kind loses nothing. */
export type RepeatInput = {
  kind: Repeat["kind"];
  every: string;
  weekdays: Weekday[];
  day: string;
};

export type ScheduleInput = Assignment & {
  repeat: RepeatInput;
  start: WallClock;
};

const EACH_MONDAY: RepeatInput = {
  kind: "weekly",
  every: "1",
  weekdays: ["MO"],
  day: "1",
};

export function newScheduleInput(start: WallClock): ScheduleInput {
  return { site_label: "", coordinates: "", repeat: EACH_MONDAY, start };
}

export function inputOf(schedule: Schedule): ScheduleInput {
  const { template_id, assignee_id, site_id, site_label, repeat } = schedule;
  return {
    template_id,
    assignee_id,
    site_id: site_id ?? undefined,
    site_label,
    coordinates: pointText(pointOf(schedule.site_lat, schedule.site_lng)),
    repeat: {
      kind: repeat.kind,
      every: String(repeat.every),
      weekdays:
        repeat.kind === "weekly" ? repeat.weekdays : EACH_MONDAY.weekdays,
      day: repeat.kind === "monthly" ? String(repeat.day) : EACH_MONDAY.day,
    },
    start: { date: schedule.starts_on, time: schedule.due_time },
  };
}

export function scheduleRequestOf({
  repeat,
  start,
  ...assignment
}: ScheduleInput): ScheduleRequest {
  return scheduleRequest.parse({
    ...requestOf(assignment),
    repeat: {
      ...repeat,
      every: Number(withPlainDigits(repeat.every)),
      day: Number(withPlainDigits(repeat.day)),
    },
    starts_on: start.date,
    due_time: start.time,
  });
}
