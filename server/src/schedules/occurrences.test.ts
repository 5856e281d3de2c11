import { expect, test } from "vitest";
import { dateAfterDone, datesBetween } from "./occurrences";

function timing(repeat, starts_on = "2028-01-01") {
  return { repeat, starts_on, due_time: "17:00" };
}

test("every third day counts from the start", () => {
  const everyThirdDay = timing({ kind: "daily", every: 3 });

  expect(datesBetween(everyThirdDay, "2028-01-02", "2028-01-07")).toEqual([
    "2028-01-04",
    "2028-01-07",
  ]);
});

test("a start decades ago still gives today's date", () => {
  const daily = timing({ kind: "daily", every: 1 }, "1950-01-01");

  expect(datesBetween(daily, "2028-01-02", "2028-01-02")).toEqual([
    "2028-01-02",
  ]);
});

test("a range that ends before it begins has no dates", () => {
  expect(
    datesBetween(
      timing({ kind: "daily", every: 1 }),
      "2028-01-09",
      "2028-01-08",
    ),
  ).toEqual([]);
});

test("every second week falls on the chosen weekdays", () => {
  const fortnightly = timing(
    { kind: "weekly", every: 2, weekdays: ["MO", "TH"] },
    "2028-01-03",
  );

  expect(datesBetween(fortnightly, "2028-01-01", "2028-01-18")).toEqual([
    "2028-01-03",
    "2028-01-06",
    "2028-01-17",
  ]);
});

test.each([
  [31, ["2028-01-31", "2028-02-29", "2028-03-31", "2028-04-30"]],
  [30, ["2028-01-30", "2028-02-29", "2028-03-30", "2028-04-30"]],
])("monthly on day %i, a shorter month uses its last day", (day, dates) => {
  expect(
    datesBetween(
      timing({ kind: "monthly", every: 1, day }),
      "2028-01-01",
      "2028-04-30",
    ),
  ).toEqual(dates);
});

test.each([
  [
    "done late in the evening, UTC",
    { state: "submitted", submitted_at: "2028-02-09T23:30:00Z" },
    "2028-02-17",
  ],
  [
    "cancelled",
    { state: "cancelled", due_at: "2028-02-08T16:00:00Z" },
    "2028-02-15",
  ],
  [
    "done but sent weeks later",
    { state: "submitted", submitted_at: "2028-01-05T10:00:00Z" },
    "2028-02-10",
  ],
  [
    "not done yet",
    { state: "open", due_at: "2028-02-01T16:00:00Z" },
    undefined,
  ],
])("7 days after a task that was %s", (_, last, date) => {
  const sevenDaysAfter = timing({ kind: "after_done", every: 7 });
  const now = new Date("2028-02-10T09:00:00Z");

  expect(dateAfterDone(sevenDaysAfter, last, now, "Europe/Rome")).toBe(date);
});

test("a monthly schedule that starts after its day begins the next month", () => {
  const onThe5th = timing({ kind: "monthly", every: 1, day: 5 }, "2028-01-20");

  expect(datesBetween(onThe5th, "2028-01-20", "2028-02-29")).toEqual([
    "2028-02-05",
  ]);
});

test.each([
  [{ kind: "monthly", every: 12, day: 1 }, "2028-02-01"],
  [{ kind: "weekly", every: 4, weekdays: ["MO"] }, "2028-01-24"],
])(
  "a long interval counts from the first day that fits: %j",
  (repeat, first) => {
    const fromThursday = timing(repeat, "2028-01-20");

    expect(datesBetween(fromThursday, "2028-01-20", "2028-02-19")).toEqual([
      first,
    ]);
  },
);
