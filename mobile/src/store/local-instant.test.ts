import { expect, test } from "vitest";
import { localInstant } from "./local-instant";

test.each([
  ["Pacific/Auckland", "2027-02-28T11:00:00Z", "2027-03-01T00:00:00.000+13:00"],
  ["America/St_Johns", "2027-03-01T02:00:30Z", "2027-02-28T22:30:30.000-03:30"],
  ["Europe/Rome", "2027-03-28T01:00:00Z", "2027-03-28T03:00:00.000+02:00"],
  ["UTC", "1970-01-01T00:00:00Z", "1970-01-01T00:00:00.000+00:00"],
])("in %s, %s is written %s", (timeZone, now, written) => {
  const device = { locale: { timeZone }, clock: { now: () => new Date(now) } };

  expect(localInstant(device)).toBe(written);
});
