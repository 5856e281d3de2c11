import { idParam } from "@fieldwork/core/api/common";
import { uploadProgress } from "@fieldwork/core/api/media";
import { hasRole } from "@fieldwork/core/workflow/roles";
import { Hono } from "hono";
import type { MemberEnv } from "../http/env";
import { describe } from "../http/openapi";
import { notFound } from "../http/problem";
import { validate } from "../http/validate";
import { incomingPart } from "./incoming-part";
import { getMedia, getOwnMedia, progressOf } from "./queries";
import { receiveUpload } from "./upload";

// These ask for no role: once a file is declared, its bytes are wanted even
// if its uploader's roles have changed since.
const routes = new Hono<MemberEnv>();
export { routes as mediaUploadRoutes };

routes.put(
  "/media/:id",
  describe(
    "Send a declared file's bytes, or the part that Content-Range names",
    uploadProgress,
  ),
  validate("param", idParam),
  async (c) => {
    const { org, member, parts } = c.var;
    const { pool, mediaStore: store } = parts;
    const media = await getOwnMedia(pool, member, c.req.valid("param").id);

    const latest = await receiveUpload(
      { pool, org, store, media },
      incomingPart(c.env.incoming, media.bytes),
    );
    return c.json(progressOf(latest));
  },
);

routes.get(
  "/media/:id",
  describe("See how much of a file has arrived", uploadProgress),
  validate("param", idParam),
  async (c) => {
    const { org, member } = c.var;
    const media = await getMedia(org, c.req.valid("param").id);
    if (media.uploader_id !== member.id && !hasRole(member, "supervisor"))
      throw notFound("file");
    return c.json(progressOf(media));
  },
);
