import type { Geocoder, Point } from "@fieldwork/mobile/src/device/place";

/** Roughly the 25 km of the phone's gazetteer. */
const RANGE_DEGREES = 0.25;

/** The towns around the demo organization's sites. */
export const TOWNS = [
  { name: "Manchester", lat: 53.4808, lng: -2.2426 },
  { name: "Salford", lat: 53.4875, lng: -2.2901 },
  { name: "Stockport", lat: 53.4106, lng: -2.1575 },
  { name: "Bolton", lat: 53.5769, lng: -2.4282 },
  { name: "Rochdale", lat: 53.6097, lng: -2.1561 },
  { name: "Oldham", lat: 53.5409, lng: -2.1114 },
  { name: "Warrington", lat: 53.39, lng: -2.597 },
  { name: "Liverpool", lat: 53.4084, lng: -2.9916 },
];

export function placeNear(point: Point): string | null {
  const degreesTo = (town: Point): number =>
    Math.hypot(town.lat - point.lat, town.lng - point.lng);
  const [nearest] = TOWNS.filter(
    (town) => degreesTo(town) <= RANGE_DEGREES,
  ).sort((a, b) => degreesTo(a) - degreesTo(b));
  return nearest ? `near ${nearest.name}, United Kingdom` : null;
}

export const geocoder: Geocoder = {
  placeNear: async (point) => placeNear(point),
};
