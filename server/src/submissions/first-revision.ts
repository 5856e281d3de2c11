import { DAY_MS } from "@fieldwork/core/calendar";
import type { Pool } from "pg";
import type { Org } from "../db/org";
import { Problem } from "../http/problem";
import { lockTask } from "../tasks/queries";
import type { Arrival } from "./arrival";
import { checkRevision } from "./check-revision";
import { compiledVersion } from "./compiled-versions";
import { followUp, needsFollowUp } from "./follow-up";
import { insertAlone, insertWithOthers, type NewRows } from "./insert";
import type { SubmissionRow } from "./tables";
import { forTask } from "./task-rules";

const MAX_CLOCK_AHEAD_MS = DAY_MS;
const MAX_TIME_OFFLINE_MS = 365 * DAY_MS;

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
  const rows = await newRows(org, arrival);
  if (needsFollowUp(rows.submission))
    return org.transaction((org) => insertAndFollowUp(org, rows));
  if (!(await insertWithOthers(pool, org, rows))) throw idTaken();
}

async function insertAndFollowUp(
  org: Org,
  { submission: sent, media }: NewRows,
): Promise<void> {
  const task = sent.task_id ? await lockTask(org, sent.task_id) : undefined;
  const submission = task ? forTask(task, sent) : sent;
  if (!(await insertAlone(org, { submission, media }))) throw idTaken();
  await followUp(org, submission, task);
}

async function newRows(org: Org, arrival: Arrival): Promise<NewRows> {
  const { templateId, form } = await compiledVersion(
    org,
    arrival.template_version_id,
  );
  const today = arrival.submitted_at.slice(0, "YYYY-MM-DD".length);
  const { content, media } = checkRevision(org, form, arrival, today);

  const skewed = hasClockSkew(arrival);
  const submission: SubmissionRow = {
    org_id: org.id,
    id: arrival.id,
    template_id: templateId,
    template_version_id: arrival.template_version_id,
    author_id: arrival.author_id,
    task_id: arrival.task_id ?? null,
    site_id: arrival.site_id ?? null,
    today,
    filed_at: skewed ? arrival.received_at : arrival.submitted_at,
    // Not first: V8 adds keys slowly to an object that starts with a spread.
    ...content,
    flags: skewed ? [...content.flags, "clock_skew"] : content.flags,
  };
  return { submission, media };
}

function hasClockSkew({ submitted_at, received_at }: Arrival): boolean {
  const aheadMs = Date.parse(submitted_at) - Date.parse(received_at);
  return aheadMs > MAX_CLOCK_AHEAD_MS || -aheadMs > MAX_TIME_OFFLINE_MS;
}
