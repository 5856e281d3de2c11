import type { SignatureAnswer } from "@fieldwork/core/form/answer";
import type { Dice } from "../dice";

type Stroke = SignatureAnswer["strokes"][number];

const WIDTH = 320;
const HEIGHT = 140;
const MARGIN = 30;
const BASELINE = 95;
const POINTS_PER_LETTER = 14;
const TALL_LETTERS = /[A-Zbdfhklt]/;

/** A scrawl with a stroke for each word and a slanted loop for each letter. */
export function drawSignature(name: string, dice: Dice): SignatureAnswer {
  const letterWidth = (WIDTH - 2 * MARGIN) / name.length;

  function loop(letter: string, position: number): Stroke {
    const height = TALL_LETTERS.test(letter)
      ? dice.between(40, 65)
      : dice.between(8, 22);
    return Array.from({ length: POINTS_PER_LETTER }, (_, step) => {
      const along = step / POINTS_PER_LETTER;
      const rise = (height * (1 - Math.cos(along * 2 * Math.PI))) / 2;
      const swing = (height / 6) * Math.sin(along * 2 * Math.PI);
      const x = MARGIN + (position + along) * letterWidth + swing + rise / 3;
      return [Math.round(x), Math.round(BASELINE - rise - position)];
    });
  }

  const strokes = name
    .split(" ")
    .map((word) =>
      [...word].flatMap((letter, index) =>
        loop(letter, name.indexOf(word) + index),
      ),
    );
  return { width: WIDTH, height: HEIGHT, strokes };
}
