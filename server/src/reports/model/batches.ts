import { sql } from "kysely";
import type { Org } from "../../db/org";
import { selectedSubmissions, type Selection } from "./submissions";

/** About 10,000 answers. The API waits while a batch is laid out. */
const BATCH_BYTES = 250_000;

type Sized = { id: string; bytes: number };

/** Oldest first. */
export function sizeSubmissions(
  org: Org,
  selection: Selection,
): Promise<Sized[]> {
  // `||` unpacks them. As stored, a long repeat can be a fiftieth of its size.
  const bytes = sql<number>`pg_column_size("values" || '{}') + pg_column_size(remarks || '{}')`;
  return selectedSubmissions(org, selection)
    .select(["id", bytes.as("bytes")])
    .orderBy("filed_at")
    .orderBy("received_at")
    .execute();
}

/** Their ids, in batches that are small enough to hold in memory. */
export function planBatches(submissions: Sized[], most: number): string[][] {
  const batches: { ids: string[]; bytes: number }[] = [];
  for (const { id, bytes } of submissions) {
    const last = batches.at(-1);
    if (last && last.ids.length < most && last.bytes + bytes <= BATCH_BYTES) {
      last.ids.push(id);
      last.bytes += bytes;
    } else batches.push({ ids: [id], bytes });
  }
  return batches.map(({ ids }) => ids);
}
