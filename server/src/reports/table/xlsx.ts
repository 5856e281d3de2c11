import { appendFile } from "node:fs/promises";
import path from "node:path";
import { isolated } from "../../isolate/isolate";
import type { ReportModel } from "../model/model";
import { CHILD_CAPS, madeInScratchFolder } from "../scratch";
import type { Cell } from "./cells";
import { sheetsOf } from "./sheets";
import type { WorkbookOrder } from "./workbook";

const buildWorkbook = isolated<WorkbookOrder, void>({
  ...CHILD_CAPS,
  module: new URL("./workbook.ts", import.meta.url),
});

/** A workbook is built whole in memory. So its rows wait in files, and a child process builds it. */
export function writeXlsx(model: ReportModel): AsyncIterable<Uint8Array> {
  return madeInScratchFolder(model.order.id, async (folder) => {
    const sheets = sheetsOf(model).map((sheet, index) => ({
      ...sheet,
      rowsFile: path.join(folder, `${index}.jsonl`),
    }));

    for (const { rowsFile, headings } of sheets)
      await appendRows(rowsFile, [headings]);
    for await (const batch of model.batches()) {
      const submissions = [...batch];
      for (const { rowsFile, rowsOf } of sheets)
        await appendRows(rowsFile, submissions.flatMap(rowsOf));
    }

    const file = path.join(folder, "report.xlsx");
    await buildWorkbook({
      file,
      sheets: sheets.map(({ name, rowsFile }) => ({ name, rowsFile })),
    });
    return file;
  });
}

function appendRows(file: string, rows: Cell[][]): Promise<void> {
  return appendFile(
    file,
    rows.map((row) => `${JSON.stringify(row)}\n`).join(""),
  );
}
