import type {
  Bin,
  FieldAnalytics,
  OptionCount,
} from "@fieldwork/core/api/analytics";
import { rangeText } from "@fieldwork/core/form/range-text";
import { counted } from "@fieldwork/core/wording";
import type { StampProps } from "../../ui/stamp";
import {
  countAxis,
  MAX_BARS,
  PERCENT_AXIS,
  shareText,
  type Chart,
} from "./charts/chart";
import type { ChartFormat } from "./charts/chart-format";

type Drawing = Pick<Chart, "kind" | "marks" | "axis" | "edges" | "facts">;

const FINDING = { tone: "stop", warning: "finding" } as const;
const OUT_OF_RANGE = { tone: "stop", warning: "out of range" } as const;

const NOTHING: Drawing = { kind: "bars", marks: [], axis: PERCENT_AXIS };

export function questionChart(
  field: FieldAnalytics,
  format: ChartFormat,
): Chart {
  const { key, label, section, answered, findings, removed } = field;
  const stamps: StampProps[] = [];
  if (findings > 0)
    stamps.push({ label: counted(findings, "finding"), tone: "stop" });
  if (removed) stamps.push({ label: "No longer asked", tone: "neutral" });

  return {
    key,
    group: section,
    title: label,
    detail: answered > 0 ? counted(answered, "answer") : "No answers",
    stamps,
    ...drawingOf(field, format),
  };
}

function drawingOf(field: FieldAnalytics, format: ChartFormat): Drawing {
  if (field.answered === 0) return NOTHING;
  if (field.counts) return optionBars(field.counts, field.answered, format);
  return histogram(field, format);
}

function optionBars(
  counts: OptionCount[],
  answered: number,
  format: ChartFormat,
): Drawing {
  // A few options keep the form's order, which is often a scale.
  const ordered =
    counts.length > MAX_BARS
      ? [...counts].sort((a, b) => b.count - a.count)
      : counts;
  const marks = ordered.map(({ label, count, finding }) => ({
    label,
    value: (100 * count) / answered,
    text:
      count > 0
        ? `${format.number(count)} (${shareText(count, answered)})`
        : "0",
    ...(finding && count > 0 && FINDING),
  }));
  return { kind: "bars", marks, axis: PERCENT_AXIS };
}

function histogram(
  { bins = [], min = 0, mean = 0, max = 0, acceptable }: FieldAnalytics,
  format: ChartFormat,
): Drawing {
  const marks = bins.map((bin) => ({
    label: `${format.number(bin.from)} to under ${format.number(bin.to)}`,
    value: bin.count,
    text: format.number(bin.count),
    ...(isUnacceptable(bin, acceptable) && OUT_OF_RANGE),
  }));
  const range = rangeText(acceptable, format.number);
  const edges = new Set(bins.flatMap(({ from, to }) => [from, to]));
  return {
    kind: "columns",
    marks,
    axis: countAxis(marks, format),
    edges: [...edges].map(format.number),
    facts: [
      { label: "Minimum", value: format.number(min) },
      { label: "Mean", value: format.number(roundedWithin(max - min, mean)) },
      { label: "Maximum", value: format.number(max) },
      ...(range ? [{ label: "Acceptable", value: range }] : []),
    ],
  };
}

function isUnacceptable(
  { from, to, count }: Bin,
  { min = -Infinity, max = Infinity }: FieldAnalytics["acceptable"] = {},
): boolean {
  return count > 0 && (to <= min || from > max);
}

/** To three digits, or as many more as it takes to place it within the spread. */
function roundedWithin(spread: number, value: number): number {
  if (spread === 0) return value;
  const sharedDigits = Math.ceil(Math.log10(Math.abs(value) / spread));
  return Number(value.toPrecision(3 + Math.max(sharedDigits, 0)));
}
