import { expect, test } from "vitest";
import { readCoordinates } from "./typed-coordinates";

test.each([
  ["-33.4489, -70.6693", -33.4489, -70.6693],
  ["0, 0", 0, 0],
  ["(45.46,9.19)", 45.46, 9.19],
  ["45.46 9.19", 45.46, 9.19],
  ["45,46 9,19", 45.46, 9.19],
  ["45,46, 9,19", 45.46, 9.19],
  ["45,46; 9,19", 45.46, 9.19],
  ["45,5 9", 45.5, 9],
  ["33.4489° s, 70.6693° w", -33.4489, -70.6693],
  ["9.19E 45.46N", 45.46, 9.19],
  [`45°27'36"N 9°11'24"E`, 45.46, 9.19],
  ["N 45° 27.6′ E 9° 11.4′", 45.46, 9.19],
  ["-0°30', 9°", -0.5, 9],
  ["٤٥٫٥، ٩", 45.5, 9],
])("%s is %d, %d", (typed, lat, lng) => {
  expect(readCoordinates(typed)).toEqual({ ok: true, lat, lng });
});

test.each([
  ["91, 0", "Latitude must be from -90 to 90."],
  ["0, -181", "Longitude must be from -180 to 180."],
])("%s is out of range", (typed, message) => {
  expect(readCoordinates(typed)).toEqual({ ok: false, message });
});

test.each([
  "",
  "45.46",
  "45,46",
  "45° 27'",
  "1, 2, 3",
  "45N 9S",
  "-45S 9E",
  "45°61', 9°",
  "Via Roma 4",
])("%j is not guessed at", (typed) => {
  expect(readCoordinates(typed)).toEqual({
    ok: false,
    message: "Write latitude, then longitude, such as -33.4489, -70.6693.",
  });
});
