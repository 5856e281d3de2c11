import { z } from "zod";
import { FIELD_TYPES, fieldDef, type FieldDef } from "../form/field";
import { MAX_FIELDS, MAX_NAME_CHARACTERS, MAX_OPTIONS } from "../limits";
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

/** In a list, `name` and `kind` are the published ones, whoever reads it. */
export const listedTemplate = templateSummary.extend({
  /** For designers, while the draft differs from what is published. */
  draft: templateSummary.pick({ name: true, kind: true }).optional(),
});
export type ListedTemplate = z.infer<typeof listedTemplate>;

/** A key that some version has had, with every option value it has had. */
export const publishedKey = z.object({
  key: z.string(),
  type: z.enum(FIELD_TYPES),
  values: z.array(z.string()),
});
export type PublishedKey = z.infer<typeof publishedKey>;

/** `name`, `kind` and `fields` are the draft's for a designer, else the published ones. */
export const template = listedTemplate.extend({
  fields: z.array(fieldDef),
  published_keys: z.array(publishedKey),
});
export type Template = z.infer<typeof template>;

export const versionSummary = z.object({
  id,
  template_id: id,
  version: z.int(),
  published_at: instant,
});
export type VersionSummary = z.infer<typeof versionSummary>;

export const templateVersion = versionSummary.extend({
  fields: z.array(fieldDef),
});
export type TemplateVersion = z.infer<typeof templateVersion>;

export function countOptions(fields: FieldDef[]): number {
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

/** A client that names the `id` can send the request again without making a twin. */
export const newTemplateRequest = templateRequest.extend({ id: id.optional() });
export type NewTemplateRequest = z.infer<typeof newTemplateRequest>;

export const draftRequest = templateRequest.extend({ updated_at: instant });
export type DraftRequest = z.infer<typeof draftRequest>;

/** With `updated_at`, only the draft that the designer saw is published. */
export const publishQuery = z.object({ updated_at: instant.optional() });

export function nameOfCopy(original: string): string {
  const suffix = " (copy)";
  return original.slice(0, MAX_NAME_CHARACTERS - suffix.length) + suffix;
}
