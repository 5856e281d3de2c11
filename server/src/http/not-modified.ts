import { except } from "hono/combine";
import { etag } from "hono/etag";

/**
 * Answers 304 to a read whose `If-None-Match` still holds. Hashing an answer
 * takes time, so only a request with that header is given an ETag.
 */
export const answerNotModified = except(
  (c) => c.req.header("if-none-match") === undefined,
  etag(),
);
