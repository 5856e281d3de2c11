// A date is written "2027-03-28" and a time "14:05". Neither is an instant
// until it is placed in a time zone.

export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const HOUR_SECONDS = 60 * 60;
export const DAY_SECONDS = 24 * HOUR_SECONDS;

export const WEEKDAYS = ["MO", "TU", "WE", "TH", "FR", "SA", "SU"] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export type WallClock = { date: string; time: string };

/** Hermes goes by the system's list of zones, which may hold only one of a zone's names. */
const OTHER_NAMES = new Map([
  ["America/Buenos_Aires", "America/Argentina/Buenos_Aires"],
  ["America/Nuuk", "America/Godthab"],
  ["Asia/Calcutta", "Asia/Kolkata"],
  ["Asia/Kolkata", "Asia/Calcutta"],
  ["Asia/Saigon", "Asia/Ho_Chi_Minh"],
  ["Etc/UTC", "UTC"],
  ["Europe/Kyiv", "Europe/Kiev"],
  ["US/Central", "America/Chicago"],
  ["US/Eastern", "America/New_York"],
  ["US/Mountain", "America/Denver"],
  ["US/Pacific", "America/Los_Angeles"],
]);

function newFormatter(timeZone: string): Intl.DateTimeFormat {
  const fields = {
    year: "numeric",
    month: "numeric",
    day: "numeric",
    hour: "numeric",
    minute: "numeric",
    hour12: false,
  } as const;
  try {
    return new Intl.DateTimeFormat("en-US", { ...fields, timeZone });
  } catch {
    // With no other name this is the phone's own zone, so that its work can
    // go on. The server never gets here: it stores only zones that it knows.
    const otherName = OTHER_NAMES.get(timeZone);
    return new Intl.DateTimeFormat("en-US", { ...fields, timeZone: otherName });
  }
}

/** Making a formatter is slow on Hermes. */
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  const formatter = formatters.get(timeZone) ?? newFormatter(timeZone);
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
