import { expect, test } from "vitest";
import { gazetteer } from "./gazetteer";

const placeNear = (lat, lng) => gazetteer.placeNear({ lat, lng });

test("a fix in central Milan is near Milan", async () => {
  expect(await placeNear(45.472, 9.188)).toBe("near Milan, Italy");
});

test("a city wins over a district that is listed as a place of its own", async () => {
  expect(await placeNear(40.7265, -73.9815)).toBe(
    "near New York City, United States",
  );
});

test("a town beside a city keeps its own name", async () => {
  expect(await placeNear(45.533, 9.226)).toBe("near Sesto San Giovanni, Italy");
});

test("a fix in the southern and western hemispheres finds its city", async () => {
  expect(await placeNear(-33.4489, -70.6693)).toBe("near Santiago, Chile");
});

test("a fix in mid-Atlantic has no address", async () => {
  expect(await placeNear(30, -40)).toBeNull();
});

test("a place counts from 25 km away, and no further", async () => {
  expect(await placeNear(-23.92, 133.884)).toBe(
    "near Alice Springs, Australia",
  );
  expect(await placeNear(-23.93, 133.884)).toBeNull();
});

test("a place is found across a whole degree of latitude", async () => {
  expect(await placeNear(-18.05, 122.239)).toBe("near Broome, Australia");
});

test("a fix beside the antimeridian is not mixed up with its mirror image", async () => {
  expect(await placeNear(-16.43, 179.5)).toBe("near Labasa, Fiji");
  expect(await placeNear(-16.43, -179.5)).toBeNull();
});

test("a fix at the pole has no address", async () => {
  expect(await placeNear(90, 0)).toBeNull();
});
