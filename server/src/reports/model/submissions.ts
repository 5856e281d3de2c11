import type { ReportFilter } from "@fieldwork/core/api/reports";
import {
  readSubmission,
  type AnswerSection,
} from "@fieldwork/core/form/read-submission";
import { sql } from "kysely";
import type { Org } from "../../db/org";
import { compiledVersion } from "../../submissions/compiled-versions";
import {
  filteredSubmissions,
  type SubmissionsQuery,
} from "../../submissions/filter";
import {
  AUTHOR_NAME,
  SITE_NAME,
  TEMPLATE_VERSION,
} from "../../submissions/queries";
import type { SubmissionRow } from "../../submissions/tables";

export type ReportedSubmission = Pick<
  SubmissionRow,
  | "id"
  | "state"
  | "filed_at"
  | "duration_s"
  | "gps_lat"
  | "gps_lng"
  | "address"
  | "flags"
  | "score"
  | "review_comment"
> & {
  version: number;
  author_name: string;
  site_name: string | null;
  findings_count: number;
  sections: AnswerSection[];
};

export type Selection = { template_id: string; filter: ReportFilter };

export function selectedSubmissions(
  org: Org,
  { template_id, filter }: Selection,
): SubmissionsQuery {
  const query = filteredSubmissions(org, { ...filter, template_id });
  return filter.submission_id
    ? query.where("submissions.id", "=", filter.submission_id)
    : query;
}

/** Each submission is laid out only when its turn comes, so that its rows are soon garbage. */
export async function readBatch(
  org: Org,
  ids: string[],
  layOut: (sections: AnswerSection[]) => AnswerSection[],
): Promise<Iterable<ReportedSubmission>> {
  const rows = await org.db
    .selectFrom("submissions")
    .select([
      "id",
      "state",
      "filed_at",
      "duration_s",
      "gps_lat",
      "gps_lng",
      "address",
      "flags",
      "score",
      "review_comment",
      "template_version_id",
      "values",
      "remarks",
      sql<number>`jsonb_array_length(findings)`.as("findings_count"),
      TEMPLATE_VERSION.as("version"),
      AUTHOR_NAME.as("author_name"),
      SITE_NAME.as("site_name"),
    ])
    .where((eb) => eb("id", "=", eb.fn.any(eb.val(ids))))
    .orderBy("filed_at")
    .orderBy("received_at")
    .execute();

  const stored = [];
  for (const row of rows) {
    const { form } = await compiledVersion(org, row.template_version_id);
    stored.push({ row, form });
  }
  return mapLazily(stored, ({ row, form }) => ({
    sections: layOut(readSubmission(form, row)),
    ...row,
  }));
}

function* mapLazily<Item, Result>(
  items: Item[],
  change: (item: Item) => Result,
): Iterable<Result> {
  for (const item of items) yield change(item);
}
