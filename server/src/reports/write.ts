import type { ReportFormat } from "@fieldwork/core/api/reports";
import { writeHtml } from "./document/html";
import { writePdf } from "./document/pdf/pdf";
import { writeRtf } from "./document/rtf";
import type { ReportModel } from "./model/model";
import { writeCsv } from "./table/csv";
import { writeXlsx } from "./table/xlsx";

type Writer = (model: ReportModel) => AsyncIterable<Uint8Array>;

const WRITERS: Record<ReportFormat, Writer> = {
  pdf: writePdf,
  html: writeHtml,
  rtf: writeRtf,
  csv: writeCsv,
  xlsx: writeXlsx,
};

const CHUNK_BYTES = 256 * 1024;

/** The report's file. Small pieces are joined, since each write to storage costs a wait. */
export async function* writeReport(
  model: ReportModel,
): AsyncIterable<Uint8Array> {
  const pieces: Uint8Array[] = [];
  let bytes = 0;
  for await (const piece of WRITERS[model.order.format](model)) {
    pieces.push(piece);
    bytes += piece.length;
    if (bytes >= CHUNK_BYTES) {
      yield Buffer.concat(pieces.splice(0));
      bytes = 0;
    }
  }
  yield Buffer.concat(pieces);
}
