import { z } from "zod";
import type { Answer } from "../form/answer";
import { remark, remarks } from "../form/remarks";
import { MAX_TEXT_CHARACTERS } from "../limits";
import { FLAGS, SUBMISSION_STATES } from "../workflow/submission";
import { bboxText } from "./bbox";
import { calendarDate, id, instant, pageQuery } from "./common";
import { declaredMedia, mediaItem } from "./media";

const revision = z.int32().min(1);
const state = z.enum(SUBMISSION_STATES);

/** A phone's clock may say anything, but readers get it back in UTC with a four-digit year. */
const phoneTime = instant.refine((text) => {
  const year = new Date(text).getUTCFullYear();
  return year >= 1 && year <= 9999;
}, "The year must be from 0001 to 9999.");

export const submissionRequest = z.object({
  revision,
  template_version_id: id,
  task_id: id.nullish(),
  /** A task's own site takes its place. */
  site_id: id.nullish(),
  /** The form engine checks these, and names the field of each fault. */
  values: z.record(z.string(), z.unknown()),
  remarks: remarks.optional(),
  media: z.array(declaredMedia).default([]),
  started_at: phoneTime,
  submitted_at: phoneTime,
  /** For a correction, this includes the time spent on earlier revisions. */
  duration_s: z.int32().min(0),
});
export type SubmissionRequest = z.infer<typeof submissionRequest>;

/** `revision` and `received_at` are those of what was sent. `state` is the record's now. */
export const receipt = z.object({ id, revision, state, received_at: instant });
export type Receipt = z.infer<typeof receipt>;

/** `from` and `to` are days in the organization's time zone, both included. */
export const submissionFilter = z.object({
  template_id: id.optional(),
  author_id: id.optional(),
  site_id: id.optional(),
  state: state.optional(),
  from: calendarDate.optional(),
  to: calendarDate.optional(),
});
export type SubmissionFilter = z.infer<typeof submissionFilter>;

export const submissionQuery = submissionFilter.extend({
  ...pageQuery.shape,
  bbox: bboxText.optional(),
});
export type SubmissionQuery = z.infer<typeof submissionQuery>;

/** A submission as listed: without its answers, so that a list stays small. */
export const submissionSummary = z.object({
  id,
  org_id: id,
  revision,
  state,
  template_id: id,
  template_name: z.string(),
  template_version_id: id,
  template_version: z.int(),
  author_id: id,
  author_name: z.string(),
  task_id: id.nullable(),
  site_id: id.nullable(),
  /** The site's name or, failing that, the task's site label. */
  site_name: z.string().nullable(),
  started_at: instant,
  submitted_at: instant,
  /** When the latest revision arrived. */
  received_at: instant,
  /** What date filters go by. A correction does not move it. */
  filed_at: instant,
  duration_s: z.int(),
  gps_lat: z.number().nullable(),
  gps_lng: z.number().nullable(),
  gps_accuracy_m: z.number().nullable(),
  address: z.string().nullable(),
  flags: z.array(z.enum(FLAGS)),
  score: z.object({ earned: z.number(), possible: z.number() }).nullable(),
  findings_count: z.int(),
  media_declared: z.int(),
  media_received: z.int(),
  /** Why it was returned, for as long as it is. */
  review_comment: z.string().nullable(),
});
export type SubmissionSummary = z.infer<typeof submissionSummary>;

const fieldAnswer = z.union([
  z.string(),
  z.number(),
  z.boolean(),
  z.array(z.string()),
  z.object({
    source: z.enum(["device", "manual"]),
    lat: z.number().optional(),
    lng: z.number().optional(),
    accuracy_m: z.number().optional(),
    address: z.string().optional(),
    mocked: z.boolean().optional(),
  }),
  z.object({
    width: z.number(),
    height: z.number(),
    strokes: z.array(z.array(z.tuple([z.number(), z.number()]))),
  }),
]);

const answer: z.ZodType<Answer> = z.union([
  fieldAnswer,
  z.array(z.record(z.string(), fieldAnswer)),
]);

/** A field whose answer or remark a correction changed. What it lacked is absent. */
const auditChange = z.object({
  path: z.string(),
  label: z.string(),
  before: answer.optional(),
  after: answer.optional(),
  remark_before: remark.optional(),
  remark_after: remark.optional(),
});
export type AuditChange = z.infer<typeof auditChange>;

const auditEvent = z.object({
  id,
  submission_id: id,
  actor_id: id,
  actor_name: z.string(),
  action: z.enum(["submitted", "resubmitted", "approved", "returned"]),
  at: instant,
  revision,
  comment: z.string().nullable(),
  changes: z.array(auditChange),
});
export type AuditEvent = z.infer<typeof auditEvent>;

/** Its form's fields never change, and are at `/template-versions/:id`. */
export const submission = submissionSummary.extend({
  values: z.record(z.string(), answer),
  remarks,
  findings: z.array(z.object({ key: z.string(), path: z.string().optional() })),
  media: z.array(mediaItem),
  /** Files that only earlier revisions use. */
  earlier_media: z.array(mediaItem),
  /** Oldest first. */
  audit: z.array(auditEvent),
});
export type Submission = z.infer<typeof submission>;

/** What the supervisor was looking at. With `state`, a colleague's return is a conflict too. */
const seen = z.object({ revision, state: state.optional() });

export const approveRequest = seen.extend({
  accept_missing_media: z.boolean().optional(),
});
export type ApproveRequest = z.infer<typeof approveRequest>;

export const returnRequest = seen.extend({
  comment: z
    .string()
    .trim()
    .min(1, "Say what needs to be corrected.")
    .max(
      MAX_TEXT_CHARACTERS,
      `Keep the comment to ${MAX_TEXT_CHARACTERS} characters.`,
    ),
});
export type ReturnRequest = z.infer<typeof returnRequest>;
