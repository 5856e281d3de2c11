import type { Member } from "@fieldwork/core/api/accounts";
import { id, instant, type Page } from "@fieldwork/core/api/common";
import type {
  AuditEvent,
  Submission,
  SubmissionFilter,
  SubmissionQuery,
  SubmissionSummary,
} from "@fieldwork/core/api/submissions";
import { hasRole } from "@fieldwork/core/workflow/roles";
import { sql, type SelectQueryBuilder } from "kysely";
import { z } from "zod";
import type { Org } from "../db/org";
import type { Tables } from "../db/tables";
import { readCursor, toPage } from "../http/paging";
import { notFound } from "../http/problem";
import { findLinkedMedia } from "../media/links";
import type { Parts } from "../parts";
import {
  filteredSubmissions,
  splitByArrival,
  type SubmissionsQuery,
} from "./filter";

const position = z.tuple([instant, id]);

// Looked up for the rows of a page alone. As joins, they would cost more to
// plan than the whole query takes to run. Foreign keys keep them in the organization.
export const TEMPLATE_VERSION = sql<number>`(select version from template_versions where id = submissions.template_version_id)`;
export const AUTHOR_NAME = sql<string>`(select display_name from members where id = submissions.author_id)`;
export const SITE_NAME = sql<string | null>`coalesce(
  (select name from sites where id = submissions.site_id),
  (select nullif(site_label, '') from tasks where id = submissions.task_id)
)`;
const LOOKED_UP = [
  sql<string>`(select name from templates where id = submissions.template_id)`.as(
    "template_name",
  ),
  TEMPLATE_VERSION.as("template_version"),
  AUTHOR_NAME.as("author_name"),
  SITE_NAME.as("site_name"),
  sql<number>`(
    select count(*) from media
    where org_id = submissions.org_id and id = any(submissions.media_ids) and received_bytes = bytes
  )`.as("media_received"),
] as const;

type Summaries = SelectQueryBuilder<Tables, "submissions", SubmissionSummary>;

export function selectSubmissions(
  org: Org,
  filter: SubmissionFilter,
): Summaries {
  return summaries(filteredSubmissions(org, filter));
}

function summaries(query: SubmissionsQuery): Summaries {
  return query.select([
    "id",
    "org_id",
    "revision",
    "state",
    "template_id",
    "template_version_id",
    "author_id",
    "task_id",
    "site_id",
    "started_at",
    "submitted_at",
    "received_at",
    "filed_at",
    "duration_s",
    "gps_lat",
    "gps_lng",
    "gps_accuracy_m",
    "address",
    "flags",
    "score",
    "review_comment",
    sql<number>`jsonb_array_length(findings)`.as("findings_count"),
    sql<number>`cardinality(media_ids)`.as("media_declared"),
    ...LOOKED_UP,
  ]);
}

/** A supervisor reads every submission, and anyone else only their own. */
function readable(
  org: Org,
  reader: Member,
  filter: SubmissionFilter,
): SubmissionsQuery {
  const query = filteredSubmissions(org, filter);
  return hasRole(reader, "supervisor")
    ? query
    : query.where("author_id", "=", reader.id);
}

export async function listSubmissions(
  org: Org,
  reader: Member,
  request: SubmissionQuery,
): Promise<Page<SubmissionSummary>> {
  let query = readable(org, reader, request);
  const after = readCursor(request, position);
  if (after)
    query = query.where(sql<boolean>`(received_at, id) < (${sql.join(after)})`);

  const onePage = (all: SubmissionsQuery): SubmissionsQuery =>
    all
      .orderBy("received_at", "desc")
      .orderBy("id", "desc")
      .limit(request.limit + 1);

  if (request.to) {
    const { late, onTime } = splitByArrival(org, request.to);
    const pageOfEach = sql<Tables["submissions"]>`(
      ${onePage(query.where(late)).selectAll()} union all
      ${onePage(query.where(onTime)).selectAll()})`;
    query = org.db.selectFrom(pageOfEach.as("submissions"));
  }

  const rows = await summaries(onePage(query)).execute();
  return toPage(rows, request, (row) => [row.received_at, row.id]);
}

export async function getSubmission(
  parts: Parts,
  org: Org,
  reader: Member,
  submissionId: string,
): Promise<Submission> {
  const { media_ids, ...submission } = await summaries(
    readable(org, reader, {}),
  )
    .select(["values", "remarks", "findings", "media_ids"])
    .where("id", "=", submissionId)
    .executeTakeFirstOrThrow(() => notFound("submission"));

  const dropped = await droppedIds(org, submissionId, media_ids);
  return {
    ...submission,
    media: await findLinkedMedia(parts, org, media_ids),
    earlier_media: await findLinkedMedia(parts, org, dropped),
    audit: await auditTrail(org, submissionId),
  };
}

async function droppedIds(
  org: Org,
  submissionId: string,
  keptIds: string[],
): Promise<string[]> {
  const revisions = await org.db
    .selectFrom("earlier_revisions")
    .select("media_ids")
    .where("submission_id", "=", submissionId)
    .orderBy("revision")
    .execute();
  const ids = new Set(revisions.flatMap(({ media_ids }) => media_ids));
  for (const kept of keptIds) ids.delete(kept);
  return [...ids];
}

function auditTrail(org: Org, submissionId: string): Promise<AuditEvent[]> {
  return org.db
    .selectFrom("audit_events as event")
    .innerJoin("members as actor", "actor.id", "event.actor_id")
    .select([
      "event.id",
      "submission_id",
      "actor_id",
      "actor.display_name as actor_name",
      "action",
      "at",
      "revision",
      "comment",
      "changes",
    ])
    .where("submission_id", "=", submissionId)
    .orderBy("position")
    .execute();
}
