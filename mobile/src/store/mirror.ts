import type { Member } from "@fieldwork/core/api/accounts";
import type { Entity } from "@fieldwork/core/api/events";
import type { z } from "zod";
import type { Sql } from "../device/storage";
import type { MirrorName } from "./schema";

type Identified = { id: string };

/** A list on the server that sync keeps a copy of. List each one in `sync/mirrors.ts`. */
export type Mirror<Item extends Identified = Identified> = {
  name: MirrorName;
  /** It is pulled again when the live stream names one of these. */
  entities: Entity[];
  /** Null if this member has no use for the list. */
  path: (member: Member) => string | null;
  item: z.ZodType<Item>;
};

/** What one page of the list held when it was last pulled. */
export type MirroredPage = {
  path: string;
  etag: string | null;
  ids: string[];
  nextCursor: string | null;
};

/** In no particular order. */
export async function listMirrored<Item extends Identified>(
  sql: Sql,
  mirror: Mirror<Item>,
): Promise<Item[]> {
  const rows = await sql.all<{ json: string }>(
    "select json from mirrored where list = ?",
    [mirror.name],
  );
  return rows.map((row) => JSON.parse(row.json) as Item);
}

export async function getMirrored<Item extends Identified>(
  sql: Sql,
  mirror: Mirror<Item>,
  id: string,
): Promise<Item | null> {
  const [row] = await sql.all<{ json: string }>(
    "select json from mirrored where list = ? and id = ?",
    [mirror.name, id],
  );
  return row ? (JSON.parse(row.json) as Item) : null;
}

/** Takes in what the server just answered with, ahead of the next pull. */
export async function putMirrored<Item extends Identified>(
  sql: Sql,
  mirror: Mirror<Item>,
  item: Item,
): Promise<void> {
  await upsert(sql, mirror, [item]);
  const pages = await getMirroredPages(sql, mirror);
  // The copy is no longer what this page's ETag stands for.
  await savePages(
    sql,
    mirror,
    pages.filter((page) => !page.ids.includes(item.id)),
  );
}

export async function getMirroredPages(
  sql: Sql,
  mirror: Mirror,
): Promise<MirroredPage[]> {
  const [row] = await sql.all<{ json: string }>(
    "select json from mirrored_pages where list = ?",
    [mirror.name],
  );
  return row ? (JSON.parse(row.json) as MirroredPage[]) : [];
}

/** `changed` holds the items of the pages that differ from the stored ones. */
export async function replaceMirrored(
  sql: Sql,
  mirror: Mirror,
  { pages, changed }: { pages: MirroredPage[]; changed: Identified[] },
): Promise<void> {
  await upsert(sql, mirror, changed);
  await sql.run(
    "delete from mirrored where list = ? and id not in (select value from json_each(?))",
    [mirror.name, JSON.stringify(pages.flatMap((page) => page.ids))],
  );
  await savePages(sql, mirror, pages);
}

async function upsert(
  sql: Sql,
  mirror: Mirror,
  items: Identified[],
): Promise<void> {
  await sql.run(
    "replace into mirrored select ?, value ->> 'id', value from json_each(?)",
    [mirror.name, JSON.stringify(items)],
  );
}

async function savePages(
  sql: Sql,
  mirror: Mirror,
  pages: MirroredPage[],
): Promise<void> {
  await sql.run("replace into mirrored_pages values (?, ?)", [
    mirror.name,
    JSON.stringify(pages),
  ]);
}
