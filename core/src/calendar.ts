// A date is written "2027-03-28" and a time "14:05". Neither is an instant
// until it is placed in a time zone.

export const DAY_MS = 24 * 60 * 60 * 1000;

export const WEEKDAYS = ["MO", "TU", "WE", "TH", "FR", "SA", "SU"] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export type WallClock = { date: string; time: string };

/** Making a formatter is slow on Hermes. */
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
      hour12: false,
    });
  formatters.set(timeZone, formatter);
  return formatter;
}

/** How far the zone's clocks are ahead of UTC at that instant. */
function offsetMs(instantMs: number, timeZone: string): number {
  // Hermes has no dependable formatToParts, so read "3/28/2027, 14:05".
  const written = formatterFor(timeZone).format(instantMs);
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = written
    .split(/\D+/)
    .map(Number);

  const wall = new Date(instantMs);
  wall.setUTCFullYear(year, month - 1, day);
  // Some engines write the hour after midnight as 24.
  wall.setUTCHours(hour % 24, minute);
  return wall.getTime() - instantMs;
}

/** What a calendar and a clock in that zone show at an instant. */
export function wallClockIn(
  instant: Date | string,
  timeZone: string,
): WallClock {
  const instantMs = new Date(instant).getTime();
  const wall = new Date(
    instantMs + offsetMs(instantMs, timeZone),
  ).toISOString();
  return { date: wall.slice(0, 10), time: wall.slice(11, 16) };
}

export function dateIn(instant: Date | string, timeZone: string): string {
  return wallClockIn(instant, timeZone).date;
}

/**
 * The instant at which a zone's clocks show this. Of a time that comes twice,
 * the first is meant, and one that is skipped moves forward with the clocks.
 */
export function instantAt({ date, time }: WallClock, timeZone: string): string {
  const wallMs = Date.parse(`${date}T${time}:00Z`);
  const isRight = (instantMs: number): boolean =>
    instantMs + offsetMs(instantMs, timeZone) === wallMs;

  const byOldOffset = wallMs - offsetMs(wallMs - DAY_MS, timeZone);
  const byNewOffset = wallMs - offsetMs(wallMs + DAY_MS, timeZone);
  const clocksHaveChanged = !isRight(byOldOffset) && isRight(byNewOffset);
  return new Date(clocksHaveChanged ? byNewOffset : byOldOffset).toISOString();
}

export function addDays(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

/** Negative if `to` is the earlier date. */
export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}
