import { dateIn, daysBetween, wallClockIn } from "@fieldwork/core/calendar";
import type { Format } from "../../ui/format";

const NEAR_DAYS = new Map([
  [-1, "yesterday"],
  [0, "today"],
  [1, "tomorrow"],
]);

/** Such as "tomorrow" and "3 Mar 2027". */
export function dayText(date: string, today: string, format: Format): string {
  return NEAR_DAYS.get(daysBetween(today, date)) ?? format.calendarDate(date);
}

/** Such as "tomorrow, 17:00" and "3 Mar 2027, 17:00", on the clocks of that zone. */
export function dueText(
  dueAt: string,
  now: Date,
  timeZone: string,
  format: Format,
): string {
  const { date, time } = wallClockIn(dueAt, timeZone);
  return `${dayText(date, dateIn(now, timeZone), format)}, ${time}`;
}
