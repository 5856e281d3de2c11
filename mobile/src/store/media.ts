import { MEDIA_MIMES, type DeclaredMedia } from "@fieldwork/core/api/media";
import type { MediaKind } from "@fieldwork/core/form/field";
import { MAX_MEDIA_BYTES } from "@fieldwork/core/limits";
import { bytesText } from "@fieldwork/core/wording";
import type { Sql } from "../device/storage";
import type { Local } from "./store";

export type Captured = { uri: string; kind: MediaKind; mime: string };

/** `path` is null while the file is only on the server. */
export type StoredMedia = Omit<DeclaredMedia, "field_key"> & {
  path: string | null;
};

const COLUMNS = "id, kind, mime, bytes, sha256, path";

// iOS picks a player by the file's extension. Other types are named for their subtype.
const EXTENSIONS: Record<string, string> = {
  "video/quicktime": "mov",
  "video/x-m4v": "m4v",
  "video/x-matroska": "mkv",
  "audio/mp4": "m4a",
  "audio/x-m4a": "m4a",
  "audio/mpeg": "mp3",
};

export function pathFor(
  { store }: Local,
  { id, mime }: { id: string; mime: string },
): string {
  return `${store.mediaFolder}/${id}.${EXTENSIONS[mime] ?? mime.split("/")[1]}`;
}

function refuseUnsendable(kind: MediaKind, bytes: number): void {
  if (bytes === 0) throw new Error(`This ${kind} is empty. Try again.`);
  if (bytes > MAX_MEDIA_BYTES[kind]) {
    throw new Error(
      `This ${kind} is ${bytesText(bytes)}. The limit is ${bytesText(MAX_MEDIA_BYTES[kind])}.`,
    );
  }
}

/**
 * Moves a captured file into the member's folder, and gives its media id. It
 * refuses what the server would. `ownerId` is a draft's `submissionId`, or the
 * id of whatever else the file will be queued with.
 */
export async function keepMedia(
  local: Local,
  ownerId: string,
  { uri, kind, ...captured }: Captured,
): Promise<string> {
  const { device, store } = local;
  const mime = captured.mime.replace(/;.*/, "").toLowerCase();
  if (!MEDIA_MIMES[kind].includes(mime))
    throw new Error(`This type of ${kind} (${mime}) cannot be sent.`);

  const id = device.newId();
  const path = pathFor(local, { id, mime });
  await store.withFiles(async () => {
    try {
      await device.files.keep(uri, path);
      const bytes = (await device.files.size(path)) ?? 0;
      refuseUnsendable(kind, bytes);
      const sha256 = await device.files.sha256(path);
      await store.write(["media"], (sql) =>
        addMedia(sql, ownerId, { id, kind, mime, bytes, sha256, path }),
      );
    } catch (error) {
      await device.files.remove(path);
      throw error;
    }
  });
  return id;
}

/** Leaves a file that is known already as it is. */
export async function addMedia(
  sql: Sql,
  ownerId: string,
  { id, kind, mime, bytes, sha256, path }: StoredMedia,
): Promise<void> {
  await sql.run(
    `insert into media (owner_id, ${COLUMNS}) values (?, ?, ?, ?, ?, ?, ?)
     on conflict do nothing`,
    [ownerId, id, kind, mime, bytes, sha256, path],
  );
}

export async function getMedia(
  sql: Sql,
  id: string,
): Promise<StoredMedia | null> {
  const [media] = await sql.all<StoredMedia>(
    `select ${COLUMNS} from media where id = ?`,
    [id],
  );
  return media ?? null;
}

export function listMedia(sql: Sql, ownerId: string): Promise<StoredMedia[]> {
  return sql.all(`select ${COLUMNS} from media where owner_id = ?`, [ownerId]);
}

export async function markUploaded(
  sql: Sql,
  ids: string[],
  uploaded: boolean,
): Promise<void> {
  await sql.run(
    "update media set uploaded = ? where id in (select value from json_each(?))",
    [Number(uploaded), JSON.stringify(ids)],
  );
}

export async function markDownloaded(
  sql: Sql,
  id: string,
  path: string,
): Promise<void> {
  await sql.run("update media set path = ?, uploaded = 1 where id = ?", [
    path,
    id,
  ]);
}

/** The files that a correction would show, and that are only on the server. */
export function listMediaToDownload(
  sql: Sql,
): Promise<{ id: string; ownerId: string; kind: MediaKind }[]> {
  return sql.all(
    `select id, owner_id as ownerId, kind from media
     where path is null and owner_id in (
       select id from submissions where state = 'returned'
       union select submission_id from drafts
     )`,
  );
}

/** Those of `ids` that this phone has, and that the server once confirmed or did not know. */
export async function listResendable(
  sql: Sql,
  ids: string[],
): Promise<string[]> {
  const rows = await sql.all<{ id: string }>(
    `select id from media
     where id in (select value from json_each(?)) and path is not null and (
       uploaded or exists (
         select 1 from outbox
         where outbox.kind = 'media' and ref_id = media.id and refusal ->> 'code' = 'not_found'
       )
     )`,
    [JSON.stringify(ids)],
  );
  return rows.map((row) => row.id);
}
