import { EARTH_RADIUS_METRES, metresBetween, type Point } from "../../distance";
import { toNumber, toScalars, toText, type Value } from "../value";
import type { FormulaFunction, FormulaFunctions } from "./definition";

const RADIANS_A_DEGREE = Math.PI / 180;

function readPoint(text: string): Point {
  const [lat = NaN, lng = NaN] = text.trim().split(/\s+/, 2).map(toNumber);
  return { lat, lng };
}

function readPoints(values: Value[]): Point[] {
  return values
    .flatMap(toScalars)
    .flatMap((value) => toText(value).split(";"))
    .map(readPoint);
}

/** The length in metres of the way through some positions. */
const distance: FormulaFunction = {
  takes: [1, Infinity],
  run: (_, ...values) =>
    readPoints(values).reduce(
      (metres, point, index, points) =>
        metres + metresBetween(points[index - 1] ?? point, point),
      0,
    ),
};

/** The square metres inside a ring of positions, summed strip by strip. */
function area(points: Point[]): number {
  const ring = points.map(({ lat, lng }) => ({
    lat: lat * RADIANS_A_DEGREE,
    lng: lng * RADIANS_A_DEGREE,
  }));
  const strips = ring.reduce((sum, from, index) => {
    const to = ring[(index + 1) % ring.length] ?? from;
    return sum + (to.lng - from.lng) * (Math.sin(from.lat) + Math.sin(to.lat));
  }, 0);
  return (Math.abs(strips) * EARTH_RADIUS_METRES ** 2) / 2;
}

export const positionFunctions: FormulaFunctions = {
  distance,
  "distance-between": distance,
  area: { takes: [1, 1], run: (_, ring) => area(readPoints([ring])) },
};
