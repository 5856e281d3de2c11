import sharp from "sharp";
import { expect, test } from "vitest";
import { signatureSvg } from "./signature";

/** What share of its picture a line across the middle of a pad covers. */
async function inkShare(width, height) {
  const line = [
    [0, height / 2],
    [width, height / 2],
  ];
  const svg = signatureSvg({ width, height, strokes: [line] });
  const { channels } = await sharp(Buffer.from(svg)).stats();
  return channels[3].mean / 255;
}

test.each([
  [5, 2],
  [3_000, 1_200],
])(
  "the pen is as thick on a pad of %i by %i as on any",
  async (width, height) => {
    expect(await inkShare(width, height)).toBeCloseTo(0.0175, 3);
  },
);
