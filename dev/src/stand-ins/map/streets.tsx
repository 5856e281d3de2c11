import type { ReactNode } from "react";
import { createDice, type Dice } from "../../dice";
import { TOWNS } from "../geocoder";
import { pixelOf, regionOf, type Viewport } from "./viewport";

const MIN_BLOCK_PIXELS = 44;
const MAIN_ROAD_EVERY = 5;
const BUILT_UP = ["#e9e6df", "#e4e1d9", "#edeae4"];
const PARK = "#cbe3bd";
const WATER = "#b4d5ea";

/** Invented streets. They follow from the coordinates, so they stay put as the map moves. */
export function Streets({ viewport }: { viewport: Viewport }): ReactNode {
  const { lat, lng, latSpan, lngSpan } = regionOf(viewport);
  const blockDegrees =
    2 ** Math.ceil(Math.log2(MIN_BLOCK_PIXELS / viewport.scale));
  const rows = linesAcross(lat / blockDegrees, latSpan / blockDegrees);
  const columns = linesAcross(lng / blockDegrees, lngSpan / blockDegrees);

  function junction(row: number, column: number): string {
    const dice = diceAt(row, column);
    const { x, y } = pixelOf(viewport, {
      lat:
        (row + Math.sin(column / 3) * 0.7 + dice.between(-0.15, 0.15)) *
        blockDegrees,
      lng:
        (column + Math.sin(row / 2) * 0.7 + dice.between(-0.15, 0.15)) *
        blockDegrees,
    });
    return `${x},${y}`;
  }

  function block(row: number, column: number): ReactNode {
    const corners = [
      junction(row, column),
      junction(row, column + 1),
      junction(row + 1, column + 1),
      junction(row + 1, column),
    ];
    return (
      <polygon
        key={`${row} ${column}`}
        points={corners.join(" ")}
        fill={groundOf(diceAt(row, column))}
      />
    );
  }

  return (
    <g aria-hidden>
      <g stroke="white" strokeWidth={2.5}>
        {rows.flatMap((row) => columns.map((column) => block(row, column)))}
      </g>
      <g stroke="#f6d98b" strokeWidth={4.5} strokeLinejoin="round" fill="none">
        {rows.filter(isMainRoad).map((row) => (
          <polyline
            key={row}
            points={columns.map((column) => junction(row, column)).join(" ")}
          />
        ))}
        {columns.filter(isMainRoad).map((column) => (
          <polyline
            key={column}
            points={rows.map((row) => junction(row, column)).join(" ")}
          />
        ))}
      </g>
      <g fill="#56615c" stroke="white" strokeWidth={3} paintOrder="stroke">
        {TOWNS.map((town) => (
          <text key={town.name} {...pixelOf(viewport, town)}>
            {town.name}
          </text>
        ))}
      </g>
    </g>
  );
}

/** The numbers of the streets in view, and a few beyond each edge. */
function linesAcross(middle: number, span: number): number[] {
  const first = Math.floor(middle - span / 2) - 2;
  return Array.from(
    { length: Math.ceil(span) + 5 },
    (_, index) => first + index,
  );
}

function isMainRoad(line: number): boolean {
  return line % MAIN_ROAD_EVERY === 0;
}

function diceAt(row: number, column: number): Dice {
  return createDice(row * 7919 + column);
}

function groundOf(dice: Dice): string {
  if (dice.chance(0.1)) return PARK;
  return dice.chance(0.03) ? WATER : dice.pick(BUILT_UP);
}
