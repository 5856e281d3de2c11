import { randomBytes } from "node:crypto";
import { buffer } from "node:stream/consumers";
import { S3 } from "@aws-sdk/client-s3";
import pLimit from "p-limit";
import { expect, test } from "vitest";
import { openS3Store } from "../../src/media/s3-store";
import { mediaStoreContract } from "../media-store-contract";

const { TEST_S3_BUCKET: Bucket, TEST_S3_ENDPOINT: endpoint } = process.env;
const store = await openS3Store(Bucket, endpoint);

/** S3 takes this much in three pieces. */
const large = randomBytes(11_000_000);

mediaStoreContract(async () => {
  await Promise.all(["a", "ab", "file"].map(store.remove));
  return store;
});

test("a file that is sent in several pieces reads back whole", async () => {
  await store.write("large/whole", [large]);

  expect(large.equals(await buffer(await store.read("large/whole")))).toBe(
    true,
  );
});

test("content that fails after several pieces leaves none of them behind", async () => {
  async function* content() {
    yield large;
    throw new Error("Cut");
  }

  await expect(store.write("large/cut", content())).rejects.toThrow("Cut");

  const s3 = new S3({ endpoint, forcePathStyle: true });
  const unfinished = await s3.listMultipartUploads({
    Bucket,
    Prefix: "large/",
  });
  expect(unfinished.Uploads ?? []).toEqual([]);
  expect(await store.size("large/cut")).toBeUndefined();
});

test("a folder lists more than the 1,000 files of one page", async () => {
  const keys = Array.from({ length: 1_001 }, (_, index) => `many/${index}`);
  await pLimit(16).map(keys, (key) => store.write(key, []));

  expect(await store.list("many")).toHaveLength(1_001);
});

test("sixty stalled downloads hold up no other request", async ({
  onTestFinished,
}) => {
  await store.write("large/video", [large]);
  const stalled = await Promise.all(
    Array.from({ length: 60 }, () => store.read("large/video")),
  );
  onTestFinished(() => stalled.forEach((download) => download.destroy()));

  expect(await store.size("large/video")).toBe(11_000_000);
});

test("a bucket that does not exist is named at the start", async () => {
  await expect(openS3Store("mistyped", endpoint)).rejects.toThrow(
    "S3_BUCKET cannot be reached",
  );
});
