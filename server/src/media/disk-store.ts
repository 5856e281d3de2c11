import { randomUUID } from "node:crypto";
import fs from "node:fs/promises";
import path from "node:path";
import { DAY_MS } from "@fieldwork/core/calendar";
import { storageFull, type Content, type MediaStore } from "./media-store";

/** No write takes this long, so an older unfinished file was left by a crash. */
const ABANDONED_MS = DAY_MS;

export async function openDiskStore(directory: string): Promise<MediaStore> {
  const pathOf = (key: string): string => path.resolve(directory, key);
  const unfinished = pathOf("unfinished");
  await fs.mkdir(unfinished, { recursive: true });
  await removeAbandoned(unfinished);

  return {
    async write(key, content) {
      const temporary = path.join(unfinished, randomUUID());
      try {
        await writeFlushed(temporary, content);
        await moveFlushed(temporary, pathOf(key));
      } catch (error) {
        await fs.rm(temporary, { force: true });
        throw hasCode(error, "ENOSPC", "EDQUOT") ? storageFull() : error;
      }
    },
    async read(key, range) {
      const file = await ifThere(fs.open(pathOf(key)));
      return file?.createReadStream(range);
    },
    size: async (key) => (await ifThere(fs.stat(pathOf(key))))?.size,
    list: async (folder) => (await ifThere(fs.readdir(pathOf(folder)))) ?? [],
    // The retries are for a file that arrives while its folder is emptied.
    remove: (key) =>
      fs.rm(pathOf(key), { recursive: true, force: true, maxRetries: 3 }),
  };
}

async function writeFlushed(file: string, content: Content): Promise<void> {
  const handle = await fs.open(file, "wx");
  try {
    await fs.writeFile(handle, content);
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** A new name survives a power cut only once the folder that holds it is flushed. */
async function moveFlushed(from: string, to: string): Promise<void> {
  const firstMade = await fs.mkdir(path.dirname(to), { recursive: true });
  await fs.rename(from, to);

  const outermostNew = firstMade ?? to;
  const newNames: string[] = [];
  for (let name = to; name.startsWith(outermostNew); name = path.dirname(name))
    newNames.push(name);
  await Promise.all(newNames.map((name) => flushFolder(path.dirname(name))));
}

async function flushFolder(folder: string): Promise<void> {
  // Windows cannot flush a folder.
  if (process.platform === "win32") return;
  const handle = await fs.open(folder);
  await handle.sync().finally(() => handle.close());
}

async function removeAbandoned(folder: string): Promise<void> {
  for (const name of await fs.readdir(folder)) {
    const file = path.join(folder, name);
    const stats = await ifThere(fs.stat(file));
    if (stats && Date.now() - stats.mtimeMs > ABANDONED_MS)
      await fs.rm(file, { force: true });
  }
}

async function ifThere<Result>(
  work: Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await work;
  } catch (error) {
    if (hasCode(error, "ENOENT")) return undefined;
    throw error;
  }
}

function hasCode(error: unknown, ...codes: unknown[]): boolean {
  return (
    error instanceof Error && "code" in error && codes.includes(error.code)
  );
}
