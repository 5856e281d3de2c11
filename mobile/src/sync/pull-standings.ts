import type { Standing } from "@fieldwork/core/api/standings";
import { submission } from "@fieldwork/core/api/submissions";
import { nullIfNotFound, Unreachable } from "../api/http";
import { listMirrored } from "../store/mirror";
import { adopt, forget, queueAgain, takeReview } from "../store/reconcile";
import { standingsMirror } from "../store/standings";
import {
  listOwnSubmissions,
  type OwnSubmissionSummary,
} from "../store/submissions";
import type { SyncParts } from "./parts";
import { pullMirror } from "./pull-mirror";
import { pullVersions } from "./pull-templates";
import { resendLostFiles } from "./resend-lost-files";

/** Brings the member's own submissions in step with the server's, in both directions. */
export async function pullStandings(parts: SyncParts): Promise<void> {
  const { store, member } = parts;
  if (standingsMirror.path(member()) === null) return;

  // Read first: whatever had its receipt by now must be in the list that follows.
  const owned = byId(await store.read(listOwnSubmissions));
  await pullMirror(parts, standingsMirror);
  const standings = byId(
    await store.read((sql) => listMirrored(sql, standingsMirror)),
  );

  const failures: unknown[] = [];
  for (const id of new Set([...owned.keys(), ...standings.keys()])) {
    try {
      await reconcile(parts, owned.get(id), standings.get(id));
    } catch (error) {
      if (error instanceof Unreachable) throw error;
      failures.push(error);
    }
  }
  if (failures.length > 0) throw failures[0];
}

function byId<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

async function reconcile(
  parts: SyncParts,
  own: OwnSubmissionSummary | undefined,
  standing: Standing | undefined,
): Promise<void> {
  if (!own) {
    if (standing?.state === "returned") await fetchCopy(parts, standing, own);
    return;
  }
  if (own.state === "queued") return;
  if (!standing) return forgetOrResend(parts, own);
  if (standing.revision > own.revision) return fetchCopy(parts, standing, own);
  if (standing.revision < own.revision)
    return queueAgain(parts, own, standing.revision + 1);
  // After a restore, another phone's correction may hold this one's number.
  // Sending it again shows the member the conflict.
  if (Date.parse(standing.submitted_at) !== Date.parse(own.submittedAt))
    return queueAgain(parts, own, own.revision);

  if (
    standing.state !== own.state ||
    standing.review_comment !== own.reviewComment
  )
    await takeReview(parts, own, standing);
  await resendLostFiles(parts, own.templateName, standing.missing_media);
}

async function fetchCopy(
  parts: SyncParts,
  { id, first_submitted_on }: Standing,
  own: OwnSubmissionSummary | undefined,
): Promise<void> {
  const copy = await parts.api.get(`/submissions/${id}`, submission);
  await pullVersions(parts, [copy.template_version_id]);
  await adopt(parts, own, { ...copy, first_submitted_on });
}

/** It left the list because it is old, or because the server was restored from a backup. */
async function forgetOrResend(
  parts: SyncParts,
  own: OwnSubmissionSummary,
): Promise<void> {
  const copy = await parts.api
    .get(`/submissions/${own.id}`, submission)
    .catch(nullIfNotFound);
  const storedRevision = copy?.revision ?? 0;
  if (storedRevision < own.revision)
    await queueAgain(parts, own, storedRevision + 1);
  else await forget(parts, own);
}
