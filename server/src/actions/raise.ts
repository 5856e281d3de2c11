import type { ActionRequest } from "@fieldwork/core/api/actions";
import {
  answerRows,
  type AnswerRow,
} from "@fieldwork/core/form/read-submission";
import { raisedAction, type RaisedAction } from "@fieldwork/core/form/remarks";
import { copyOf } from "@fieldwork/core/workflow/answer-copy";
import { sql } from "kysely";
import type { Org } from "../db/org";
import { notFound, Problem } from "../http/problem";
import { notify } from "../notices/notify";
import { compiledVersion } from "../submissions/compiled-versions";
import { lockRevision } from "../submissions/lock";
import type { SubmissionRow } from "../submissions/tables";
import { announceAction } from "./announce";
import { requireActiveOwner } from "./owners";
import { lockAction, type Actor } from "./steps";
import type { ActionRow } from "./tables";

export async function answersOf(
  org: Org,
  submission: SubmissionRow,
): Promise<AnswerRow[]> {
  const { form } = await compiledVersion(org, submission.template_version_id);
  return answerRows(form, submission);
}

export function newAction(
  submission: SubmissionRow,
  answer: AnswerRow,
  raised: RaisedAction,
  { actor_id, at }: Actor,
): ActionRow {
  return {
    ...raised,
    ...copyOf(answer),
    org_id: submission.org_id,
    submission_id: submission.id,
    site_id: submission.site_id,
    former_owner_ids: [],
    raised_by: actor_id,
    raised_at: at,
    changed_at: at,
    revision: 1,
    state: "open",
    reopen_comment: null,
    submitted_terms: null,
  };
}

/** An action whose id is taken stays as it is, so that nothing sent twice doubles one. */
export async function insertActions(
  org: Org,
  actions: ActionRow[],
): Promise<void> {
  if (actions.length === 0) return;
  // As one parameter, since a statement takes too few for thousands of actions.
  const { rows: added } = await sql<ActionRow>`
    with added as (
      insert into actions
      select * from jsonb_populate_recordset(null::actions, ${JSON.stringify(actions)})
      on conflict do nothing
      returning *
    ), trail as (
      insert into action_events (org_id, action_id, revision, actor_id, at, step)
      select org_id, id, revision, raised_by, raised_at, 'raised' from added
    )
    select * from added
  `.execute(org.db);

  added.forEach((action) => announceAction(org, action));
  await notify(
    org,
    added.map(({ id, owner_id, raised_by }) => ({
      kind: "action",
      subject_id: id,
      member_id: owner_id,
      actor_id: raised_by,
    })),
  );
}

/** A supervisor's action, from any answer of a submission. Safe to repeat. */
export function raiseInReview(
  org: Org,
  request: ActionRequest,
  actor: Actor,
): Promise<void> {
  return org.transaction(async (org) => {
    const { submission_id, revision } = request;
    const { submission } = await lockRevision(org, submission_id, revision);

    const answers = await answersOf(org, submission);
    const answer = answers.find(({ path }) => path === request.path);
    if (!answer) throw notFound("answer");
    await requireActiveOwner(org, request.owner_id);

    const raised = raisedAction.parse(request);
    await insertActions(org, [newAction(submission, answer, raised, actor)]);
    const stored = await lockAction(org, raised.id);
    if (stored.submission_id !== submission.id || stored.path !== answer.path)
      throw new Problem("conflict", "This id belongs to another action.");
  });
}
