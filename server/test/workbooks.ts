// Small workbooks for import's tests. A sheet is written one row a line, with
// `|` between its cells.

import { utils, write } from "@e965/xlsx";
import importFile from "../src/import/import-file";

function cellsOf(sheet) {
  if (Array.isArray(sheet)) return sheet;
  return sheet
    .trim()
    .split("\n")
    .map((line) => line.split("|").map((cell) => cell.trim() || null));
}

/** `merges` are ranges of the first sheet, such as "A1:C1". */
export function workbook(sheets, { bookType = "xlsx", merges = [] } = {}) {
  const book = utils.book_new();
  for (const [name, sheet] of Object.entries(sheets))
    utils.book_append_sheet(
      book,
      utils.aoa_to_sheet(cellsOf(sheet), { UTC: true }),
      name,
    );
  book.Sheets[book.SheetNames[0]]["!merges"] = merges.map(utils.decode_range);
  return write(book, { type: "buffer", bookType });
}

/** The outcome of an import, with short ways to look into it. */
export function importBytes(bytes, filename = "form.xlsx", query = {}) {
  const outcome = importFile({ bytes, filename, ...query });
  const fields = outcome.draft?.fields ?? [];
  return {
    ...outcome,
    fields,
    field: (key) => fields.find((field) => field.key === key),
    row: (number) => outcome.rows.find(({ row }) => row === number),
    /** Each field as "type: label". */
    outline:
      outcome.error?.message ??
      fields.map(
        ({ type, repeat, label }) => `${repeat ? "repeat" : type}: ${label}`,
      ),
    optionLabels: (key) =>
      fields
        .find((field) => field.key === key)
        .options.map(({ label }) => label),
  };
}

export function importSheets(sheets, options?, query?) {
  return importBytes(workbook(sheets, options), "form.xlsx", query);
}

export function importChecklist(sheet, options?, query?) {
  return importSheets({ Checks: sheet }, options, query);
}

export function importCsv(text) {
  return importBytes(Buffer.from(text), "form.csv");
}

const YES_NO = `
  list_name | name | label
  yn        | yes  | Yes
  yn        | no   | No`;

export function importSurvey(survey, choices = YES_NO) {
  return importSheets({ survey, choices });
}
