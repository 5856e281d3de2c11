import type { ErrorBody } from "@fieldwork/core/api/errors";
import type { MediaKind } from "@fieldwork/core/form/field";
import type { Api } from "../api/api";
import type { Sql } from "../device/storage";
import type { Table } from "./schema";

/** One kind of thing that the outbox sends. List each one in `sync/outbox-kinds.ts`. */
export type OutboxKind<Payload = unknown, Receipt = unknown> = {
  name: string;
  /** What the Outbox calls it, such as "Task started". */
  label: string;
  /** May run many times for one item. It must throw unless the answer names what was sent. */
  send(api: Api, payload: Payload): Promise<Receipt>;
  /** Runs in the transaction that takes the item out of the outbox. */
  keepReceipt(sql: Sql, receipt: Receipt): Promise<void>;
  /** What `keepReceipt` writes to. */
  tables: Table[];
};

export type StoredRefusal = ErrorBody["error"];

export type OutboxItem = {
  id: number;
  /** An `OutboxKind`'s name, or "media". */
  kind: string;
  refId: string;
  ownerId: string;
  title: string;
  /** The item that must go first. */
  afterId: number | null;
  attempts: number;
  lastError: string | null;
  nextTryAt: number | null;
  /** Set if it failed, and will not be tried again by itself. */
  refusal: StoredRefusal | null;
  mediaKind: MediaKind | null;
  bytes: number | null;
};

type NewItem<Payload> = {
  /** An item of the same kind and `refId` that is waiting already is left as it is. */
  refId: string;
  /** Whose media this is. The default is `refId`. */
  ownerId?: string;
  title: string;
  payload: Payload;
  /** The item that must go first. */
  afterId?: number | null;
  /** Kept files, to upload once the server has this item. */
  mediaIds?: string[];
};

/** Call it in a write that names "outbox", and sync starts by itself. */
export async function enqueue<Payload, Receipt>(
  sql: Sql,
  kind: OutboxKind<Payload, Receipt>,
  {
    refId,
    ownerId = refId,
    title,
    payload,
    afterId = null,
    mediaIds = [],
  }: NewItem<Payload>,
): Promise<void> {
  const [added] = await sql.all<{ id: number }>(
    `insert into outbox (kind, ref_id, owner_id, title, after_id, payload) values (?, ?, ?, ?, ?, ?)
     on conflict do nothing returning id`,
    [kind.name, refId, ownerId, title, afterId, JSON.stringify(payload)],
  );
  if (added) await enqueueMedia(sql, { mediaIds, title, afterId: added.id });
}

/** Skips files that the server has, or that this phone has not. A failed one gets another go. */
export async function enqueueMedia(
  sql: Sql,
  files: { mediaIds: string[]; title: string; afterId: number | null },
): Promise<void> {
  await sql.run(
    `insert into outbox (kind, ref_id, owner_id, title, after_id, payload)
     select 'media', media.id, owner_id, ?, ?, 'null'
     from json_each(?) as wanted cross join media on media.id = wanted.value
     where not uploaded and media.path is not null
     on conflict do update set refusal = null`,
    [files.title, files.afterId, JSON.stringify(files.mediaIds)],
  );
}

/** Failed items first, then the oldest. */
export async function listOutbox(sql: Sql, limit = -1): Promise<OutboxItem[]> {
  const rows = await sql.all<
    Omit<OutboxItem, "refusal"> & { refusal: string | null }
  >(
    `select outbox.id, outbox.kind, ref_id as refId, outbox.owner_id as ownerId, title,
       after_id as afterId, attempts, last_error as lastError, next_try_at as nextTryAt,
       refusal, media.kind as mediaKind, bytes
     from outbox left join media on outbox.kind = 'media' and media.id = ref_id
     order by refusal is null, outbox.id limit ?`,
    [limit],
  );
  return rows.map(({ refusal, ...item }) => ({
    ...item,
    refusal: refusal === null ? null : (JSON.parse(refusal) as StoredRefusal),
  }));
}

/** The `refId` of each item of this kind that is still on its way. */
export async function listQueued(
  sql: Sql,
  kind: Pick<OutboxKind, "name">,
): Promise<string[]> {
  const rows = await sql.all<{ ref_id: string }>(
    "select ref_id from outbox where kind = ? and refusal is null",
    [kind.name],
  );
  return rows.map((row) => row.ref_id);
}

/** For each owner: how many files wait, and how many other items were refused. */
export function listUnsentByOwner(
  sql: Sql,
): Promise<{ ownerId: string; files: number; refused: number }[]> {
  return sql.all(
    `select owner_id as ownerId, sum(kind = 'media') as files,
       sum(kind <> 'media' and refusal is not null) as refused
     from outbox group by owner_id`,
  );
}

export type OutboxCounts = { pending: number; failed: number };

export async function countOutbox(sql: Sql): Promise<OutboxCounts> {
  const [counts] = await sql.all<OutboxCounts>(
    "select count(*) - count(refusal) as pending, count(refusal) as failed from outbox",
  );
  return counts ?? { pending: 0, failed: 0 };
}

/** Takes out a failed item and the files that wait for it, and gives its payload's JSON. */
export async function withdrawFailed(sql: Sql, id: number): Promise<string> {
  const [item] = await sql.all<{ payload: string }>(
    "select payload from outbox where id = ? and refusal is not null",
    [id],
  );
  if (!item)
    throw new Error("This is being sent again, so it cannot be changed now.");
  await sql.run("delete from outbox where after_id = ? and kind = 'media'", [
    id,
  ]);
  await sql.run("delete from outbox where id = ?", [id]);
  return item.payload;
}
