import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { download } from "../../../core/test/submissions";
import { keepMedia } from "../../../mobile/src/store/media";

/** More than an upload's first chunk. */
export const TWO_CHUNKS_BYTES = 140_000;

const hashOf = (bytes) => createHash("sha256").update(bytes).digest("hex");

/** Gives the kept photo's id, and the hash of the bytes that left the camera. */
export async function takePhoto(phone, ownerId, bytes = 2_000) {
  const { uri } = phone.capture.photo({ bytes });
  const hash = hashOf(readFileSync(new URL(uri)));
  const photo = { uri, kind: "photo", mime: "image/jpeg" };
  return { id: await keepMedia(phone.session, ownerId, photo), hash };
}

/** The hashes of the bytes that the server hands out for these files. */
export function servedHashes(server, files) {
  return Promise.all(
    files.map(async ({ url }) => hashOf(await download(server, url))),
  );
}
