import { expect, test } from "vitest";
import { chartFormat } from "./charts/chart-format";
import { questionChart } from "./question-charts";

const chartOf = (field, locale = "en-GB") =>
  questionChart({ answered: 2, findings: 0, ...field }, chartFormat(locale));
const counts = (...numbers) =>
  numbers.map((count, index) => ({ label: `Option ${index}`, count }));
const bins = (...edges) =>
  edges.slice(1).map((to, index) => ({ from: edges[index], to, count: 1 }));

test("a few options keep the form's order", () => {
  const { marks } = chartOf({ answered: 4, counts: counts(1, 3, 0) });

  expect(marks.map(({ text }) => text)).toEqual(["1 (25%)", "3 (75%)", "0"]);
});

test("of many options, the most chosen comes first", () => {
  const { marks } = chartOf({ counts: counts(0, 0, 0, 0, 0, 0, 0, 0, 2) });

  expect(marks[0].label).toBe("Option 8");
});

test("one failure in a thousand is not rounded away", () => {
  const { marks } = chartOf({ answered: 1000, counts: counts(999, 1) });

  expect(marks.map(({ text }) => text)).toEqual(["999 (99%)", "1 (<1%)"]);
});

test("an unanswered question says so, and draws nothing", () => {
  expect(chartOf({ answered: 0, counts: counts(0) })).toMatchObject({
    detail: "No answers",
    marks: [],
  });
});

test.each([
  ["en-GB", [0.0001, 0.0002], ["0.0001", "0.0002"]],
  ["it-IT", [-0.5, 0], ["-0,5", "0"]],
  ["en-GB", [0, 2e30], ["0", "2e+30"]],
])("in %s, the edges %j read %j", (locale, edges, labels) => {
  expect(chartOf({ bins: bins(...edges) }, locale).edges).toEqual(labels);
});

test.each([
  [0, 10 / 3, 10, "3.33"],
  [-1, 0, 1, "0"],
  [2020, 2023.33333, 2027, "2,023.33"],
])(
  "between min %d, mean %d and max %d, the mean reads %s",
  (min, mean, max, value) => {
    expect(chartOf({ min, mean, max }).facts).toContainEqual({
      label: "Mean",
      value,
    });
  },
);

test("only bins wholly outside the acceptable range are marked", () => {
  const { marks } = chartOf({
    bins: bins(0, 10, 20, 30, 40),
    acceptable: { min: 10, max: 20 },
  });

  expect(
    marks.filter(({ warning }) => warning).map(({ label }) => label),
  ).toEqual(["0 to under 10", "30 to under 40"]);
});
