import fs from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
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
