import { expect, onTestFinished, test, vi } from "vitest";
import {
  addDays,
  dateIn,
  daysBetween,
  instantAt,
  wallClockIn,
} from "./calendar";

test("one instant falls on different dates in Auckland and Bogotá", () => {
  const instant = "2027-03-01T02:00:00Z";

  expect(dateIn(instant, "Pacific/Auckland")).toBe("2027-03-01");
  expect(dateIn(instant, "America/Bogota")).toBe("2027-02-28");
});

/** Makes `Intl` behave as on a phone in `own` that has never heard of `unknown`. */
function beOnPhone({ own, unknown }) {
  const { DateTimeFormat } = Intl;
  const spy = vi.spyOn(Intl, "DateTimeFormat").mockImplementation(function (
    tag,
    { timeZone = own, ...fields },
  ) {
    if (timeZone === unknown) throw new RangeError("Invalid time zone");
    return new DateTimeFormat(tag, { ...fields, timeZone });
  });
  onTestFinished(() => spy.mockRestore());
}

test("a phone that knows a zone only by its old name still tells its time", () => {
  beOnPhone({ own: "Europe/London", unknown: "Asia/Kolkata" });

  expect(wallClockIn("2027-01-10T12:00:00Z", "Asia/Kolkata").time).toBe(
    "17:30",
  );
});

test("a phone that is older than a zone goes by its own", () => {
  beOnPhone({ own: "America/Santiago", unknown: "America/Coyhaique" });

  expect(wallClockIn("2027-01-10T12:00:00Z", "America/Coyhaique").time).toBe(
    "09:00",
  );
});

test("the hour after midnight belongs to the new day", () => {
  expect(wallClockIn("2027-01-09T23:30:45Z", "Europe/Rome")).toEqual({
    date: "2027-01-10",
    time: "00:30",
  });
});

test.each([
  ["in winter", "2027-01-10", "17:00", "2027-01-10T16:00:00.000Z"],
  [
    "once the clocks went forward",
    "2027-03-28",
    "17:00",
    "2027-03-28T15:00:00.000Z",
  ],
  ["that the clocks skip", "2027-03-28", "02:30", "2027-03-28T01:30:00.000Z"],
  ["that comes twice", "2027-10-31", "02:30", "2027-10-31T00:30:00.000Z"],
])("a time in Rome %s is one instant", (_, date, time, instant) => {
  expect(instantAt({ date, time }, "Europe/Rome")).toBe(instant);
});

test("a zone may be part of an hour from UTC", () => {
  expect(
    instantAt({ date: "2027-01-10", time: "00:00" }, "Asia/Kathmandu"),
  ).toBe("2027-01-09T18:15:00.000Z");
});

test("adding days counts a leap day", () => {
  expect(addDays("2028-02-28", 2)).toBe("2028-03-01");
});

test("the days to an earlier date are negative", () => {
  expect(daysBetween("2027-03-30", "2027-03-27")).toBe(-3);
});
