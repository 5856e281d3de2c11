import type {
  AnswerRow,
  AnswerSection,
} from "@fieldwork/core/form/read-submission";
import type { Score } from "@fieldwork/core/form/scoring";
import { counted } from "@fieldwork/core/wording";

/** A longer section is cut into several panels, so that only those in view are drawn. */
const ROWS_IN_A_PANEL = 10;

type PanelBlock = {
  kind: "panel";
  key: string;
  title: string;
  rows: AnswerRow[];
};

export type AnswerBlock =
  | { kind: "heading"; key: string; title: string; score: Score | null }
  | PanelBlock;

/** A submission as the items of a list: its findings first, then every section. */
export function answerBlocks(sections: AnswerSection[]): AnswerBlock[] {
  return [...findingBlocks(sections), ...sections.flatMap(sectionBlocks)];
}

function findingBlocks(sections: AnswerSection[]): AnswerBlock[] {
  const found = sections.flatMap(({ title, repeats, entries }) =>
    entries.flatMap(({ rows }, index) =>
      panels(
        "finding",
        repeats ? `${title} · ${index + 1} of ${entries.length}` : title,
        rows.filter((row) => row.finding),
      ),
    ),
  );
  const count = found.reduce((sum, { rows }) => sum + rows.length, 0);
  if (count === 0) return [];

  const title = counted(count, "finding");
  return [{ kind: "heading", key: "findings", title, score: null }, ...found];
}

function sectionBlocks(section: AnswerSection): AnswerBlock[] {
  const { key = "", title, score, repeats, entries } = section;
  return [
    {
      kind: "heading",
      key: `section ${key}`,
      title: title || "Answers",
      score,
    },
    ...entries.flatMap(({ rows }, index) =>
      panels(
        "answer",
        repeats ? `Entry ${index + 1} of ${entries.length}` : "",
        rows,
      ),
    ),
  ];
}

function panels(group: string, title: string, rows: AnswerRow[]): PanelBlock[] {
  const blocks: PanelBlock[] = [];
  for (let start = 0; start < rows.length; start += ROWS_IN_A_PANEL) {
    blocks.push({
      kind: "panel",
      key: `${group} ${rows[start]?.path}`,
      title,
      rows: rows.slice(start, start + ROWS_IN_A_PANEL),
    });
  }
  return blocks;
}
