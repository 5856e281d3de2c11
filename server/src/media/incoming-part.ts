import type { IncomingMessage } from "node:http";
import { Problem } from "../http/problem";

/** The bytes of a file from `start` up to, but not including, `end`. */
export type IncomingPart = {
  start: number;
  end: number;
  /** Ends early, without an error, if the connection is cut. */
  body: AsyncIterable<Uint8Array>;
};

const CONTENT_RANGE = /^bytes (\d+)-(\d+)\/(\d+)$/i;

export function hashMismatch(): Problem {
  return new Problem(
    "hash_mismatch",
    "The file that arrived differs from the one declared. Send it again from the start.",
  );
}

function tooManyBytes(): Problem {
  return new Problem("too_large", "More bytes were sent than were declared.");
}

/** What a request carries of a file of `fileBytes`: all of it, or its `Content-Range`. */
export function incomingPart(
  request: IncomingMessage,
  fileBytes: number,
): IncomingPart {
  const range = request.headers["content-range"];
  const { start, end } =
    range === undefined
      ? { start: 0, end: fileBytes }
      : readRange(range, fileBytes);

  const bytes = end - start;
  const sentBytes = Number(request.headers["content-length"] ?? bytes);
  if (sentBytes > bytes) throw tooManyBytes();
  if (sentBytes < bytes) {
    throw range === undefined
      ? hashMismatch()
      : new Problem(
          "malformed_request",
          "The body is shorter than its Content-Range.",
        );
  }
  return { start, end, body: atMost(bytes, untilCut(request)) };
}

function readRange(
  header: string,
  fileBytes: number,
): Omit<IncomingPart, "body"> {
  const [, first, last, total] = CONTENT_RANGE.exec(header) ?? [];
  const start = Number(first);
  const end = Number(last) + 1;
  if (Number(total) === fileBytes && start < end && end <= fileBytes)
    return { start, end };
  throw new Problem(
    "malformed_request",
    `Content-Range must be "bytes first-last/${fileBytes}", within the file.`,
  );
}

async function* untilCut(request: IncomingMessage): AsyncIterable<Uint8Array> {
  try {
    // Destroying the request would close the connection before a refusal is sent.
    yield* request.iterator({ destroyOnReturn: false });
  } catch (error) {
    if (!request.destroyed) throw error;
  }
}

async function* atMost(
  maxBytes: number,
  chunks: AsyncIterable<Uint8Array>,
): AsyncIterable<Uint8Array> {
  let bytes = 0;
  for await (const chunk of chunks) {
    bytes += chunk.length;
    if (bytes > maxBytes) throw tooManyBytes();
    yield chunk;
  }
}
