import { declaredMedia } from "@fieldwork/core/api/media";
import type { Standing } from "@fieldwork/core/api/standings";
import type { Submission } from "@fieldwork/core/api/submissions";
import type { Sql } from "../device/storage";
import { addMedia, markUploaded } from "./media";
import type { Table } from "./schema";
import type { Local } from "./store";
import {
  forgetOwnSubmission,
  getOwnSubmission,
  queueSubmission,
  saveOwnSubmission,
  saveReview,
  type OwnSubmission,
  type OwnSubmissionSummary,
} from "./submissions";
import { releaseMediaOf, writeAndSweep } from "./sweep";

// What sync does to the phone's copy of a submission once it has heard the server.
// `seen` is that copy as sync last read it.

type Seen = { id: string } & Partial<
  Pick<OwnSubmissionSummary, "state" | "revision">
>;

/** The member may have submitted a correction while the server was being asked. */
function writeUnlessChanged(
  local: Local,
  seen: Seen,
  tables: Table[],
  work: (sql: Sql, own: OwnSubmission | null) => Promise<void>,
): Promise<void> {
  return writeAndSweep(local, tables, async (sql) => {
    const own = await getOwnSubmission(sql, seen.id);
    if (own?.state !== seen.state || own?.revision !== seen.revision) return [];
    await work(sql, own);
    return releaseMediaOf(sql, seen.id);
  });
}

export function takeReview(
  local: Local,
  seen: OwnSubmissionSummary,
  standing: Standing,
): Promise<void> {
  return writeUnlessChanged(local, seen, ["submissions"], (sql) =>
    saveReview(sql, standing),
  );
}

export function forget(
  local: Local,
  seen: OwnSubmissionSummary,
): Promise<void> {
  return writeUnlessChanged(local, seen, ["submissions"], (sql) =>
    forgetOwnSubmission(sql, seen.id, seen.revision),
  );
}

/** Queues the phone's answers and files again, as the revision that the server lacks. */
export function queueAgain(
  local: Local,
  seen: OwnSubmissionSummary,
  revision: number,
): Promise<void> {
  return writeUnlessChanged(
    local,
    seen,
    ["submissions", "outbox"],
    async (sql, own) => {
      if (!own) return;
      const mediaIds = own.request.media.map((media) => media.id);
      await markUploaded(sql, mediaIds, false);
      await queueSubmission(sql, {
        ...own,
        request: { ...own.request, revision },
      });
    },
  );
}

/** Keeps the server's copy of a submission, so that it can be read and corrected offline. */
export function adopt(
  local: Local,
  seen: OwnSubmissionSummary | undefined,
  copy: Submission & Pick<Standing, "first_submitted_on">,
): Promise<void> {
  const { id } = copy;
  return writeUnlessChanged(
    local,
    seen ?? { id },
    ["submissions"],
    async (sql) => {
      await saveOwnSubmission(sql, {
        id,
        state: copy.state,
        reviewComment: copy.review_comment,
        templateId: copy.template_id,
        templateName: copy.template_name,
        firstSubmittedOn: copy.first_submitted_on,
        request: {
          revision: copy.revision,
          template_version_id: copy.template_version_id,
          task_id: copy.task_id,
          site_id: copy.site_id,
          values: copy.values,
          remarks: copy.remarks,
          media: copy.media.map((media) => declaredMedia.parse(media)),
          started_at: copy.started_at,
          submitted_at: copy.submitted_at,
          duration_s: copy.duration_s,
        },
      });
      for (const media of copy.media)
        await addMedia(sql, id, { ...media, path: null });
    },
  );
}
