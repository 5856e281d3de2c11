import { MEDIA_MIMES } from "@fieldwork/core/api/media";

/** A small file can unpack into a picture that fills the memory. */
const MAX_PHOTO_PIXELS = 64_000_000;

/** An upright JPEG within `edgePixels`, or undefined if the bytes are not a photo. */
export async function shrinkPhoto(
  bytes: Uint8Array,
  edgePixels: number,
): Promise<Buffer | undefined> {
  // Loaded on first use, so that a process that only takes submissions stays small.
  const { default: sharp } = await import("sharp");
  sharp.cache(false);
  try {
    const photo = sharp(bytes, {
      autoOrient: true,
      failOn: "error",
      limitInputPixels: MAX_PHOTO_PIXELS,
    });
    const { format } = await photo.metadata();
    if (!MEDIA_MIMES.photo.includes(`image/${format}`)) return undefined;
    return await photo
      .resize(edgePixels, edgePixels, {
        fit: "inside",
        withoutEnlargement: true,
      })
      .flatten({ background: "white" })
      .jpeg()
      .toBuffer();
  } catch {
    return undefined;
  }
}
