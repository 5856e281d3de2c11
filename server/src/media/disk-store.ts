import { randomUUID } from "node:crypto";
import fs, { type FileHandle } from "node:fs/promises";
import path from "node:path";
import { DAY_MS } from "@fieldwork/core/calendar";
import { flushFolder, makeFlushedFolder } from "./flushed-folders";
import { storageFull, type Content, type MediaStore } from "./media-store";

/** No write takes this long, so an older unfinished file was left by a crash. */
const ABANDONED_MS = DAY_MS;
const WRITE_BYTES = 500_000;

type Write = { chunks: Uint8Array[]; bytes: number };

export async function openDiskStore(directory: string): Promise<MediaStore> {
  const root = path.resolve(directory);
  const pathOf = (key: string): string => path.resolve(root, key);
  const unfinished = pathOf("unfinished");
  await fs.mkdir(unfinished, { recursive: true });
  await removeAbandoned(unfinished);

  async function writeThrough(
    temporary: string,
    target: string,
    content: Content,
  ): Promise<void> {
    const folder = path.dirname(target);
    const file = await fs.open(temporary, "wx");
    try {
      await writeAll(file, content);
      await Promise.all([file.sync(), makeFlushedFolder(root, folder)]);
    } finally {
      await file.close();
    }
    await fs.rename(temporary, target);
    await flushFolder(folder);
  }

  return {
    async write(key, content) {
      const temporary = path.join(unfinished, randomUUID());
      try {
        await writeThrough(temporary, pathOf(key), content);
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

async function writeAll(file: FileHandle, content: Content): Promise<void> {
  for await (const { chunks, bytes } of gathered(content)) {
    const { bytesWritten } = await file.writev(chunks);
    // A disk that fills up midway cuts the write short, and gives no error.
    if (bytesWritten < bytes) throw storageFull();
  }
}

/** Each write is a trip to another thread, which costs more than a chunk's bytes do. */
async function* gathered(content: Content): AsyncIterable<Write> {
  let write: Write = { chunks: [], bytes: 0 };
  for await (const chunk of content) {
    write.chunks.push(chunk);
    write.bytes += chunk.length;
    if (write.bytes < WRITE_BYTES) continue;
    yield write;
    write = { chunks: [], bytes: 0 };
  }
  if (write.bytes > 0) yield write;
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
