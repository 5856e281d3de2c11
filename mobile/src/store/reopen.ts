import type { Device } from "../device/device";
import { listDrafts, writeDraft, type Draft } from "./drafts";
import type { Local } from "./store";
import { getOwnSubmission, type Outgoing } from "./submissions";

/** A draft of the same revision, with the submission's answers. */
export function draftFrom(device: Device, submission: Outgoing): Draft {
  const { request } = submission;
  return {
    id: device.newId(),
    submissionId: submission.id,
    revision: request.revision,
    templateId: submission.templateId,
    templateName: submission.templateName,
    versionId: request.template_version_id,
    taskId: request.task_id ?? null,
    siteId: request.site_id ?? null,
    startedAt: request.started_at,
    durationMs: request.duration_s * 1000,
    firstSubmittedOn: request.revision > 1 ? submission.firstSubmittedOn : null,
    reviewComment: submission.reviewComment,
    refusal: null,
    content: { values: request.values, remarks: request.remarks },
  };
}

/** Gives the id of the draft that corrects a returned submission, making it if need be. */
export function reopenReturned(
  { device, store }: Local,
  submissionId: string,
): Promise<string> {
  return store.write(["drafts"], async (sql) => {
    const begun = (await listDrafts(sql)).find(
      (draft) => draft.submissionId === submissionId,
    );
    if (begun) return begun.id;

    const submission = await getOwnSubmission(sql, submissionId);
    if (submission?.state !== "returned")
      throw new Error("This submission no longer needs correcting.");

    const draft = {
      ...draftFrom(device, submission),
      revision: submission.revision + 1,
      firstSubmittedOn: submission.firstSubmittedOn,
    };
    await writeDraft(sql, device, draft);
    return draft.id;
  });
}
