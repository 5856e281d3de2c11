import { expect, test } from "vitest";
import { createFormat } from "../../ui/format";
import { distanceText, nearestFirst } from "./nearest-first";

const SITES = [
  { name: "Depot", lat: null, lng: null },
  { name: "Rome", lat: 41.9, lng: 12.5 },
  { name: "Turin", lat: 45.07, lng: 7.69 },
];

const namesFrom = (here) => nearestFirst(SITES, here).map(({ name }) => name);

test("the nearest site comes first, and one without a position last", () => {
  expect(namesFrom({ lat: 45.46, lng: 9.19 })).toEqual([
    "Turin",
    "Rome",
    "Depot",
  ]);
});

test("without the phone's position, sites keep their order", () => {
  expect(namesFrom(null)).toEqual(["Depot", "Rome", "Turin"]);
});

test.each([
  [3, "You are here"],
  [243, "240 m away"],
  [998, "1 km away"],
  [3_460, "3,5 km away"],
])("%d metres read as %s on an Italian phone", (metres, text) => {
  const format = createFormat({ tag: "it-IT", timeZone: "Europe/Rome" });

  expect(distanceText(metres, format)).toBe(text);
});
