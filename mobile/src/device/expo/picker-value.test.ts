import { afterEach, expect, test, vi } from "vitest";
import { fromPickerDate, toPickerDate } from "./picker-value";

afterEach(() => vi.unstubAllEnvs());

test.each(["Pacific/Auckland", "America/Bogota"])(
  "the picker opens on the same day in %s",
  (timeZone) => {
    vi.stubEnv("TZ", timeZone);

    expect(toPickerDate("date", "2027-03-01").toDateString()).toBe(
      "Mon Mar 01 2027",
    );
  },
);

test("a picked date is the day that the phone showed, not the day in UTC", () => {
  vi.stubEnv("TZ", "Pacific/Auckland");

  expect(fromPickerDate("date", new Date("2027-02-28T12:00:00Z"))).toBe(
    "2027-03-01",
  );
});

test("a time that daylight saving can skip comes back unchanged", () => {
  vi.stubEnv("TZ", "Europe/Rome");

  expect(fromPickerDate("time", toPickerDate("time", "02:05"))).toBe("02:05");
});
