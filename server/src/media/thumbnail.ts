import { buffer } from "node:stream/consumers";
import pLimit from "p-limit";
import { notFound, Problem } from "../http/problem";
import { objectKey, thumbnailKey, type MediaPlace } from "./keys";
import type { MediaStore } from "./media-store";
import { shrinkPhoto } from "./shrink-photo";

const THUMBNAIL_EDGE_PIXELS = 480;

/** One at a time, so that opening a large gallery takes the memory of one photo. */
const inTurn = pLimit(1);

/** Makes and stores a photo's thumbnail, unless it is there already. */
export async function ensureThumbnail(
  store: MediaStore,
  photo: MediaPlace,
): Promise<void> {
  if (await store.size(thumbnailKey(photo))) return;
  await inTurn(() => makeThumbnail(store, photo));
}

async function makeThumbnail(
  store: MediaStore,
  photo: MediaPlace,
): Promise<void> {
  const original = await store.read(objectKey(photo));
  if (!original) throw notFound("file");

  const jpeg = await shrinkPhoto(await buffer(original), THUMBNAIL_EDGE_PIXELS);
  if (!jpeg)
    throw new Problem("broken_rule", "This file cannot be read as a picture.");
  await store.write(thumbnailKey(photo), [jpeg]);
}
