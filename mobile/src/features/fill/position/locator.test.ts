import { createStore } from "jotai/vanilla";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { field, open } from "../../../../../core/test/form-engine";
import { newPhone } from "../../../../test/phone";
import { createLocators } from "./locator";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function gpsField({
  session = open([field("gps", "at")]),
  path = "at",
  ...deviceChanges
} = {}) {
  const { device, location } = newPhone(deviceChanges);
  const atoms = createStore();
  const locators = createLocators({
    device,
    atoms,
    session,
    whileAway: (visit) => visit(),
  });
  const locator = locators.of(path);
  return {
    location,
    locators,
    locator,
    search: () => atoms.get(locator.search),
    answer: () => session.field(path).answer,
    async report(fix?) {
      location.report(fix);
      await vi.advanceTimersByTimeAsync(0);
    },
  };
}

test("a fix accurate to 50 m is saved with its place name", async () => {
  const { locator, report, answer } = gpsField();
  await locator.start();

  await report({ accuracyMetres: 50 });

  expect(answer()).toEqual({
    source: "device",
    lat: 45.4642,
    lng: 9.19,
    accuracy_m: 50,
    address: "near Milan, Italy",
  });
});

test("the receiver is turned off once a fix is saved", async () => {
  const { locator, report, location } = gpsField();
  await locator.start();

  await report();

  expect(location.isWatched()).toBe(false);
});

test("a ten-minute-old fix is passed over for a fresh one", async () => {
  const { locator, report, answer } = gpsField();
  await locator.start();

  await report({ lat: 1, takenAt: new Date(Date.now() - 600_000) });
  await report({ lat: 2 });

  expect(answer().lat).toBe(2);
});

test("a rough fix is offered, and not saved unasked", async () => {
  const { locator, report, answer, search } = gpsField();
  await locator.start();

  await report({ accuracyMetres: 50.5 });

  expect(answer()).toBeUndefined();
  expect(search()).toMatchObject({
    status: "searching",
    rough: { accuracyMetres: 50.5 },
  });
});

test("at the deadline, the best of the rough fixes is still offered", async () => {
  const { locator, report, search } = gpsField();
  await locator.start();
  await report({ accuracyMetres: 80 });
  await report({ accuracyMetres: 300 });

  await vi.advanceTimersByTimeAsync(30_000);

  expect(search()).toMatchObject({
    status: "timed_out",
    rough: { accuracyMetres: 80 },
  });
});

test("with no fix in 30 s, the search ends", async () => {
  const { locator, location, search } = gpsField();
  await locator.start();

  await vi.advanceTimersByTimeAsync(30_000);

  expect(search()).toEqual({ status: "timed_out" });
  expect(location.isWatched()).toBe(false);
});

test("location that is turned off is named at once", async () => {
  const { locator, location, search } = gpsField();
  location.turnedOn = false;

  await locator.start();

  await expect.poll(search).toEqual({ status: "turned_off" });
});

test("a mocked fix is marked", async () => {
  const { locator, report, answer } = gpsField();
  await locator.start();

  await report({ mocked: true });

  expect(answer().mocked).toBe(true);
});

test("a late fix does not replace a typed address", async () => {
  const { locator, report, answer } = gpsField();
  await locator.start();
  await locator.answer({ source: "manual", address: "Gate 4" });

  await report();

  expect(answer()).toEqual({ source: "manual", address: "Gate 4" });
});

test("a fix far from any place is saved without an address", async () => {
  const { locator, report, answer } = gpsField({
    geocoder: { placeNear: async () => null },
  });
  await locator.start();

  await report({ lat: 30, lng: -40 });

  expect(answer()).toEqual({
    source: "device",
    lat: 30,
    lng: -40,
    accuracy_m: 8,
  });
});

test("a fix finds its entry after an earlier entry was removed", async () => {
  const session = open(
    [
      field("section", "poles", { repeat: {} }),
      field("text", "tag"),
      field("gps", "at"),
    ],
    {
      poles: [{ tag: "A" }, { tag: "B" }, { tag: "C" }],
    },
  );
  const { locator, report } = gpsField({ session, path: "poles[1].at" });
  await locator.start();
  session.removeEntry("poles", 0);

  await report();

  expect(session.draft().values.poles).toEqual([
    { tag: "B", at: expect.anything() },
    { tag: "C" },
  ]);
});

test("leaving the form turns the receiver off", async () => {
  const { locator, locators, location } = gpsField();
  await locator.start();

  locators.cancelAll();

  await expect.poll(location.isWatched).toBe(false);
});

test("a typed position is an answer before its place is named", () => {
  const { locator, answer } = gpsField();

  locator.answer({ source: "manual", lat: 0, lng: 0 });

  expect(answer()).toEqual({ source: "manual", lat: 0, lng: 0 });
});

test("a place name that comes late does not undo a newer answer", async () => {
  const { locator, answer } = gpsField();

  await Promise.all([
    locator.answer({ source: "device", lat: 45.4642, lng: 9.19 }),
    locator.answer({ source: "manual", address: "Gate 4" }),
  ]);

  expect(answer()).toEqual({ source: "manual", address: "Gate 4" });
});
