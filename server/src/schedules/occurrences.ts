import type { Repeat, Schedule } from "@fieldwork/core/api/schedules";
import type { Task } from "@fieldwork/core/api/tasks";
import { addDays, dateIn, wallClockIn } from "@fieldwork/core/calendar";
import { RRuleTemporal } from "rrule-temporal";

type Timing = Pick<Schedule, "repeat" | "starts_on" | "due_time">;
export type LastTask = Pick<Task, "id" | "state" | "due_at" | "submitted_at">;

function patternOf(repeat: Repeat): string {
  switch (repeat.kind) {
    case "weekly":
      return `FREQ=WEEKLY;BYDAY=${repeat.weekdays.join(",")}`;
    case "monthly":
      // The chosen day or the month's last, whichever comes first.
      return `FREQ=MONTHLY;BYMONTHDAY=${repeat.day},-1;BYSETPOS=1`;
    default:
      return "FREQ=DAILY";
  }
}

/**
 * The rule gives dates alone. Given the due time too, it would drop the day on
 * which daylight saving skips that time.
 */
function ruleFrom(date: string, repeat: Repeat): RRuleTemporal {
  const start = `DTSTART:${date.replaceAll("-", "")}T000000Z`;
  return new RRuleTemporal({
    rruleString: `${start}\nRRULE:${patternOf(repeat)};INTERVAL=${repeat.every}`,
  });
}

/**
 * Intervals count from the first day that fits. Counted from the start's own
 * month, a yearly check on day 1 that is set up on the 20th would wait a year.
 */
function ruleOf({ repeat, starts_on }: Timing): RRuleTemporal {
  const first = ruleFrom(starts_on, { ...repeat, every: 1 }).next(
    new Date(starts_on),
    true,
  );
  return ruleFrom(first?.toPlainDate().toString() ?? starts_on, repeat);
}

/** The dates of a daily, weekly or monthly schedule, both ends included. */
export function datesBetween(
  timing: Timing,
  from: string,
  to: string,
): string[] {
  return ruleOf(timing)
    .between(new Date(from), new Date(to), true)
    .map((occurrence) => occurrence.toPlainDate().toString());
}

export function dateAfter(timing: Timing, date: string): string | undefined {
  return ruleOf(timing).next(new Date(date))?.toPlainDate().toString();
}

/** Yesterday, or today once its due time has passed. */
export function lastDatePassed(
  { due_time }: Timing,
  now: Date,
  timeZone: string,
): string {
  const { date, time } = wallClockIn(now, timeZone);
  return time < due_time ? addDays(date, -1) : date;
}

/** When an `after_done` schedule is next due. Unknown until its last task has ended. */
export function dateAfterDone(
  timing: Timing,
  last: LastTask | null,
  now: Date,
  timeZone: string,
): string | undefined {
  if (last && !last.submitted_at && last.state !== "cancelled")
    return undefined;

  // Cancelling skips one round, so the next counts from when that one was due.
  const date = last
    ? addDays(
        dateIn(last.submitted_at ?? last.due_at, timeZone),
        timing.repeat.every,
      )
    : timing.starts_on;
  const passed = lastDatePassed(timing, now, timeZone);
  return date > passed ? date : addDays(passed, 1);
}
