import { read, type CellObject, type WorkSheet } from "@e965/xlsx";
import { toText } from "@fieldwork/core/formula/value";
import { readFormatting } from "./read-formatting";
import {
  cleanText,
  NO_FORMATTING,
  type Cell,
  type Row,
  type Sheet,
} from "./sheet";

/** The part of a cell's style that SheetJS reads but has no type for. */
type Style = { fgColor?: { rgb?: string; theme?: number; indexed?: number } };

/** A time of day is stored as a moment on the day before the calendar starts. */
const LAST_EPOCH_YEAR = 1904;

function momentText(moment: Date): string {
  if (Number.isNaN(moment.getTime())) return "";
  const iso = new Date(
    Math.round(moment.getTime() / 1000) * 1000,
  ).toISOString();
  if (moment.getUTCFullYear() <= LAST_EPOCH_YEAR) return iso.slice(11, 16);
  return iso.slice(0, 16).replace("T00:00", "");
}

/** A cell's value, whatever format it is shown in. */
function textOf({ t: type, v: value = "", w: shown = "" }: CellObject): string {
  if (type === "z") return "";
  if (type === "e") return shown;
  // An XLSForm's formulas compare an option of this name with 'TRUE'.
  if (type === "b") return value ? "TRUE" : "FALSE";
  return value instanceof Date ? momentText(value) : cleanText(toText(value));
}

function fillOf(cell: CellObject): string | undefined {
  const colour = (cell.s as Style | undefined)?.fgColor;
  if (!colour || colour.rgb === "FFFFFF") return undefined;
  return String(colour.rgb ?? colour.theme ?? colour.indexed);
}

function rowsOf(sheet: WorkSheet): Row[] {
  const spans = new Map(
    (sheet["!merges"] ?? []).map(({ s: first, e: last }) => [
      `${first.r},${first.c}`,
      last.c - first.c + 1,
    ]),
  );
  const grid = sheet["!data"] ?? [];
  const rows: Row[] = [];
  // The arrays are sparse, and forEach passes over their holes.
  grid.forEach((line, row) => {
    const cells: Cell[] = [];
    line.forEach((cell, column) => {
      const text = textOf(cell);
      if (text === "") return;
      cells.push({
        column: column + 1,
        text,
        span: spans.get(`${row},${column}`) ?? 1,
        fill: fillOf(cell),
        comment: cell.c && cleanText(cell.c.map(({ t }) => t).join("\n")),
      });
    });
    if (cells.length > 0) rows.push({ number: row + 1, cells });
  });
  return rows;
}

export function readExcel(bytes: Uint8Array, isZip: boolean): Sheet[] {
  const book = read(bytes, {
    dense: true,
    cellDates: true,
    cellStyles: true,
    cellFormula: false,
    cellHTML: false,
  });
  const namedRanges = new Map(
    book.Workbook?.Names?.map(({ Name, Ref }) => [Name, Ref]),
  );

  const sheets = book.SheetNames.map((name, index): Sheet => {
    const sheet = book.Sheets[name] ?? {};
    const hiddenColumns = (sheet["!cols"] ?? []).flatMap((column, at) =>
      column.hidden ? at + 1 : [],
    );
    return {
      number: index + 1,
      name,
      hidden: Boolean(book.Workbook?.Sheets?.[index]?.Hidden),
      hiddenColumns: new Set(hiddenColumns),
      rows: rowsOf(sheet),
      readFormatting: () =>
        isZip
          ? readFormatting({ bytes, sheets, namedRanges }, name)
          : NO_FORMATTING,
    };
  });
  return sheets;
}
