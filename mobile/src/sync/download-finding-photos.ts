import { action } from "@fieldwork/core/api/actions";
import { FINDING_PHOTOS, listOwnActions } from "../store/actions";
import { addMedia } from "../store/media";
import { download } from "./download-media";
import type { SyncParts } from "./parts";

/** Fetches the photos behind the member's actions, so that they show where there is no signal. */
export async function downloadFindingPhotos(parts: SyncParts): Promise<void> {
  const rows = await parts.store.read((sql) =>
    sql.all<{ value: string }>(
      `${FINDING_PHOTOS}
       and not exists (select 1 from media where media.id = photo.value and media.path is not null)`,
    ),
  );
  if (rows.length === 0) return;

  const absent = new Set(rows.map((row) => row.value));
  for (const own of await parts.store.read(listOwnActions)) {
    const wanted = own.photo_ids.filter(
      (id) => absent.has(id) && !own.missing_media.includes(id),
    );
    // What fails is still absent at the next sync.
    if (wanted.length > 0)
      await Promise.allSettled([downloadPhotosOf(parts, own.id, wanted)]);
  }
}

async function downloadPhotosOf(
  parts: SyncParts,
  actionId: string,
  ids: string[],
): Promise<void> {
  const { photos } = await parts.api.get(`/actions/${actionId}`, action);
  for (const photo of photos.filter(({ id }) => ids.includes(id))) {
    await parts.store.write([], (sql) =>
      addMedia(sql, photo.submission_id, { ...photo, path: null }),
    );
    await download(parts, photo);
  }
}
