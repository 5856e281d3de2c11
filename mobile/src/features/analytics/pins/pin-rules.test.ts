import { expect, test } from "vitest";
import { actionOf, regionOfPins, zoomOf } from "./pin-rules";

const pin = (submission_id, lat, lng) => ({
  submission_id,
  lat,
  lng,
  count: 1,
});
const cluster = (bbox) => ({ lat: bbox[1], lng: bbox[0], count: 300, bbox });
const ON_MAP = { onMap: true };
const IN_LIST = { onMap: false };

test("with pins at longitudes 168 and -172, the first view is about 20 degrees wide", () => {
  expect(regionOfPins([pin("a", -20, 168), pin("b", -20, -172)]).lngSpan).toBe(
    24,
  );
});

test("a cluster zooms in to all its submissions", () => {
  const wide = cluster([0, 40, 10, 50]);

  expect(actionOf(wide, [wide], ON_MAP)).toEqual({
    zoomTo: { lat: 45, lng: 5, latSpan: 12, lngSpan: 12 },
  });
});

test("a cluster at one spot is listed", () => {
  const tight = cluster([9, 45, 9, 45]);

  expect(actionOf(tight, [tight], ON_MAP)).toEqual({ list: [9, 45, 9, 45] });
});

test("without a map, any cluster is listed", () => {
  const wide = cluster([0, 40, 10, 50]);

  expect(actionOf(wide, [wide], IN_LIST)).toEqual({ list: [0, 40, 10, 50] });
});

test("a pin ten metres from the next opens its submission", () => {
  const pins = [pin("a", 45, 9), pin("b", 45.0001, 9)];

  expect(actionOf(pins[0], pins, ON_MAP)).toEqual({ open: "a" });
});

test.each([
  [360, 0],
  [1, 9],
  [0, 30],
])("a view of %d degrees on a phone is zoom %d", (lngSpan, zoom) => {
  expect(zoomOf({ lngSpan }, 390)).toBe(zoom);
});
