import { liveEvent } from "@fieldwork/core/api/events";
import { Hono } from "hono";
import { describeRoute, resolver } from "hono-openapi";
import { decodeJwt } from "jose";
import type { MemberEnv } from "../http/env";
import { openEventStream } from "./event-stream";

const routes = new Hono<MemberEnv>();
export { routes as liveRoutes };

/** `requireMember` has verified this header's token. */
function expiryOf(authorization = ""): Date {
  const { exp = 0 } = decodeJwt(authorization.replace(/^\S+ +/, ""));
  return new Date(exp * 1000);
}

routes.get(
  "/events",
  describeRoute({
    summary: "Hear of each change to what the member may read",
    responses: {
      200: {
        description: "Server-sent events, until the access token expires",
        content: { "text/event-stream": { schema: resolver(liveEvent) } },
      },
    },
  }),
  (c) => {
    const expiresAt = expiryOf(c.req.header("authorization"));
    return c.body(openEventStream(c.var.parts, c.var.member, expiresAt), 200, {
      "content-type": "text/event-stream",
      "cache-control": "no-store, no-transform",
      // Without it, nginx holds events back until its buffer is full.
      "x-accel-buffering": "no",
    });
  },
);
