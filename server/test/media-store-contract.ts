import { text } from "node:stream/consumers";
import { beforeEach, expect, test } from "vitest";

const chunks = (...texts) => texts.map((chunk) => Buffer.from(chunk));

/** What every `MediaStore` must do. `open` gives an empty one. */
export function mediaStoreContract(open) {
  let store;
  beforeEach(async () => {
    store = await open();
  });

  test("a file reads back as it was written", async () => {
    await store.write("a/b/file", chunks("guard ", "rail"));

    expect(await text(await store.read("a/b/file"))).toBe("guard rail");
    expect(await store.size("a/b/file")).toBe(10);
  });

  test("a range includes both its ends", async () => {
    await store.write("file", chunks("0123456789"));

    expect(await text(await store.read("file", { start: 2, end: 4 }))).toBe(
      "234",
    );
  });

  test("a file can be empty", async () => {
    await store.write("file", []);

    expect(await store.size("file")).toBe(0);
  });

  test("what was never written is absent, not an error", async () => {
    expect(await store.read("a/file")).toBeUndefined();
    expect(await store.size("a/file")).toBeUndefined();
    expect(await store.list("a")).toEqual([]);
    expect(await store.remove("a")).toBeUndefined();
  });

  test("a file cannot be seen while it is written", async () => {
    let sizeMeanwhile = "unread";
    async function* content() {
      yield Buffer.from("half");
      sizeMeanwhile = await store.size("file");
    }

    await store.write("file", content());

    expect(sizeMeanwhile).toBeUndefined();
  });

  test("content that fails leaves the earlier file as it was", async () => {
    await store.write("a/file", chunks("old"));
    async function* content() {
      yield Buffer.from("new");
      throw new Error("Cut");
    }

    await expect(store.write("a/file", content())).rejects.toThrow("Cut");
    expect(await text(await store.read("a/file"))).toBe("old");
    expect(await store.list("a")).toEqual(["file"]);
  });

  test("of two writes at once, one stands whole", async () => {
    await Promise.all([
      store.write("a/file", chunks("a", "a", "a")),
      store.write("a/file", chunks("b", "b")),
    ]);

    expect(await text(await store.read("a/file"))).toBeOneOf(["aaa", "bb"]);
  });

  test("a folder lists its own files", async () => {
    await store.write("a/1", chunks("x"));
    await store.write("a/2", chunks("x"));
    await store.write("ab/3", chunks("x"));

    expect((await store.list("a")).sort()).toEqual(["1", "2"]);
  });

  test.each(["a/b/file", "a/b", "a"])(
    "removing %s removes the file",
    async (key) => {
      await store.write("a/b/file", chunks("x"));

      await store.remove(key);

      expect(await store.size("a/b/file")).toBeUndefined();
    },
  );

  test("removing spares a name that only starts the same", async () => {
    await store.write("a/file.thumbnail", chunks("x"));

    await store.remove("a/file");

    expect(await store.size("a/file.thumbnail")).toBe(1);
  });
}
