/** In degrees. */
export type Point = { lat: number; lng: number };

/** The equatorial radius, which ODK uses too. */
export const EARTH_RADIUS_METRES = 6_378_100;

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

export function metresBetween(from: Point, to: Point): number {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(haversine));
}
