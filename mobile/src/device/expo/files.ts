import { randomUUID } from "expo-crypto";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import type { Files } from "../storage";
import { namingFullDisk } from "./full-disk";

const fileAt = (path: string): File => new File(Paths.document, path);

function deleteIfThere(file: File): void {
  if (file.exists) file.delete();
}

async function moveIntoDocuments(uri: string, path: string): Promise<void> {
  const target = fileAt(path);
  target.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(uri).move(target, { overwrite: true });
}

/** Android writes straight into its target, and leaves a part there if it is cut off. */
async function downloadThroughCache(url: string, path: string): Promise<void> {
  const { uri } = new File(Paths.cache, randomUUID());
  try {
    await File.downloadFileAsync(url, new File(uri));
    await moveIntoDocuments(uri, path);
  } finally {
    deleteIfThere(new File(uri));
  }
}

export const expoFiles: Files = {
  keep: (uri, path) => namingFullDisk(() => moveIntoDocuments(uri, path)),
  download: (url, path) =>
    namingFullDisk(() => downloadThroughCache(url, path)),
  uriOf: (path) => fileAt(path).uri,
  async size(path) {
    const file = fileAt(path);
    return file.exists ? file.size : null;
  },
  sha256: async (path) => fileAt(path).digest("SHA-256"),
  // `File.slice` would read the whole file into memory first.
  async readBytes(path, offset, length) {
    const handle = fileAt(path).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return await handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
  async list(folder) {
    const directory = new Directory(Paths.document, folder);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => `${folder}/${file.name}`);
  },
  remove: async (path) => deleteIfThere(fileAt(path)),
};
