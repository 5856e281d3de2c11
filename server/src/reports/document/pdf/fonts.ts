import { createRequire } from "node:module";
import path from "node:path";

const require = createRequire(import.meta.url);

const REGULAR = ["400Regular"];
const WITH_BOLD = [...REGULAR, "600SemiBold"];

/** A character is set in the first of these that has it. */
const FONTS = {
  "Public Sans": [...WITH_BOLD, "800ExtraBold"],
  // Also has Greek, Cyrillic and Devanagari.
  "Noto Sans": WITH_BOLD,
  // Noto's Arabic sets a letter's dots apart, which garbles searching and copying.
  "IBM Plex Sans Arabic": WITH_BOLD,
  "Noto Sans Hebrew": WITH_BOLD,
  "Noto Sans Thai": WITH_BOLD,
  // Each weight of these takes up to 10 MB. The first also has Japanese and traditional Chinese.
  "Noto Sans SC": REGULAR,
  "Noto Sans KR": REGULAR,
  "Noto Emoji": REGULAR,
  // The ticks and boxes of checklists.
  "Noto Sans Symbols 2": REGULAR,
};

export const FONT_FAMILIES = Object.keys(FONTS);

export const FONT_FOLDERS = Object.entries(FONTS).flatMap(
  ([family, weights]) => {
    const name = family.toLowerCase().replaceAll(" ", "-");
    const manifest = require.resolve(`@expo-google-fonts/${name}/package.json`);
    return weights.map((weight) => path.join(path.dirname(manifest), weight));
  },
);
