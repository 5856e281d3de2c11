import { toNumber, toScalars, toText } from "../value";
import type { FormulaFunction } from "./definition";

/** The equatorial radius, which ODK uses too. */
const EARTH_RADIUS_METRES = 6_378_100;

type Radians = { lat: number; lng: number };

function readPoint(text: string): Radians {
  const [lat = NaN, lng = NaN] = text
    .trim()
    .split(/\s+/, 2)
    .map((degrees) => (toNumber(degrees) * Math.PI) / 180);
  return { lat, lng };
}

function metresBetween(from: Radians, to: Radians): number {
  const haversine =
    Math.sin((to.lat - from.lat) / 2) ** 2 +
    Math.cos(from.lat) *
      Math.cos(to.lat) *
      Math.sin((to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(haversine));
}

/** The length in metres of the way through some positions. */
export const distance: FormulaFunction = {
  takes: [1, Infinity],
  run: (_, ...values) => {
    const points = values
      .flatMap(toScalars)
      .flatMap((value) => toText(value).split(";"))
      .map(readPoint);
    return points.reduce(
      (metres, point, index) =>
        metres + metresBetween(points[index - 1] ?? point, point),
      0,
    );
  },
};
