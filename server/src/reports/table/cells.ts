import { isGps, itemsOf } from "@fieldwork/core/form/answer";
import { isMediaKind } from "@fieldwork/core/form/field";
import type {
  AnswerRow,
  AnswerSection,
} from "@fieldwork/core/form/read-submission";
import { isCalendarDate } from "@fieldwork/core/formula/calendar";
import type { ReportModel } from "../model/model";
import type { Question } from "../model/questions";

/** Text that a spreadsheet has a type for: "2027-03-01", "08:14", "2027-03-01 08:14" or a URL. */
export type TypedText = {
  type: "date" | "time" | "moment" | "link";
  text: string;
};

export type Cell = string | number | TypedText | null;

export type Column<Source> = {
  heading: string;
  cell: (source: Source) => Cell;
};

export function plain(cell: Cell): string | number | null {
  return cell !== null && typeof cell === "object" ? cell.text : cell;
}

export function linksCell({ linkTo }: ReportModel, mediaIds: string[]): Cell {
  const text = mediaIds.map(linkTo).join("\n");
  return mediaIds.length === 1 ? { type: "link", text } : text;
}

function answerCell(
  model: ReportModel,
  { field, answer, text }: AnswerRow,
): Cell {
  const { type } = field;
  if (typeof answer === "number") return answer;
  if (isMediaKind(type)) return linksCell(model, itemsOf(answer));
  if (typeof answer !== "string") return text;
  if (type === "date" || type === "time") return { type, text: answer };
  if (type === "calculated" && isCalendarDate(answer))
    return { type: "date", text: answer };
  return text;
}

type AnswerColumn = Column<AnswerRow> & { key: string };

/** One column for each question, and after a GPS question its two coordinates. */
export function answerColumns(
  model: ReportModel,
  questions: Question[],
): AnswerColumn[] {
  return questions.flatMap(({ key, label, type }) => {
    const axes = type === "gps" ? (["lat", "lng"] as const) : [];
    const coordinates = axes.map((axis): AnswerColumn => ({
      key,
      heading: `${label} ${axis}`,
      cell: ({ answer }) => (isGps(answer) ? (answer[axis] ?? null) : null),
    }));
    return [
      { key, heading: label, cell: (row) => answerCell(model, row) },
      ...coordinates,
    ];
  });
}

/** Makes a function that gives the cells of some answers, one for each of the columns. */
export function cellsUnder(
  columns: AnswerColumn[],
): (rows: AnswerRow[]) => Cell[] {
  const byKey = new Map<string, { place: number; column: AnswerColumn }[]>();
  for (const [place, column] of columns.entries())
    byKey.set(column.key, [
      ...(byKey.get(column.key) ?? []),
      { place, column },
    ]);

  return (rows) => {
    const cells = new Array<Cell>(columns.length).fill(null);
    for (const row of rows) {
      for (const { place, column } of byKey.get(row.field.key) ?? [])
        cells[place] = column.cell(row);
    }
    return cells;
  };
}

/** The answers outside repeating sections. */
export function unrepeatedRows(sections: AnswerSection[]): AnswerRow[] {
  const rows: AnswerRow[] = [];
  for (const { repeats, entries } of sections) {
    if (!repeats) rows.push(...(entries[0]?.rows ?? []));
  }
  return rows;
}
