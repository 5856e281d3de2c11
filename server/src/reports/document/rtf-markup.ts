// The few pieces of RTF that a report needs. Lengths are in twips, a twentieth of a point.

import { PALETTE, TONES } from "../palette";
import type { Picture } from "./blocks";

const TWIPS_A_MM = 56.7;
const A4 = { width: 11_906, height: 16_838 };
const MARGIN = 900;
const TEXT_WIDTH = A4.width - 2 * MARGIN;

const COLOURS = [
  ...Object.values(PALETTE),
  ...Object.values(TONES).flatMap((tone) => Object.values(tone)),
];

const RTL = "[\\p{Script=Arabic}\\p{Script=Hebrew}]";
const RTL_START = new RegExp(`^\\P{L}*${RTL}`, "u");
/** In brackets, so that splitting a text keeps each run, at the odd places. */
const RTL_RUN = new RegExp(`(${RTL}(?:[ \\p{P}]{0,3}(?:${RTL}|\\d))*)`, "u");

type Look = { points?: number; bold?: boolean; colour?: string };

export type TableCell = {
  content: string;
  /** Its part of the page's width. */
  share: number;
  fill?: string;
  alignRight?: boolean;
  /** The text whose first letter gives the cell its direction. */
  leadingText?: string;
};

function colourNumber(colour: string): number {
  return COLOURS.indexOf(colour) + 1;
}

/** RTF is ASCII: any other character is written as its signed 16-bit code units. */
function escaped(text: string): string {
  return text.replace(/\r\n|[\\{}]|[^ -~]/g, (found) => {
    if (/[\r\n]/.test(found)) return "\\line ";
    if (found === "\t") return "\\tab ";
    if (found < " ") return "";
    if (found <= "~") return `\\${found}`;
    const unit = found.charCodeAt(0);
    return `\\u${unit > 0x7fff ? unit - 0x10000 : unit}?`;
  });
}

export function span(
  text: string,
  { points = 9.5, bold = false, colour = PALETTE.ink }: Look = {},
): string {
  const font = `\\fs${points * 2}${bold ? "\\b" : ""}\\cf${colourNumber(colour)}`;
  const runs = text
    .split(RTL_RUN)
    .map((run, place) =>
      place % 2 === 1 ? `{\\rtlch${font} ${escaped(run)}}` : escaped(run),
    );
  return `{${font} ${runs.join("")}}`;
}

/** Puts each piece that is there on a line of its own. */
export function lines(...pieces: (string | null)[]): string {
  return pieces.filter(Boolean).join("\\line ");
}

export function link(label: string, url: string): string {
  const shown = span(label, { colour: PALETTE.action });
  return `{\\field{\\*\\fldinst HYPERLINK "${escaped(url)}"}{\\fldrslt\\ul ${shown}}}`;
}

export function picture({
  jpeg,
  widthMm,
  heightMm,
}: Omit<Picture, "pixels">): string {
  const [width, height] = [widthMm, heightMm].map((mm) =>
    Math.round(mm * TWIPS_A_MM),
  );
  return `{\\pict\\jpegblip\\picwgoal${width}\\pichgoal${height}\n${jpeg.toString("hex")}}`;
}

export function paragraph(content: string): string {
  return `\\pard\\sb80\\sa80 ${content}\\par\n`;
}

/** A little space, which also ends a table. */
export const GAP = "{\\pard\\fs12\\par}\n";

/** A table's row, with a line under it if `rule` gives a colour. */
export function tableRow(cells: TableCell[], rule?: string): string {
  const border = rule
    ? `\\clbrdrb\\brdrs\\brdrw10\\brdrcf${colourNumber(rule)}`
    : "";
  let edge = 0;
  const layout = cells.map(({ share, fill }) => {
    edge += share * TEXT_WIDTH;
    const shading = fill ? `\\clcbpat${colourNumber(fill)}` : "";
    return `${border}${shading}\\cellx${Math.round(edge)}`;
  });
  const contents = cells.map(({ content, alignRight, leadingText = "" }) => {
    const direction = RTL_START.test(leadingText) ? "\\rtlpar" : "\\ltrpar";
    const alignment = alignRight ? "\\qr" : "\\ql";
    return `\\pard\\intbl\\sb70\\sa70${direction}${alignment} ${content}\\cell`;
  });
  return `\\trowd\\trgaph100${layout.join("")}\n${contents.join("\n")}\\row\n`;
}

function countedField(name: "PAGE" | "NUMPAGES"): string {
  return `{\\field{\\*\\fldinst ${name}}{\\fldrslt 1}}`;
}

export function opening(title: string, footer: string): string {
  const colours = COLOURS.map((colour) => {
    const [red, green, blue] = Buffer.from(colour.slice(1), "hex");
    return `\\red${red}\\green${green}\\blue${blue};`;
  });
  const pageNumber = `Page ${countedField("PAGE")} of ${countedField("NUMPAGES")}`;
  return [
    "{\\rtf1\\ansi\\ansicpg1252\\uc1\\deff0{\\fonttbl{\\f0\\fswiss\\fcharset0 Arial;}}",
    `{\\colortbl;${colours.join("")}}`,
    `{\\info{\\title ${escaped(title)}}}`,
    `\\paperw${A4.width}\\paperh${A4.height}\\margl${MARGIN}\\margr${MARGIN}\\margt${MARGIN}`,
    `{\\footer\\pard\\f0\\tqr\\tx${TEXT_WIDTH}\\fs14\\cf${colourNumber(PALETTE.muted)} ${escaped(footer)}\\tab ${pageNumber}\\par}\n`,
  ].join("\n");
}

export const CLOSING = `${GAP}}`;
