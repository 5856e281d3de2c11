import type {
  CapturedClip,
  CapturedPhoto,
  Gallery,
} from "@fieldwork/mobile/src/device/capture";
import { readConditions } from "../preview/conditions";
import { chooseFiles } from "./documents";
import { film } from "./film";
import { loadImage, nextSceneUri, photograph } from "./photos";

const DRAWN_VIDEO_SECONDS = 2;

/** Gives one drawn picture or clip, or with the panel on "My files", real ones. */
export const gallery: Gallery = {
  async pickPhotos(limit) {
    if (readConditions().gallery === "drawn")
      return [await photograph(nextSceneUri())];

    const files = await chooseFiles("image/*", limit);
    return files.length > 0 ? Promise.all(files.map(photoOf)) : "cancelled";
  },
  async pickVideos(limit) {
    if (readConditions().gallery === "drawn") {
      const scene = await loadImage(nextSceneUri());
      return [await film(scene, DRAWN_VIDEO_SECONDS).finished];
    }

    const files = await chooseFiles("video/*", limit);
    return files.length > 0 ? Promise.all(files.map(clipOf)) : "cancelled";
  },
};

async function photoOf(file: File): Promise<CapturedPhoto> {
  const uri = URL.createObjectURL(file);
  const { width, height } = await loadImage(uri);
  return { uri, width, height };
}

function clipOf(file: File): Promise<CapturedClip> {
  const video = document.createElement("video");
  video.src = URL.createObjectURL(file);
  return new Promise((resolve, reject) => {
    video.onloadedmetadata = () =>
      resolve({
        uri: video.src,
        mime: file.type,
        durationMs: Math.round(video.duration * 1000),
      });
    video.onerror = () =>
      reject(new Error(`This browser cannot play ${file.name}.`));
  });
}
