import type { Device } from "../device/device";

const MINUTE_MS = 60_000;

// Making a formatter is slow on Hermes.
const wallClocks = new Map<string, Intl.DateTimeFormat>();

function wallClockIn(timeZone: string): Intl.DateTimeFormat {
  const wallClock =
    wallClocks.get(timeZone) ??
    new Intl.DateTimeFormat("en-GB", {
      timeZone,
      hourCycle: "h23",
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
    });
  wallClocks.set(timeZone, wallClock);
  return wallClock;
}

function offsetMinutesAt(moment: Date, timeZone: string): number {
  const [day, month = 1, year = 0, hour, minute] = wallClockIn(timeZone)
    .format(moment)
    .split(/\D+/)
    .map(Number);
  const wallMinutes = Date.UTC(year, month - 1, day, hour, minute) / MINUTE_MS;
  return wallMinutes - Math.floor(moment.getTime() / MINUTE_MS);
}

/** Now, in the phone's own offset: "2027-03-28T14:05:00.000+02:00". */
export function localInstant({ clock, locale }: Device): string {
  const now = clock.now();
  const offsetMs = offsetMinutesAt(now, locale.timeZone) * MINUTE_MS;
  const wall = new Date(now.getTime() + offsetMs).toISOString();
  const hoursAndMinutes = new Date(Math.abs(offsetMs))
    .toISOString()
    .slice(11, 16);
  return wall.replace("Z", (offsetMs < 0 ? "-" : "+") + hoursAndMinutes);
}
