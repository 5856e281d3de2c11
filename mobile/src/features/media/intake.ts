import { MEDIA_NOUNS } from "@fieldwork/core/form/answer-text";
import type { MediaKind } from "@fieldwork/core/form/field";
import {
  MAX_PHOTO_EDGE_PIXELS,
  MAX_VIDEO_SECONDS,
} from "@fieldwork/core/limits";
import { counted } from "@fieldwork/core/wording";
import type { CapturedClip, CapturedPhoto, Size } from "../../device/capture";
import type { Device } from "../../device/device";
import { messageOf } from "../../message-of";
import type { Captured } from "../../store/media";

/** Where captured files of one kind go: a form's field, say. */
export type Intake = {
  kind: MediaKind;
  count: number;
  maxItems: number;
  add: (file: Captured) => Promise<void>;
};

function withinPhotoLimit({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / Math.max(width, height));
  return {
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  };
}

/** Adds a clip as it is, and a photo as an upright JPEG within the size limit. */
export async function takeIn(
  { photos }: Device,
  { kind, add }: Intake,
  captured: CapturedPhoto | CapturedClip,
): Promise<void> {
  if ("mime" in captured)
    return add({ kind, uri: captured.uri, mime: captured.mime });
  const { uri } = await photos.toJpeg(captured.uri, withinPhotoLimit);
  return add({ kind, uri, mime: "image/jpeg" });
}

/** Whole seconds, since a clip that was cut at the limit runs a few frames over. */
function secondsOf(picked: CapturedPhoto | CapturedClip): number {
  return "durationMs" in picked ? Math.round(picked.durationMs / 1000) : 0;
}

/** Adds what is picked and within the limits. If anything is left out, it then throws, saying why. */
export async function takeFromGallery(
  device: Device,
  intake: Intake,
): Promise<void> {
  const { kind, count, maxItems } = intake;
  const room = maxItems - count;
  const picked = await (kind === "photo"
    ? device.gallery.pickPhotos(room)
    : device.gallery.pickVideos(room));
  if (picked === "cancelled") return;

  const refusals = new Set<string>();
  let added = 0;
  for (const item of picked) {
    if (secondsOf(item) > MAX_VIDEO_SECONDS) {
      refusals.add(
        `A video can last at most ${MAX_VIDEO_SECONDS} s. One of ${secondsOf(item)} s was not added.`,
      );
    } else if (added === room) {
      // Not every Android gallery keeps to the limit that it is given.
      refusals.add(
        `There is room for at most ${counted(maxItems, MEDIA_NOUNS[kind])}. The rest were not added.`,
      );
      break;
    } else {
      try {
        await takeIn(device, intake, item);
        added += 1;
      } catch (error) {
        refusals.add(messageOf(error));
      }
    }
  }
  if (refusals.size > 0) throw new Error([...refusals].join(" "));
}
