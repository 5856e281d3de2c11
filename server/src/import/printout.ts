import type { ImportChoice, ImportedRow } from "@fieldwork/core/api/import";
import {
  isQuestion,
  isRepeat,
  type FieldDef,
} from "@fieldwork/core/form/field";
import { counted } from "@fieldwork/core/wording";
import type { Imported, Outcome } from "./import-file";
import { shortened } from "./shortened";

const LABEL_CHARACTERS = 90;

function choiceLine({ sheet, column, name, samples }: ImportChoice): string {
  const flags = column
    ? `--sheet ${sheet} --column ${column}`
    : `--sheet ${sheet}`;
  return `  ${flags}  ${name}: ${samples.join(" | ")}`;
}

function fieldLine(field: FieldDef, row: number | undefined): string {
  const type = isRepeat(field) ? "repeat" : field.type;
  const label = shortened(field.label.replace(/\s+/g, " "), LABEL_CHARACTERS);
  return `${String(row ?? "+").padStart(5)}  ${type.padEnd(11)} ${label} [${field.key}]`;
}

function rowLine({
  row,
  outcome,
  logic_lost,
  text,
  reason,
}: ImportedRow): string {
  return `Row ${row} ${outcome}${logic_lost ? ", logic lost" : ""}: “${text}”. ${reason}`;
}

function countsByType(fields: FieldDef[]): string {
  const counts = new Map<string, number>();
  for (const { type } of fields) counts.set(type, (counts.get(type) ?? 0) + 1);
  return [...counts].map(([type, count]) => `${count} ${type}`).join(", ");
}

function importedLines({ draft, rows, notes }: Imported): string[] {
  const rowOf = new Map(rows.map(({ key, row }) => [key, row]));
  const questions = draft.fields.filter(isQuestion);
  const added = questions.filter(({ key }) => !rowOf.has(key)).length;
  const sections = draft.fields.filter(({ type }) => type === "section");
  const count = (outcome: ImportedRow["outcome"]): number =>
    rows.filter((row) => row.outcome === outcome).length;
  const lost = rows.filter((row) => row.logic_lost).length;

  return [
    `“${draft.name}” is ready to publish.`,
    `${counted(questions.length - added, "question")} from rows, and ${added} added (+). ${counted(sections.length, "section")}, ${sections.filter(isRepeat).length} repeating.`,
    `By type: ${countsByType(questions)}.`,
    `Rows: ${count("imported")} imported, ${count("changed")} changed, ${count("skipped")} skipped. Logic lost in ${lost}.`,
    ...notes,
    ...draft.fields.map((field) => fieldLine(field, rowOf.get(field.key))),
    ...rows.filter(({ outcome }) => outcome !== "imported").map(rowLine),
  ];
}

export function describeOutcome(outcome: Outcome): string {
  const lines =
    "error" in outcome
      ? [
          `Not imported. ${outcome.error.message}`,
          ...(outcome.error.choices ?? []).map(choiceLine),
        ]
      : importedLines(outcome);
  return lines.map((line) => `  ${line}`).join("\n");
}

export function describeTotals(outcomes: Outcome[]): string {
  const imported = outcomes.filter((outcome) => "draft" in outcome);
  const whole = imported.filter(
    ({ rows }) => !rows.some((row) => row.logic_lost),
  );
  return `${imported.length} of ${counted(outcomes.length, "file")} imported, ${whole.length} with all logic kept.`;
}
