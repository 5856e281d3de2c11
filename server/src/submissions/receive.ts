import type { Receipt } from "@fieldwork/core/api/submissions";
import type { Pool } from "pg";
import { violates } from "../db/constraint";
import type { Org } from "../db/org";
import { notFound, Problem } from "../http/problem";
import { announceSubmission } from "./announce";
import type { Arrival } from "./arrival";
import { storeCorrection } from "./correction";
import { storeFirstRevision } from "./first-revision";

/** Stores a revision once, however often it is sent. The receipt follows the commit. */
export async function receiveRevision(
  pool: Pool,
  org: Org,
  arrival: Arrival,
): Promise<Receipt> {
  try {
    if (arrival.revision === 1) await storeFirstRevision(pool, org, arrival);
    else await storeCorrection(org, arrival);
  } catch (error) {
    const refusal = refusalOf(error);
    if (!refusal) throw error;
    return refuseUnlessStored(org, arrival, refusal);
  }
  announceSubmission(org, arrival);
  const { id, revision, received_at } = arrival;
  return { id, revision, state: "synced", received_at };
}

function refusalOf(error: unknown): Problem | undefined {
  if (error instanceof Problem) return error;
  if (violates(error, "submission_site")) return notFound("site");
  if (violates(error, "media_id"))
    return new Problem(
      "conflict",
      "A file's id already belongs to another file.",
    );
  return undefined;
}

/** A revision that is sent again gets its receipt, whatever has happened since. */
export async function refuseUnlessStored(
  org: Org,
  { id, author_id, revision, fingerprint }: Arrival,
  refusal: Problem,
): Promise<Receipt> {
  const stored = await org.db
    .selectFrom("submissions as s")
    .leftJoin("earlier_revisions as e", (join) =>
      join
        .onRef("e.submission_id", "=", "s.id")
        .on("e.revision", "=", revision),
    )
    .select(({ fn }) => [
      "s.state",
      fn.coalesce("e.received_at", "s.received_at").as("received_at"),
      fn.coalesce("e.fingerprint", "s.fingerprint").as("fingerprint"),
    ])
    .where("s.id", "=", id)
    .where("s.author_id", "=", author_id)
    .where("s.revision", ">=", revision)
    .executeTakeFirst();
  if (!stored) throw refusal;
  if (stored.fingerprint !== fingerprint)
    throw new Problem(
      "conflict",
      "The server already has other answers for this revision.",
    );
  return { id, revision, state: stored.state, received_at: stored.received_at };
}
