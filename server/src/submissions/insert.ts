import { CompiledQuery } from "kysely";
import pg from "pg";
import { batched } from "../db/batched";
import type { Org } from "../db/org";
import type { MediaRow } from "../media/tables";
import type { SubmissionRow } from "./tables";

export type NewRows = { submission: SubmissionRow; media: MediaRow[] };

type Key = Pick<SubmissionRow, "org_id" | "id">;

// Records with their files, audit events and notices of findings, in one round
// trip. For a record whose id is taken, it writes nothing and gives no row.
const INSERT = `
  with flagged as (
    select case (select state from templates where id = (sent ->> 'template_id')::uuid)
      when 'archived' then jsonb_insert(sent, '{flags,0}', '"template_archived"')
      else sent
    end as submission
    from jsonb_array_elements($1) sent
  ), stored as (
    insert into submissions
    select sent.* from flagged, jsonb_populate_record(null::submissions, submission) sent
    on conflict (org_id, id) do nothing
    returning org_id, id, author_id, received_at, findings
  ), files as (
    insert into media
    select sent.* from jsonb_populate_recordset(null::media, $2) sent
    where (org_id, submission_id) in (select org_id, id from stored)
  ), notice as (
    insert into notices (org_id, subject_id, actor_id, kind)
    select org_id, id, author_id, 'findings' from stored where findings <> '[]'
  )
  insert into audit_events (org_id, submission_id, actor_id, at, revision, action)
  select org_id, id, author_id, received_at, 1, 'submitted' from stored
  returning org_id, submission_id as id`;

function valuesOf(all: NewRows[]): string[] {
  return [
    JSON.stringify(all.map(({ submission }) => submission)),
    JSON.stringify(all.flatMap(({ media }) => media)),
  ];
}

/** False if the id is taken. */
export async function insertAlone(org: Org, rows: NewRows): Promise<boolean> {
  const stored = await org.db.executeQuery(
    CompiledQuery.raw(INSERT, valuesOf([rows])),
  );
  return stored.rows.length > 0;
}

/** The same, sharing one statement and one commit with those that arrive at this moment. */
export async function insertWithOthers(
  pool: pg.Pool,
  org: Org,
  rows: NewRows,
): Promise<boolean> {
  try {
    return (await insertBatch(pool, rows)).has(rows);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError)) throw error;
    // The fault may be another submission's. If it is this one's, it is thrown again.
    return insertAlone(org, rows);
  }
}

const insertBatch = batched(async (pool, all: NewRows[]) => {
  const keyOf = ({ org_id, id }: Key): string => `${org_id}/${id}`;
  // Of two with one id only one goes in, or it would get the files of both.
  const byKey = new Map(all.map((rows) => [keyOf(rows.submission), rows]));
  // Prepared, which kysely cannot do: planning it takes longer than running it.
  const stored = await pool.query<Key>({
    name: "insert-submissions",
    text: INSERT,
    values: valuesOf([...byKey.values()]),
  });
  return new Set(stored.rows.map((key) => byKey.get(keyOf(key))));
});
