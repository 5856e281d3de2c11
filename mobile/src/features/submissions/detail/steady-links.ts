import { VIEW_LINK_SECONDS, type MediaItem } from "@fieldwork/core/api/media";
import type { Submission } from "@fieldwork/core/api/submissions";

const LINK_LIFE_MS = VIEW_LINK_SECONDS * 1000;
const KEEP_LINKS_MS = LINK_LIFE_MS / 2;

/** Read this often, a link that was kept is still replaced before it expires. */
export const READ_AGAIN_MS = LINK_LIFE_MS / 3;

export type LinkedSubmission = Submission & { linksFromMs: number };

/**
 * Each read brings new links, and a new link restarts a video that is playing.
 * So the links on screen stay for as long as they are young.
 */
export function withSteadyLinks(
  read: Submission,
  shown: LinkedSubmission | undefined,
  nowMs: number,
): LinkedSubmission {
  if (!shown || Math.abs(nowMs - shown.linksFromMs) > KEEP_LINKS_MS)
    return { ...read, linksFromMs: nowMs };

  const shownFiles = new Map(
    [...shown.media, ...shown.earlier_media].map((file) => [file.id, file]),
  );
  function steady(file: MediaItem): MediaItem {
    const { url, thumbnail_url } = shownFiles.get(file.id) ?? file;
    return { ...file, url, thumbnail_url };
  }
  return {
    ...read,
    media: read.media.map(steady),
    earlier_media: read.earlier_media.map(steady),
    linksFromMs: shown.linksFromMs,
  };
}
