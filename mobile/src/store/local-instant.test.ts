import { expect, test } from "vitest";
import { localInstant } from "./local-instant";

test.each([
  [780, "2027-02-28T11:00:00Z", "2027-03-01T00:00:00.000+13:00"],
  [-210, "2027-03-01T02:00:30Z", "2027-02-28T22:30:30.000-03:30"],
  [0, "1970-01-01T00:00:00Z", "1970-01-01T00:00:00.000+00:00"],
])("%i minutes ahead of UTC, %s is written %s", (minutes, now, written) => {
  const clock = { now: () => new Date(now), offsetMinutes: () => minutes };

  expect(localInstant({ clock })).toBe(written);
});
