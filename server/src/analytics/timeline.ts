import type { AnalyticsFilter, Timeline } from "@fieldwork/core/api/analytics";
import { addDays, daysBetween } from "@fieldwork/core/calendar";
import { sumOf, type DayTally } from "./tallies";

const MAX_DAYS_SHOWN_SINGLY = 31;
const MAX_DAYS_SHOWN_AS_WEEKS = 30 * 7;

/** A filter may start centuries before the first submission. */
const MAX_EMPTY_DAYS_AT_START = 366;

/** Every period from the filter's start, or the first submission, to its end, or today. */
export function timelineOf(
  days: DayTally[],
  { from, to }: AnalyticsFilter,
  today: string,
): Timeline {
  const firstFiled = days.at(0)?.day;
  const lastFiled = days.at(-1)?.day;
  if (!firstFiled || !lastFiled) return { unit: "day", periods: [] };

  const startsNear =
    from && daysBetween(from, firstFiled) <= MAX_EMPTY_DAYS_AT_START;
  const first = startsNear ? from : firstFiled;
  const end = to && to < today ? to : today;
  // A phone whose clock runs ahead can file under tomorrow.
  const last = lastFiled > end ? lastFiled : end;
  const unit = unitFor(daysBetween(first, last) + 1);

  const byStart = new Map<string, DayTally[]>();
  for (let day = first; day <= last; day = addDays(day, 1))
    byStart.set(startOf(unit, day), []);
  for (const tally of days) byStart.get(startOf(unit, tally.day))?.push(tally);

  const periods = [...byStart].map(([start, tallies]) => ({
    start,
    ...sumOf(tallies),
  }));
  return { unit, periods };
}

function unitFor(days: number): Timeline["unit"] {
  if (days <= MAX_DAYS_SHOWN_SINGLY) return "day";
  return days <= MAX_DAYS_SHOWN_AS_WEEKS ? "week" : "month";
}

function startOf(unit: Timeline["unit"], day: string): string {
  if (unit === "day") return day;
  if (unit === "month") return `${day.slice(0, 7)}-01`;
  const daysSinceMonday = (new Date(day).getUTCDay() + 6) % 7;
  return addDays(day, -daysSinceMonday);
}
