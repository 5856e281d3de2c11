import { extname } from "node:path";
import { MAX_UNPACKED_IMPORT_BYTES } from "@fieldwork/core/limits";
import { bytesText } from "@fieldwork/core/wording";
import { unzipSync } from "fflate";
import { Refused } from "../refusal";
import { readCsv } from "./read-csv";
import { readExcel } from "./read-excel";
import type { Sheet } from "./sheet";

const ZIP_SIGNATURE = "504b0304";
const XLS_SIGNATURE = "d0cf11e0a1b11ae1";
const TEXT_EXTENSIONS = [".csv", ".tsv", ".txt", ""];

/** Adds up the sizes that the archive declares. One that lies meets the memory cap. */
function checkUnpackedSize(zip: Uint8Array): void {
  let bytes = 0;
  unzipSync(zip, {
    filter: ({ originalSize }) => {
      bytes += originalSize;
      return false;
    },
  });
  if (bytes > MAX_UNPACKED_IMPORT_BYTES) {
    throw new Refused(
      "too_large",
      `Unpacked, this workbook is larger than the limit of ${bytesText(MAX_UNPACKED_IMPORT_BYTES)}.`,
    );
  }
}

function readBinary(bytes: Uint8Array, isZip: boolean): Sheet[] {
  try {
    if (isZip) checkUnpackedSize(bytes);
    return readExcel(bytes, isZip);
  } catch (error) {
    if (error instanceof Refused) throw error;
    throw new Refused(
      "not_a_form",
      /password|encrypt/i.test(String(error))
        ? "This workbook is protected by a password. Save a copy without one."
        : "This file is damaged, or is not a workbook. Open it in a spreadsheet program and save it as .xlsx.",
    );
  }
}

export function readWorkbook(bytes: Uint8Array, filename: string): Sheet[] {
  if (bytes.length === 0)
    throw new Refused("not_a_form", "This file is empty.");

  // SheetJS would take anything at all for a workbook of one sheet.
  const signature = Buffer.from(bytes.subarray(0, 8)).toString("hex");
  const isZip = signature.startsWith(ZIP_SIGNATURE);
  if (isZip || signature === XLS_SIGNATURE) return readBinary(bytes, isZip);
  if (TEXT_EXTENSIONS.includes(extname(filename).toLowerCase()))
    return [readCsv(bytes)];
  throw new Refused(
    "not_a_form",
    "This file is not a spreadsheet. Save the form as .xlsx, .xls or .csv.",
  );
}
