import { area, curveMonotoneX, line } from "d3-shape";
import type { Size } from "../../../device/capture";

// SVG paths, for Skia to draw.

export type Spot = [x: number, y: number];

function evenly(count: number, length: number): number[] {
  return Array.from(
    { length: count },
    (_, index) => (index * length) / (count - 1),
  );
}

function segment(from: Spot, to: Spot): string {
  return line()([from, to]) ?? "";
}

/** A horizontal line with ticks that hang from it. */
export function rulerPath(ticks: number, { width, height }: Size): string {
  const hanging = evenly(ticks, width).map((x) => segment([x, 0], [x, height]));
  return segment([0, 0], [width, 0]) + hanging.join("");
}

export function gridPath(lines: number, { width, height }: Size): string {
  return evenly(lines, height)
    .map((y) => segment([0, y], [width, y]))
    .join("");
}

/** A smooth line that never overshoots its points. */
export function curvePath(spots: Spot[]): string {
  return line().curve(curveMonotoneX)(spots) ?? "";
}

export function underCurvePath(spots: Spot[], bottom: number): string {
  const shape = area()
    .curve(curveMonotoneX)
    .y0(bottom)
    .y1(([, y]) => y);
  return shape(spots) ?? "";
}
