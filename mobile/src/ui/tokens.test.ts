import { describe, expect, test } from "vitest";
import { DARK, LIGHT } from "./tokens";

/** Relative luminance, as WCAG defines it. */
function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const channel = parseInt(hex.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function lowestContrast(color, grounds) {
  const ratios = grounds.map(
    (ground) => (luminance(color) + 0.05) / (luminance(ground) + 0.05),
  );
  return Math.min(...ratios.map((ratio) => Math.max(ratio, 1 / ratio)));
}

describe.each([
  ["light", LIGHT],
  ["dark", DARK],
])("in %s mode", (_mode, colors) => {
  const grounds = [colors.ground, colors.surface];

  test.each([
    ["ink", grounds],
    ["muted", grounds],
    ["action", grounds],
    ["onAction", [colors.action]],
    ["onHolder", [colors.holder]],
    ["onHolderMuted", [colors.holder]],
  ])("%s text has AA contrast", (name, behind) => {
    expect(lowestContrast(colors[name], behind)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(["go", "caution", "stop", "info", "neutral"])(
    "the %s tone has AA contrast",
    (tone) => {
      const { band, onBand, wash, ink } = colors[tone];

      expect(lowestContrast(onBand, [band])).toBeGreaterThanOrEqual(4.5);
      expect(lowestContrast(ink, [wash, ...grounds])).toBeGreaterThanOrEqual(
        4.5,
      );
    },
  );

  test("a control's outline stands out", () => {
    expect(lowestContrast(colors.outline, grounds)).toBeGreaterThanOrEqual(3);
  });
});
