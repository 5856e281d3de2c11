// A workbook as the importers see it: only the rows and cells that hold text.
// Sheets, rows and columns count from 1, as people count them.

export type Cell = {
  column: number;
  /** Trimmed, and never empty. */
  text: string;
  /** How many columns it is merged across; 1 if it is not merged. */
  span: number;
  fill?: string;
  comment?: string;
};

export type Row = { number: number; cells: Cell[] };

/** What only an .xlsx file tells of a place in a sheet. */
export type Formatting = {
  isBold: (row: number, column: number) => boolean;
  /** The entries of the drop-down list there. */
  dropDown: (row: number, column: number) => string[] | undefined;
};

export type Sheet = {
  number: number;
  name: string;
  hidden: boolean;
  hiddenColumns: Set<number>;
  rows: Row[];
  /** Reads the sheet a second time, so call it once and only where it matters. */
  readFormatting: () => Formatting;
};

export const NO_FORMATTING: Formatting = {
  isBold: () => false,
  dropDown: () => undefined,
};

const INVISIBLE = /[^\P{Cc}\n\t]|[\u200B\uFEFF]|\p{Surrogate}/gu;

/** A cell's text without what the eye cannot tell apart, nor a database store. */
export function cleanText(text: string): string {
  return text
    .replace(/\r\n?/g, "\n")
    .replace(INVISIBLE, "")
    .replaceAll("\u00A0", " ")
    .normalize()
    .trim();
}

export function cellAt(row: Row, column: number | undefined): Cell | undefined {
  return row.cells.find((cell) => cell.column === column);
}

export function textAt(row: Row, column: number | undefined): string {
  return cellAt(row, column)?.text ?? "";
}

export function rowText({ cells }: Row): string {
  return cells.map(({ text }) => text).join(" · ");
}
