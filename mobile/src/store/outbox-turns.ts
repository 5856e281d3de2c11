import { MINUTE_MS } from "@fieldwork/core/calendar";
import type { Sql } from "../device/storage";
import type { StoredRefusal } from "./outbox";

// An item is due, resting after a try, waiting for another item, or failed.

const MAX_REST_MINUTES = 60;

const DUE = "after_id is null and refusal is null and next_try_at is null";

/** If the clock is now before the last try, it was set back, and the wait means nothing. */
const RESTED =
  "next_try_at is not null and (?1 or next_try_at <= ?2 or tried_at > ?2)";

export type DueItem = {
  id: number;
  kind: string;
  refId: string;
  payload: string;
};

export async function nextDue(
  sql: Sql,
  which: "record" | "file",
): Promise<DueItem | undefined> {
  const [item] = await sql.all<DueItem>(
    `select id, kind, ref_id as refId, payload from outbox
     where (kind = 'media') = ? and ${DUE} order by id limit 1`,
    [Number(which === "file")],
  );
  return item;
}

export async function removeSent(sql: Sql, id: number): Promise<void> {
  await sql.run("delete from outbox where id = ?", [id]);
}

/** Backs off for 1, 2, 4 and at most 60 minutes. */
export async function rest(
  sql: Sql,
  which: number | "all due",
  { error, now }: { error: string; now: Date },
): Promise<void> {
  const [chosen, id] = which === "all due" ? [DUE, []] : ["id = ?3", [which]];
  await sql.run(
    `update outbox set attempts = attempts + 1, last_error = ?1, tried_at = ?2,
       next_try_at = ?2 + ${MINUTE_MS} * min(1 << min(attempts, 30), ${MAX_REST_MINUTES})
     where ${chosen}`,
    [error, now.getTime(), ...id],
  );
}

export async function fail(
  sql: Sql,
  id: number,
  { code, message, fields }: StoredRefusal,
): Promise<void> {
  await sql.run(
    "update outbox set attempts = attempts + 1, last_error = ?, refusal = ? where id = ?",
    [message, JSON.stringify({ code, message, fields }), id],
  );
}

type Waking = { now: Date; skipBackOff: boolean };

export async function isAnyRested(sql: Sql, waking: Waking): Promise<boolean> {
  const rows = await sql.all(
    `select 1 from outbox where ${RESTED} limit 1`,
    valuesOf(waking),
  );
  return rows.length > 0;
}

export async function wakeRested(sql: Sql, waking: Waking): Promise<void> {
  await sql.run(
    `update outbox set next_try_at = null where ${RESTED}`,
    valuesOf(waking),
  );
}

function valuesOf({ now, skipBackOff }: Waking): number[] {
  return [Number(skipBackOff), now.getTime()];
}

export async function earliestTry(sql: Sql): Promise<number | null> {
  const [earliest] = await sql.all<{ at: number | null }>(
    "select min(next_try_at) as at from outbox where next_try_at is not null",
  );
  return earliest?.at ?? null;
}

export async function reviveFailed(sql: Sql): Promise<void> {
  await sql.run("update outbox set refusal = null where refusal is not null");
}

export async function revive(sql: Sql, id: number): Promise<void> {
  await sql.run("update outbox set refusal = null where id = ?", [id]);
}
