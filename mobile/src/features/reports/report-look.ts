import {
  REPORT_LINK_DAYS,
  type Report,
  type ReportFormat,
} from "@fieldwork/core/api/reports";
import type { IconName } from "../../ui/icon";
import type { StampProps } from "../../ui/stamp";

export const FORMAT_LOOKS: Record<
  ReportFormat,
  { label: string; detail: string; icon: IconName }
> = {
  pdf: {
    label: "PDF",
    detail: "To send or print, with photos",
    icon: "file-pdf-box",
  },
  xlsx: {
    label: "Excel",
    detail: "A workbook with real numbers and dates",
    icon: "file-excel",
  },
  csv: {
    label: "CSV",
    detail: "One row a submission, for other programs",
    icon: "file-delimited",
  },
  html: {
    label: "HTML",
    detail: "One page that any browser opens",
    icon: "file-code",
  },
  rtf: {
    label: "RTF",
    detail: "To edit in Word or LibreOffice",
    icon: "file-word",
  },
};

export const STATE_STAMPS: Record<Report["state"], StampProps> = {
  pending: { label: "Being made", tone: "info" },
  ready: { label: "Ready", tone: "go" },
  failed: { label: "Failed", tone: "stop" },
};

export const LINKS_NOTICE = `Anyone who has a report can open the photos and recordings that it links to. Those links work for ${REPORT_LINK_DAYS} days, or until the report is deleted or its author is deactivated.`;
