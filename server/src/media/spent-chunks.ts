import { MEGABYTE } from "@fieldwork/core/limits";
import type { Content } from "./media-store";

const MAX_SPENT_BYTES = 4 * MEGABYTE;

/**
 * Passes a long stream on, and frees its spent chunks on the way. Their bytes
 * lie outside V8's heap, so by itself it lets tens of megabytes pile up.
 */
export async function* freeingSpentChunks(
  content: Content,
): AsyncIterable<Uint8Array> {
  let spentBytes = 0;
  for await (const chunk of content) {
    yield chunk;
    spentBytes += chunk.length;
    if (spentBytes < MAX_SPENT_BYTES) continue;
    // `npm start` provides this, with --expose-gc.
    globalThis.gc?.({ type: "minor" });
    spentBytes = 0;
  }
}
