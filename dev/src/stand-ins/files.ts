import type { Files } from "@fieldwork/mobile/src/device/storage";
import { downloadBlob } from "./network";

/**
 * Files live in the browser's Cache Storage, which survives a reload. All are
 * opened at the start, because `uriOf` has to answer at once.
 */
export async function openFiles(): Promise<Files> {
  const storage = await caches.open("documents");
  const opened = new Map<string, { blob: Blob; uri: string }>();

  function open(path: string, blob: Blob): void {
    opened.set(path, { blob, uri: URL.createObjectURL(blob) });
  }

  async function write(path: string, blob: Blob): Promise<void> {
    await storage.put(addressOf(path), new Response(blob));
    open(path, blob);
  }

  function read(path: string): Blob {
    const file = opened.get(path);
    if (!file) throw new Error(`There is no file at ${path}.`);
    return file.blob;
  }

  for (const request of await storage.keys()) {
    const response = await storage.match(request);
    if (response) open(pathOf(request.url), await response.blob());
  }

  return {
    async keep(cacheUri, path) {
      const captured = await fetch(cacheUri);
      await write(path, await captured.blob());
      URL.revokeObjectURL(cacheUri);
    },
    download: async (url, path) => write(path, await downloadBlob(url)),
    uriOf: (path) => opened.get(path)?.uri ?? "about:blank",
    size: async (path) => opened.get(path)?.blob.size ?? null,
    sha256: async (path) => sha256Of(read(path)),
    async readBytes(path, offset, length) {
      const part = read(path).slice(offset, offset + length);
      return new Uint8Array(await part.arrayBuffer());
    },
    list: async (folder) =>
      [...opened.keys()].filter((path) => path.startsWith(`${folder}/`)),
    async remove(path) {
      await storage.delete(addressOf(path));
      opened.delete(path);
    },
  };
}

function addressOf(path: string): string {
  return `/${encodeURIComponent(path)}`;
}

function pathOf(address: string): string {
  return decodeURIComponent(new URL(address).pathname.slice(1));
}

async function sha256Of(blob: Blob): Promise<string> {
  const digest = await crypto.subtle.digest(
    "SHA-256",
    await blob.arrayBuffer(),
  );
  return [...new Uint8Array(digest)]
    .map((byte) => byte.toString(16).padStart(2, "0"))
    .join("");
}
