import { expect, test } from "vitest";
import { metresBetween } from "./distance";

test("the way across the antimeridian is the short one", () => {
  const metres = metresBetween({ lat: 0, lng: 179.9 }, { lat: 0, lng: -179.9 });

  expect(Math.round(metres)).toBe(22_264);
});
