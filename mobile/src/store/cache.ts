import { StorageFullError, type Sql } from "../device/storage";
import { FINDING_PHOTOS } from "./actions";
import { dropUntouchedCompletions } from "./completions";
import type { Local } from "./store";
import { releaseAllUnusedMedia, sweepFolder, writeAndSweep } from "./sweep";
import { dropUnneededVersions } from "./templates";

/** Files that the server has confirmed, of work that nobody is still busy with. */
const CACHED_FILES = `
  from media
  where uploaded and path is not null and id not in (${FINDING_PHOTOS})
    and owner_id in (
      select id from submissions where state in ('synced', 'approved')
      union all select id from completions where state = 'sent'
    )
    and not exists (select 1 from drafts where submission_id = owner_id)`;

export async function cacheBytes(sql: Sql): Promise<number> {
  const [cache] = await sql.all<{ bytes: number }>(
    `select total(bytes) as bytes ${CACHED_FILES}`,
  );
  return cache?.bytes ?? 0;
}

/** Deletes the oldest cached files until the rest fit. */
export async function trimCache(
  local: Local,
  limitBytes: number,
): Promise<void> {
  if ((await local.store.read(cacheBytes)) <= limitBytes) return;

  try {
    await evict(local, limitBytes);
  } catch (error) {
    if (!(error instanceof StorageFullError)) throw error;
    // Even forgetting a file takes room. The server has these, so they may go before their rows.
    await local.store.read(async (sql) => {
      for (const { path, isShared } of await listOverLimit(sql, limitBytes))
        if (!isShared) await local.device.files.remove(path);
    });
    await evict(local, limitBytes);
  }
}

/** A file is shared if a copy of its submission was sent as new. */
function listOverLimit(
  sql: Sql,
  limitBytes: number,
): Promise<{ id: string; path: string; isShared: number }[]> {
  return sql.all(
    `select id, path, (select count(*) > 1 from media where path = cached.path) as isShared
     from (
       select media.id, path, sum(bytes) over (order by media.rowid desc) as with_newer
       ${CACHED_FILES}
     ) as cached where with_newer > ?`,
    [limitBytes],
  );
}

function evict(local: Local, limitBytes: number): Promise<void> {
  return writeAndSweep(local, [], async (sql) => {
    const evicted = await listOverLimit(sql, limitBytes);
    await sql.run(
      "update media set path = null where id in (select value ->> 'id' from json_each(?))",
      [JSON.stringify(evicted)],
    );
    return evicted;
  });
}

/** Deletes what nothing uses. Only at launch and sign-out, when no form is open. */
export async function tidy(local: Local): Promise<void> {
  await local.store.write([], async (sql) => {
    await dropUnneededVersions(sql);
    await dropUntouchedCompletions(sql);
    await releaseAllUnusedMedia(sql);
  });
  await sweepFolder(local);
}

/** Leaves unsent work, with its versions and files. */
export async function clearForSignOut(
  local: Local,
  { keepSent }: { keepSent: boolean },
): Promise<void> {
  await local.store.write([], async (sql) => {
    await sql.exec("delete from mirrored; delete from mirrored_pages;");
    if (!keepSent)
      await sql.exec(`
        delete from submissions where id not in (select owner_id from outbox);
        delete from completions where state = 'sent' and id not in (select owner_id from outbox);`);
  });
  await tidy(local);
}
