import { createHash } from "node:crypto";
import { Readable } from "node:stream";
import { finished } from "node:stream/promises";
import { MEGABYTE } from "@fieldwork/core/limits";
import type { Pool } from "pg";
import { announcePhotoToActions } from "../actions/announce";
import type { Org } from "../db/org";
import { Problem } from "../http/problem";
import { announceFileArrived } from "../submissions/announce";
import { hashMismatch, type IncomingPart } from "./incoming-part";
import { objectKey, partsFolder } from "./keys";
import type { Content, MediaStore } from "./media-store";
import {
  getMedia,
  isUploaded,
  markUploaded,
  setReceivedBytes,
} from "./queries";
import { freeingSpentChunks } from "./spent-chunks";
import { joinParts, storePart } from "./stored-parts";
import type { MediaRow } from "./tables";

/** A whole file up to this size waits in memory, and so is written only once. */
const SMALL_FILE_BYTES = MEGABYTE;

type Upload = { pool: Pool; org: Org; store: MediaStore; media: MediaRow };

/**
 * Takes a file or a part of one, and gives its row as it then is. No database
 * connection or lock is held while the bytes arrive.
 */
export async function receiveUpload(
  upload: Upload,
  part: IncomingPart,
): Promise<MediaRow> {
  const { org, media } = upload;
  if (part.start > media.received_bytes) {
    await discard(part);
    throw new Problem(
      "conflict",
      `The upload must go on from byte ${media.received_bytes}.`,
    );
  }
  if (part.end <= media.received_bytes) {
    await discard(part);
    return media;
  }

  try {
    const isWhole = part.end - part.start === media.bytes;
    return isWhole && media.bytes <= SMALL_FILE_BYTES
      ? await receiveSmallFile(upload, part.body)
      : await receivePart(upload, part.start, part.body);
  } catch (error) {
    // Another request may have finished the file and cleared its parts away.
    const latest = await getMedia(org, media.id);
    if (isUploaded(latest)) return latest;
    throw error;
  }
}

/** A client that is answered while it still sends sees only a broken connection. */
function discard(part: IncomingPart): Promise<void> {
  return finished(Readable.from(part.body).resume());
}

async function receiveSmallFile(
  upload: Upload,
  body: Content,
): Promise<MediaRow> {
  const { store, media } = upload;
  const chunks: Uint8Array[] = [];
  for await (const chunk of body) chunks.push(chunk);
  const bytes = chunks.reduce((sum, chunk) => sum + chunk.length, 0);
  if (bytes < media.bytes) return receivePart(upload, 0, chunks);

  const uploaded = await finish(upload, chunks);
  if (media.received_bytes > 0) await store.remove(partsFolder(media));
  return uploaded;
}

async function receivePart(
  upload: Upload,
  start: number,
  body: Content,
): Promise<MediaRow> {
  const { org, store, media } = upload;
  const folder = partsFolder(media);
  const from = media.received_bytes;
  const reached = await storePart(
    store,
    folder,
    from,
    skipping(from - start, freeingSpentChunks(body)),
  );

  // The last byte counts only with the receipt. If joining fails, it alone is sent again.
  const safe = Math.min(reached, media.bytes - 1);
  let latest = await setReceivedBytes(org, media.id, safe, {
    from,
    below: safe,
  });
  if (reached === media.bytes && !isUploaded(latest))
    latest = await finish(upload, freeingSpentChunks(joinParts(store, folder)));
  if (isUploaded(latest)) await store.remove(folder);
  return latest;
}

async function finish(
  { pool, org, store, media }: Upload,
  content: Content,
): Promise<MediaRow> {
  try {
    await store.write(objectKey(media), checked(content, media.sha256));
  } catch (error) {
    if (error instanceof Problem && error.code === "hash_mismatch") {
      await store.remove(partsFolder(media));
      await setReceivedBytes(org, media.id, 0, { from: 0, below: media.bytes });
    }
    throw error;
  }
  const { hasActions } = await markUploaded(pool, media);
  announceFileArrived(org, media);
  if (hasActions) await announcePhotoToActions(org, media);
  return { ...media, received_bytes: media.bytes };
}

/** Keeps a client that starts over again and again from filling the store. */
async function* skipping(
  bytes: number,
  content: Content,
): AsyncIterable<Uint8Array> {
  let left = bytes;
  for await (const chunk of content) {
    if (chunk.length > left) yield chunk.subarray(left);
    left = Math.max(0, left - chunk.length);
  }
}

/** Throws after the last chunk if the hash is wrong, so that the store keeps nothing. */
async function* checked(
  content: Content,
  sha256: string,
): AsyncIterable<Uint8Array> {
  const hash = createHash("sha256");
  for await (const chunk of content) {
    hash.update(chunk);
    yield chunk;
  }
  if (hash.digest("hex") !== sha256) throw hashMismatch();
}
