// Runs in a child process.

import { readFile, writeFile } from "node:fs/promises";
import { colorString, PDFDocument, StandardFonts } from "@cantoo/pdf-lib";
import { PALETTE } from "../../palette";
import { PAGE } from "./page";

export type MergeOrder = { title: string; partFiles: string[]; file: string };

export default async function merge({
  title,
  partFiles,
  file,
}: MergeOrder): Promise<void> {
  const whole = await PDFDocument.create({ updateMetadata: false });
  whole.setTitle(title);
  for (const partFile of partFiles) {
    const part = await PDFDocument.load(await readFile(partFile), {
      parseSpeed: Infinity,
    });
    for (const page of await whole.copyPages(part, part.getPageIndices()))
      whole.addPage(page);
  }
  await numberPages(whole);
  await writeFile(
    file,
    await whole.save({ useObjectStreams: false, objectsPerTick: Infinity }),
  );
}

async function numberPages(pdf: PDFDocument): Promise<void> {
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const size = PAGE.footerSize;
  const color = colorString(PALETTE.muted).rgb;
  const pages = pdf.getPages();
  for (const [index, page] of pages.entries()) {
    const text = `Page ${index + 1} of ${pages.length}`;
    const x =
      page.getWidth() - PAGE.sideMargin - font.widthOfTextAtSize(text, size);
    page.drawText(text, { x, y: PAGE.footerBaseline, font, size, color });
  }
}
