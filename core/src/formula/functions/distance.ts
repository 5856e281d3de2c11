import { metresBetween, type Point } from "../../distance";
import { toNumber, toScalars, toText } from "../value";
import type { FormulaFunction } from "./definition";

function readPoint(text: string): Point {
  const [lat = NaN, lng = NaN] = text.trim().split(/\s+/, 2).map(toNumber);
  return { lat, lng };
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
