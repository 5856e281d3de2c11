import type { Site } from "@fieldwork/core/api/sites";
import { metresBetween } from "@fieldwork/core/distance";
import type { Point } from "../../device/place";
import type { Format } from "../../ui/format";
import { pointOf } from "./typed-point";

/** `metres` is null while either position is unknown. */
export type NearbySite = Site & { metres: number | null };

/** Sites at an unknown distance come last, in the order given. */
export function nearestFirst(sites: Site[], here: Point | null): NearbySite[] {
  const far = Number.MAX_SAFE_INTEGER;
  return sites
    .map((site) => {
      const there = pointOf(site.lat, site.lng);
      return { ...site, metres: here && there && metresBetween(here, there) };
    })
    .sort((a, b) => (a.metres ?? far) - (b.metres ?? far));
}

/** Such as "240 m away" and "3.5 km away". */
export function distanceText(
  metres: number | null,
  format: Format,
): string | undefined {
  if (metres === null) return undefined;
  const rounded = Math.round(metres / 10) * 10;
  if (rounded === 0) return "You are here";
  if (rounded < 1000) return `${rounded} m away`;
  return `${format.number(Number((metres / 1000).toPrecision(2)))} km away`;
}
