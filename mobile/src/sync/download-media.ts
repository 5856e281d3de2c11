import type { MediaItem } from "@fieldwork/core/api/media";
import { submission } from "@fieldwork/core/api/submissions";
import { listMediaToDownload, markDownloaded, pathFor } from "../store/media";
import { listMirrored } from "../store/mirror";
import { standingsMirror } from "../store/standings";
import { mayMoveMedia } from "./may-move-media";
import type { SyncParts } from "./parts";

/** Fetches the files of returned submissions. With Wi-Fi-only set, clips wait for Wi-Fi. */
export async function downloadReturnedMedia(parts: SyncParts): Promise<void> {
  const absent = await parts.store.read(listMediaToDownload);
  if (absent.length === 0) return;

  const standings = await parts.store.read((sql) =>
    listMirrored(sql, standingsMirror),
  );
  const notOnServer = new Set(
    standings.flatMap((standing) => standing.missing_media),
  );
  const clipsToo = await mayMoveMedia(parts);
  const wanted = absent.filter(
    ({ id, kind }) => !notOnServer.has(id) && (clipsToo || kind === "photo"),
  );

  const ids = new Set(wanted.map((media) => media.id));
  // What fails is still absent at the next sync.
  for (const ownerId of new Set(wanted.map((media) => media.ownerId)))
    await Promise.allSettled([downloadMedia(parts, ownerId, ids)]);
}

export async function downloadMedia(
  parts: SyncParts,
  submissionId: string,
  ids: Set<string>,
): Promise<void> {
  const { media, earlier_media } = await parts.api.get(
    `/submissions/${submissionId}`,
    submission,
  );
  for (const item of [...media, ...earlier_media])
    if (ids.has(item.id) && item.upload_state === "uploaded")
      await download(parts, item);
}

export async function download(
  parts: SyncParts,
  item: MediaItem,
): Promise<void> {
  const { device, store } = parts;
  const path = pathFor(parts, { id: device.newId(), mime: item.mime });
  await device.files.download(item.url, path);
  await store.withFiles(async () => {
    // A Wi-Fi login page downloads as well as a photo does.
    if ((await device.files.sha256(path)) !== item.sha256)
      return device.files.remove(path);
    await store.write(["media"], (sql) => markDownloaded(sql, item.id, path));
  });
}
