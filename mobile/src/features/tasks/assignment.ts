import type { WorkplaceRequest } from "@fieldwork/core/api/sites";
import { z } from "zod";
import { typedPoint } from "../sites/typed-point";

/** What a task and a schedule have in common, as it is entered. */
export type Assignment = {
  template_id?: string;
  assignee_id?: string;
  site_id?: string;
  site_label: string;
  coordinates: string;
};

const position = z.object({ coordinates: typedPoint });

/** Its part of a request. What was typed for another place is dropped once a site is chosen. */
export function requestOf({
  coordinates,
  site_label,
  ...ids
}: Assignment): WorkplaceRequest {
  if (ids.site_id) return ids;

  const { lat, lng } = position.parse({ coordinates }).coordinates;
  return { ...ids, site_label, site_lat: lat, site_lng: lng };
}
