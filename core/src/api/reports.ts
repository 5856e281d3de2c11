import { z } from "zod";
import { MAX_NAME_CHARACTERS, MEGABYTE } from "../limits";
import { email, id, instant, pageQuery, shortText } from "./common";
import { submissionFilter } from "./submissions";

export const REPORT_FORMATS = ["pdf", "xlsx", "csv", "html", "rtf"] as const;
export type ReportFormat = (typeof REPORT_FORMATS)[number];

export const REPORT_MIMES: Record<ReportFormat, string> = {
  pdf: "application/pdf",
  xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
  csv: "text/csv",
  html: "text/html",
  rtf: "application/rtf",
};

/** How long the links inside a report, and a mailed link to it, work. */
export const REPORT_LINK_DAYS = 90;
export const MAX_ATTACHMENT_BYTES = 10 * MEGABYTE;
export const MAX_LOGO_BYTES = 10 * MEGABYTE;
const MAX_RECIPIENTS = 20;
const MAX_MESSAGE_CHARACTERS = 2_000;

/** In the report's order. A section's key alone stands for its fields, and an empty list for all. */
const fieldKeys = z.array(z.string().max(MAX_NAME_CHARACTERS));

const reportFilter = submissionFilter
  .omit({ template_id: true })
  .extend({ submission_id: id.optional() });
export type ReportFilter = z.infer<typeof reportFilter>;

export const reportRequest = z.object({
  template_id: id,
  filter: reportFilter.default({}),
  fields: fieldKeys.default([]),
  /** Left blank, it is the template's name. */
  title: shortText.default(""),
  format: z.enum(REPORT_FORMATS),
});
export type ReportRequest = z.infer<typeof reportRequest>;

export const report = z.object({
  id,
  org_id: id,
  template_id: id,
  template_name: z.string(),
  filter: reportFilter,
  /** The filter in words, as the report prints it. */
  filter_text: z.string(),
  fields: fieldKeys,
  title: z.string(),
  format: z.enum(REPORT_FORMATS),
  state: z.enum(["pending", "ready", "failed"]),
  /** From 0 to 1. */
  progress: z.number(),
  /** Why it failed, and what to do about it. */
  failure: z.string().nullable(),
  submission_count: z.int(),
  file_key: z.string(),
  file_name: z.string(),
  bytes: z.int().nullable(),
  /** A signed link, once it is ready. */
  url: z.string().nullable(),
  created_by: id,
  author_name: z.string(),
  created_at: instant,
});
export type Report = z.infer<typeof report>;

export const reportMailRequest = z.object({
  to: z
    .array(email)
    .min(1, "Enter an e-mail address, such as ana@example.com.")
    .max(
      MAX_RECIPIENTS,
      `Send to at most ${MAX_RECIPIENTS} addresses at once.`,
    ),
  message: z
    .string()
    .trim()
    .max(
      MAX_MESSAGE_CHARACTERS,
      `Keep the message to ${MAX_MESSAGE_CHARACTERS} characters.`,
    )
    .default(""),
});
export type ReportMailRequest = z.infer<typeof reportMailRequest>;

/** A field that a report can show. `removed` means that only earlier versions have it. */
const reportField = z.object({
  key: z.string(),
  label: z.string(),
  section: z.string(),
  removed: z.boolean(),
});
export type ReportField = z.infer<typeof reportField>;

export const reportFields = z.object({ items: z.array(reportField) });

export const layoutRequest = z.object({
  template_id: id,
  title: shortText.min(1, "Enter a title."),
  fields: fieldKeys.default([]),
});
export type LayoutRequest = z.infer<typeof layoutRequest>;

export const layout = layoutRequest.extend({ id, org_id: id });
export type Layout = z.infer<typeof layout>;

export const layoutQuery = pageQuery.extend({ template_id: id.optional() });
export type LayoutQuery = z.infer<typeof layoutQuery>;

/** The picture itself, as a `data:` URL, or null if the organization has none. */
export const logo = z.object({ url: z.string().nullable() });
