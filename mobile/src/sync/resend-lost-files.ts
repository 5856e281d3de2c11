import { listResendable, markUploaded } from "../store/media";
import { enqueueMedia } from "../store/outbox";
import type { SyncParts } from "./parts";

/** Queues those of the files that the server lacks which this phone has sent before. */
export async function resendLostFiles(
  { store }: SyncParts,
  title: string,
  missing: string[],
): Promise<void> {
  if (missing.length === 0) return;
  const mediaIds = await store.read((sql) => listResendable(sql, missing));
  if (mediaIds.length === 0) return;
  await store.write(["outbox", "media"], async (sql) => {
    await markUploaded(sql, mediaIds, false);
    await enqueueMedia(sql, { mediaIds, title, afterId: null });
  });
}
