import { MEGABYTE } from "@fieldwork/core/limits";

/** Well inside the time-out, and the longest that new answers wait behind a file. */
const TARGET_MS = 3_000;
const MAX_GROWTH = 4;

const SMALLEST_BYTES = 32 * 1024;
/** What a 50 kB/s link carries in the target time. */
const FIRST_BYTES = 128 * 1024;
const LOWEST_CEILING_BYTES = MEGABYTE / 2;
const LARGEST_BYTES = 4 * MEGABYTE;

/** The ceiling drops below a size that failed: a proxy may refuse large bodies. */
type ChunkSize = { bytes: number; ceiling: number };

export const FIRST_CHUNK: ChunkSize = {
  bytes: FIRST_BYTES,
  ceiling: LARGEST_BYTES,
};

export function afterSuccess(
  { bytes, ceiling }: ChunkSize,
  sentBytes: number,
  tookMs: number,
): ChunkSize {
  const fitting = Math.floor((sentBytes * TARGET_MS) / tookMs);
  if (tookMs > TARGET_MS)
    return { bytes: Math.max(fitting, SMALLEST_BYTES), ceiling };

  // A file's short last chunk is mostly latency, so a quick one never shrinks the size.
  const grown = Math.min(fitting, sentBytes * MAX_GROWTH, ceiling);
  return { bytes: Math.max(bytes, grown), ceiling };
}

/** Null if a smaller chunk would not help. */
export function afterFailure(sentBytes: number): ChunkSize | null {
  if (sentBytes <= SMALLEST_BYTES) return null;
  return {
    bytes: sentBytes > FIRST_BYTES ? FIRST_BYTES : SMALLEST_BYTES,
    ceiling: Math.max(Math.floor(sentBytes / 2), LOWEST_CEILING_BYTES),
  };
}
