import { z } from "zod";
import { fieldDef } from "../form/field";
import { bbox, bboxText } from "./bbox";
import { calendarDate, id, instant } from "./common";
import { submissionFilter, submissionSummary } from "./submissions";

export const analyticsFilter = submissionFilter.pick({
  from: true,
  to: true,
  site_id: true,
});
export type AnalyticsFilter = z.infer<typeof analyticsFilter>;

const optionCount = z.object({
  value: z.union([z.string(), z.boolean()]),
  label: z.string(),
  count: z.int(),
  finding: z.boolean().optional(),
});
export type OptionCount = z.infer<typeof optionCount>;

/** Counts the answers that are at least `from` and below `to`. */
const bin = z.object({ from: z.number(), to: z.number(), count: z.int() });
export type Bin = z.infer<typeof bin>;

const fieldAnalytics = fieldDef
  .pick({ key: true, label: true, type: true, acceptable: true })
  .extend({
    /** The label of its section. */
    section: z.string().optional(),
    /** Only earlier versions ask it. */
    removed: z.boolean(),
    /** In a repeating section, each entry's answer counts. */
    answered: z.int(),
    findings: z.int(),
    counts: z.array(optionCount).optional(),
    bins: z.array(bin).optional(),
    min: z.number().optional(),
    mean: z.number().optional(),
    max: z.number().optional(),
  });
export type FieldAnalytics = z.infer<typeof fieldAnalytics>;

/** Some submissions, and their scores added up. */
const tally = z.object({
  count: z.int(),
  score: submissionSummary.shape.score,
});
export type Tally = z.infer<typeof tally>;

const timeline = z.object({
  unit: z.enum(["day", "week", "month"]),
  periods: z.array(tally.extend({ start: calendarDate })),
});
export type Timeline = z.infer<typeof timeline>;

export const analytics = z.object({
  total: z.int(),
  score: tally.shape.score,
  fields: z.array(fieldAnalytics),
  timeline,
  /** Submissions that name no site are left out. */
  sites: z.array(tally.extend({ id, name: z.string() })),
  /** Tasks due within the dates. Those cancelled, or still to do in time, are left out. */
  tasks: z.object({ on_time: z.int(), late: z.int(), overdue: z.int() }),
  /** By the days since they were raised, whatever the dates. */
  open_actions: z.array(
    z.object({
      min_days: z.int(),
      max_days: z.int().nullable(),
      count: z.int(),
      overdue: z.int(),
    }),
  ),
});
export type Analytics = z.infer<typeof analytics>;

export const DEEPEST_ZOOM = 30;

export const pinsQuery = analyticsFilter.extend({
  bbox: bboxText.optional(),
  /** As on web maps: at 0 the world is 256 pixels wide, and each step doubles that. */
  zoom: z.coerce.number().min(0).max(DEEPEST_ZOOM).optional(),
});
export type PinsQuery = z.infer<typeof pinsQuery>;

const submissionPin = z.object({
  lat: z.number(),
  lng: z.number(),
  count: z.int(),
  /** With a count of 1. */
  submission_id: id.optional(),
  filed_at: instant.optional(),
  author_name: z.string().optional(),
  /** With a higher count: the smallest box around the cluster. */
  bbox: bbox.optional(),
});
export type SubmissionPin = z.infer<typeof submissionPin>;

export const submissionPins = z.object({ items: z.array(submissionPin) });
