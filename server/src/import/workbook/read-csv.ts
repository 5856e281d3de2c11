import { isUtf8 } from "node:buffer";
import Papa from "papaparse";
import { Refused } from "../refusal";
import { cleanText, NO_FORMATTING, type Sheet } from "./sheet";

/** In a tie the earlier wins, since a comma is the likeliest to be part of a sentence. */
const SEPARATORS = ["\t", ";", "|", ","];
const SAMPLE_ROWS = 200;

/** In a plain list of lines, a comma has a space after it, and lines differ in how many they have. */
function isPunctuation(split: string[][], all: string[][]): boolean {
  const isRagged = new Set(all.map((row) => row.length)).size > 1;
  return (
    isRagged &&
    split.every((row) => row.slice(1).every((cell) => /^ +\S/.test(cell)))
  );
}

/**
 * The separator that splits the most rows. Papa's own guess wants rows of equal
 * length, which a title or a section row spoils.
 */
function separatorOf(text: string): string {
  const splits = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text, {
      delimiter,
      preview: SAMPLE_ROWS,
      skipEmptyLines: true,
    });
    const split = data.filter((row) => row.length > 1);
    return isPunctuation(split, data) ? 0 : split.length;
  });
  return SEPARATORS[splits.indexOf(Math.max(...splits))] ?? ",";
}

export function readCsv(bytes: Uint8Array): Sheet {
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw new Refused(
      "not_a_form",
      "This file is not plain text in UTF-8. Save it as “CSV UTF-8” or as .xlsx.",
    );
  }
  // Excel takes a first line such as `sep=;` as a setting, not as a row.
  const text = new TextDecoder()
    .decode(bytes)
    .replace(/\r\n?/g, "\n")
    .replace(/^sep=.\n/i, "");
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: separatorOf(text),
  });
  const [fault] = errors;
  if (fault) {
    throw new Refused(
      "not_a_form",
      `Row ${(fault.row ?? 0) + 1} has a stray or unclosed quotation mark.`,
    );
  }

  const rows = data.map((texts, index) => ({
    number: index + 1,
    cells: texts
      .map((cell, column) => ({
        column: column + 1,
        text: cleanText(cell),
        span: 1,
      }))
      .filter((cell) => cell.text !== ""),
  }));
  return {
    number: 1,
    name: "Sheet 1",
    hidden: false,
    hiddenColumns: new Set(),
    rows: rows.filter(({ cells }) => cells.length > 0),
    readFormatting: () => NO_FORMATTING,
  };
}
