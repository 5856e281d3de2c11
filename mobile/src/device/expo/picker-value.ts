import type { DatePickerProps } from "../system";

type Mode = DatePickerProps["mode"];

const padded = (number: number, digits = 2): string =>
  String(number).padStart(digits, "0");

/**
 * The system's pickers work on instants in the phone's time zone. A date sits
 * at noon, and a time on a day in January, clear of daylight-saving changes.
 */
export function toPickerDate(mode: Mode, value: string | undefined): Date {
  const text = value ?? fromPickerDate(mode, new Date());
  return new Date(
    mode === "date" ? `${text}T12:00:00` : `2020-01-01T${text}:00`,
  );
}

export function fromPickerDate(mode: Mode, date: Date): string {
  return mode === "date"
    ? `${padded(date.getFullYear(), 4)}-${padded(date.getMonth() + 1)}-${padded(date.getDate())}`
    : `${padded(date.getHours())}:${padded(date.getMinutes())}`;
}
