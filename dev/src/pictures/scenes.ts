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
  const zoom = dice.pick([1.1, 1.2, 1.5, 1.9]);
  // The closer the camera, the further it can turn before the sheet's edge shows.
  const leeway = (zoom - 1.1) / zoom / 3;
  const aimX = WIDTH * (0.5 + dice.between(-leeway, leeway));
  const aimY = HEIGHT * (0.5 + dice.between(0, leeway));
  const aim = `rotate(${dice.between(-2.5, 2.5)}) scale(${zoom}) translate(${-aimX} ${-aimY})`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" viewBox="0 0 ${WIDTH} ${HEIGHT}">
    <radialGradient id="lens" r="0.75">
      <stop offset="0.5" stop-opacity="0"/>
      <stop offset="1" stop-opacity="0.35"/>
    </radialGradient>
    <g transform="translate(${WIDTH / 2} ${HEIGHT / 2}) ${aim}">
      ${SCENES[subject](dice).join("")}
    </g>
    ${box(0, 0, WIDTH, HEIGHT, "url(#lens)")}
  </svg>`;
}
