import { z } from "zod";

/** Degrees, edges included. With west above east, it crosses the 180th meridian. */
export const bbox = z.tuple([z.number(), z.number(), z.number(), z.number()]);
export type Bbox = [west: number, south: number, east: number, north: number];

const MALFORMED = "Write it as west,south,east,north, in degrees.";

const degrees = z
  .string()
  .trim()
  .min(1, MALFORMED)
  .transform(Number)
  .pipe(z.number(MALFORMED));

/** As written in a query. */
export const bboxText = z
  .string()
  .transform((text) => text.split(","))
  .pipe(z.tuple([degrees, degrees, degrees, degrees], MALFORMED))
  .refine(([, south, , north]) => south <= north, MALFORMED)
  .transform(onTheGlobe);

/** Some maps count on past 180 degrees, or show the world more than once. */
function onTheGlobe([west, south, east, north]: Bbox): Bbox {
  if (east - west >= 360) return [-180, south, 180, north];
  return [wrapped(west), south, wrapped(east), north];
}

function wrapped(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360);
}
