import { MEDIA_MIMES, type DeclaredMedia } from "@fieldwork/core/api/media";
import { MAX_MEDIA_BYTES } from "@fieldwork/core/limits";
import { bytesText } from "@fieldwork/core/wording";
import { fieldProblem } from "../http/problem";
import type { MediaRow } from "./tables";

type Owners = Pick<MediaRow, "org_id" | "submission_id" | "uploader_id">;

/** The row that awaits a file's bytes. Refuses a file that is too large or of the wrong type. */
export function pendingMedia(file: DeclaredMedia, owners: Owners): MediaRow {
  const { kind, field_key } = file;
  if (!MEDIA_MIMES[kind].includes(file.mime)) {
    throw fieldProblem(
      "broken_rule",
      field_key,
      `"${file.mime}" is not a supported type of ${kind}.`,
    );
  }
  if (file.bytes > MAX_MEDIA_BYTES[kind]) {
    throw fieldProblem(
      "too_large",
      field_key,
      `Each ${kind} file can be at most ${bytesText(MAX_MEDIA_BYTES[kind])}.`,
    );
  }
  return { received_bytes: 0, last_part_at: null, ...file, ...owners };
}
