// Formulas count time in days since 1970-01-01 on the wall clock: an offset is
// ignored, so that no result depends on the time zone of whoever computes it.

import { DAY_MS, DAY_SECONDS } from "../calendar";

/** Formulas put dates together from numbers, which have no leading zeros. */
const WRITTEN_IN_FULL = /^(?!0000)\d{4}-\d\d-\d\d$/;
const DATE = /^(\d{4})-(\d\d?)-(\d\d?)$/;
const TIME =
  /^([01]\d|2[0-3]):([0-5]\d)(?::([0-5]\d(?:\.\d+)?))?(?:Z|[+-]\d\d(?::?\d\d)?)?$/;

const MONTHS = "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec".split(" ");
const WEEKDAYS = "Sun Mon Tue Wed Thu Fri Sat".split(" ");

function daysOfDate(text: string): number {
  const [, year, month = "", day = ""] = DATE.exec(text) ?? [];
  if (!year) return NaN;
  const date = new Date(
    `${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}T00:00:00Z`,
  );
  // JavaScript rolls 30 February over into March.
  const exists = date.getUTCDate() === Number(day);
  return exists ? date.getTime() / DAY_MS : NaN;
}

function daysOfTime(text: string): number {
  const match = TIME.exec(text);
  if (!match) return NaN;
  const [, hours, minutes, seconds = "0"] = match;
  return (
    (Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds)) /
    DAY_SECONDS
  );
}

/** Whether a text is a real date, written as `YYYY-MM-DD`. */
export function isCalendarDate(text: string): boolean {
  return WRITTEN_IN_FULL.test(text) && !Number.isNaN(daysOfDate(text));
}

/** A date, an instant or a time of day, in days. NaN for any other text. */
export function daysOf(text: string): number {
  if (text[2] === ":") return daysOfTime(text);
  if (text[10] !== "T") return daysOfDate(text);
  return daysOfDate(text.slice(0, 10)) + daysOfTime(text.slice(11));
}

/** Writes a moment with ODK's codes, such as `%Y-%m-%d`. Empty if it is none. */
export function formatDays(days: number, format: string): string {
  const moment = new Date(Math.round(days * DAY_MS));
  const year = moment.getUTCFullYear();
  if (!(year >= 1 && year <= 9999)) return "";

  const iso = moment.toISOString();
  const parts: Record<string, string | undefined> = {
    "%Y": iso.slice(0, 4),
    "%y": iso.slice(2, 4),
    "%m": iso.slice(5, 7),
    "%n": String(moment.getUTCMonth() + 1),
    "%b": MONTHS[moment.getUTCMonth()],
    "%d": iso.slice(8, 10),
    "%e": String(moment.getUTCDate()),
    "%a": WEEKDAYS[moment.getUTCDay()],
    "%H": iso.slice(11, 13),
    "%h": String(moment.getUTCHours()),
    "%M": iso.slice(14, 16),
    "%S": iso.slice(17, 19),
    "%3": iso.slice(20, 23),
  };
  return format.replace(/%./g, (code) => parts[code] ?? code);
}

export function dateOfDays(days: number): string {
  return formatDays(days, "%Y-%m-%d");
}

/** "2027-03-01" as "1 Mar 2027", which no reader takes for the third of January. */
export function dayText(date: string): string {
  const month = MONTHS[Number(date.slice(5, 7)) - 1];
  return `${Number(date.slice(8, 10))} ${month} ${date.slice(0, 4)}`;
}
