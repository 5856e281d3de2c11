export type SqlValue = string | number | null;

export type Sql = {
  /** Runs a script of statements without parameters. */
  exec: (script: string) => Promise<void>;
  run: (statement: string, values?: SqlValue[]) => Promise<{ changes: number }>;
  all: <Row>(statement: string, values?: SqlValue[]) => Promise<Row[]>;
};

export type Connection = Sql & { close: () => Promise<void> };

export type Database = { open: (fileName: string) => Promise<Connection> };

/**
 * Files in the app's documents folder. A `path` is relative to that folder,
 * because the folder moves when the app is updated: store paths, never URIs.
 */
export type Files = {
  /** Moves a captured file out of the cache, which the system may empty. */
  keep: (cacheUri: string, path: string) => Promise<void>;
  /** Leaves either the whole file or none. */
  download: (url: string, path: string) => Promise<void>;
  uriOf: (path: string) => string;
  /** In bytes, or null if there is no such file. */
  size: (path: string) => Promise<number | null>;
  /** In hex. */
  sha256: (path: string) => Promise<string>;
  readBytes: (
    path: string,
    offset: number,
    length: number,
  ) => Promise<Uint8Array<ArrayBuffer>>;
  /** The paths of a folder's files. A missing folder has none. */
  list: (folder: string) => Promise<string[]>;
  /** Does nothing if there is no such file. */
  remove: (path: string) => Promise<void>;
};

export type PickedDocument = {
  name: string;
  mime: string;
  /** In bytes. Check it first: `read` holds the whole file in memory. */
  size: number;
  read: () => Promise<Uint8Array<ArrayBuffer>>;
};

/** The system's own file picker, which needs no permission. */
export type Documents = {
  /** The types only narrow what is offered, so check what comes back. */
  pick: (mimes: string[]) => Promise<PickedDocument | "cancelled">;
};

/** A call that throws means that the phone is locked, not that nothing is kept. */
export type Secrets = {
  get: (key: string) => Promise<string | null>;
  set: (key: string, value: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
};

/** What any write to the database or to a file throws when there is no room. */
export class StorageFullError extends Error {
  constructor() {
    super("This phone's storage is full. Free some space, then try again.");
  }
}
