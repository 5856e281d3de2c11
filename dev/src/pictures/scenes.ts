import type { Dice } from "../dice";
import { extinguisher, forklift, spill } from "./indoors";
import { excavation, scaffold } from "./outdoors";
import { box, HEIGHT, WIDTH } from "./shapes";

export const SUBJECTS = [
  "scaffold",
  "excavation",
  "forklift",
  "extinguisher",
  "spill",
] as const;
export type Subject = (typeof SUBJECTS)[number];

const SCENES: Record<Subject, (dice: Dice) => string[]> = {
  scaffold,
  excavation,
  forklift,
  extinguisher,
  spill,
};

export const SCENE_SIZE = { width: WIDTH * 2, height: HEIGHT * 2 };

/** An SVG picture of a work site, a little askew and darker at the corners, as if taken by hand. */
export function drawScene(subject: Subject, dice: Dice): string {
  const askew = `rotate(${dice.between(-2.5, 2.5)}) scale(${dice.between(1.07, 1.16)})`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" viewBox="0 0 ${WIDTH} ${HEIGHT}">
    <radialGradient id="lens" r="0.75">
      <stop offset="0.5" stop-opacity="0"/>
      <stop offset="1" stop-opacity="0.35"/>
    </radialGradient>
    <g transform="translate(${WIDTH / 2} ${HEIGHT / 2}) ${askew} translate(${-WIDTH / 2} ${-HEIGHT / 2})">
      ${SCENES[subject](dice).join("")}
    </g>
    ${box(0, 0, WIDTH, HEIGHT, "url(#lens)")}
  </svg>`;
}
