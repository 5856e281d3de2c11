// Runs in a child process.

import { writeFileSync } from "node:fs";
import path from "node:path";
import { isRecord } from "@fieldwork/core/form/answer";
import { NodeCompiler } from "@myriaddreamin/typst-ts-node-compiler";
import { PALETTE, TONES } from "../../palette";
import type { Block } from "../blocks";
import { SIGNATURE_MM } from "../signature";
import { FONT_FAMILIES, FONT_FOLDERS } from "./fonts";
import { PAGE } from "./page";

const WORKSPACE = import.meta.dirname;

const LOOK = {
  palette: PALETTE,
  tones: TONES,
  fonts: FONT_FAMILIES,
  page: PAGE,
  signatureMm: SIGNATURE_MM.width,
};

export type PdfPart = {
  title: string;
  footer: string;
  blocks: Block[];
  /** Only a part that is the whole report can number its own pages. */
  isWhole: boolean;
  file: string;
};

export default function typeset(parts: PdfPart[]): void {
  const compiler = NodeCompiler.create({
    workspace: WORKSPACE,
    fontArgs: [{ fontPaths: FONT_FOLDERS }],
  });
  let pictures = 0;

  // Typst reads a picture by its path, so each becomes a file in the compiler's memory.
  function picturesAsPaths(_key: string, value: unknown): unknown {
    if (!isRecord(value) || !Buffer.isBuffer(value.jpeg)) return value;
    pictures += 1;
    const name = `${pictures}.jpg`;
    compiler.mapShadow(path.join(WORKSPACE, name), value.jpeg);
    return { ...value, jpeg: name };
  }

  for (const part of parts) {
    const data = JSON.stringify({ ...LOOK, ...part }, picturesAsPaths);
    const pdf = compiler.pdf(
      { mainFilePath: path.join(WORKSPACE, "report.typ"), inputs: { data } },
      // Tags for screen readers would not survive merging.
      { pdfTags: part.isWhole },
    );
    writeFileSync(part.file, pdf);
    compiler.resetShadow();
    compiler.evictCache(0);
  }
}
