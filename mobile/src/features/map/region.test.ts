import { expect, test } from "vitest";
import { regionAround } from "./region";

test("one point is shown with its surroundings", () => {
  expect(regionAround([{ lat: 45, lng: 9 }])).toEqual({
    lat: 45,
    lng: 9,
    latSpan: 0.005,
    lngSpan: 0.005,
  });
});

test("several points are centred, with a margin", () => {
  const points = [
    { lat: 40, lng: 15 },
    { lat: 50, lng: -5 },
    { lat: 41, lng: 0 },
  ];

  expect(regionAround(points)).toEqual({
    lat: 45,
    lng: 5,
    latSpan: 12,
    lngSpan: 24,
  });
});

test.each([
  [168, -172, 178],
  [172, -168, -178],
])("longitudes %d and %d are shown across the 180th meridian", (a, b, lng) => {
  const points = [
    { lat: -20, lng: a },
    { lat: -20, lng: b },
  ];

  expect(regionAround(points)).toMatchObject({ lng, lngSpan: 24 });
});

test("no points show the world", () => {
  expect(regionAround([]).lngSpan).toBe(300);
});
