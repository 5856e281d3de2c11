import { useWindowDimensions } from "react-native";
import { typography } from "./tokens";

/** Of the font's size, and on the wide side for Public Sans. */
const LETTER_WIDTH = 0.6;

/**
 * About how wide the longest word of these labels is at the phone's text size.
 * Unlike a browser, a phone breaks a word in two before it widens the word's box.
 */
export function useWordWidth(
  labels: string[],
  variant: keyof typeof typography,
): number {
  const { fontScale } = useWindowDimensions();
  const words = labels.flatMap((label) => label.split(" "));
  const letters = Math.max(0, ...words.map((word) => word.length));
  return letters * LETTER_WIDTH * typography[variant].fontSize * fontScale;
}
