import { expect, test } from "vitest";
import { chartFormat } from "./charts/chart-format";
import { headlinesOf } from "./headlines";
import { overviewCharts } from "./overview-charts";

const FORMAT = chartFormat("en-GB");
const SURVEY = {
  total: 1,
  score: null,
  fields: [],
  timeline: {
    unit: "day",
    periods: [{ start: "2027-03-01", count: 1, score: null }],
  },
  sites: [],
  tasks: { on_time: 0, late: 0, overdue: 0 },
  open_actions: [],
};

const percent = (earned) => ({ earned, possible: 100 });
const chartOf = (title, figures) =>
  overviewCharts({ ...SURVEY, ...figures }, FORMAT).find(
    (chart) => chart.title === title,
  );
const rowsOf = ({ marks }) =>
  marks.map(({ label, text }) => `${label}: ${text}`);

function scoreChart(...scores) {
  const periods = scores.map((score, index) => ({
    start: `2027-03-0${index + 1}`,
    count: 1,
    score,
  }));
  return chartOf("Score over time", { timeline: { unit: "day", periods } });
}

test("a plain survey shows only its submissions", () => {
  expect(headlinesOf(SURVEY, FORMAT)).toEqual([
    { label: "Submissions", value: "1" },
  ]);
  expect(overviewCharts(SURVEY, FORMAT)).toMatchObject([
    { title: "Submissions over time" },
  ]);
});

test("an overdue task lowers the on-time rate, as a late one does", () => {
  const tasks = { on_time: 2, late: 1, overdue: 1 };

  expect(headlinesOf({ ...SURVEY, tasks }, FORMAT)).toContainEqual({
    label: "Tasks on time",
    value: "50%",
    warning: "1 overdue",
  });
});

test("the most-failed check comes first, and one that never failed is left out", () => {
  const fields = [
    { label: "Ties", findings: 1, answered: 9 },
    { label: "Base", findings: 0, answered: 9 },
    { label: "Rail", findings: 4, answered: 8 },
  ];

  expect(rowsOf(chartOf("Most-failed checks", { fields }))).toEqual([
    "Rail: 4 of 8",
    "Ties: 1 of 9",
  ]);
});

test("the site with the lowest score comes first", () => {
  const sites = [
    { name: "Docks", score: percent(90) },
    { name: "Mill", score: percent(60) },
    { name: "Yard", score: null },
  ];

  expect(rowsOf(chartOf("Score by site", { sites }))).toEqual([
    "Mill: 60%",
    "Docks: 90%",
  ]);
});

test("a day without a score is not drawn as zero", () => {
  const { marks } = scoreChart(percent(90), null, percent(100));

  expect(marks.map(({ value }) => value)).toEqual([90, null, 100]);
});

test.each([
  [0, 0],
  [63, 60],
  [99, 80],
])("with a lowest score of %d, the axis runs from %d to 100", (lowest, min) => {
  expect(scoreChart(percent(lowest), percent(100)).axis).toMatchObject({
    min,
    max: 100,
  });
});
