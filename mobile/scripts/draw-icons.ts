// Draws the app's mark, a scaffold tag with a tick, into assets/.
import path from "node:path";
import sharp from "sharp";
import { LIGHT } from "../src/ui/tokens";

const SIDE = 1024;

// The origin is the middle of the tag, which is 440 wide and 720 high.
const OUTLINE =
  "M-220 -200a160 160 0 0 1 160 -160h120a160 160 0 0 1 160 160v560h-440z";
const HOLE = '<circle cy="-262" r="42" fill="black" />';

const band = (colour: string): string =>
  `<rect x="-230" y="-165" width="460" height="110" fill="${colour}" />`;

const tick = (colour: string): string =>
  `<path d="M-125 150l85 85l170 -180" fill="none" stroke="${colour}" stroke-width="74" />`;

const cutOut = (holes: string, shapes: string): string =>
  `<mask id="cut"><path d="${OUTLINE}" fill="white" />${holes}</mask>
   <g mask="url(#cut)"><path d="${OUTLINE}" fill="${LIGHT.surface}" />${shapes}</g>`;

const COLOURED = cutOut(HOLE, band(LIGHT.caution.band) + tick(LIGHT.go.band));
/** Android tints this one, so only its transparency counts. */
const SILHOUETTE = cutOut(HOLE + tick("black"), "");

type Picture = { mark: string; scale: number; ground?: string; side?: number };

const PICTURES: Record<string, Picture> = {
  icon: { mark: COLOURED, scale: 1, ground: LIGHT.holder },
  // A launcher may crop these two to a circle across 61% of their width.
  "adaptive-icon": { mark: COLOURED, scale: 0.64 },
  "monochrome-icon": { mark: SILHOUETTE, scale: 0.64 },
  "notification-icon": { mark: SILHOUETTE, scale: 1.2, side: 96 },
  splash: { mark: COLOURED, scale: 1 },
};

async function draw(name: string, picture: Picture): Promise<void> {
  const { mark, scale, ground, side = SIDE } = picture;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}"
    viewBox="${-SIDE / 2} ${-SIDE / 2} ${SIDE} ${SIDE}">
    <g transform="scale(${scale}) rotate(12) translate(0 -14)">${mark}</g></svg>`;
  await sharp(Buffer.from(svg))
    .flatten(ground ? { background: ground } : false)
    .toFile(path.join(__dirname, `../assets/${name}.png`));
}

for (const [name, picture] of Object.entries(PICTURES))
  void draw(name, picture);
