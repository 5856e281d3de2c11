import { changedAnswers } from "@fieldwork/core/form/changed-answers";
import {
  submissionAllows,
  type Flag,
} from "@fieldwork/core/workflow/submission";
import { sql } from "kysely";
import type { Org } from "../db/org";
import { Problem } from "../http/problem";
import { findMedia } from "../media/queries";
import type { MediaRow } from "../media/tables";
import { notify } from "../notices/notify";
import type { Arrival } from "./arrival";
import { checkRevision } from "./check-revision";
import { compiledVersion } from "./compiled-versions";
import { followUp } from "./follow-up";
import { lockSubmission, type Locked } from "./lock";
import type { SubmissionRow } from "./tables";
import { taskFlags } from "./task-rules";

/** These tell how the record arrived, which no correction of its answers undoes. */
const LASTING_FLAGS: Flag[] = [
  "clock_skew",
  "task_changed",
  "template_archived",
];

/** Stores the next revision of a returned record. */
export function storeCorrection(org: Org, arrival: Arrival): Promise<void> {
  return org.transaction(async (org) => {
    const { submission: before, task } = await lockReturned(org, arrival);
    const { form } = await compiledVersion(org, before.template_version_id);
    const { content, media } = checkRevision(org, form, arrival, before.today);

    const flags = new Set([
      ...content.flags,
      ...before.flags.filter((flag) => LASTING_FLAGS.includes(flag)),
      ...(task ? taskFlags(task, before) : []),
      ...(await templateFlags(org, before.template_id)),
    ]);
    const changed = {
      ...content,
      flags: [...flags],
      site_id: task?.site_id ?? arrival.site_id ?? null,
    };
    const after = { ...before, ...changed };

    await keepAsEarlier(org, before);
    await addNewFiles(org, media);
    await org.db
      .updateTable("submissions")
      .set({
        ...changed,
        values: JSON.stringify(after.values),
        remarks: JSON.stringify(after.remarks),
        findings: JSON.stringify(after.findings),
        score: after.score && JSON.stringify(after.score),
      })
      .where("id", "=", after.id)
      .execute();
    await org.db
      .insertInto("audit_events")
      .values({
        org_id: org.id,
        submission_id: after.id,
        actor_id: after.author_id,
        at: after.received_at,
        revision: after.revision,
        action: "resubmitted",
        changes: JSON.stringify(changedAnswers(form, before, after)),
      })
      .execute();
    await followUp(org, after, task);
    if (after.findings.length > 0)
      await notify(org, [
        {
          kind: "findings",
          subject_id: after.id,
          member_id: null,
          actor_id: after.author_id,
        },
      ]);
  });
}

async function lockReturned(org: Org, arrival: Arrival): Promise<Locked> {
  const locked = await lockSubmission(org, arrival.id);
  if (locked?.submission.author_id !== arrival.author_id)
    throw new Problem(
      "conflict",
      "The server has no such submission of yours to correct.",
    );

  const { state, revision, template_version_id } = locked.submission;
  if (state === "approved")
    throw new Problem(
      "conflict",
      "This was approved before the correction arrived.",
    );
  if (!submissionAllows(state, "resubmit") || arrival.revision !== revision + 1)
    throw new Problem(
      "conflict",
      "This submission is no longer waiting for this correction.",
    );
  if (arrival.template_version_id !== template_version_id)
    throw new Problem(
      "broken_rule",
      "A correction must keep its form's version.",
    );
  return locked;
}

async function templateFlags(org: Org, templateId: string): Promise<Flag[]> {
  const { state } = await org.db
    .selectFrom("templates")
    .select("state")
    .where("id", "=", templateId)
    .executeTakeFirstOrThrow();
  return state === "archived" ? ["template_archived"] : [];
}

async function keepAsEarlier(org: Org, replaced: SubmissionRow): Promise<void> {
  await org.db
    .insertInto("earlier_revisions")
    .values({
      org_id: org.id,
      submission_id: replaced.id,
      revision: replaced.revision,
      received_at: replaced.received_at,
      started_at: replaced.started_at,
      submitted_at: replaced.submitted_at,
      duration_s: replaced.duration_s,
      media_ids: replaced.media_ids,
      fingerprint: replaced.fingerprint,
      remarks: JSON.stringify(replaced.remarks),
      values: JSON.stringify(replaced.values),
    })
    .execute();
}

/** A kept file stays as it is. Any other file under a used id fails on the table's key. */
async function addNewFiles(org: Org, files: MediaRow[]): Promise<void> {
  const stored = await findMedia(
    org,
    files.map(({ id }) => id),
  );
  const kept = new Set(stored.map(identityOf));
  const added = files.filter((file) => !kept.has(identityOf(file)));

  // As one parameter, since a statement takes too few for thousands of files.
  await sql`
    insert into media
    select * from jsonb_populate_recordset(null::media, ${JSON.stringify(added)})
  `.execute(org.db);
}

function identityOf(file: MediaRow): string {
  const { id, submission_id, sha256, bytes, mime, field_key } = file;
  return [id, submission_id, sha256, bytes, mime, field_key].join(" ");
}
