import type { Timeline } from "@fieldwork/core/api/analytics";

export type ChartFormat = {
  /** With all its digits, however small or large it is. */
  number: (value: number) => string;
  /** Such as "3 Mar" or "Mar 2027". */
  period: (start: string, unit: Timeline["unit"]) => string;
};

/** Beyond these, a number is shorter with an exponent. */
const SMALLEST_PLAIN = 1e-6;
const LARGEST_PLAIN = 1e12;

/** Making a formatter is slow on Hermes. */
const formats = new Map<string, ChartFormat>();

export function chartFormat(localeTag: string): ChartFormat {
  const format = formats.get(localeTag) ?? createFormat(localeTag);
  formats.set(localeTag, format);
  return format;
}

function createFormat(tag: string): ChartFormat {
  const month = { month: "short", timeZone: "UTC" } as const;
  const days = new Intl.DateTimeFormat(tag, { ...month, day: "numeric" });
  const months = new Intl.DateTimeFormat(tag, { ...month, year: "numeric" });
  const numbers = new Intl.NumberFormat(tag, { maximumSignificantDigits: 15 });
  return {
    number(value) {
      const size = Math.abs(value);
      const isPlain = size >= SMALLEST_PLAIN && size < LARGEST_PLAIN;
      return isPlain || size === 0
        ? numbers.format(value)
        : value.toExponential();
    },
    period: (start, unit) =>
      (unit === "month" ? months : days).format(new Date(start)),
  };
}
