import { CapExceeded, isolated } from "../isolate/isolate";
import type { Outcome, Upload } from "./import-file";

const runImport = isolated<Upload, Outcome>({
  module: new URL("./import-file.ts", import.meta.url),
  maxSeconds: 30,
  maxMegabytes: 768,
  atOnce: 2,
});

/** Imports a file in a child process, since a small workbook can be made to take any time or memory. */
export async function importIsolated(upload: Upload): Promise<Outcome> {
  try {
    return await runImport(upload);
  } catch (error) {
    if (!(error instanceof CapExceeded)) throw error;
    const message = `This workbook takes too much ${error.cap} to read. Copy the form's sheets into a new workbook, and import that.`;
    return { error: { code: "too_large", message } };
  }
}
