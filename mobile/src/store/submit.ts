import type { DeclaredMedia } from "@fieldwork/core/api/media";
import type {
  SubmissionCheck,
  UsedMedia,
} from "@fieldwork/core/form/check-submission";
import type { FormContext } from "@fieldwork/core/formula/context";
import { MAX_SUBMISSION_BYTES } from "@fieldwork/core/limits";
import { bytesText } from "@fieldwork/core/wording";
import type { Device } from "../device/device";
import type { Sql } from "../device/storage";
import { closeDraft, type Draft } from "./drafts";
import { localInstant } from "./local-instant";
import { listMedia } from "./media";
import { raiseActions } from "./raise-actions";
import type { Local } from "./store";
import {
  getOwnSubmission,
  queueSubmission,
  type CheckedRequest,
} from "./submissions";
import { releaseMediaOf, writeAndSweep } from "./sweep";

/** What this draft's formulas know of the world at this moment. */
export function formContextOf(
  device: Device,
  draft: Pick<Draft, "firstSubmittedOn" | "durationMs">,
): FormContext {
  const now = localInstant(device);
  return {
    today: draft.firstSubmittedOn ?? now.slice(0, 10),
    now,
    durationSeconds: Math.round(draft.durationMs / 1000),
    random: Math.random,
    uuid: device.newId,
  };
}

/**
 * Turns a draft, saved or not, into a queued submission in one transaction.
 * Doing so again changes nothing. `finish` is the fill session's. If it finds
 * errors, or if this throws, the draft stays as it was.
 */
export async function submitDraft(
  local: Local,
  draft: Draft,
  finish: (context: FormContext) => SubmissionCheck,
): Promise<SubmissionCheck> {
  const context = formContextOf(local.device, draft);
  const checked = finish(context);
  if (!checked.ok) return checked;

  await writeAndSweep(
    local,
    ["drafts", "submissions", "outbox"],
    async (sql) => {
      if (!(await closeDraft(sql, draft.id))) return [];
      const request: CheckedRequest = {
        revision: draft.revision,
        template_version_id: draft.versionId,
        task_id: draft.taskId,
        site_id: draft.siteId,
        values: checked.values,
        remarks: checked.remarks,
        media: await declare(sql, draft, checked.media),
        started_at: draft.startedAt,
        submitted_at: context.now,
        duration_s: context.durationSeconds,
      };
      refuseTooLarge(request);
      const earlier = await getOwnSubmission(sql, draft.submissionId);
      await queueSubmission(sql, {
        id: draft.submissionId,
        templateId: draft.templateId,
        templateName: draft.templateName,
        firstSubmittedOn: context.today,
        reviewComment: draft.reviewComment,
        request,
      });
      await raiseActions(sql, local.store.memberId, {
        id: draft.submissionId,
        request,
        corrected: earlier?.request,
      });
      return releaseMediaOf(sql, draft.submissionId);
    },
  );
  return checked;
}

async function declare(
  sql: Sql,
  draft: Draft,
  used: UsedMedia[],
): Promise<DeclaredMedia[]> {
  const kept = await listMedia(sql, draft.submissionId);
  const keptById = new Map(kept.map((media) => [media.id, media]));
  return used.map(({ id, field_key, kind }) => {
    const media = keptById.get(id);
    if (!media)
      throw new Error(`One ${kind} is missing. Remove it and add it again.`);
    const { mime, bytes, sha256 } = media;
    return { id, field_key, kind, mime, bytes, sha256 };
  });
}

function refuseTooLarge(request: CheckedRequest): void {
  const bytes = new TextEncoder().encode(JSON.stringify(request)).length;
  if (bytes > MAX_SUBMISSION_BYTES) {
    throw new Error(
      `These answers come to ${bytesText(bytes)}, and the limit is ${bytesText(MAX_SUBMISSION_BYTES)}. Shorten the longest texts, or move some entries to a second form.`,
    );
  }
}
