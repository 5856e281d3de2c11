export type Spread = {
  min: number;
  max: number;
  /** The most decimal places that any of the values has. */
  decimals: number;
};

/** A step that is a smaller part of the values than this would be lost in a float. */
const SMALLEST_PART = 1e-13;
const SMALLEST_STEP = 1e-300;

/**
 * Edges from at most `min` to above `max`, about `steps` of them or fewer. They
 * lie 1, 2 or 5 times a power of ten apart, and no closer than the values can.
 */
export function roundEdges(
  { min, max, decimals }: Spread,
  steps: number,
): number[] {
  const leastStep = Math.max(
    max / steps - min / steps,
    10 ** -decimals,
    Math.max(-min, max) * SMALLEST_PART,
    SMALLEST_STEP,
  );
  const [digits, power] = leastStep.toExponential(6).split("e");
  const factor = [1, 2, 5].find((round) => round >= Number(digits)) ?? 10;

  // Read from decimal text, since 3 * 0.1 is 0.30000000000000004.
  const edgeAt = (index: number): number =>
    Number(`${index * factor}e${power}`);

  let first = Math.round(min / edgeAt(1));
  if (edgeAt(first) > min) first -= 1;

  const edges = [edgeAt(first)];
  for (let index = first; edgeAt(index) <= max; index += 1)
    edges.push(edgeAt(index + 1));
  return edges.map(finite);
}

function finite(edge: number): number {
  return Number.isFinite(edge) ? edge : Math.sign(edge) * Number.MAX_VALUE;
}
