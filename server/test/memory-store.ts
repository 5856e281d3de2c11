import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { storageFull } from "../src/media/media-store";

/** A `MediaStore` that keeps its files in memory. Lower `capacityBytes` to make it run full. */
export function memoryStore() {
  const files = new Map();
  const keysIn = (folder) =>
    [...files.keys()].filter((key) => key.startsWith(`${folder}/`));

  const store = {
    capacityBytes: Infinity,
    async write(key, content) {
      const file = await buffer(content);
      const bytes = [...files.values(), file].reduce(
        (sum, { length }) => sum + length,
        0,
      );
      if (bytes > store.capacityBytes) throw storageFull();
      files.set(key, file);
    },
    async read(key, { start = 0, end = Infinity } = {}) {
      return files.has(key)
        ? Readable.from(files.get(key).subarray(start, end + 1))
        : undefined;
    },
    size: async (key) => files.get(key)?.length,
    list: async (folder) =>
      keysIn(folder).map((key) => key.slice(folder.length + 1)),
    async remove(key) {
      for (const gone of [key, ...keysIn(key)]) files.delete(gone);
    },
  };
  return store;
}
