import type { Attachment, Block } from "../blocks";

// Typst holds all that it lays out in memory. A block's weight is what it
// takes of that, counted in short answers.
const PART_WEIGHT = 4_000;
const CHARACTERS_A_WEIGHT = 150;
const PICTURE_PIXELS_A_WEIGHT = 8_000;
const SIGNATURE_CHARACTERS_A_WEIGHT = 2_000;
const PANEL_WEIGHT = 8;

type Run = { blocks: Block[]; isLast: boolean };

/** Cuts a document into runs that fit in memory: between submissions, unless one alone is too heavy. */
export async function* split(
  document: AsyncIterable<Block>,
): AsyncIterable<Run> {
  let blocks: Block[] = [];
  let weight = 0;
  for await (const block of document) {
    const limit = block.kind === "banner" ? PART_WEIGHT : 1.5 * PART_WEIGHT;
    if (weight > limit) {
      yield { blocks, isLast: false };
      blocks = [];
      weight = 0;
    }
    blocks.push(block);
    weight += weightOf(block);
  }
  yield { blocks, isLast: true };
}

function weightOf(block: Block): number {
  switch (block.kind) {
    case "rows":
      return sum(
        block.rows.map(
          ({ label, text, paragraphs, signature, attachments }) =>
            contentWeight([label, text, ...paragraphs], attachments) +
            (signature?.length ?? 0) / SIGNATURE_CHARACTERS_A_WEIGHT,
        ),
      );
    case "tag":
      return (
        PANEL_WEIGHT +
        contentWeight(
          [block.title, block.detail, ...block.lines],
          block.attachments,
        )
      );
    case "notice":
    case "heading":
    case "entry":
      return contentWeight([block.text], []);
    default:
      return PANEL_WEIGHT;
  }
}

function contentWeight(texts: string[], attachments: Attachment[]): number {
  const characters = sum(texts.map((text) => text.length));
  const pixels = sum(attachments.map(({ picture }) => picture?.pixels ?? 0));
  return (
    Math.ceil(characters / CHARACTERS_A_WEIGHT) +
    attachments.length +
    pixels / PICTURE_PIXELS_A_WEIGHT
  );
}

function sum(numbers: number[]): number {
  return numbers.reduce((total, number) => total + number, 0);
}
