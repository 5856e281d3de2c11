import { z } from "zod";
import { fieldDef, type FieldDef } from "../form/field";
import { MAX_FIELDS, MAX_OPTIONS } from "../limits";
import { id, instant, name } from "./common";

export const TEMPLATE_KINDS = [
  "audit",
  "checklist",
  "survey",
  "inspection",
  "maintenance",
  "installation",
  "other",
] as const;
export type TemplateKind = (typeof TEMPLATE_KINDS)[number];

export const TEMPLATE_STATES = ["draft", "published", "archived"] as const;
export type TemplateState = (typeof TEMPLATE_STATES)[number];

/** A template as listed: without fields, so that a list stays small. */
export const templateSummary = z.object({
  id,
  org_id: id,
  name: z.string(),
  kind: z.enum(TEMPLATE_KINDS),
  state: z.enum(TEMPLATE_STATES),
  /** 0 until the template is first published. */
  current_version: z.int(),
  current_version_id: id.nullable(),
  updated_at: instant,
});
export type TemplateSummary = z.infer<typeof templateSummary>;

/** `fields` are the draft's for a designer, else the current version's. */
export const template = templateSummary.extend({ fields: z.array(fieldDef) });
export type Template = z.infer<typeof template>;

export const templateVersion = z.object({
  id,
  template_id: id,
  version: z.int(),
  fields: z.array(fieldDef),
  published_at: instant,
});
export type TemplateVersion = z.infer<typeof templateVersion>;

function countOptions(fields: FieldDef[]): number {
  return fields.reduce((sum, field) => sum + (field.options?.length ?? 0), 0);
}

export const templateRequest = z.object({
  name,
  kind: z.enum(TEMPLATE_KINDS),
  fields: z
    .array(fieldDef)
    .max(MAX_FIELDS, `A form can have at most ${MAX_FIELDS} fields.`)
    .refine(
      (fields) => countOptions(fields) <= MAX_OPTIONS,
      `A form can have at most ${MAX_OPTIONS} options.`,
    ),
});
export type TemplateRequest = z.infer<typeof templateRequest>;
