import type { Dice } from "../dice";
import { cone, pallet, SHADOW, sky, worker } from "./props";
import { box, ground, line, oval, placed, repeated, shape } from "./shapes";

export function scaffold(dice: Dice): string[] {
  const steel = "#c3cacd";
  const wall = [
    box(
      0,
      0,
      560,
      440,
      dice.pick(["#a2573f", "#b9855c", "#8c4a3c", "#c9bda6"]),
    ),
    repeated(44, (course) => line(`M0 ${course * 10} h560`, "#00000018", 1)),
  ];
  const lift = (level: number): string =>
    placed(0, 110 + level * 120, 1, [
      repeated(
        4,
        (bay) =>
          box(38 + bay * 140, -92, 64, 74, "#e9e7df") +
          box(43 + bay * 140, -87, 54, 64, dice.pick(["#35485a", "#587286"])),
      ),
      box(0, 6, 560, 16, SHADOW),
      box(-14, -10, 588, 18, dice.pick(["#cfa968", "#bd9657"])),
      line("M-20 -34 h600 M-20 -60 h600 M-20 11 h600", steel, 4),
      line(level % 2 ? "M140 10 l140 -120" : "M280 10 l-140 -120", steel, 4),
    ]);
  const standard = (index: number): string =>
    line(`M${index * 140} -30 V450`, steel, 6) +
    box(index * 140 - 6, 370, 12, 76, "#f0c419", 4) +
    box(index * 140 - 20, 448, 40, 7, "#9b7a4c");
  const ladder =
    line("M470 450 V200 M498 450 V200", "#dfe3e5", 4) +
    repeated(12, (rung) => line(`M470 ${215 + rung * 20} h28`, "#dfe3e5", 3));
  const tag =
    box(409, 300, 22, 42, "#137a4b", 4) + box(413, 312, 14, 26, "#ffffff");
  return [
    sky(dice),
    ground(490, "#8e897e", dice),
    placed(dice.whole(60, 180), 60, 1, [
      ...wall,
      repeated(3, lift),
      repeated(5, standard),
      ladder,
      tag,
    ]),
    pallet(dice.whole(40, 160), 560, 1, dice),
    worker(dice.whole(320, 480), 550, 0.85, dice),
    cone(dice.whole(600, 740), 565, 1),
  ];
}

export function excavation(dice: Dice): string[] {
  const paint = dice.pick(["#eab414", "#e9731c"]);
  const digger = [
    oval(90, 4, 130, 12, SHADOW),
    box(-10, -38, 200, 40, "#25282a", 20),
    repeated(5, (wheel) => oval(14 + wheel * 38, -18, 12, 12, "#565c60")),
    line("M30 -80 L-70 -200 L-190 -90", paint, 22),
    line("M10 -80 L-40 -150", "#d5dadd", 6),
    shape("M-205 -100 q-35 55 25 75 l28 -14 l-24 -58 Z", "#35393c"),
    box(10, -98, 185, 56, paint, 10),
    box(22, -170, 88, 100, "#2b3033", 10),
    box(30, -162, 72, 62, "#9dbccd", 6),
  ];
  const barrier = (index: number): string =>
    placed(index * 190 - 40, 560, 1, [
      line("M0 0 V-95 H170 V0 M0 -30 H170", "#e8531b", 9),
      box(0, -92, 170, 26, "#f4f2ec"),
      repeated(4, (stripe) =>
        shape(`M${8 + stripe * 42} -66 l12 -26 h20 l-12 26 Z`, "#cf271c"),
      ),
    ]);
  return [
    sky(dice),
    ground(300, "#9a8160", dice),
    shape("M20 330 q80 -130 200 0 Z", "#75593a"),
    shape("M270 330 h90 L430 600 H90 Z", "#5b432c"),
    shape("M300 350 h36 L340 600 H190 Z", "#33261a"),
    line("M318 365 L262 600", dice.pick(["#e5c319", "#2c74c4"]), 13),
    placed(dice.whole(500, 560), 390, 1, digger),
    worker(dice.whole(110, 190), 420, 0.95, dice),
    repeated(dice.whole(2, 4), barrier),
    cone(dice.whole(700, 750), 560, 1.3),
  ];
}
