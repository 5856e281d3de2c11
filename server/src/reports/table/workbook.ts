// Runs in a child process.

import { readFile } from "node:fs/promises";
import { DAY_MS } from "@fieldwork/core/calendar";
import writeExcelFile, { type Cell as ExcelCell } from "write-excel-file/node";
import { shortened } from "../../import/shortened";
import { PALETTE } from "../palette";
import type { Cell, TypedText } from "./cells";

// Excel's own limits.
const MAX_CELL_CHARACTERS = 32_767;
const MAX_SHEET_NAME_CHARACTERS = 31;
const MAX_LINK_CHARACTERS = 255;
const RESERVED_SHEET_NAME = "history";
/** Spreadsheets disagree about the days before this one. */
const FIRST_DATE = "1900-03-01";

const FONT = { fontFamily: "Arial", fontSize: 10 };
const COLUMN_CHARACTERS = 20;
const HEADING_POINTS = 48;

export type WorkbookOrder = {
  /** Each line of `rowsFile` is a row of cells as JSON, starting with the headings. */
  sheets: { name: string; rowsFile: string }[];
  file: string;
};

export default async function buildWorkbook({
  sheets,
  file,
}: WorkbookOrder): Promise<void> {
  const taken = new Set([RESERVED_SHEET_NAME]);
  const built = [];
  for (const { name, rowsFile } of sheets) {
    const sheet = freeSheetName(name, taken);
    taken.add(sheet.toLowerCase());
    const data = await readRows(rowsFile);
    const columns = data[0]?.map(() => ({ width: COLUMN_CHARACTERS }));
    built.push({ sheet, data, columns, stickyRowsCount: 1 });
  }
  await writeExcelFile(built, FONT).toFile(file);
}

async function readRows(rowsFile: string): Promise<ExcelCell[][]> {
  const lines = (await readFile(rowsFile, "utf8")).trimEnd().split("\n");
  return lines.map((line, index) =>
    index === 0
      ? (JSON.parse(line) as string[]).map(headingCell)
      : (JSON.parse(line) as Cell[]).map(excelCell),
  );
}

function freeSheetName(wanted: string, taken: Set<string>): string {
  const allowed =
    wanted
      .replace(/[\s[\]/\\:*?]+/g, " ")
      .replaceAll("'", "’")
      .trim() || "Entries";
  for (let copy = 1; ; copy += 1) {
    const suffix = copy === 1 ? "" : ` ${copy}`;
    const name =
      shortened(allowed, MAX_SHEET_NAME_CHARACTERS - suffix.length) + suffix;
    if (!taken.has(name.toLowerCase())) return name;
  }
}

function headingCell(value: string): ExcelCell {
  return {
    value,
    fontWeight: "bold",
    textColor: PALETTE.paper,
    backgroundColor: PALETTE.holder,
    alignVertical: "center",
    wrap: true,
    height: HEADING_POINTS,
  };
}

function excelCell(cell: Cell): ExcelCell {
  if (cell === null || typeof cell === "number") return cell;
  if (typeof cell === "object") return typedCell(cell);
  return shortened(cell, MAX_CELL_CHARACTERS) || null;
}

// A spreadsheet's dates have no time zone: the cell shows what the Date is in UTC.
function typedCell({ type, text }: TypedText): ExcelCell {
  switch (type) {
    case "date":
      return text < FIRST_DATE
        ? text
        : { value: new Date(text), format: "yyyy-mm-dd" };
    case "moment":
      return {
        value: new Date(`${text.replace(" ", "T")}Z`),
        format: "yyyy-mm-dd hh:mm",
        align: "left",
      };
    case "time":
      return {
        value: Date.parse(`1970-01-01T${text}Z`) / DAY_MS,
        format: "hh:mm",
      };
    case "link":
      if (text.length > MAX_LINK_CHARACTERS) return text;
      return {
        value: text,
        formula: `HYPERLINK("${text}")`,
        textColor: PALETTE.action,
      };
  }
}
