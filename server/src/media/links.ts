import { VIEW_LINK_SECONDS, type MediaItem } from "@fieldwork/core/api/media";
import { z } from "zod";
import type { TokenKind } from "../accounts/tokens";
import type { Org } from "../db/org";
import type { Parts } from "../parts";
import { objectKey, type MediaPlace } from "./keys";
import { findMedia, progressOf } from "./queries";
import type { MediaRow } from "./tables";

export type ViewedMedia = MediaPlace & { mime: string };

export const VIEW_TOKEN: TokenKind<ViewedMedia> = {
  audience: "media",
  lifeSeconds: VIEW_LINK_SECONDS,
  claims: z.object({
    org_id: z.string(),
    submission_id: z.string(),
    id: z.string(),
    mime: z.string(),
  }),
};

export const linkQuery = z.object({ token: z.string().default("") });

/** A file as the API shows it. Whoever is given this can view the file. */
async function withLinks(
  { tokens, settings }: Parts,
  media: MediaRow,
): Promise<MediaItem> {
  const { org_id, uploader_id, received_bytes, last_part_at, ...declared } =
    media;
  const { id, submission_id, mime, kind } = declared;
  const token = await tokens.sign(VIEW_TOKEN, {
    org_id,
    submission_id,
    id,
    mime,
  });
  const link = (view: string): string =>
    `${settings.PUBLIC_URL}/media/${id}/${view}?token=${token}`;

  return {
    ...declared,
    object_key: objectKey(media),
    upload_state: progressOf(media).upload_state,
    url: link("file"),
    thumbnail_url: kind === "photo" ? link("thumbnail") : null,
  };
}

export async function findLinkedMedia(
  parts: Parts,
  org: Org,
  ids: string[],
): Promise<MediaItem[]> {
  const files = await findMedia(org, ids);
  return Promise.all(files.map((file) => withLinks(parts, file)));
}
