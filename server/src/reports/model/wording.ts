import { wallClockIn } from "@fieldwork/core/calendar";
import type {
  AnswerRow,
  AnswerSection,
} from "@fieldwork/core/form/read-submission";
import { daysOf, formatDays } from "@fieldwork/core/formula/calendar";

/** Such as "1 Mar 2027", which no reader takes for the third of January. */
export function dayText(date: string): string {
  return formatDays(daysOf(date), "%e %b %Y");
}

/** Such as "1 Mar 2027, 08:14". */
export function momentText(instant: string, timeZone: string): string {
  const { date, time } = wallClockIn(instant, timeZone);
  return `${dayText(date)}, ${time}`;
}

/** An answer away from its section, with where it was: "Access", or "Extinguishers 2". */
export type PlacedRow = AnswerRow & { where: string };

export function rowsWhere(
  sections: AnswerSection[],
  isWanted: (row: AnswerRow) => boolean,
): PlacedRow[] {
  return sections.flatMap(({ title, repeats, entries }) =>
    entries.flatMap(({ rows }, index) => {
      const where = repeats ? `${title} ${index + 1}` : title;
      return rows.filter(isWanted).map((row) => ({ ...row, where }));
    }),
  );
}
