import type { UploadProgress } from "@fieldwork/core/api/media";
import { sql, type RawBuilder } from "kysely";
import type { Pool } from "pg";
import type { Org } from "../db/org";
import { notFound } from "../http/problem";
import type { MediaRow } from "./tables";

export function isUploaded(media: MediaRow): boolean {
  return media.received_bytes === media.bytes;
}

export function progressOf(media: MediaRow): UploadProgress {
  return {
    id: media.id,
    received_bytes: media.received_bytes,
    upload_state: isUploaded(media) ? "uploaded" : "pending",
  };
}

/** For each row of a query: those of the files in its `column` that have not arrived. */
export function missingMedia(
  table: "submissions" | "actions",
  column: "media_ids" | "photo_ids",
): RawBuilder<string[]> {
  return sql`array(
    select id from media
    where org_id = ${sql.id(table, "org_id")} and id = any(${sql.id(table, column)})
      and received_bytes < bytes
    order by id
  )`;
}

export function getMedia(org: Org, id: string): Promise<MediaRow> {
  return org.db
    .selectFrom("media")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirstOrThrow(() => notFound("file"));
}

/** Prepared, like `markUploaded`, because every upload runs it. */
export async function getOwnMedia(
  pool: Pool,
  uploader: { org_id: string; id: string },
  id: string,
): Promise<MediaRow> {
  const { rows } = await pool.query<MediaRow>({
    name: "own-media",
    // With `*`, a column that a newer server adds would break the statement here.
    text: `
      select org_id, id, submission_id, uploader_id, bytes, received_bytes,
             last_part_at, field_key, kind, mime, sha256
      from media where org_id = $1 and uploader_id = $2 and id = $3`,
    values: [uploader.org_id, uploader.id, id],
  });
  if (!rows[0]) throw notFound("file");
  return rows[0];
}

/** Also tells whether the file's submission has actions, which saves most uploads a query. */
export async function markUploaded(
  pool: Pool,
  { org_id, id }: MediaRow,
): Promise<{ hasActions: boolean }> {
  const { rows } = await pool.query<{ hasActions: boolean }>({
    name: "mark-uploaded",
    text: `
      update media set received_bytes = bytes where org_id = $1 and id = $2
      returning exists(
        select from actions where org_id = $1 and submission_id = media.submission_id
      ) as "hasActions"`,
    values: [org_id, id],
  });
  if (!rows[0]) throw notFound("file");
  return rows[0];
}

/** The rows that exist, in the order of `ids`. */
export async function findMedia(org: Org, ids: string[]): Promise<MediaRow[]> {
  if (ids.length === 0) return [];
  const rows = await org.db
    .selectFrom("media")
    .selectAll()
    .where((eb) => eb("id", "=", eb.fn.any(eb.val(ids))))
    .execute();
  const byId = new Map(rows.map((row) => [row.id, row]));
  return ids.flatMap((id) => byId.get(id) ?? []);
}

/**
 * Sets `received_bytes` if it is now at least `from` and below `below`, which
 * lets simultaneous requests agree without a lock. Gives the row as it then is.
 */
export async function setReceivedBytes(
  org: Org,
  id: string,
  bytes: number,
  { from, below }: { from: number; below: number },
): Promise<MediaRow> {
  const updated = await org.db
    .updateTable("media")
    .set({
      received_bytes: bytes,
      last_part_at: sql`case when ${bytes} < bytes then now() else last_part_at end`,
    })
    .where("id", "=", id)
    .where("received_bytes", ">=", from)
    .where("received_bytes", "<", below)
    .returningAll()
    .executeTakeFirst();
  return updated ?? getMedia(org, id);
}
