import { isSignature, itemsOf } from "@fieldwork/core/form/answer";
import { isMediaKind, isWorkingStep } from "@fieldwork/core/form/field";
import type {
  AnswerRow,
  AnswerSection,
} from "@fieldwork/core/form/read-submission";
import { scoreOf, scoreText } from "@fieldwork/core/form/scoring";
import { dotted } from "@fieldwork/core/wording";
import type { ReportedSubmission } from "../model/submissions";
import { rowsWhere } from "../model/wording";
import type { Attach } from "./attachments";
import type { Block, Row } from "./blocks";
import { signatureSvg } from "./signature";

const MAX_SHORT_ANSWER_CHARACTERS = 160;
/** A long PDF can be cut into parts only between blocks. */
const MAX_ROWS_A_BLOCK = 20;

/** Every answer, section by section. */
export async function answerBlocks(
  sections: AnswerSection[],
  attach: Attach,
): Promise<Block[]> {
  const blocks: Block[] = [];
  for (const { title, score, repeats, entries } of sections) {
    const shown = entries.map(({ rows }) => rows.filter(isForReaders));
    if (shown.every((rows) => rows.length === 0)) continue;
    blocks.push({
      kind: "heading",
      text: title || "Answers",
      aside: score ? scoreText(score) : "",
    });
    for (const [index, entry] of shown.entries()) {
      if (entry.length === 0) continue;
      if (repeats)
        blocks.push({
          kind: "entry",
          text: `Entry ${index + 1} of ${entries.length}`,
        });
      const rows = await Promise.all(entry.map((row) => rowOf(row, attach)));
      while (rows.length > 0)
        blocks.push({ kind: "rows", rows: rows.splice(0, MAX_ROWS_A_BLOCK) });
    }
  }
  return blocks;
}

function isForReaders({ field, remark }: AnswerRow): boolean {
  return !isWorkingStep(field) || remark !== undefined;
}

async function rowOf(row: AnswerRow, attach: Attach): Promise<Row> {
  const { field, label, text, answer, remark } = row;
  const files = isMediaKind(field.type)
    ? await attach(field.type, itemsOf(answer))
    : [];
  const photos = remark ? await attach("photo", remark.photos) : [];
  const isLong = text.length > MAX_SHORT_ANSWER_CHARACTERS;
  const paragraphs = isLong ? [text] : [];
  if (remark?.note) paragraphs.push(`Note: ${remark.note}`);
  return {
    label,
    text: isLong ? "" : text,
    verdict: verdictOf(row),
    paragraphs,
    signature: isSignature(answer) ? signatureSvg(answer) : null,
    attachments: [...files, ...photos],
  };
}

function verdictOf({ finding, field, answer }: AnswerRow): Row["verdict"] {
  if (finding) return "finding";
  const score = scoreOf(field, answer);
  return score && score.earned >= score.possible ? "pass" : null;
}

/** The findings alone, each with its note and photos. */
export async function findingBlocks(
  { sections, findings_count }: ReportedSubmission,
  attach: Attach,
): Promise<Block[]> {
  const findings = rowsWhere(sections, (row) => row.finding);
  if (findings.length === 0) return [];

  const aside =
    findings.length < findings_count
      ? `${findings.length} of ${findings_count} shown`
      : "";
  const blocks: Block[] = [{ kind: "heading", text: "Findings", aside }];
  for (const { label, where, text, remark } of findings) {
    blocks.push({
      kind: "tag",
      title: label,
      detail: dotted(where, `Answer: ${text}`),
      stamp: { label: "Finding", tone: "stop" },
      lines: remark?.note ? [remark.note] : [],
      attachments: await attach("photo", remark?.photos),
    });
  }
  return blocks;
}
