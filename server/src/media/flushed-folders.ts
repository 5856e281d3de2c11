// A new name survives a power cut only once the folder that holds it is flushed.
import fs from "node:fs/promises";
import path from "node:path";
import { LRUCache } from "lru-cache";

const REMEMBERED_FOLDERS = 1_000;

/** That a folder exists is not enough: whoever made it may not have flushed it yet. */
const safeFolders = new LRUCache<string, true>({ max: REMEMBERED_FOLDERS });

export async function flushFolder(folder: string): Promise<void> {
  // Windows cannot flush a folder.
  if (process.platform === "win32") return;
  const handle = await fs.open(folder);
  await handle.sync().finally(() => handle.close());
}

/** Once this settles, the whole way from `root` down to `folder` survives a power cut. */
export async function makeFlushedFolder(
  root: string,
  folder: string,
): Promise<void> {
  const firstMade = await fs.mkdir(folder, { recursive: true });

  const unsafe: string[] = [];
  for (
    let step = folder;
    step.length > root.length;
    step = path.dirname(step)
  ) {
    if (firstMade && step.startsWith(firstMade)) safeFolders.delete(step);
    if (!safeFolders.get(step)) unsafe.push(step);
  }
  await Promise.all(unsafe.map((step) => flushFolder(path.dirname(step))));
  for (const step of unsafe) safeFolders.set(step, true);
}
