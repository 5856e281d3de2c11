import {
  importResult,
  type ImportChoice,
  type ImportResult,
} from "@fieldwork/core/api/import";
import { MAX_IMPORT_BYTES } from "@fieldwork/core/limits";
import { bytesText } from "@fieldwork/core/wording";
import { withQuery, type Api } from "../../api/api";
import { Refusal } from "../../api/http";
import type { PickedDocument } from "../../device/storage";

/** Android knows a CSV file by any of several types. */
export const SPREADSHEET_TYPES = [
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
  "application/vnd.ms-excel",
  "text/csv",
  "text/comma-separated-values",
  "application/csv",
];

const SERVER_WAIT_MS = 90_000;
const SLOWEST_BYTES_PER_MS = 20;

/** The server's question of which sheet or column holds the items. */
export type ImportQuestion = { message: string; choices: ImportChoice[] };

export async function sendFile(
  api: Api,
  file: PickedDocument,
  choice?: ImportChoice,
): Promise<ImportResult | ImportQuestion> {
  if (file.size > MAX_IMPORT_BYTES)
    throw new Error(
      `This file is larger than the limit of ${bytesText(MAX_IMPORT_BYTES)}. Remove its pictures and unused sheets.`,
    );

  const path = withQuery("/templates/import", {
    filename: file.name,
    sheet: choice?.sheet,
    column: choice?.column,
  });
  const timeoutMs = SERVER_WAIT_MS + file.size / SLOWEST_BYTES_PER_MS;
  try {
    return await api.request(
      { method: "POST", path, bytes: await file.read(), timeoutMs },
      importResult,
    );
  } catch (error) {
    if (error instanceof Refusal && error.choices)
      return { message: error.message, choices: error.choices };
    throw error;
  }
}
