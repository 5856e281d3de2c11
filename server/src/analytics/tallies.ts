import type { Analytics, Tally } from "@fieldwork/core/api/analytics";
import { addScore } from "@fieldwork/core/form/scoring";
import { sql } from "kysely";
import type { Org } from "../db/org";
import { filteredSubmissions } from "../submissions/filter";
import { localDay } from "./local-day";
import type { TemplateFilter } from "./snapshot";

export type DayTally = Tally & { day: string };

/** Days come oldest first, and sites by name. */
export async function tallySubmissions(
  org: Org,
  filter: TemplateFilter,
): Promise<{ days: DayTally[]; sites: Analytics["sites"] }> {
  const submissions = filteredSubmissions(org, filter).select([
    localDay(org, "filed_at").as("day"),
    "site_id",
    "score",
  ]);

  // One pass gives both. Each row has either a day or a site.
  const tallies = org.db
    .selectFrom(submissions.as("filed"))
    .select(({ fn }) => [
      "day",
      "site_id",
      fn.countAll<number>().as("count"),
      sql<Tally["score"]>`
        case when count(score) > 0 then json_build_object(
          'earned', sum((score -> 'earned')::numeric),
          'possible', sum((score -> 'possible')::numeric)
        ) end`.as("score"),
    ])
    .groupBy(sql`grouping sets (day, site_id)`);

  const rows = await org.db
    .selectFrom(tallies.as("tallies"))
    .leftJoin("sites", "sites.id", "tallies.site_id")
    .select(["day", "sites.id", "sites.name", "count", "score"])
    .orderBy("day")
    .orderBy("sites.name")
    .execute();

  return {
    days: rows.flatMap(({ day, count, score }) =>
      day ? { day, count, score } : [],
    ),
    sites: rows.flatMap(({ id, name, count, score }) =>
      id && name ? { id, name, count, score } : [],
    ),
  };
}

export function sumOf(tallies: Tally[]): Tally {
  const sum: Tally = { count: 0, score: null };
  for (const { count, score } of tallies) {
    sum.count += count;
    if (score) sum.score = addScore(sum.score, score);
  }
  return sum;
}
