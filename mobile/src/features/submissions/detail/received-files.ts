import type { Submission } from "@fieldwork/core/api/submissions";
import { MEDIA_NOUNS } from "@fieldwork/core/form/answer-text";
import { counted } from "@fieldwork/core/wording";
import type { MediaItem } from "../../media/media-item";

/** Such as "1 of 2 photos received". Undefined once all are. */
export function receivedText({ media }: Submission): string | undefined {
  const received = media.filter((file) => file.upload_state === "uploaded");
  const [first] = media;
  if (!first || received.length === media.length) return undefined;

  const areOfOneKind = media.every(({ kind }) => kind === first.kind);
  const noun = areOfOneKind ? MEDIA_NOUNS[first.kind] : "file";
  return `${received.length} of ${counted(media.length, noun)} received`;
}

/** The files of all its revisions, as a `MediaGrid` takes them. */
export function viewableFiles({
  media,
  earlier_media,
}: Submission): MediaItem[] {
  return [...media, ...earlier_media].map(viewableFile);
}

export function viewableFile(file: Submission["media"][number]): MediaItem {
  return {
    id: file.id,
    kind: file.kind,
    uri: file.upload_state === "uploaded" ? file.url : undefined,
    thumbnailUri: file.thumbnail_url ?? undefined,
  };
}
