import { z } from "zod";
import { WEEKDAYS } from "../calendar";
import { calendarDate, id, instant } from "./common";
import { workplace } from "./sites";
import { inPlannableYears, taskRequest } from "./tasks";

function wholeNumberUpTo(max: number): z.ZodInt {
  const message = `Enter a whole number from 1 to ${max}.`;
  return z.int(message).min(1, message).max(max, message);
}

/** `every` counts days, weeks or months, and for `after_done` days. */
const repeat = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("daily"), every: wholeNumberUpTo(365) }),
  z.object({
    kind: z.literal("weekly"),
    every: wholeNumberUpTo(52),
    weekdays: z
      .array(z.enum(WEEKDAYS))
      .min(1, "Choose at least one day.")
      .overwrite((chosen) => WEEKDAYS.filter((day) => chosen.includes(day))),
  }),
  z.object({
    kind: z.literal("monthly"),
    every: wholeNumberUpTo(60),
    /** A month that is too short uses its last day. */
    day: wholeNumberUpTo(31),
  }),
  z.object({ kind: z.literal("after_done"), every: wholeNumberUpTo(1_825) }),
]);
export type Repeat = z.infer<typeof repeat>;

export const schedule = workplace.extend({
  id,
  org_id: id,
  template_id: id,
  template_name: z.string(),
  assignee_id: id,
  assignee_name: z.string(),
  created_by: id,
  repeat,
  /** The date and the time are in the organization's time zone. */
  starts_on: calendarDate,
  due_time: z.string(),
  paused: z.boolean(),
  /** What a supervisor has to put right. */
  problem: z
    .enum(["template_archived", "site_archived", "assignee_unavailable"])
    .nullable(),
  next_due_at: instant.nullable(),
});
export type Schedule = z.infer<typeof schedule>;

export const scheduleRequest = taskRequest.omit({ due_at: true }).extend({
  repeat,
  starts_on: calendarDate.check(inPlannableYears),
  due_time: z.iso.time({ precision: -1, error: "Write the time as HH:MM." }),
});
export type ScheduleRequest = z.infer<typeof scheduleRequest>;
