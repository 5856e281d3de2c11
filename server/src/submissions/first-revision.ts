import { DAY_MS } from "@fieldwork/core/calendar";
import { CompiledQuery } from "kysely";
import type { Pool } from "pg";
import type { Org } from "../db/org";
import { Problem } from "../http/problem";
import type { MediaRow } from "../media/tables";
import type { Arrival } from "./arrival";
import { checkRevision } from "./check-revision";
import { compiledVersion } from "./compiled-versions";
import { followUp, needsFollowUp } from "./follow-up";
import type { SubmissionRow } from "./tables";
import { forTask, lockTask } from "./task-rules";

const MAX_CLOCK_AHEAD_MS = DAY_MS;
const MAX_TIME_OFFLINE_MS = 365 * DAY_MS;

// The record, its files, its audit event and a notice of any findings, in one
// round trip. If the id is taken, it writes nothing and gives no row.
const INSERT = `
  with flagged as (
    select case state
      when 'archived' then jsonb_insert($1, '{flags,0}', '"template_archived"')
      else $1
    end as submission
    from templates where id = $3
  ), stored as (
    insert into submissions
    select sent.* from flagged, jsonb_populate_record(null::submissions, submission) sent
    on conflict (org_id, id) do nothing
    returning org_id, id, author_id, received_at, findings
  ), files as (
    insert into media
    select sent.* from stored, jsonb_populate_recordset(null::media, $2) sent
  ), notice as (
    insert into notices (org_id, subject_id, actor_id, kind)
    select org_id, id, author_id, 'findings' from stored where findings <> '[]'
  )
  insert into audit_events (org_id, submission_id, actor_id, at, revision, action)
  select org_id, id, author_id, received_at, 1, 'submitted' from stored
  returning submission_id`;

function insertValues(submission: SubmissionRow, media: MediaRow[]): string[] {
  return [
    JSON.stringify(submission),
    JSON.stringify(media),
    submission.template_id,
  ];
}

function idTaken(): Problem {
  return new Problem(
    "conflict",
    "The server already has other answers under this submission's id.",
  );
}

export async function storeFirstRevision(
  pool: Pool,
  org: Org,
  arrival: Arrival,
): Promise<void> {
  const { submission, media } = await newRows(org, arrival);
  if (needsFollowUp(submission))
    return org.transaction((org) => insertAndFollowUp(org, submission, media));

  // Prepared, which kysely cannot do: planning it takes longer than running it.
  const { rows } = await pool.query({
    name: "insert-submission",
    text: INSERT,
    values: insertValues(submission, media),
  });
  if (rows.length === 0) throw idTaken();
}

async function insertAndFollowUp(
  org: Org,
  sent: SubmissionRow,
  media: MediaRow[],
): Promise<void> {
  const task = sent.task_id ? await lockTask(org, sent.task_id) : undefined;
  const submission = task ? forTask(task, sent) : sent;

  const { rows } = await org.db.executeQuery(
    CompiledQuery.raw(INSERT, insertValues(submission, media)),
  );
  if (rows.length === 0) throw idTaken();
  await followUp(org, submission, task);
}

async function newRows(
  org: Org,
  arrival: Arrival,
): Promise<{ submission: SubmissionRow; media: MediaRow[] }> {
  const { templateId, form } = await compiledVersion(
    org,
    arrival.template_version_id,
  );
  const today = arrival.submitted_at.slice(0, "YYYY-MM-DD".length);
  const { content, media } = checkRevision(org, form, arrival, today);

  const skewed = hasClockSkew(arrival);
  const submission: SubmissionRow = {
    ...content,
    org_id: org.id,
    id: arrival.id,
    template_id: templateId,
    template_version_id: arrival.template_version_id,
    author_id: arrival.author_id,
    task_id: arrival.task_id ?? null,
    site_id: arrival.site_id ?? null,
    today,
    filed_at: skewed ? arrival.received_at : arrival.submitted_at,
    flags: skewed ? [...content.flags, "clock_skew"] : content.flags,
  };
  return { submission, media };
}

function hasClockSkew({ submitted_at, received_at }: Arrival): boolean {
  const aheadMs = Date.parse(submitted_at) - Date.parse(received_at);
  return aheadMs > MAX_CLOCK_AHEAD_MS || -aheadMs > MAX_TIME_OFFLINE_MS;
}
