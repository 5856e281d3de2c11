import { uploadProgress, type UploadProgress } from "@fieldwork/core/api/media";
import type { z } from "zod";
import { Refusal, Unreachable } from "../api/http";
import { getMedia, type StoredMedia } from "../store/media";
import { uploadAtom } from "./activity";
import { afterFailure, afterSuccess, FIRST_CHUNK } from "./chunk-size";
import type { Atoms, SyncParts } from "./parts";

/** Trying again would not help. */
export class BrokenFile extends Error {
  readonly code = "broken_file";
}

export type Uploader = {
  /** True once the server has confirmed the whole file. */
  sendChunk: (mediaId: string) => Promise<boolean>;
  /** Forgets the link's speed and the file under way. */
  reset: () => void;
};

type KeptFile = StoredMedia & { path: string };

function progressOf(file: KeptFile): z.ZodType<UploadProgress> {
  return uploadProgress.refine((answer) => answer.id === file.id);
}

export function createUploader(
  { api, device, store }: SyncParts,
  atoms: Atoms,
): Uploader {
  let size = FIRST_CHUNK;

  async function findFile(mediaId: string): Promise<KeptFile> {
    const media = await store.read((sql) => getMedia(sql, mediaId));
    if (!media?.path || (await device.files.size(media.path)) !== media.bytes)
      throw new BrokenFile("This file is no longer on the phone.");
    return { ...media, path: media.path };
  }

  async function findOffset(file: KeptFile): Promise<number> {
    const upload = atoms.get(uploadAtom);
    if (upload?.mediaId === file.id) return upload.sentBytes;
    if (file.bytes <= size.bytes) return 0;
    return (await api.get(`/media/${file.id}`, progressOf(file)))
      .received_bytes;
  }

  async function put(
    file: KeptFile,
    offset: number,
    bytes: Uint8Array<ArrayBuffer>,
  ): Promise<boolean> {
    const range = `bytes ${offset}-${offset + bytes.length - 1}/${file.bytes}`;
    const startedMs = device.clock.monotonicMs();
    const { upload_state, received_bytes } = await api.request(
      {
        method: "PUT",
        path: `/media/${file.id}`,
        headers: { "content-range": range },
        bytes,
      },
      progressOf(file),
    );
    size = afterSuccess(
      size,
      bytes.length,
      device.clock.monotonicMs() - startedMs,
    );

    if (upload_state === "uploaded") {
      atoms.set(uploadAtom, null);
      return true;
    }
    if (received_bytes <= offset || received_bytes >= file.bytes)
      throw new Error("The server has not taken this part of the file yet.");
    atoms.set(uploadAtom, { mediaId: file.id, sentBytes: received_bytes });
    return false;
  }

  /** After these two refusals the upload goes on from wherever the server is. */
  async function reasonFor(error: unknown, file: KeptFile): Promise<unknown> {
    if (!(
      error instanceof Refusal &&
      ["hash_mismatch", "conflict"].includes(error.code)
    ))
      return error;
    return (await device.files.sha256(file.path)) === file.sha256
      ? new Error(error.message)
      : new BrokenFile("This file was damaged on the phone.");
  }

  async function sendChunk(mediaId: string): Promise<boolean> {
    const file = await findFile(mediaId);
    // A server that has every byte confirms the file when it is sent the last one again.
    const offset = Math.min(await findOffset(file), file.bytes - 1);
    const length = Math.min(size.bytes, file.bytes - offset);
    const bytes = await device.files.readBytes(file.path, offset, length);
    atoms.set(uploadAtom, { mediaId, sentBytes: offset });
    try {
      return await put(file, offset, bytes);
    } catch (error) {
      atoms.set(uploadAtom, null);
      const smaller = error instanceof Unreachable && afterFailure(length);
      if (!smaller) throw await reasonFor(error, file);
      size = smaller;
      return false;
    }
  }

  return {
    sendChunk,
    reset() {
      size = FIRST_CHUNK;
      atoms.set(uploadAtom, null);
    },
  };
}
