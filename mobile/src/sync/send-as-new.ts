import {
  templateVersion,
  type TemplateVersion,
} from "@fieldwork/core/api/templates";
import { nullIfNotFound } from "../api/http";
import { queueAsNew } from "../store/failed-work";
import { findReplacement } from "../store/lost-version";
import { listMedia } from "../store/media";
import type { OutboxItem } from "../store/outbox";
import { getOwnSubmission } from "../store/submissions";
import { downloadMedia } from "./download-media";
import type { SyncParts } from "./parts";

export async function sendAsNew(
  parts: SyncParts,
  failed: OutboxItem,
): Promise<void> {
  const media = await parts.store.read((sql) => listMedia(sql, failed.ownerId));
  const absent = new Set(media.flatMap(({ id, path }) => (path ? [] : id)));
  // If a file that it needs is still absent, `queueAsNew` says so.
  if (absent.size > 0)
    await Promise.allSettled([downloadMedia(parts, failed.ownerId, absent)]);
  await queueAsNew(parts, failed, await replacementIfLost(parts, failed));
}

/** A server that was restored from a backup lacks the versions published since. */
async function replacementIfLost(
  { api, device, store }: SyncParts,
  { refusal, ownerId }: OutboxItem,
): Promise<TemplateVersion | undefined> {
  const own = await store.read((sql) => getOwnSubmission(sql, ownerId));
  if (!own || refusal?.code !== "not_found") return undefined;

  const known = await api
    .get(`/template-versions/${own.versionId}`, templateVersion)
    .catch(nullIfNotFound);
  return known
    ? undefined
    : store.read((sql) => findReplacement(sql, device, own));
}
