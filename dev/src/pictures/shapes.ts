import type { Dice } from "../dice";

/** Scenes are SVG text, drawn on a sheet of this size. */
export const WIDTH = 800;
export const HEIGHT = 600;

export function box(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function oval(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  fill: string,
): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

export function shape(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}"/>`;
}

export function line(path: string, colour: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function placed(
  x: number,
  y: number,
  scale: number,
  parts: string[],
): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${parts.join("")}</g>`;
}

export function repeated(
  count: number,
  draw: (index: number) => string,
): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join("");
}

/** Speckled ground, from `top` to the foot of the sheet. */
export function ground(top: number, colour: string, dice: Dice): string {
  const speck = (): string =>
    oval(
      dice.whole(0, WIDTH),
      dice.whole(top + 4, HEIGHT),
      dice.whole(2, 9),
      dice.whole(1, 3),
      dice.pick(["#00000018", "#ffffff20"]),
    );
  return box(0, top, WIDTH, HEIGHT - top, colour) + repeated(120, speck);
}
