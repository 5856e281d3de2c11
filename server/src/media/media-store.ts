import type { Readable } from "node:stream";
import { Problem } from "../http/problem";

export type Content = Iterable<Uint8Array> | AsyncIterable<Uint8Array>;

/** Both ends are included, as in HTTP. */
export type ByteRange = { start: number; end: number };

/** Files by key, such as `reports/a/b.pdf`. The server makes every key, never a user. */
export type MediaStore = {
  /**
   * All or nothing: the file appears whole, and is flushed when this settles.
   * If `content` throws, so does this. With no room, it throws `storageFull()`.
   */
  write: (key: string, content: Content) => Promise<void>;
  /** Undefined if there is no such file. */
  read: (key: string, range?: ByteRange) => Promise<Readable | undefined>;
  size: (key: string) => Promise<number | undefined>;
  /** The names of the files in a folder that holds only files, in any order. */
  list: (folder: string) => Promise<string[]>;
  /** Removes a file, or a folder with all in it, if it is there. */
  remove: (key: string) => Promise<void>;
};

export function storageFull(): Problem {
  return new Problem(
    "storage_full",
    "The server has no room for more files. Tell whoever runs it.",
  );
}
