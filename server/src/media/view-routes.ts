import { idParam } from "@fieldwork/core/api/common";
import { MEDIA_MIMES } from "@fieldwork/core/api/media";
import { Hono } from "hono";
import type { PublicEnv } from "../http/env";
import { describeLink } from "../http/openapi";
import { notFound, Problem } from "../http/problem";
import { validate } from "../http/validate";
import type { Parts } from "../parts";
import { objectKey, thumbnailKey } from "./keys";
import { linkQuery, VIEW_TOKEN, type ViewedMedia } from "./links";
import { serveFile } from "./serve-file";
import { ensureThumbnail } from "./thumbnail";

const routes = new Hono<PublicEnv>();
export { routes as mediaViewRoutes };

async function openLink(
  { tokens }: Parts,
  id: string,
  token: string,
): Promise<ViewedMedia> {
  const media = await tokens.verify(VIEW_TOKEN, token);
  if (media?.id !== id)
    throw new Problem("unauthorized", "This link is wrong or has expired.");
  return media;
}

routes.get(
  "/media/:id/file",
  describeLink("View a file through its signed link"),
  validate("param", idParam),
  validate("query", linkQuery),
  async (c) => {
    const { token } = c.req.valid("query");
    const media = await openLink(c.var.parts, c.req.valid("param").id, token);
    return serveFile(c, objectKey(media), media.mime);
  },
);

routes.get(
  "/media/:id/thumbnail",
  describeLink("View a photo's thumbnail through its signed link"),
  validate("param", idParam),
  validate("query", linkQuery),
  async (c) => {
    const { token } = c.req.valid("query");
    const media = await openLink(c.var.parts, c.req.valid("param").id, token);
    if (!MEDIA_MIMES.photo.includes(media.mime)) throw notFound("thumbnail");

    await ensureThumbnail(c.var.parts.mediaStore, media);
    return serveFile(c, thumbnailKey(media), "image/jpeg");
  },
);
