import { expect, test } from "vitest";
import { repeatText } from "./repeat-text";

test.each([
  ["Every day", { kind: "daily", every: 1 }],
  [
    "Every 2 weeks on Mon, Thu",
    { kind: "weekly", every: 2, weekdays: ["MO", "TH"] },
  ],
  ["Every 3 months on day 15", { kind: "monthly", every: 3, day: 15 }],
  ["Every month on the last day", { kind: "monthly", every: 1, day: 31 }],
  ["1 day after the last one was done", { kind: "after_done", every: 1 }],
])("a schedule reads as: %s", (text, repeat) => {
  expect(repeatText(repeat)).toBe(text);
});
