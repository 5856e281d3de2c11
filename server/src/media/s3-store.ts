import { Readable } from "node:stream";
import {
  NoSuchKey,
  NotFound,
  paginateListObjectsV2,
  S3,
  S3ServiceException,
} from "@aws-sdk/client-s3";
import { Upload } from "@aws-sdk/lib-storage";
import pLimit from "p-limit";
import { storageFull, type MediaStore } from "./media-store";

const CONNECT_TIMEOUT_MS = 5_000;
const SILENCE_TIMEOUT_MS = 120_000;
const INSUFFICIENT_STORAGE = 507;
const DELETES_AT_ONCE = 16;

/** The SDK finds its keys and region by itself, as in `AWS_ACCESS_KEY_ID`. */
function connect(endpoint: string | undefined): S3 {
  return new S3({
    endpoint,
    // Few services but AWS give each bucket a host name, or know its newer checksums.
    forcePathStyle: endpoint !== undefined,
    requestChecksumCalculation: endpoint ? "WHEN_REQUIRED" : "WHEN_SUPPORTED",
    requestHandler: {
      connectionTimeout: CONNECT_TIMEOUT_MS,
      socketTimeout: SILENCE_TIMEOUT_MS,
      // With the SDK's 50, that many slow viewers would hold up every upload.
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });
}

export async function openS3Store(
  Bucket: string,
  endpoint: string | undefined,
): Promise<MediaStore> {
  const client = connect(endpoint);
  await client.headBucket({ Bucket }).catch((cause: unknown) => {
    throw new Error(
      `S3_BUCKET cannot be reached (${String(cause)}). Check it, S3_ENDPOINT and the AWS_* settings.`,
      { cause },
    );
  });

  async function keysIn(folder: string): Promise<string[]> {
    const keys: string[] = [];
    const query = { Bucket, Prefix: `${folder}/` };
    for await (const page of paginateListObjectsV2({ client }, query))
      keys.push(...(page.Contents ?? []).flatMap(({ Key }) => Key ?? []));
    return keys;
  }

  return {
    async write(Key, content) {
      const Body = Readable.from(content, { objectMode: false });
      const params = { Bucket, Key, Body };
      try {
        // One 5 MB piece at a time, which bounds the memory that a video takes.
        await new Upload({ client, params, queueSize: 1 }).done();
      } catch (error) {
        throw isFull(error) ? storageFull() : error;
      }
    },
    async read(Key, range) {
      const Range = range && `bytes=${range.start}-${range.end}`;
      const object = await ifThere(client.getObject({ Bucket, Key, Range }));
      return object?.Body instanceof Readable ? object.Body : undefined;
    },
    async size(Key) {
      return (await ifThere(client.headObject({ Bucket, Key })))?.ContentLength;
    },
    async list(folder) {
      return (await keysIn(folder)).map((key) => key.slice(folder.length + 1));
    },
    // One by one, since deleting in bulk needs a checksum that services disagree on.
    async remove(key) {
      const remove = (Key: string): Promise<unknown> =>
        ifThere(client.deleteObject({ Bucket, Key }));
      const inside = await keysIn(key);
      await pLimit(DELETES_AT_ONCE).map(inside.length ? inside : [key], remove);
    },
  };
}

function isFull(error: unknown): boolean {
  return (
    error instanceof S3ServiceException &&
    error.$metadata.httpStatusCode === INSUFFICIENT_STORAGE
  );
}

async function ifThere<Result>(
  work: Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await work;
  } catch (error) {
    if (error instanceof NoSuchKey || error instanceof NotFound)
      return undefined;
    throw error;
  }
}
