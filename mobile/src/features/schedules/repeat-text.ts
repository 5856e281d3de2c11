import type { Repeat } from "@fieldwork/core/api/schedules";
import type { Weekday } from "@fieldwork/core/calendar";
import { counted } from "@fieldwork/core/wording";

export const WEEKDAY_NAMES: Record<Weekday, string> = {
  MO: "Monday",
  TU: "Tuesday",
  WE: "Wednesday",
  TH: "Thursday",
  FR: "Friday",
  SA: "Saturday",
  SU: "Sunday",
};

const LONGEST_MONTH_DAYS = 31;

function every(count: number, unit: string): string {
  return `Every ${count === 1 ? unit : counted(count, unit)}`;
}

/** Such as "Mon, Thu". */
export function weekdaysText(weekdays: Weekday[]): string {
  return weekdays.map((day) => WEEKDAY_NAMES[day].slice(0, 3)).join(", ");
}

export function repeatText(repeat: Repeat): string {
  switch (repeat.kind) {
    case "daily":
      return every(repeat.every, "day");
    case "weekly":
      return `${every(repeat.every, "week")} on ${weekdaysText(repeat.weekdays)}`;
    case "monthly": {
      const day =
        repeat.day === LONGEST_MONTH_DAYS
          ? "the last day"
          : `day ${repeat.day}`;
      return `${every(repeat.every, "month")} on ${day}`;
    }
    case "after_done":
      return `${counted(repeat.every, "day")} after the last one was done`;
  }
}
