import type { Point, Region } from "../../device/place";

const FULL_CIRCLE_DEGREES = 360;
const WORLD: Region = { lat: 20, lng: 0, latSpan: 120, lngSpan: 300 };

/** About 500 m: a single place is shown with its surroundings. */
export const MIN_SPAN_DEGREES = 0.005;

/** Keeps the outermost pins clear of the edges. */
const MARGIN = 1.2;

/** The smallest view that shows all the points, across the 180th meridian if that is shorter. */
export function regionAround(points: Point[]): Region {
  if (points.length === 0) return WORLD;

  const south = points.reduce((least, { lat }) => Math.min(least, lat), 90);
  const north = points.reduce((most, { lat }) => Math.max(most, lat), -90);
  const { west, width } = shortestArc(points.map(({ lng }) => lng));
  const lng = west + width / 2;
  return {
    lat: (south + north) / 2,
    lng: lng > 180 ? lng - FULL_CIRCLE_DEGREES : lng,
    latSpan: spanOf(north - south, FULL_CIRCLE_DEGREES / 2),
    lngSpan: spanOf(width, FULL_CIRCLE_DEGREES),
  };
}

/** The circle of longitudes without its widest empty stretch. */
function shortestArc(longitudes: number[]): { west: number; width: number } {
  const eastwards = [...longitudes].sort((a, b) => a - b);
  let previous = (eastwards.at(-1) ?? 0) - FULL_CIRCLE_DEGREES;
  let widestGap = { degrees: 0, endsAt: 0 };
  for (const lng of eastwards) {
    if (lng - previous > widestGap.degrees)
      widestGap = { degrees: lng - previous, endsAt: lng };
    previous = lng;
  }
  return {
    west: widestGap.endsAt,
    width: FULL_CIRCLE_DEGREES - widestGap.degrees,
  };
}

function spanOf(degrees: number, most: number): number {
  return Math.min(Math.max(degrees * MARGIN, MIN_SPAN_DEGREES), most);
}
