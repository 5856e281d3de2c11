import fc from "fast-check";
import { expect, test } from "vitest";
import { roundEdges } from "./round-edges";

test.each([
  ["whole", 3, 97, 0, [0, 20, 40, 60, 80, 100]],
  ["few whole", 1, 3, 0, [1, 2, 3, 4]],
  ["decimal", 0.3, 0.7, 1, [0.3, 0.4, 0.5, 0.6, 0.7, 0.8]],
  ["negative", -18.5, 4, 1, [-20, -15, -10, -5, 0, 5]],
  ["tiny", 1e-30, 3e-30, 30, [1e-30, 2e-30, 3e-30, 4e-30]],
  ["huge", 1e30, 9e30, 0, [0, 2e30, 4e30, 6e30, 8e30, 1e31]],
  ["equal", 12, 12, 0, [12, 13]],
  ["equal decimal", -0.25, -0.25, 2, [-0.25, -0.24]],
  ["zero", 0, 0, 0, [0, 1]],
])("%s values get round edges", (_kind, min, max, decimals, edges) => {
  expect(roundEdges({ min, max, decimals }, 5)).toEqual(edges);
});

test("any two numbers lie within a few rising edges", () => {
  const number = fc.double({ noNaN: true, noDefaultInfinity: true });

  fc.assert(
    fc.property(number, number, fc.nat(330), (a, b, decimals) => {
      const [min, max] = [Math.min(a, b), Math.max(a, b)];

      const edges = roundEdges({ min, max, decimals }, 10);

      expect(edges[0]).toBeLessThanOrEqual(min);
      expect(edges.at(-1)).toBeGreaterThanOrEqual(max);
      expect(edges.length).toBeLessThanOrEqual(13);
      expect(edges).toEqual([...new Set(edges)].sort((x, y) => x - y));
    }),
    { seed: 1, numRuns: 1000 },
  );
});
