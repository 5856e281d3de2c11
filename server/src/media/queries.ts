import type { UploadProgress } from "@fieldwork/core/api/media";
import { sql, type RawBuilder } from "kysely";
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
