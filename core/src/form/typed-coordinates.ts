import { BAD_LATITUDE, BAD_LONGITUDE } from "./answer-schema";
import { withPlainDigits } from "./typed-number";

type TypedCoordinates =
  { ok: true; lat: number; lng: number } | { ok: false; message: string };

const MAX_TYPED_CHARACTERS = 100;

/** Seven decimals of a degree are about a centimetre. */
const DEGREE_DECIMALS = 7;

const UNREADABLE: TypedCoordinates = {
  ok: false,
  message: "Write latitude, then longitude, such as -33.4489, -70.6693.",
};

/** Ways to cut the text in two, the surest first. */
const HALVES = [
  /^([^;/]+)[;/]([^;/]+)$/,
  /^([NSEW][^NSEW]+?),? ?([NSEW][^NSEW]+)$/,
  /^([^NSEW]+[NSEW]) ?,?([^NSEW]+[NSEW])$/,
  /^(.+), (.+)$/,
  /^(\S+) ([+-]?[\d.,]+°?)$/,
  /^([^,]+),([^,]+)$/,
  /^([+-]?\d+,\d+),([+-]?\d+,\d+)$/,
  /^(.+°.*) ([+-]?[\d.,]+ ?°.*)$/,
];

const AMOUNT = String.raw`(\d+(?:[.,]\d+)?)`;
/** Degrees, then perhaps minutes and seconds, once their signs are spaces. */
const ANGLE = new RegExp(
  `^([NSEW+-]?) ?${AMOUNT}(?: ${AMOUNT})?(?: ${AMOUNT})? ?([NSEW]?)$`,
);

type Angle = { degrees: number; axis: "lat" | "lng" | undefined };

const AXES: Record<string, Angle["axis"]> = {
  N: "lat",
  S: "lat",
  E: "lng",
  W: "lng",
};

function readAngle(text: string): Angle | undefined {
  const match = ANGLE.exec(text.replace(/[°'"′″’” ]+/g, " ").trim());
  if (!match) return undefined;
  const [, before, whole, minutes, seconds, after] = match;
  if (before && after) return undefined;

  const parts = [whole, minutes, seconds].flatMap((part) =>
    part ? Number(part.replace(",", ".")) : [],
  );
  if (!parts.slice(0, -1).every(Number.isInteger)) return undefined;
  if (parts.slice(1).some((part) => part >= 60)) return undefined;

  const size = parts.reduce((sum, part, index) => sum + part / 60 ** index, 0);
  const direction = before || after || "+";
  const signed = "SW-".includes(direction) ? 0 - size : size;
  return {
    degrees: Number(signed.toFixed(DEGREE_DECIMALS)),
    axis: AXES[direction],
  };
}

function toPosition(first: Angle, second: Angle): TypedCoordinates {
  if (first.axis && first.axis === second.axis) return UNREADABLE;
  const isSwapped = first.axis === "lng" || second.axis === "lat";
  const lat = (isSwapped ? second : first).degrees;
  const lng = (isSwapped ? first : second).degrees;
  if (Math.abs(lat) > 90) return { ok: false, message: BAD_LATITUDE };
  if (Math.abs(lng) > 180) return { ok: false, message: BAD_LONGITUDE };
  return { ok: true, lat, lng };
}

/** Reads `-33.4489, -70.6693`, `45,46; 9,19`, `45°27'51"N 9°11'24"E` and the like. */
export function readCoordinates(typed: string): TypedCoordinates {
  if (typed.length > MAX_TYPED_CHARACTERS) return UNREADABLE;
  const text = withPlainDigits(typed)
    .toUpperCase()
    .replaceAll("٫", ".")
    .replace(/[،，]/g, ", ")
    .replace(/[º˚]/g, "°")
    .replace(/[\s()]+/g, " ")
    .trim();
  // "45,46" may as well be one number with a decimal comma.
  if (/^[+-]?\d+,\d+$/.test(text) && text !== "0,0") return UNREADABLE;

  for (const halves of HALVES) {
    const [, left = "", right = ""] = halves.exec(text) ?? [];
    const first = readAngle(left);
    const second = readAngle(right);
    if (first && second) return toPosition(first, second);
  }
  return UNREADABLE;
}
