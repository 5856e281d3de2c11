import { z } from "zod";
import { id, name, shortText } from "./common";

const LATITUDE_RANGE = "A latitude is between -90 and 90.";
const LONGITUDE_RANGE = "A longitude is between -180 and 180.";
const latitude = z.number().min(-90, LATITUDE_RANGE).max(90, LATITUDE_RANGE);
const longitude = z
  .number()
  .min(-180, LONGITUDE_RANGE)
  .max(180, LONGITUDE_RANGE);

export const site = z.object({
  id,
  org_id: id,
  name: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  archived: z.boolean(),
});
export type Site = z.infer<typeof site>;

export const siteRequest = z.object({
  name,
  lat: latitude.nullish(),
  lng: longitude.nullish(),
});
export type SiteRequest = z.infer<typeof siteRequest>;

export const siteChange = siteRequest
  .extend({ archived: z.boolean() })
  .partial();
export type SiteChange = z.infer<typeof siteChange>;

/** Where a task is done. `site_id` is null for a place that is not a saved site. */
export const workplace = z.object({
  site_id: id.nullable(),
  site_label: z.string(),
  site_lat: z.number().nullable(),
  site_lng: z.number().nullable(),
});
export type Workplace = z.infer<typeof workplace>;

/** With `site_id`, the label and the point are the saved site's. */
export const workplaceRequest = z.object({
  site_id: id.nullish(),
  site_label: shortText.optional(),
  site_lat: latitude.nullish(),
  site_lng: longitude.nullish(),
});
export type WorkplaceRequest = z.infer<typeof workplaceRequest>;
