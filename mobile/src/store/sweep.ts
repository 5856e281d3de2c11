import type { Sql } from "../device/storage";
import { FINDING_PHOTOS } from "./actions";
import type { Table } from "./schema";
import type { Local } from "./store";

// A file is deleted only after the rows that name it. If the app is stopped
// between the two, there is a file too many, and never one too few.

type Released = { path: string | null }[];

const NOT_SUBMITTED = `
  not exists (select 1 from outbox where outbox.kind = 'media' and ref_id = media.id)
  and not exists (
    select 1 from submissions, json_each(request, '$.media') as declared
    where submissions.id = media.owner_id and declared.value ->> 'id' = media.id
  )`;

const UNUSED = `${NOT_SUBMITTED}
  and not exists (select 1 from drafts where submission_id = media.owner_id)
  and not exists (select 1 from completions where completions.id = media.owner_id)
  and media.id not in (${FINDING_PHOTOS})`;

export function releaseIfNeverSubmitted(
  sql: Sql,
  id: string,
): Promise<Released> {
  return sql.all(
    `delete from media where id = ? and ${NOT_SUBMITTED} returning path`,
    [id],
  );
}

/** Forgets this owner's media that no draft, submission, action or outbox item uses. */
export function releaseMediaOf(sql: Sql, ownerId: string): Promise<Released> {
  return sql.all(
    `delete from media where owner_id = ? and ${UNUSED} returning path`,
    [ownerId],
  );
}

/** Only while no form is open: its first photo is kept before its draft is saved. */
export async function releaseAllUnusedMedia(sql: Sql): Promise<void> {
  await sql.run(`delete from media where ${UNUSED}`);
}

/** One transaction, after which the files that it released are deleted. */
export async function writeAndSweep(
  local: Local,
  tables: Table[],
  work: (sql: Sql) => Promise<Released>,
): Promise<void> {
  const released = await local.store.write([...tables, "media"], work);
  const paths = released.flatMap(({ path }) => path ?? []);
  // The transaction stands either way, and the next launch sweeps again.
  if (paths.length > 0) await Promise.allSettled([removeUnnamed(local, paths)]);
}

/** Deletes every file in the member's folder that no row names. */
export async function sweepFolder(local: Local): Promise<void> {
  const paths = await local.device.files.list(local.store.mediaFolder);
  await removeUnnamed(local, paths);
}

function removeUnnamed(
  { device, store }: Local,
  paths: string[],
): Promise<void> {
  return store.withFiles(async () => {
    const unnamed = await store.read((sql) =>
      sql.all<{ value: string }>(
        `select value from json_each(?)
         where not exists (select 1 from media where media.path = value)`,
        [JSON.stringify(paths)],
      ),
    );
    for (const { value } of unnamed) await device.files.remove(value);
  });
}
