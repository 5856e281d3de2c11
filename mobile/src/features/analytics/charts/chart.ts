import { shortScoreText } from "@fieldwork/core/form/scoring";
import { roundEdges } from "@fieldwork/core/round-edges";
import type { StampProps } from "../../../ui/stamp";
import type { Colors } from "../../../ui/tokens";
import type { ChartFormat } from "./chart-format";

/** A bar, a column or a point of a line. */
export type Mark = {
  label: string;
  /** Null leaves a gap. */
  value: number | null;
  /** The value as it is read. */
  text: string;
  /** Whether it is good or bad news. A plain count is neither. */
  tone?: "go" | "stop";
  /** Says what is bad about it, where its label does not. */
  warning?: string;
};

/** Evenly spaced labels, the first at `min` and the last at `max`. */
export type Axis = { min: number; max: number; labels: string[] };

/** All that a chart says. The drawing and its text alternative are both made from this. */
export type Chart = {
  key: string;
  kind: "bars" | "columns" | "line";
  /** Stands above the title. */
  group?: string;
  title: string;
  detail: string;
  stamps?: StampProps[];
  facts?: { label: string; value: string }[];
  marks: Mark[];
  axis: Axis;
  /** Labels that stand between the columns, in the place of their own. */
  edges?: string[];
};

/** The table has the rest. */
export const MAX_BARS = 8;

const AXIS_STEPS = 4;

export const PERCENT_AXIS: Axis = {
  min: 0,
  max: 100,
  labels: ["0%", "25%", "50%", "75%", "100%"],
};

export function countAxis(marks: Mark[], format: ChartFormat): Axis {
  const most = marks.reduce((high, { value }) => Math.max(high, value ?? 0), 0);
  return axisOver(0, most, format.number);
}

/** From a round number at or below `min` to one above `max`. */
export function axisOver(
  min: number,
  max: number,
  labelOf: (value: number) => string,
): Axis {
  const ticks = roundEdges({ min, max, decimals: 0 }, AXIS_STEPS);
  return {
    min: Math.min(...ticks),
    max: Math.max(...ticks),
    labels: ticks.map(labelOf),
  };
}

/** Where a value lies on an axis, from 0 to 1. */
export function placeOn({ min, max }: Axis, value: number): number {
  return Math.min(Math.max((value - min) / (max - min), 0), 1);
}

export function colorOf({ tone }: Mark, colors: Colors): string {
  return tone === "go" ? colors.action : colors[tone ?? "info"].ink;
}

/** Only none reads as 0%, and only all as 100%. */
export function shareText(part: number, whole: number): string {
  if (part > 0 && part < whole / 100) return "<1%";
  return shortScoreText({ earned: part, possible: whole });
}
