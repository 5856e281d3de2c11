import { expect, test } from "vitest";
import { timelineOf } from "./timeline";

const on = (...days) => days.map((day) => ({ day, count: 1, score: null }));
const countsOf = ({ periods }) =>
  periods.map(({ start, count }) => `${start}: ${count}`);

test("days without a submission are there, from the filter's start until today", () => {
  const timeline = timelineOf(
    on("2027-03-02"),
    { from: "2027-03-01" },
    "2027-03-03",
  );

  expect(countsOf(timeline)).toEqual([
    "2027-03-01: 0",
    "2027-03-02: 1",
    "2027-03-03: 0",
  ]);
});

test("more than a month is shown as weeks that start on Monday", () => {
  const timeline = timelineOf(
    on("2027-03-03", "2027-03-07", "2027-03-08"),
    {},
    "2027-04-30",
  );

  expect(countsOf(timeline).slice(0, 3)).toEqual([
    "2027-03-01: 2",
    "2027-03-08: 1",
    "2027-03-15: 0",
  ]);
});

test("a year is shown as months", () => {
  const timeline = timelineOf(
    on("2026-01-31"),
    { to: "2026-12-31" },
    "2027-04-30",
  );

  expect(timeline.unit).toBe("month");
  expect(timeline.periods).toHaveLength(12);
});

test("a filter of all the calendar adds no empty centuries", () => {
  const everything = { from: "0001-01-01", to: "9999-12-31" };

  expect(
    countsOf(timelineOf(on("2027-03-02"), everything, "2027-03-02")),
  ).toEqual(["2027-03-02: 1"]);
});

test("a submission filed under tomorrow is shown", () => {
  expect(countsOf(timelineOf(on("2027-03-03"), {}, "2027-03-02"))).toEqual([
    "2027-03-03: 1",
  ]);
});
