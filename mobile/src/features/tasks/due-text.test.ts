import { expect, test } from "vitest";
import { createFormat } from "../../ui/format";
import { dueText } from "./due-text";

test.each([
  ["2027-03-09T16:00:00Z", "yesterday, 17:00"],
  ["2027-03-10T16:00:00Z", "today, 17:00"],
  ["2027-03-10T23:30:00Z", "tomorrow, 00:30"],
  ["2027-04-01T15:00:00Z", "1 Apr 2027, 17:00"],
])("%s reads as %s in Rome, also on a phone in Bogotá", (dueAt, text) => {
  const format = createFormat({ tag: "en-GB", timeZone: "America/Bogota" });
  const now = new Date("2027-03-10T12:00:00Z");

  expect(dueText(dueAt, now, "Europe/Rome", format)).toBe(text);
});
