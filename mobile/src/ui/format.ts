import type { Locale } from "../device/system";

export type Format = {
  /** A date such as "2027-03-01", which is the same day in every time zone. */
  calendarDate: (date: string) => string;
  day: (instant: string) => string;
  moment: (instant: string) => string;
  number: (value: number) => string;
};

/** Making a formatter is slow on Hermes, so make these once. */
export function createFormat({ tag, timeZone }: Locale): Format {
  const day = { day: "numeric", month: "short", year: "numeric" } as const;
  const calendarDates = new Intl.DateTimeFormat(tag, {
    ...day,
    timeZone: "UTC",
  });
  const days = new Intl.DateTimeFormat(tag, { ...day, timeZone });
  const moments = new Intl.DateTimeFormat(tag, {
    ...day,
    hour: "numeric",
    minute: "2-digit",
    timeZone,
  });
  const numbers = new Intl.NumberFormat(tag);
  return {
    calendarDate: (date) => calendarDates.format(new Date(`${date}T00:00:00Z`)),
    day: (instant) => days.format(new Date(instant)),
    moment: (instant) => moments.format(new Date(instant)),
    number: (value) => numbers.format(value),
  };
}
