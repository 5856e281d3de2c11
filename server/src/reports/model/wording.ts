import { wallClockIn } from "@fieldwork/core/calendar";
import type {
  AnswerRow,
  AnswerSection,
} from "@fieldwork/core/form/read-submission";
import { dayText } from "@fieldwork/core/formula/calendar";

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
  const found: PlacedRow[] = [];
  for (const { title, repeats, entries } of sections) {
    for (const [index, { rows }] of entries.entries()) {
      const where = repeats ? `${title} ${index + 1}` : title;
      for (const row of rows) if (isWanted(row)) found.push({ where, ...row });
    }
  }
  return found;
}
