import type { SignatureAnswer } from "@fieldwork/core/form/answer";
import { PALETTE } from "../palette";

export const SIGNATURE_MM = { width: 50, height: 20 };

const PIXELS_A_MM = 10;
const PEN_MM = 0.35;

export function signatureSvg({
  width,
  height,
  strokes,
}: SignatureAnswer): string {
  // The "h0" lets a stroke of one point leave a dot.
  const path = strokes
    .filter((stroke) => stroke.length > 0)
    .map((stroke) => `M${stroke.join(" ")}h0`)
    .join("");
  const unitsAMm = Math.max(
    width / SIGNATURE_MM.width,
    height / SIGNATURE_MM.height,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" role="img" aria-label="Signature"
    width="${SIGNATURE_MM.width * PIXELS_A_MM}" height="${SIGNATURE_MM.height * PIXELS_A_MM}"
    viewBox="0 0 ${width} ${height}" preserveAspectRatio="xMinYMid">
    <path d="${path}" fill="none" stroke="${PALETTE.ink}" stroke-width="${PEN_MM * unitsAMm}"
      stroke-linecap="round" stroke-linejoin="round"/></svg>`;
}
