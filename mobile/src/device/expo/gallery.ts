import {
  launchImageLibraryAsync,
  type ImagePickerAsset,
  type MediaType,
} from "expo-image-picker";
import type { Gallery } from "../capture";
import { namingFullDisk } from "./full-disk";

async function pick(
  mediaTypes: MediaType,
  limit: number,
): Promise<ImagePickerAsset[] | "cancelled"> {
  const { assets } = await namingFullDisk(() =>
    launchImageLibraryAsync({
      mediaTypes,
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
    }),
  );
  return assets ?? "cancelled";
}

export const expoGallery: Gallery = {
  pickPhotos: (limit) => pick("images", limit),
  async pickVideos(limit) {
    const videos = await pick("videos", limit);
    if (videos === "cancelled") return videos;
    return videos.map(({ uri, mimeType, duration }) => ({
      uri,
      mime: mimeType ?? "video/mp4",
      durationMs: Math.round(duration ?? 0),
    }));
  },
};
