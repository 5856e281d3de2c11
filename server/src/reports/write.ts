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

/** The report's file, a piece at a time. */
export const writeReport: Writer = (model) =>
  WRITERS[model.order.format](model);
