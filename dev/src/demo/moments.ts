import {
  addDays,
  dateIn,
  daysBetween,
  instantAt,
  MINUTE_MS,
} from "@fieldwork/core/calendar";
import { ORGANIZATION } from "./people";

/** `day` counts from today, so -1 is yesterday. */
export function dateOfDay(day: number): string {
  return addDays(dateIn(new Date(), ORGANIZATION.time_zone), day);
}

export function dayAt(day: number, time: string): Date {
  return new Date(
    instantAt({ date: dateOfDay(day), time }, ORGANIZATION.time_zone),
  );
}

export function minutesAfter(moment: Date, minutes: number): Date {
  return new Date(moment.getTime() + minutes * MINUTE_MS);
}

/** In whole days, so that the demo comes out the same at any hour. */
export function daysSince(moment: Date): number {
  return daysBetween(dateIn(moment, ORGANIZATION.time_zone), dateOfDay(0));
}
