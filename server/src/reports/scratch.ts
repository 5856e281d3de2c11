import { createReadStream } from "node:fs";
import { mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

/** The caps on each child process that works on a report. The job queues limit how many there are. */
export const CHILD_CAPS = {
  maxSeconds: 600,
  maxMegabytes: 560,
  atOnce: Infinity,
};

/** The bytes of a file that `make` writes in a temporary folder, which is then removed. */
export async function* madeInScratchFolder(
  reportId: string,
  make: (folder: string) => Promise<string>,
): AsyncIterable<Uint8Array> {
  const prefix = `fieldwork-report-${reportId}-`;
  // An attempt whose process was killed has left its folder behind.
  for (const name of await readdir(tmpdir())) {
    if (name.startsWith(prefix)) await remove(path.join(tmpdir(), name));
  }

  const folder = await mkdtemp(path.join(tmpdir(), prefix));
  try {
    yield* createReadStream(await make(folder));
  } finally {
    await remove(folder);
  }
}

function remove(folder: string): Promise<void> {
  return rm(folder, { recursive: true, force: true, maxRetries: 3 });
}
