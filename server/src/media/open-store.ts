import type { Settings } from "../settings";
import { openDiskStore } from "./disk-store";
import type { MediaStore } from "./media-store";

/** The bucket if one is set, and otherwise the folder. */
export async function openMediaStore({
  S3_BUCKET,
  S3_ENDPOINT,
  STORAGE_DIR = "",
}: Settings): Promise<MediaStore> {
  if (!S3_BUCKET) return openDiskStore(STORAGE_DIR);
  // Loaded only here, so that a server with a disk does not carry the SDK.
  const { openS3Store } = await import("./s3-store");
  return openS3Store(S3_BUCKET, S3_ENDPOINT);
}
