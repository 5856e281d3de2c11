import type { SubmissionFilter } from "@fieldwork/core/api/submissions";
import type { TimeShare, TimeSpent } from "@fieldwork/core/api/tasks";
import { sql } from "kysely";
import type { Org } from "../db/org";
import { filteredSubmissions } from "../submissions/filter";

export async function sumTimeSpent(
  org: Org,
  filter: SubmissionFilter,
): Promise<TimeSpent> {
  // One pass gives both sums. Each row has either an author or a template.
  const sums = filteredSubmissions(org, filter)
    .select(({ fn }) => [
      "author_id",
      "template_id",
      fn.countAll<number>().as("submissions"),
      fn.sum<number>("duration_s").as("duration_s"),
    ])
    .groupBy(sql`grouping sets (author_id, template_id)`);

  const rows = await org.db
    .selectFrom(sums.as("sums"))
    .leftJoin("members", "members.id", "sums.author_id")
    .leftJoin("templates", "templates.id", "sums.template_id")
    .selectAll("sums")
    .select(
      sql<string>`coalesce(members.display_name, templates.name)`.as("name"),
    )
    .orderBy("duration_s", "desc")
    .execute();

  function sharesBy(column: "author_id" | "template_id"): TimeShare[] {
    return rows.flatMap(({ [column]: id, name, submissions, duration_s }) =>
      id ? { id, name, submissions, duration_s } : [],
    );
  }
  return {
    by_member: sharesBy("author_id"),
    by_template: sharesBy("template_id"),
  };
}
