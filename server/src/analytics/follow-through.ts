import type { Analytics } from "@fieldwork/core/api/analytics";
import { dateIn } from "@fieldwork/core/calendar";
import { sql } from "kysely";
import { overdueAt } from "../actions/queries";
import type { Org } from "../db/org";
import { filteredSubmissions } from "../submissions/filter";
import { localDay } from "./local-day";
import type { TemplateFilter } from "./snapshot";

/** The age, in days, at which each group of open actions starts. */
const AGE_GROUPS = [0, 8, 15, 31, 61];

export function countTimeliness(
  org: Org,
  { template_id, site_id, from, to }: TemplateFilter,
  now: Date,
): Promise<Analytics["tasks"]> {
  let tasks = org.db
    .selectFrom("tasks")
    .where("template_id", "=", template_id)
    .where("state", "!=", "cancelled");
  if (site_id) tasks = tasks.where("site_id", "=", site_id);
  if (from) tasks = tasks.where(localDay(org, "due_at"), ">=", from);
  if (to) tasks = tasks.where(localDay(org, "due_at"), "<=", to);

  const count = org.db.fn.countAll<number>();
  return tasks
    .select([
      count.filterWhereRef("submitted_at", "<=", "due_at").as("on_time"),
      count.filterWhereRef("submitted_at", ">", "due_at").as("late"),
      count
        .filterWhere("submitted_at", "is", null)
        .filterWhere("due_at", "<", now.toISOString())
        .as("overdue"),
    ])
    .executeTakeFirstOrThrow();
}

/** The dates do not apply: they would hide the oldest actions, which matter most. */
export async function countOpenActions(
  org: Org,
  { template_id, site_id }: TemplateFilter,
  now: Date,
): Promise<Analytics["open_actions"]> {
  const age = sql`${dateIn(now, org.time_zone)}::date - ${localDay(org, "raised_at")}`;
  const submissions = filteredSubmissions(org, { template_id, site_id });
  const rows = await org.db
    .selectFrom("actions")
    .where("state", "=", "open")
    .where("submission_id", "in", submissions.select("submissions.id"))
    .select(({ fn }) => [
      sql<number>`width_bucket(${age}, ${AGE_GROUPS.slice(1)}::int[])`.as(
        "age_group",
      ),
      fn.countAll<number>().as("count"),
      fn.countAll<number>().filterWhere(overdueAt(org, now)).as("overdue"),
    ])
    .groupBy("age_group")
    .execute();

  return AGE_GROUPS.map((min_days, index) => {
    const next = AGE_GROUPS[index + 1];
    const { count = 0, overdue = 0 } =
      rows.find((row) => row.age_group === index) ?? {};
    return { min_days, max_days: next ? next - 1 : null, count, overdue };
  });
}
