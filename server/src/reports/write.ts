import type { ReportFormat } from "@fieldwork/core/api/reports";
import type { ReportModel } from "./model/model";
import { writeCsv } from "./table/csv";
import { writeXlsx } from "./table/xlsx";

type Writer = (model: ReportModel) => AsyncIterable<Uint8Array>;

const WRITERS: Record<ReportFormat, Writer> = {
  csv: writeCsv,
  xlsx: writeXlsx,
};

/** The report's file, a piece at a time. */
export const writeReport: Writer = (model) =>
  WRITERS[model.order.format](model);
