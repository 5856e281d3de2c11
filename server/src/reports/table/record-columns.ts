import { wallClockIn } from "@fieldwork/core/calendar";
import type { Score } from "@fieldwork/core/form/scoring";
import { SUBMISSION_STATE_NAMES } from "@fieldwork/core/workflow/submission";
import { dotted } from "@fieldwork/core/wording";
import type { ReportModel } from "../model/model";
import type { ReportedSubmission } from "../model/submissions";
import { rowsWhere, type PlacedRow } from "../model/wording";
import { linksCell, type Cell, type Column } from "./cells";

type RecordColumn = Column<ReportedSubmission>;

/** What tells one submission from another. Every sheet starts with these. */
export function identityColumns(model: ReportModel): RecordColumn[] {
  return named(model, {
    submission_id: ({ id }) => id,
    submitted_at({ filed_at }) {
      const { date, time } = wallClockIn(filed_at, model.org.time_zone);
      return { type: "moment", text: `${date} ${time}` };
    },
    submitted_by: ({ author_name }) => author_name,
    site: ({ site_name }) => site_name,
  });
}

/** What is known of a submission beside its answers. */
export function outcomeColumns(model: ReportModel): RecordColumn[] {
  return named(model, {
    lat: ({ gps_lat }) => gps_lat,
    lng: ({ gps_lng }) => gps_lng,
    place: ({ address }) => address,
    score_percent: ({ score }) => score && percentOf(score),
    score_earned: ({ score }) => score?.earned ?? null,
    score_possible: ({ score }) => score?.possible ?? null,
    findings_count: ({ findings_count }) => findings_count,
    findings: ({ sections }) =>
      lines(
        rowsWhere(sections, (row) => row.finding),
        (row) => row.text,
      ),
    notes: ({ sections }) =>
      lines(
        rowsWhere(sections, (row) => Boolean(row.remark?.note)),
        (row) => row.remark?.note,
      ),
    note_photos({ sections }) {
      const rows = rowsWhere(sections, (row) => row.remark !== undefined);
      return linksCell(
        model,
        rows.flatMap((row) => row.remark?.photos ?? []),
      );
    },
    state: ({ state }) => SUBMISSION_STATE_NAMES[state],
    review_comment: ({ review_comment }) => review_comment,
    flags: ({ flags }) => flags.join(" "),
    duration_s: ({ duration_s }) => duration_s,
    version: ({ version }) => version,
  });
}

/** A question keeps its label as its heading, so a column of ours with that name gives way. */
function named(
  { questions }: ReportModel,
  cells: Record<string, (submission: ReportedSubmission) => Cell>,
): RecordColumn[] {
  const labels = new Set(questions.map(({ label }) => label));
  return Object.entries(cells).map(([name, cell]) => ({
    heading: labels.has(name) ? `submission_${name}` : name,
    cell,
  }));
}

function percentOf({ earned, possible }: Score): number | null {
  return possible > 0 ? Number(((100 * earned) / possible).toFixed(2)) : null;
}

function lines(
  rows: PlacedRow[],
  textOf: (row: PlacedRow) => string | undefined,
): string {
  return rows
    .map((row) => `${dotted(row.where, row.label)}: ${textOf(row)}`)
    .join("\n");
}
