import { expect, test } from "vitest";
import { isoInstant } from "./iso-instant";

test.each([
  ["2027-03-28 08:14:40+00", "2027-03-28T08:14:40.000Z"],
  ["2027-03-28 08:14:40.5+00", "2027-03-28T08:14:40.500Z"],
  ["2027-03-28 08:14:40.123999+00", "2027-03-28T08:14:40.123Z"],
  ["2027-03-28 00:14:40.5+05:30", "2027-03-27T18:44:40.500Z"],
])("%s is sent as %s", (stored, sent) => {
  expect(isoInstant(stored)).toBe(sent);
});
