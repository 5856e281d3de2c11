import { dotted } from "@fieldwork/core/wording";
import type { ReportModel } from "../model/model";
import { PALETTE, TONES } from "../palette";
import type { Attachment, Block, Fact, Figure, Row } from "./blocks";
import { documentOf } from "./document";
import {
  CLOSING,
  GAP,
  lines,
  link,
  opening,
  paragraph,
  picture,
  span,
  tableRow,
  type TableCell,
} from "./rtf-markup";
import { SIGNATURE_MM } from "./signature";

const { paper, holder, onHolderMuted, ground, ink, muted, line } = PALETTE;

const FACTS_A_ROW = 3;
const LABEL_SHARE = 0.56;
const VERDICT_INKS = { finding: TONES.stop.ink, pass: TONES.go.ink };

export async function* writeRtf(model: ReportModel): AsyncIterable<Uint8Array> {
  const { title, footer, blocks } = documentOf(model);
  yield Buffer.from(opening(title, footer));
  for await (const block of blocks) yield Buffer.from(await drawBlock(block));
  yield Buffer.from(CLOSING);
}

async function drawBlock(block: Block): Promise<string> {
  switch (block.kind) {
    case "title":
      return [
        block.logo ? paragraph(picture(block.logo)) : "",
        paragraph(
          span(block.organization, { points: 11, bold: true, colour: holder }),
        ),
        paragraph(span(block.title, { points: 24, bold: true })),
        paragraph(span(block.subtitle, { points: 11, colour: muted })),
      ].join("");
    case "banner": {
      const title = span(block.title, {
        points: 12,
        bold: true,
        colour: paper,
      });
      const stamps = dotted(...block.stamps.map(({ label }) => label));
      const cells = sides(
        lines(caption(block.subtitle, onHolderMuted), title),
        caption(stamps, paper),
        holder,
      );
      return paragraph("") + tableRow(cells);
    }
    case "figures":
      return (
        GAP +
        tableRow(
          block.figures.map((figure) =>
            figureCell(figure, 1 / block.figures.length),
          ),
        )
      );
    case "facts":
      return GAP + drawFacts(block.facts);
    case "notice":
      return (
        GAP +
        tableRow(
          across(
            span(block.text, { colour: TONES.caution.ink }),
            TONES.caution.wash,
          ),
        )
      );
    case "heading": {
      const text = span(block.text, { points: 12, bold: true, colour: holder });
      return (
        GAP +
        tableRow(sides(text, span(block.aside, { colour: muted })), holder)
      );
    }
    case "entry":
      return tableRow(across(caption(block.text), ground));
    case "rows": {
      let drawn = "";
      for (const row of block.rows) drawn += await drawRow(row);
      return drawn;
    }
    case "tag": {
      const tone = TONES[block.stamp.tone];
      const head = sides(
        span(block.title, { bold: true }),
        caption(block.stamp.label, tone.ink),
        tone.wash,
      );
      const body = lines(
        span(block.detail, { colour: muted }),
        ...block.lines.map((text) => span(text)),
        drawAttachments(block.attachments),
      );
      return GAP + tableRow(head) + tableRow(across(body), line);
    }
  }
}

function caption(text: string, colour = muted): string {
  return span(text, { points: 8, bold: true, colour });
}

function across(content: string, fill?: string): TableCell[] {
  return [{ content, share: 1, fill }];
}

function sides(left: string, right: string, fill?: string): TableCell[] {
  return [
    { content: left, share: 0.68, fill },
    { content: right, share: 0.32, fill, alignRight: true },
  ];
}

function figureCell(
  { label, value, detail, tone }: Figure,
  share: number,
): TableCell {
  const { ink: colour, wash } = TONES[tone];
  const content = lines(
    caption(label, colour),
    span(value, { points: 24, bold: true, colour }),
    span(detail, { colour }),
  );
  return { content, share, fill: wash };
}

function drawFacts(facts: Fact[]): string {
  const cells = facts.map(({ label, value }) => ({
    content: lines(caption(label), span(value)),
    share: 1 / FACTS_A_ROW,
  }));
  let drawn = "";
  while (cells.length > 0) drawn += tableRow(cells.splice(0, FACTS_A_ROW));
  return drawn;
}

async function drawRow({
  label,
  text,
  verdict,
  paragraphs,
  signature,
  attachments,
}: Row): Promise<string> {
  const isFinding = verdict === "finding";
  const fill = isFinding ? TONES.stop.wash : undefined;
  const answer = lines(
    span(isFinding ? dotted(text, "Finding") : text, {
      bold: true,
      colour: verdict ? VERDICT_INKS[verdict] : ink,
    }),
    signature && (await drawSignature(signature)),
  );
  const cells = [
    { content: span(label), share: LABEL_SHARE, fill, leadingText: label },
    { content: answer, share: 1 - LABEL_SHARE, fill, leadingText: text },
  ];

  const below = lines(
    ...paragraphs.map((words) => span(words)),
    drawAttachments(attachments),
  );
  return below
    ? tableRow(cells) +
        tableRow(
          [{ content: below, share: 1, fill, leadingText: paragraphs[0] }],
          line,
        )
    : tableRow(cells, line);
}

/** RTF holds no SVG. */
async function drawSignature(svg: string): Promise<string> {
  const { default: sharp } = await import("sharp");
  const jpeg = await sharp(Buffer.from(svg))
    .flatten({ background: paper })
    .jpeg()
    .toBuffer();
  return picture({
    jpeg,
    widthMm: SIGNATURE_MM.width,
    heightMm: SIGNATURE_MM.height,
  });
}

function drawAttachments(attachments: Attachment[]): string {
  const pictures = attachments.flatMap((file) =>
    file.picture ? picture(file.picture) : [],
  );
  const links = attachments.map(({ label, url }) => link(label, url));
  return lines(pictures.join(" "), links.join("   "));
}
