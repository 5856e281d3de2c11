import type { Analytics, Tally } from "@fieldwork/core/api/analytics";
import { shortScoreText } from "@fieldwork/core/form/scoring";
import {
  axisOver,
  countAxis,
  PERCENT_AXIS,
  type Chart,
  type Mark,
} from "./charts/chart";
import type { ChartFormat } from "./charts/chart-format";

const EACH_PERIOD = {
  day: "Each day",
  week: "Each week, from Monday",
  month: "Each month",
};

/** The score's axis starts here or lower, so that a small dip looks small. */
const HIGHEST_AXIS_START_PERCENT = 80;

/** Only the charts that have something to show. */
export function overviewCharts(
  figures: Analytics,
  format: ChartFormat,
): Chart[] {
  return [
    scoreOverTime(figures, format),
    mostFailed(figures, format),
    scoreBySite(figures),
    submissionsOverTime(figures, format),
    timeliness(figures, format),
    actionsByAge(figures, format),
  ].filter((chart) => chart !== null);
}

function scoreMark(label: string, score: Tally["score"]): Mark {
  if (!score || score.possible <= 0)
    return { label, value: null, text: "No score" };
  return {
    label,
    value: (100 * score.earned) / score.possible,
    text: shortScoreText(score),
    tone: "go",
  };
}

function countMark(label: string, count: number, format: ChartFormat): Mark {
  return { label, value: count, text: format.number(count) };
}

function countChart(
  chart: Omit<Chart, "axis">,
  format: ChartFormat,
): Chart | null {
  if (chart.marks.every(({ value }) => value === 0)) return null;
  return { ...chart, axis: countAxis(chart.marks, format) };
}

function scoreOverTime(
  { timeline: { unit, periods } }: Analytics,
  format: ChartFormat,
): Chart | null {
  const marks = periods.map(({ start, score }) =>
    scoreMark(format.period(start, unit), score),
  );
  const percents = marks.flatMap(({ value }) => value ?? []);
  if (percents.length < 2) return null;

  const lowest = Math.min(...percents, HIGHEST_AXIS_START_PERCENT);
  return {
    key: "score",
    kind: "line",
    title: "Score over time",
    detail: EACH_PERIOD[unit],
    marks,
    // The first round number above 99 is full marks.
    axis: axisOver(lowest, 99, (percent) => `${percent}%`),
  };
}

function scoreBySite({ sites }: Analytics): Chart | null {
  const marks = sites
    .map(({ name, score }) => scoreMark(name, score))
    .filter(({ value }) => value !== null)
    .sort((a, b) => (a.value ?? 0) - (b.value ?? 0));
  if (marks.length === 0) return null;

  return {
    key: "sites",
    kind: "bars",
    title: "Score by site",
    detail: "Lowest first",
    marks,
    axis: PERCENT_AXIS,
  };
}

function mostFailed({ fields }: Analytics, format: ChartFormat): Chart | null {
  const marks = fields
    .filter(({ findings }) => findings > 0)
    .sort((a, b) => b.findings - a.findings)
    .map(({ label, findings, answered }): Mark => ({
      label,
      tone: "stop",
      value: findings,
      text: `${format.number(findings)} of ${format.number(answered)}`,
    }));
  return countChart(
    {
      key: "failed",
      kind: "bars",
      title: "Most-failed checks",
      detail: "Answers that were a finding",
      marks,
    },
    format,
  );
}

function submissionsOverTime(
  { timeline: { unit, periods } }: Analytics,
  format: ChartFormat,
): Chart | null {
  const marks = periods.map(({ start, count }) =>
    countMark(format.period(start, unit), count, format),
  );
  return countChart(
    {
      key: "submissions",
      kind: "columns",
      title: "Submissions over time",
      detail: EACH_PERIOD[unit],
      marks,
    },
    format,
  );
}

function timeliness({ tasks }: Analytics, format: ChartFormat): Chart | null {
  const marks: Mark[] = [
    { ...countMark("Done on time", tasks.on_time, format), tone: "go" },
    { ...countMark("Done late", tasks.late, format), tone: "stop" },
    { ...countMark("Overdue, not done", tasks.overdue, format), tone: "stop" },
  ];
  return countChart(
    {
      key: "tasks",
      kind: "bars",
      title: "Tasks on time",
      detail: "Those that are done or overdue",
      marks,
    },
    format,
  );
}

function actionsByAge(
  { open_actions }: Analytics,
  format: ChartFormat,
): Chart | null {
  const marks = open_actions.map(
    ({ min_days, max_days, count, overdue }): Mark => {
      const age =
        max_days === null
          ? `${min_days} days or more`
          : `${min_days} to ${max_days} days`;
      if (overdue === 0) return countMark(age, count, format);
      return {
        ...countMark(`${age} (${overdue} overdue)`, count, format),
        tone: "stop",
      };
    },
  );
  return countChart(
    {
      key: "actions",
      kind: "bars",
      title: "Open actions by age",
      detail: "Open now, whatever the dates",
      marks,
    },
    format,
  );
}
