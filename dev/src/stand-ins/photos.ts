import type {
  CapturedPhoto,
  Photos,
  Size,
} from "@fieldwork/mobile/src/device/capture";
import { drawScene, SCENE_SIZE, SUBJECTS } from "../pictures/scenes";
import { createDice } from "../dice";

const JPEG_QUALITY = 0.8;

const dice = createDice(Date.now());
let scenesShown = 0;

/** The address of a new picture. The subjects take turns, so no two in a row look alike. */
export function nextSceneUri(): string {
  const subject = SUBJECTS[scenesShown++ % SUBJECTS.length] ?? "scaffold";
  return `data:image/svg+xml,${encodeURIComponent(drawScene(subject, dice))}`;
}

export async function loadImage(uri: string): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  return image;
}

async function toJpeg(
  uri: string,
  fit: (upright: Size) => Size,
): Promise<CapturedPhoto> {
  const image = await loadImage(uri);
  const { width, height } = fit({ width: image.width, height: image.height });
  const canvas = Object.assign(document.createElement("canvas"), {
    width,
    height,
  });
  canvas.getContext("2d")?.drawImage(image, 0, 0, width, height);
  return { uri: canvas.toDataURL("image/jpeg", JPEG_QUALITY), width, height };
}

export function photograph(sceneUri: string): Promise<CapturedPhoto> {
  return toJpeg(sceneUri, () => SCENE_SIZE);
}

export const photos: Photos = { toJpeg };
