import { readCoordinates } from "@fieldwork/core/form/typed-coordinates";
import { z } from "zod";
import type { Point } from "../../device/place";

/** About ten centimetres. */
const DEGREE_DECIMALS = 6;

/** Coordinates as they were typed. An empty box means no position. */
export const typedPoint = z.string().transform((typed, context) => {
  if (typed.trim() === "") return { lat: null, lng: null };

  const read = readCoordinates(typed);
  if (read.ok) return { lat: read.lat, lng: read.lng };
  context.addIssue(read.message);
  return z.NEVER;
});

export function pointOf(lat: number | null, lng: number | null): Point | null {
  return lat === null || lng === null ? null : { lat, lng };
}

export function pointText(point: Point | null): string {
  if (!point) return "";
  return [point.lat, point.lng]
    .map((degrees) => Number(degrees.toFixed(DEGREE_DECIMALS)))
    .join(", ");
}
