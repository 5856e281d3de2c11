import type { Member } from "@fieldwork/core/api/accounts";
import type {
  Action,
  ActionCounts,
  ActionFilter,
  ActionOutline,
  ActionQuery,
  ActionSummary,
} from "@fieldwork/core/api/actions";
import {
  calendarDate,
  type Page,
  type PageQuery,
} from "@fieldwork/core/api/common";
import { dateIn } from "@fieldwork/core/calendar";
import { hasRole } from "@fieldwork/core/workflow/roles";
import {
  expressionBuilder,
  sql,
  type Expression,
  type SelectQueryBuilder,
  type SqlBool,
} from "kysely";
import type { Org } from "../db/org";
import type { Tables } from "../db/tables";
import { pageByColumn } from "../http/paging";
import { notFound } from "../http/problem";
import { findLinkedMedia } from "../media/links";
import { missingMedia } from "../media/queries";
import type { Parts } from "../parts";

type Select<Row> = SelectQueryBuilder<Tables, "actions" | "members", Row>;

const eb = expressionBuilder<Tables, "actions">();

// Foreign keys keep the site and the task in the organization.
const SITE_NAME = sql<string | null>`coalesce(
  (select name from sites where id = actions.site_id),
  (select nullif(site_label, '') from submissions s join tasks on tasks.id = s.task_id
   where s.org_id = actions.org_id and s.id = actions.submission_id)
)`;

function outlines(org: Org): Select<ActionOutline> {
  return org.db
    .selectFrom("actions")
    .innerJoin("members", "members.id", "actions.owner_id")
    .select([
      "actions.id",
      "title",
      "owner_id",
      "members.display_name as owner_name",
      "due_on",
      "priority",
      "state",
      "site_id",
    ]);
}

export function selectActions(org: Org): Select<ActionSummary> {
  return outlines(org).select([
    "revision",
    "members.active as owner_active",
    SITE_NAME.as("site_name"),
    "submission_id",
    "path",
    "question",
    "answer",
    "note",
    "photo_ids",
    missingMedia("actions", "photo_ids").as("missing_media"),
    "reopen_comment",
  ]);
}

function readableBy(reader: Member): Expression<SqlBool> {
  return hasRole(reader, "supervisor")
    ? eb.lit(true)
    : eb.or({ owner_id: reader.id, raised_by: reader.id });
}

function matching(org: Org, filter: ActionFilter): Expression<SqlBool> {
  const { owner_id, site_id, submission_id } = filter;
  const match = eb.and({ owner_id, site_id });
  return submission_id ? match.and(belongsTo(org, submission_id)) : match;
}

/** A correction that was sent as a new submission names actions that the first one raised. */
function belongsTo(org: Org, submissionId: string): Expression<SqlBool> {
  return sql`actions.id = any(array(
    select id from actions where org_id = ${org.id} and submission_id = ${submissionId}
    union
    select (remark.value #>> '{action,id}')::uuid
    from submissions, jsonb_each(remarks) as remark
    where org_id = ${org.id} and id = ${submissionId}
  ))`;
}

export function overdueAt(org: Org, now: Date): Expression<SqlBool> {
  const today = dateIn(now, org.time_zone);
  return eb("state", "=", "open").and("due_on", "<", today);
}

function pageByDueDate<Row extends ActionOutline>(
  query: Select<Row>,
  page: PageQuery,
  direction: "asc" | "desc",
): Promise<Page<Row>> {
  return pageByColumn(query, page, {
    table: "actions",
    column: "due_on",
    schema: calendarDate,
    direction,
  });
}

/** Soonest due first, but a list of ended actions starts with the latest. */
export function listActions(
  org: Org,
  reader: Member,
  request: ActionQuery,
  now: Date,
): Promise<Page<ActionSummary>> {
  const { state, only } = request;
  let query = selectActions(org)
    .where(readableBy(reader))
    .where(matching(org, request));
  if (state) query = query.where("state", "=", state);
  if (only === "overdue") query = query.where(overdueAt(org, now));
  if (only === "current")
    query = query.where("state", "in", ["open", "completed"]);

  const hasEnded = state === "verified" || state === "cancelled";
  return pageByDueDate(query, request, hasEnded ? "desc" : "asc");
}

export function listSiteActions(
  org: Org,
  page: PageQuery,
): Promise<Page<ActionOutline>> {
  const open = outlines(org)
    .where("state", "=", "open")
    .where("site_id", "is not", null);
  return pageByDueDate(open, page, "asc");
}

export async function getAction(
  parts: Parts,
  org: Org,
  reader: Member,
  actionId: string,
): Promise<Action> {
  const summary = await selectActions(org)
    .where(readableBy(reader))
    .where("actions.id", "=", actionId)
    .executeTakeFirstOrThrow(() => notFound("action"));
  const trail = await org.db
    .selectFrom("action_events")
    .innerJoin("members", "members.id", "actor_id")
    .select([
      "revision",
      "step",
      "actor_id",
      "members.display_name as actor_name",
      "at",
      "comment",
      "photo_ids",
      "changes",
    ])
    .where("action_id", "=", actionId)
    .orderBy("revision")
    .execute();

  const audit: Action["audit"] = [];
  for (const { photo_ids, ...event } of trail)
    audit.push({
      ...event,
      photos: await findLinkedMedia(parts, org, photo_ids),
    });
  const photos = await findLinkedMedia(parts, org, summary.photo_ids);
  return { ...summary, photos, audit };
}

export async function countActions(
  org: Org,
  filter: ActionFilter,
  now: Date,
): Promise<ActionCounts> {
  const rows = await org.db
    .selectFrom("actions")
    .select([
      "state",
      eb.fn.countAll<number>().as("count"),
      eb.fn.countAll<number>().filterWhere(overdueAt(org, now)).as("overdue"),
    ])
    .where(matching(org, filter))
    .groupBy("state")
    .execute();

  const counts = {
    overdue: 0,
    open: 0,
    completed: 0,
    verified: 0,
    cancelled: 0,
  };
  for (const { state, count, overdue } of rows) {
    counts[state] = count;
    counts.overdue += overdue;
  }
  return counts;
}
