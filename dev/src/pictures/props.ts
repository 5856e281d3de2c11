import type { Dice } from "../dice";
import {
  box,
  HEIGHT,
  line,
  oval,
  placed,
  repeated,
  shape,
  WIDTH,
} from "./shapes";

export const SHADOW = "#00000033";

export function sky(dice: Dice): string {
  const cloud = (): string =>
    oval(
      dice.whole(0, WIDTH),
      dice.whole(20, 200),
      dice.whole(70, 160),
      dice.whole(10, 26),
      "#ffffff44",
    );
  const farBuilding = (index: number): string =>
    box(index * 70, dice.whole(200, 290), dice.whole(45, 75), 400, "#7f919e77");
  return (
    box(0, 0, WIDTH, HEIGHT, dice.pick(["#9cc4e4", "#b9c6d0", "#aecde2"])) +
    repeated(10, cloud) +
    repeated(12, farBuilding)
  );
}

export function cone(x: number, y: number, scale: number): string {
  return placed(x, y, scale, [
    oval(8, 2, 34, 6, SHADOW),
    box(-26, -6, 52, 8, "#24282a", 2),
    shape("M-18 -6 L-4 -70 H4 L18 -6 Z", "#ef5b1c"),
    shape("M-13 -28 L-8 -50 H8 L13 -28 Z", "#f3f3ef"),
  ]);
}

export function worker(
  x: number,
  y: number,
  scale: number,
  dice: Dice,
): string {
  return placed(x, y, scale, [
    oval(6, 2, 30, 5, SHADOW),
    line("M-8 -62 L-10 -6 M8 -62 L11 -6", "#27323f", 14),
    line("M-15 -2 h8 M8 -2 h9", "#1a1715", 9),
    line("M-19 -108 L-26 -68 M19 -108 L27 -70", "#35455a", 11),
    box(-19, -116, 38, 60, dice.pick(["#d9ec2c", "#fb7a1e"]), 7),
    line("M-17 -74 h34 M-9 -114 v38 M9 -114 v38", "#e4e8ea", 4),
    oval(0, -128, 10, 12, dice.pick(["#e2b492", "#a9714b", "#6d452d"])),
    shape(
      "M-16 -130 h3 a13 15 0 0 1 26 0 h3 v3 h-32 Z",
      dice.pick(["#f7f7f2", "#2563b8"]),
    ),
  ]);
}

export function pallet(
  x: number,
  y: number,
  scale: number,
  dice: Dice,
): string {
  function carton(index: number): string {
    const height = dice.whole(38, 72);
    const left = index * 37;
    return (
      box(
        left,
        -10 - height,
        35,
        height,
        dice.pick(["#c79c66", "#b98a55", "#d5b183", "#dde3e6"]),
      ) + box(left + 6, -34, 13, 9, "#f6f4ee")
    );
  }
  return placed(x, y, scale, [
    repeated(3, carton),
    box(-2, -10, 113, 4, "#9b7a4c"),
    repeated(3, (index) => box(index * 48, -6, 13, 6, "#7c5f39")),
  ]);
}
