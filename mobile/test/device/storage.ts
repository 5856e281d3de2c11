import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import sqlite from "node-sqlite3-wasm";
import { StorageFullError } from "../../src/device/storage";

const WRITES = /^\s*(insert|update|replace)/i;

/** Real SQLite and real files, in a folder of this phone's own. */
export function testStorage(fetch) {
  const root = fs.mkdtempSync(path.join(process.env.TEST_FOLDER, "phone-"));
  const keychain = new Map();
  let documents = fs.mkdtempSync(path.join(root, "documents-"));

  const control = {
    full: false,
    locked: false,
    /** Much faster in this build of SQLite, whose lock is a folder, but an open file cannot move. */
    holdsDatabaseLock: false,
    /** What the user picks in the file picker: `{ name, bytes, mime? }`. Undefined cancels it. */
    picks: undefined,
    cache: fs.mkdtempSync(path.join(root, "cache-")),
    /** As an update of the app does on iOS. */
    moveDocuments() {
      fs.renameSync(documents, `${documents}-moved`);
      documents = `${documents}-moved`;
    },
  };

  const inDocuments = (relative) => path.join(documents, relative);

  function makeRoomFor(relative) {
    if (control.full) throw new StorageFullError();
    fs.mkdirSync(path.dirname(inDocuments(relative)), { recursive: true });
  }

  const database = {
    async open(fileName) {
      const db = new sqlite.Database(inDocuments(fileName));
      if (control.holdsDatabaseLock) db.exec("pragma locking_mode = exclusive");
      // Foreign keys start off on a phone. No test cuts the power, so none needs fsync.
      db.exec("pragma foreign_keys = off; pragma synchronous = off;");
      function accepted(statement) {
        if (control.full && WRITES.test(statement))
          throw new StorageFullError();
        return statement;
      }
      return {
        exec: async (script) => db.exec(accepted(script)),
        run: async (statement, values) => db.run(accepted(statement), values),
        all: async (statement, values) => db.all(accepted(statement), values),
        close: async () => db.close(),
      };
    },
  };

  const files = {
    async keep(cacheUri, relative) {
      makeRoomFor(relative);
      fs.renameSync(cacheUri.replace("file://", ""), inDocuments(relative));
    },
    async download(url, relative) {
      const response = await fetch(url, {
        method: "GET",
        headers: {},
        signal: new AbortController().signal,
      });
      if (response.status !== 200)
        throw new Error(`Download failed with ${response.status}`);
      const bytes = Buffer.from(await response.arrayBuffer());
      makeRoomFor(relative);
      fs.writeFileSync(inDocuments(relative), bytes);
    },
    uriOf: (relative) => `file://${inDocuments(relative)}`,
    size: async (relative) =>
      fs.statSync(inDocuments(relative), { throwIfNoEntry: false })?.size ??
      null,
    sha256: async (relative) =>
      createHash("sha256")
        .update(fs.readFileSync(inDocuments(relative)))
        .digest("hex"),
    async readBytes(relative, position, length) {
      const file = await fs.promises.open(inDocuments(relative));
      const { buffer, bytesRead } = await file.read({
        buffer: Buffer.alloc(length),
        position,
      });
      await file.close();
      return buffer.subarray(0, bytesRead);
    },
    async list(folder) {
      if (!fs.existsSync(inDocuments(folder))) return [];
      return fs
        .readdirSync(inDocuments(folder))
        .map((name) => `${folder}/${name}`);
    },
    remove: async (relative) =>
      fs.rmSync(inDocuments(relative), { force: true }),
  };

  const picker = {
    async pick() {
      if (!control.picks) return "cancelled";
      const { name, bytes, mime = "application/octet-stream" } = control.picks;
      return { name, mime, size: bytes.length, read: async () => bytes };
    },
  };

  function unlocked() {
    if (control.locked) throw new Error("User interaction is not allowed.");
    return keychain;
  }
  const secrets = {
    get: async (key) => unlocked().get(key) ?? null,
    set: async (key, value) => void unlocked().set(key, value),
    remove: async (key) => void unlocked().delete(key),
  };

  return { control, parts: { database, files, documents: picker, secrets } };
}
