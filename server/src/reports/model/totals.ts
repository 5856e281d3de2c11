import type { Score } from "@fieldwork/core/form/scoring";
import { sql } from "kysely";
import type { Org } from "../../db/org";

export type Totals = {
  approved: number;
  score: Score | null;
  findings: number;
  withFindings: number;
  files: number;
  /** Without the cancelled ones. */
  actions: number;
  openActions: number;
};

export async function readTotals(
  org: Org,
  submissionIds: string[],
): Promise<Totals> {
  const submissions = org.db
    .selectFrom("submissions")
    .where(sql<boolean>`submissions.id = any(${submissionIds})`);
  const { earned, possible, ...sums } = await submissions
    .select([
      sql<number>`count(*) filter (where state = 'approved')`.as("approved"),
      sql<number | null>`sum((score->'earned')::numeric)::float8`.as("earned"),
      sql<number | null>`sum((score->'possible')::numeric)::float8`.as(
        "possible",
      ),
      sql<number>`coalesce(sum(jsonb_array_length(findings)), 0)`.as(
        "findings",
      ),
      sql<number>`count(*) filter (where findings <> '[]')`.as("withFindings"),
      sql<number>`coalesce(sum(cardinality(media_ids)), 0)`.as("files"),
    ])
    .executeTakeFirstOrThrow();

  const actions = await org.db
    .selectFrom("actions")
    .select([
      sql<number>`count(*) filter (where state <> 'cancelled')`.as("actions"),
      sql<number>`count(*) filter (where state = 'open')`.as("openActions"),
    ])
    .where("submission_id", "in", submissions.select("submissions.id"))
    .executeTakeFirstOrThrow();

  const score =
    earned === null || possible === null ? null : { earned, possible };
  return { ...sums, ...actions, score };
}
