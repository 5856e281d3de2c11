// Each part of an upload is a file of its own, named for where it starts and
// never changed. So parts that repeat, overlap or race cannot damage each other.
import { randomUUID } from "node:crypto";
import type { Content, MediaStore } from "./media-store";

/** Gives the position in the whole file that the part reaches. */
export async function storePart(
  store: MediaStore,
  folder: string,
  start: number,
  content: Content,
): Promise<number> {
  let reached = start;
  async function* counted(): AsyncIterable<Uint8Array> {
    for await (const chunk of content) {
      reached += chunk.length;
      yield chunk;
    }
  }
  await store.write(`${folder}/${start}-${randomUUID()}`, counted());
  return reached;
}

/** The file's bytes from its start, for as far as its parts leave no gap. */
export async function* joinParts(
  store: MediaStore,
  folder: string,
): AsyncIterable<Uint8Array> {
  const parts = (await store.list(folder))
    .map((name) => ({ key: `${folder}/${name}`, start: parseInt(name, 10) }))
    .sort((a, b) => a.start - b.start);

  let position = 0;
  for (const { key, start } of parts) {
    if (start > position) return;
    const bytes = (await store.size(key)) ?? 0;
    if (start + bytes <= position) continue;

    const rest = await store.read(key, {
      start: position - start,
      end: bytes - 1,
    });
    if (!rest) return;
    yield* rest;
    position = start + bytes;
  }
}
