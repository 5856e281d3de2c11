// A document is a run of blocks. PDF, HTML and RTF differ only in how they draw each kind.

import type { Tone } from "../palette";

export type Stamp = { label: string; tone: Tone };

export type Picture = {
  jpeg: Buffer;
  pixels: number;
  widthMm: number;
  heightMm: number;
};

/** A photo, video or recording. Without a picture, its label is the link. */
export type Attachment = {
  label: string;
  url: string;
  picture: Picture | null;
};

export type Row = {
  label: string;
  text: string;
  /** Set for a finding, and for an answer that earned full marks. */
  verdict: "finding" | "pass" | null;
  /** Set below, across the page: a long answer, and the note. */
  paragraphs: string[];
  /** As SVG. */
  signature: string | null;
  attachments: Attachment[];
};

export type Figure = {
  label: string;
  value: string;
  detail: string;
  tone: Tone;
};

export type Fact = { label: string; value: string };

export type Block =
  | {
      kind: "title";
      organization: string;
      logo: Picture | null;
      title: string;
      subtitle: string;
    }
  /** Starts one of several submissions. */
  | { kind: "banner"; title: string; subtitle: string; stamps: Stamp[] }
  | { kind: "figures"; figures: Figure[] }
  | { kind: "facts"; facts: Fact[] }
  | { kind: "notice"; text: string }
  | { kind: "heading"; text: string; aside: string }
  /** Starts an entry of a repeating section. */
  | { kind: "entry"; text: string }
  | { kind: "rows"; rows: Row[] }
  /** A finding or a corrective action. */
  | {
      kind: "tag";
      title: string;
      detail: string;
      stamp: Stamp;
      lines: string[];
      attachments: Attachment[];
    };

export type ReportDocument = {
  title: string;
  /** Stands at the foot of each page. */
  footer: string;
  blocks: AsyncIterable<Block>;
};
