import { z } from "zod";
import { MAX_LABEL_CHARACTERS, MAX_NAME_CHARACTERS } from "../limits";

// These schemas check a field's shape only, so that a half-built draft can be
// saved. Whether a form can be filled in is checked when it is published.

export const FIELD_TYPES = [
  "text",
  "number",
  "date",
  "time",
  "choice",
  "multichoice",
  "yesno",
  "photo",
  "video",
  "audio",
  "gps",
  "signature",
  "section",
  "note",
  "calculated",
] as const;
export type FieldType = (typeof FIELD_TYPES)[number];

export const MEDIA_KINDS = ["photo", "video", "audio"] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

const key = z.string().min(1).max(MAX_NAME_CHARACTERS);
const text = z.string().max(MAX_LABEL_CHARACTERS);
const byFormula = z.object({ formula: text });

export const option = z.object({
  value: text,
  label: text,
  /** Choosing this option is a finding. */
  finding: z.boolean().optional(),
  /** An option without a score is not counted (N/A). */
  score: z.number().optional(),
  /** Columns that a `choice_filter` can read, such as `{ region: "north" }`. */
  attributes: z.record(key, text).optional(),
});
export type Option = z.infer<typeof option>;

export const condition = z.union([
  z.object({ key, equals: z.union([text, z.number(), z.boolean()]) }),
  byFormula,
]);
export type Condition = z.infer<typeof condition>;

export const fieldDef = z.object({
  key,
  label: text,
  type: z.enum(FIELD_TYPES),
  hint: text.optional(),
  required: z.union([z.boolean(), byFormula]).optional(),
  required_message: text.optional(),
  show_if: condition.optional(),
  constraint: z.object({ formula: text, message: text.optional() }).optional(),
  default: byFormula.optional(),

  // Numbers.
  min: z.number().optional(),
  max: z.number().optional(),
  integer: z.boolean().optional(),
  /** A reading outside this range is saved, and is a finding. */
  acceptable: z
    .object({ min: z.number().optional(), max: z.number().optional() })
    .optional(),

  // Text.
  regex: text.optional(),
  max_len: z.int().optional(),

  // Choices.
  options: z.array(option).optional(),
  choice_filter: byFormula.optional(),

  /** What must come with the answer when it is a finding. */
  on_finding: z
    .object({ note: z.boolean().optional(), photo: z.boolean().optional() })
    .optional(),

  /** For photo, video and audio. */
  max_items: z.int().optional(),

  /** For a calculated field. */
  formula: text.optional(),

  /** Makes a section repeat. With `count`, a formula sets how often. */
  repeat: z
    .object({
      min: z.int().optional(),
      max: z.int().optional(),
      count: byFormula.optional(),
    })
    .optional(),
});
export type FieldDef = z.infer<typeof fieldDef>;

/** Whether someone answers this field, as opposed to reading it. */
export function isQuestion({ type }: FieldDef): boolean {
  return type !== "section" && type !== "note" && type !== "calculated";
}

/** A calculation that nobody sees and that cannot be a finding. */
export function isWorkingStep({ type, label, acceptable }: FieldDef): boolean {
  return type === "calculated" && !label.trim() && !acceptable;
}

export function hasOptions({ type }: FieldDef): boolean {
  return type === "choice" || type === "multichoice";
}

export function isRepeat({ type, repeat }: FieldDef): boolean {
  return type === "section" && repeat !== undefined;
}

export function isMediaKind(type: FieldType): type is MediaKind {
  return type === "photo" || type === "video" || type === "audio";
}
