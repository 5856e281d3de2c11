import type { AnswerRow } from "@fieldwork/core/form/read-submission";
import type { RaisedAction } from "@fieldwork/core/form/remarks";
import { changedTerms } from "@fieldwork/core/workflow/action-terms";
import { actionAllows } from "@fieldwork/core/workflow/action-states";
import { copyOf } from "@fieldwork/core/workflow/answer-copy";
import type { Org } from "../db/org";
import { Problem } from "../http/problem";
import type { SubmissionRow } from "../submissions/tables";
import { announceAction } from "./announce";
import { changeTerms } from "./changes";
import { namesOf } from "./owners";
import { answersOf, insertActions, newAction } from "./raise";
import { takeStep, type Actor } from "./steps";
import type { ActionRow } from "./tables";

type Raised = { action: RaisedAction; answer: AnswerRow };

export function raisesActions({ remarks }: SubmissionRow): boolean {
  return Object.values(remarks).some(({ action }) => action !== undefined);
}

/** Brings a submission's actions in step with the revision that was just stored. */
export async function keepActionsOf(
  org: Org,
  submission: SubmissionRow,
): Promise<void> {
  const author = { actor_id: submission.author_id, at: submission.received_at };
  const raised = await raisedIn(org, submission);
  await requireKnownOwners(org, raised);

  if (submission.revision > 1) {
    const byId = new Map(raised.map((one) => [one.action.id, one]));
    for (const stored of await lockActionsOf(org, submission.id)) {
      const corrected = byId.get(stored.id);
      await passCorrectionOn(org, stored, corrected?.action, author);
      await refreshCopy(org, stored, submission, corrected);
    }
  }
  await insertActions(
    org,
    raised.map(({ action, answer }) => ({
      ...newAction(submission, answer, action, author),
      submitted_terms: action,
    })),
  );
}

async function raisedIn(
  org: Org,
  submission: SubmissionRow,
): Promise<Raised[]> {
  if (!raisesActions(submission)) return [];
  return (await answersOf(org, submission)).flatMap((answer) => {
    const action = answer.remark?.action;
    return action ? { action, answer } : [];
  });
}

/** A deactivated owner passes: the phone may not have heard, and a supervisor can reassign. */
async function requireKnownOwners(org: Org, raised: Raised[]): Promise<void> {
  const known = await namesOf(
    org,
    raised.map(({ action }) => action.owner_id),
  );
  const unknown = raised.filter(({ action }) => !known.has(action.owner_id));
  if (unknown.length === 0) return;

  const message = "An action's owner is not a member. Choose someone else.";
  const fields = unknown.map(({ answer }) => [answer.path, message] as const);
  throw new Problem("not_found", message, Object.fromEntries(fields));
}

function lockActionsOf(org: Org, submissionId: string): Promise<ActionRow[]> {
  return org.db
    .selectFrom("actions")
    .selectAll()
    .where("submission_id", "=", submissionId)
    .forNoKeyUpdate()
    .execute();
}

/**
 * Only what the correction changed is passed on, so a supervisor's changes
 * stand. It never reaches a supervisor's own action, or one that is not open.
 */
async function passCorrectionOn(
  org: Org,
  stored: ActionRow,
  corrected: RaisedAction | undefined,
  author: Actor,
): Promise<void> {
  const { submitted_terms, state, reopen_comment } = stored;
  if (!submitted_terms || !actionAllows(state, "changed")) return;

  if (corrected) {
    const change = changedTerms(submitted_terms, corrected);
    return changeTerms(org, stored, change, author);
  }
  // A supervisor who reopened it has said that it is still needed.
  if (reopen_comment !== null) return;
  await takeStep(org, stored, {
    ...author,
    step: "cancelled",
    comment: "It was removed when the submission was corrected.",
  });
}

async function refreshCopy(
  org: Org,
  stored: ActionRow,
  { site_id }: SubmissionRow,
  corrected: Raised | undefined,
): Promise<void> {
  const fromRemark =
    corrected && stored.submitted_terms
      ? {
          ...copyOf(corrected.answer),
          submitted_terms: JSON.stringify(corrected.action),
        }
      : { submitted_terms: null };
  await org.db
    .updateTable("actions")
    .set({ site_id, ...fromRemark })
    .where("id", "=", stored.id)
    .execute();
  // Operators hear if it joins a site's list, and if it leaves one.
  announceAction(org, { ...stored, site_id: site_id ?? stored.site_id });
}
