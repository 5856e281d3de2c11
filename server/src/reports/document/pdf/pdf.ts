import path from "node:path";
import { isolated } from "../../../isolate/isolate";
import type { ReportModel } from "../../model/model";
import { CHILD_CAPS, madeInScratchFolder } from "../../scratch";
import type { ReportDocument } from "../blocks";
import { documentOf } from "../document";
import type { MergeOrder } from "./merge";
import { split } from "./split";
import type { PdfPart } from "./typeset";

/** Starting a process takes about as long as typesetting one part. */
const PARTS_A_CHILD = 6;
const CHILDREN_A_REPORT = 2;

const typeset = isolated<PdfPart[], void>({
  ...CHILD_CAPS,
  module: new URL("./typeset.ts", import.meta.url),
});
const merge = isolated<MergeOrder, void>({
  ...CHILD_CAPS,
  module: new URL("./merge.ts", import.meta.url),
});

export function writePdf(model: ReportModel): AsyncIterable<Uint8Array> {
  return madeInScratchFolder(model.order.id, async (folder) => {
    const document = documentOf(model);
    const partFiles = await typesetParts(document, folder);
    const [first, second] = partFiles;
    if (first && !second) return first;

    const file = path.join(folder, "whole.pdf");
    await merge({ title: document.title, partFiles, file });
    return file;
  });
}

/** Reads on while earlier parts are typeset, but never further ahead than one child's share. */
async function typesetParts(
  document: ReportDocument,
  folder: string,
): Promise<string[]> {
  const files: string[] = [];
  const shares = sharesOf(document, folder);

  async function work(): Promise<void> {
    for await (const parts of shares) {
      files.push(...parts.map(({ file }) => file));
      await typeset(parts);
    }
  }

  const workers = Array.from({ length: CHILDREN_A_REPORT }, work);
  // After a failure too, no child may outlive the folder that it writes to.
  await Promise.allSettled(workers);
  await Promise.all(workers);
  return files;
}

async function* sharesOf(
  { title, footer, blocks }: ReportDocument,
  folder: string,
): AsyncIterable<PdfPart[]> {
  const share: PdfPart[] = [];
  let number = 0;
  for await (const run of split(blocks)) {
    number += 1;
    share.push({
      title,
      footer,
      blocks: run.blocks,
      isWhole: run.isLast && number === 1,
      file: path.join(folder, `${number}.pdf`),
    });
    if (run.isLast || share.length === PARTS_A_CHILD) yield share.splice(0);
  }
}
