import { randomBytes } from "node:crypto";
import fs from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { buffer } from "node:stream/consumers";
import { afterAll, describe, expect, test } from "vitest";
import { mediaStoreContract } from "../../test/media-store-contract";
import { memoryStore } from "../../test/memory-store";
import { openDiskStore } from "./disk-store";

const root = await fs.mkdtemp(path.join(tmpdir(), "fieldwork-stores-"));
afterAll(() => fs.rm(root, { recursive: true }));

const newFolder = () => fs.mkdtemp(path.join(root, "store-"));

describe("in memory", () => mediaStoreContract(memoryStore));

describe("on disk", () => {
  mediaStoreContract(async () => openDiskStore(await newFolder()));

  test("a file that takes several writes reads back whole", async () => {
    const store = await openDiskStore(await newFolder());
    const chunks = Array.from({ length: 19 }, () => randomBytes(65_536));

    await store.write("file", chunks);

    const stored = await buffer(await store.read("file"));
    expect(stored.equals(Buffer.concat(chunks))).toBe(true);
  });

  test("a folder that was removed takes files again", async () => {
    const store = await openDiskStore(await newFolder());
    await store.write("a/b/first", []);
    await store.remove("a");

    await store.write("a/b/second", []);

    expect(await store.list("a/b")).toEqual(["second"]);
  });

  test("the system's error for a full disk becomes storage_full, and frees what was written", async () => {
    const store = await openDiskStore(await newFolder());
    async function* content() {
      yield Buffer.from("half");
      throw Object.assign(new Error("No space left"), { code: "ENOSPC" });
    }

    await expect(store.write("file", content())).rejects.toMatchObject({
      code: "storage_full",
    });
    expect(await store.list("unfinished")).toEqual([]);
  });

  test("a start clears away what a crash left, but not what another process is writing", async () => {
    const folder = await newFolder();
    const store = await openDiskStore(folder);
    await store.write("unfinished/old", []);
    await store.write("unfinished/new", []);
    await fs.utimes(path.join(folder, "unfinished/old"), 0, 0);

    await openDiskStore(folder);

    expect(await store.list("unfinished")).toEqual(["new"]);
  });
});
