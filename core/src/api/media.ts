import { z } from "zod";
import { MEDIA_KINDS, type MediaKind } from "../form/field";
import { MAX_NAME_CHARACTERS } from "../limits";
import { id } from "./common";

/** The only types that are stored. None of them can carry a script. */
export const MEDIA_MIMES: Record<MediaKind, string[]> = {
  photo: ["image/jpeg", "image/png", "image/webp"],
  video: [
    "video/mp4",
    "video/quicktime",
    "video/webm",
    "video/3gpp",
    "video/x-m4v",
    "video/x-matroska",
  ],
  audio: [
    "audio/mp4",
    "audio/m4a",
    "audio/x-m4a",
    "audio/aac",
    "audio/mpeg",
    "audio/ogg",
    "audio/wav",
    "audio/webm",
    "audio/3gpp",
  ],
};

/** What a submission says of a file before its bytes follow. */
export const declaredMedia = z.object({
  id,
  field_key: z.string().min(1).max(MAX_NAME_CHARACTERS),
  kind: z.enum(MEDIA_KINDS),
  mime: z.string().max(MAX_NAME_CHARACTERS).toLowerCase(),
  bytes: z.int().min(1, "The file is empty."),
  sha256: z.hash("sha256").toLowerCase(),
});
export type DeclaredMedia = z.infer<typeof declaredMedia>;

const uploadState = z.enum(["pending", "uploaded"]);

/** With `uploaded`, this is the file's receipt. */
export const uploadProgress = z.object({
  id,
  received_bytes: z.int(),
  upload_state: uploadState,
});
export type UploadProgress = z.infer<typeof uploadProgress>;

export const VIEW_LINK_SECONDS = 15 * 60;

/** Its links need no token, and answer 404 until the file is `uploaded`. */
export const mediaItem = declaredMedia.extend({
  submission_id: id,
  object_key: z.string(),
  upload_state: uploadState,
  url: z.string(),
  /** A small JPEG. Only photos have one. */
  thumbnail_url: z.string().nullable(),
});
export type MediaItem = z.infer<typeof mediaItem>;
