import type { TemplateVersion } from "@fieldwork/core/api/templates";
import type { Sql } from "../device/storage";
import { completionKind } from "./completions";
import { writeDraft } from "./drafts";
import { addMedia, getMedia } from "./media";
import { withdrawFailed, type OutboxItem } from "./outbox";
import { draftFrom } from "./reopen";
import type { Local } from "./store";
import {
  forgetOwnSubmission,
  queueSubmission,
  submissionKind,
  type CheckedRequest,
  type Outgoing,
} from "./submissions";
import { releaseMediaOf, writeAndSweep } from "./sweep";

// What a member can do with an outbox item that the server refused.

const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** The next pull brings the server's own copy back, if that needs correcting. */
async function withdrawSubmission(
  sql: Sql,
  item: OutboxItem,
): Promise<Outgoing> {
  const outgoing = JSON.parse(await withdrawFailed(sql, item.id)) as Outgoing;
  await forgetOwnSubmission(sql, outgoing.id, outgoing.request.revision);
  return outgoing;
}

export function discardFailed(local: Local, item: OutboxItem): Promise<void> {
  return writeAndSweep(local, ["outbox", "submissions"], async (sql) => {
    if (item.kind === submissionKind.name) await withdrawSubmission(sql, item);
    else await withdrawFailed(sql, item.id);
    if (item.kind === completionKind.name)
      await sql.run("delete from completions where id = ?", [item.refId]);
    return releaseMediaOf(sql, item.ownerId);
  });
}

/** Turns a refused submission back into a draft, and gives the draft's id. */
export function reopenFailed(
  { device, store }: Local,
  item: OutboxItem,
): Promise<string> {
  return store.write(["outbox", "submissions", "drafts"], async (sql) => {
    const draft = draftFrom(device, await withdrawSubmission(sql, item));
    await writeDraft(sql, device, { ...draft, refusal: item.refusal });
    return draft.id;
  });
}

/** Queues the same answers and files as a submission of their own, on `version` if given. */
export function queueAsNew(
  local: Local,
  item: OutboxItem,
  version?: TemplateVersion,
): Promise<void> {
  return writeAndSweep(local, ["outbox", "submissions"], async (sql) => {
    const refused = await withdrawSubmission(sql, item);
    const id = local.device.newId();
    const request = await withMediaOf(id, refused.request, sql, local);
    // After any other refusal, the task or the site may be the very cause.
    const unlinked = item.refusal?.code !== "conflict" && {
      task_id: null,
      site_id: null,
    };
    await queueSubmission(sql, {
      ...refused,
      id,
      templateId: version?.template_id ?? refused.templateId,
      reviewComment: null,
      firstSubmittedOn: request.submitted_at.slice(0, 10),
      request: {
        ...request,
        ...unlinked,
        revision: 1,
        template_version_id: version?.id ?? request.template_version_id,
      },
    });
    return releaseMediaOf(sql, refused.id);
  });
}

/** On the server a media id belongs to one submission, so each file gets a second id. */
async function withMediaOf(
  ownerId: string,
  request: CheckedRequest,
  sql: Sql,
  { device }: Local,
): Promise<CheckedRequest> {
  const newIds = new Map<string, string>();
  for (const { id, kind } of request.media) {
    const media = await getMedia(sql, id);
    if (!media?.path) {
      throw new Error(
        `One ${kind} is not on this phone. Try again with a connection, or edit the answers and remove it.`,
      );
    }
    const newId = device.newId();
    newIds.set(id, newId);
    await addMedia(sql, ownerId, { ...media, id: newId });
  }
  const json = JSON.stringify(request).replace(
    UUID,
    (id) => newIds.get(id) ?? id,
  );
  return JSON.parse(json) as CheckedRequest;
}
