import type {
  ApproveRequest,
  ReturnRequest,
} from "@fieldwork/core/api/submissions";
import { counted } from "@fieldwork/core/wording";
import { submissionAllows } from "@fieldwork/core/workflow/submission";
import type { Org } from "../db/org";
import { Problem } from "../http/problem";
import { findMedia, isUploaded } from "../media/queries";
import { notify } from "../notices/notify";
import { announceSubmission } from "./announce";
import { lockRevision, type Locked } from "./lock";
import type { SubmissionRow } from "./tables";
import { moveTask } from "./task-rules";

type Review = Pick<ApproveRequest, "revision" | "state"> & {
  id: string;
  reviewerId: string;
  at: Date;
};

type Verdict = Pick<SubmissionRow, "flags" | "review_comment"> & {
  state: "approved" | "returned";
};

export function approveSubmission(
  org: Org,
  review: Review & ApproveRequest,
): Promise<void> {
  return org.transaction(async (org) => {
    const { submission, task } = await lockAsSeen(org, review, "approve");

    const files = await findMedia(org, submission.media_ids);
    const missing = files.filter((file) => !isUploaded(file)).length;
    if (missing > 0 && !review.accept_missing_media) {
      throw new Problem(
        "media_missing",
        `This submission is still waiting for ${counted(missing, "file")}.`,
      );
    }

    const { flags } = submission;
    await record(org, submission, review, {
      state: "approved",
      review_comment: null,
      flags: missing > 0 ? [...flags, "media_missing"] : flags,
    });
    if (task) await moveTask(org, task, submission, "approve");
  });
}

export function returnSubmission(
  org: Org,
  review: Review & ReturnRequest,
): Promise<void> {
  return org.transaction(async (org) => {
    const { submission, task } = await lockAsSeen(org, review, "return");
    await record(org, submission, review, {
      state: "returned",
      review_comment: review.comment,
      flags: submission.flags,
    });
    if (task) await moveTask(org, task, submission, "return");
    await notify(org, [
      {
        kind: "return",
        subject_id: submission.id,
        member_id: submission.author_id,
        actor_id: review.reviewerId,
      },
    ]);
  });
}

/** Of two supervisors at once, the second waits here and then finds the record changed. */
async function lockAsSeen(
  org: Org,
  seen: Review,
  step: "approve" | "return",
): Promise<Locked> {
  const locked = await lockRevision(org, seen.id, seen.revision);
  const { state } = locked.submission;
  if (!submissionAllows(state, step) || state !== (seen.state ?? state))
    throw new Problem("conflict", `This submission is already ${state}.`);
  return locked;
}

async function record(
  org: Org,
  submission: SubmissionRow,
  review: Review,
  verdict: Verdict,
): Promise<void> {
  await org.db
    .updateTable("submissions")
    .set(verdict)
    .where("id", "=", submission.id)
    .execute();
  await org.db
    .insertInto("audit_events")
    .values({
      org_id: org.id,
      submission_id: submission.id,
      actor_id: review.reviewerId,
      at: review.at.toISOString(),
      revision: submission.revision,
      action: verdict.state,
      comment: verdict.review_comment,
    })
    .execute();
  announceSubmission(org, submission);
}
