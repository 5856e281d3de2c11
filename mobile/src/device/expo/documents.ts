import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import type { Documents } from "../storage";
import { namingFullDisk } from "./full-disk";

export const expoDocuments: Documents = {
  async pick(mimes) {
    const { assets } = await namingFullDisk(() =>
      getDocumentAsync({ type: mimes, copyToCacheDirectory: true }),
    );
    const picked = assets?.[0];
    if (!picked) return "cancelled";

    const file = new File(picked.uri);
    return {
      name: picked.name,
      mime: picked.mimeType ?? "application/octet-stream",
      size: file.size,
      read: () => file.bytes(),
    };
  },
};
