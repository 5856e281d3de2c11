import type { Dice } from "../dice";
import { cone, pallet, SHADOW, worker } from "./props";
import {
  box,
  ground,
  HEIGHT,
  line,
  oval,
  placed,
  repeated,
  shape,
  WIDTH,
} from "./shapes";

function warehouse(dice: Dice): string {
  const shelf = (level: number): string =>
    repeated(6, (slot) =>
      dice.chance(0.85)
        ? pallet(14 + slot * 135, 150 + level * 115, 1, dice)
        : "",
    ) + box(0, 150 + level * 115, WIDTH, 12, "#e2661d");
  return [
    box(0, 0, WIDTH, HEIGHT, "#59636a"),
    repeated(40, (rib) => line(`M${rib * 20} 0 V420`, "#00000018", 4)),
    ground(420, "#a4a7a3", dice),
    repeated(3, shelf),
    repeated(4, (upright) => box(upright * 270 - 6, 0, 13, 428, "#20559b")),
    line("M0 462 H800", "#edc51f", 7),
  ].join("");
}

export function forklift(dice: Dice): string[] {
  const wheel = (x: number): string =>
    oval(x, -32, 34, 34, "#1c1e20") + oval(x, -32, 15, 15, "#9aa1a5");
  const truck = [
    oval(90, 2, 200, 13, SHADOW),
    line("M30 -100 L55 -230 H170 L178 -120", "#222629", 10),
    line(
      "M150 -175 l-6 52 h-44 M52 -105 l22 -50 m-14 -6 l28 12",
      "#222629",
      11,
    ),
    shape(
      "M5 -35 V-105 H80 l15 -14 H215 q28 4 28 40 V-35 Z",
      dice.pick(["#f0b310", "#d9481f", "#3a9150"]),
    ),
    box(-14, -262, 17, 245, "#2f3438"),
    line("M-20 -110 V-14 H-150", "#44494d", 8),
    box(140, -250, 16, 16, "#ff9d1c", 5),
    wheel(42),
    wheel(192),
    pallet(-152, -18, 1.15, dice),
  ];
  return [
    warehouse(dice),
    placed(dice.whole(300, 420), 545, dice.between(1, 1.2), truck),
  ];
}

export function spill(dice: Dice): string[] {
  const drum = (index: number): string =>
    placed(index * 104, dice.whole(-8, 8), 1, [
      box(0, -140, 96, 144, dice.pick(["#1f5aa6", "#b5301f", "#2d6a4a"]), 9),
      oval(48, -138, 47, 9, "#8795a0"),
      line("M1 -94 q47 12 94 0 M1 -44 q47 12 94 0", SHADOW, 4),
      box(12, -128, 10, 126, "#ffffff22"),
      shape("M52 -84 l19 19 l-19 19 l-19 -19 Z", "#f7f4ec"),
    ]);
  const puddle = (): string =>
    oval(
      dice.whole(320, 480),
      dice.whole(510, 545),
      dice.whole(50, 110),
      dice.whole(12, 24),
      "#2b2620",
    );
  return [
    warehouse(dice),
    repeated(5, puddle),
    placed(dice.whole(220, 280), 495, 1, [repeated(dice.whole(2, 3), drum)]),
    cone(dice.whole(110, 190), 560, 1.5),
    worker(dice.whole(640, 700), 550, 1.6, dice),
  ];
}

export function extinguisher(dice: Dice): string[] {
  const cylinder = [
    box(-30, -150, 84, 200, SHADOW, 30),
    box(-42, -160, 84, 205, "#c81e17", 28),
    box(-30, -140, 9, 165, "#ffffff44", 5),
    box(-16, -110, 50, 18, dice.pick(["#efe2b5", "#17191b", "#1f5aa6"])),
    box(-16, -88, 50, 78, "#f6f4ee"),
    repeated(6, (row) =>
      line(`M-9 ${-78 + row * 11} h${dice.whole(22, 36)}`, "#55595c", 2),
    ),
    box(-9, -182, 18, 26, "#b9bec1"),
    line("M-6 -184 l52 -18 M0 -178 h46 M-10 -170 q-56 0 -48 150", "#1c1e20", 8),
    oval(0, -168, 9, 9, "#f3f3ef"),
    box(-42, -320, 84, 96, "#c81e17", 4),
    shape(
      "M0 -305 q34 36 16 58 q-16 12 -32 0 q-12 -16 4 -34 q2 12 8 12 q6 -14 4 -36 Z",
      "#ffffff",
    ),
  ];
  const fireDoor = [
    box(-10, 110, 230, 400, "#eceae3"),
    box(0, 120, 210, 390, dice.pick(["#55707f", "#9a6f43", "#3f5d4e"])),
    box(30, 160, 46, 130, "#b9d0d9"),
    line("M20 340 h170", "#d5dadd", 12),
    box(50, 52, 110, 44, "#138a4d", 3),
    line("M78 74 h52 m-14 -12 l14 12 l-14 12", "#ffffff", 6),
  ];
  return [
    box(0, 0, WIDTH, HEIGHT, dice.pick(["#d9d5c8", "#cdd5d6", "#ddd0b8"])),
    repeated(11, (course) => line(`M0 ${course * 48} h800`, "#00000012", 2)),
    box(0, 488, WIDTH, 22, "#5d6365"),
    ground(510, "#8b918f", dice),
    placed(dice.pick([50, 550]), 0, 1, fireDoor),
    placed(dice.whole(370, 430), 410, 1, cylinder),
  ];
}
