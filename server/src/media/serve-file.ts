import { Readable } from "node:stream";
import type { Context } from "hono";
import parseRange from "range-parser";
import type { PublicEnv } from "../http/env";
import { notFound } from "../http/problem";

const UNSATISFIABLE = -1;

/** Answers with a stored file or the range asked for, such that a browser runs nothing in it. */
export async function serveFile(
  c: Context<PublicEnv>,
  key: string,
  mime: string,
): Promise<Response> {
  const { mediaStore } = c.var.parts;
  const bytes = await mediaStore.size(key);
  if (bytes === undefined) throw notFound("file");

  const ranges = parseRange(bytes, c.req.header("range") ?? "");
  if (ranges === UNSATISFIABLE)
    return c.body(null, 416, { "content-range": `bytes */${bytes}` });
  // HTTP lets a server send the whole file for a range that it does not support.
  const range =
    Array.isArray(ranges) && ranges.type === "bytes" && ranges.length === 1
      ? ranges[0]
      : undefined;

  const status = range ? 206 : 200;
  const headers = {
    "content-type": mime,
    "content-length": String(range ? range.end - range.start + 1 : bytes),
    ...(range && {
      "content-range": `bytes ${range.start}-${range.end}/${bytes}`,
    }),
    "accept-ranges": "bytes",
    "cache-control": "private",
    "content-security-policy": "sandbox",
    "x-content-type-options": "nosniff",
  };
  // Hono drops the body of an answer to HEAD, which would leave the file open.
  if (c.req.method === "HEAD") return c.body(null, status, headers);

  const file = await mediaStore.read(key, range);
  if (!file) throw notFound("file");
  // Left to its default, the web stream reads a whole video ahead of a slow client.
  const body = Readable.toWeb(file, { strategy: { highWaterMark: 1 } });
  return c.body(body as ReadableStream, status, headers);
}
