import { expect, test } from "vitest";
import { newPhone } from "../../../test/phone";
import { takeFromGallery, takeIn } from "./intake";

function fieldFor(kind, count = 0) {
  const added = [];
  return {
    added,
    kind,
    count,
    maxItems: 10,
    add: async (file) => void added.push(file),
  };
}

test.each([
  [4000, 3000, { width: 2048, height: 1536 }],
  [3000, 4000, { width: 1536, height: 2048 }],
  [800, 600, { width: 800, height: 600 }],
])("a photo of %i by %i becomes a JPEG of %o", async (width, height, size) => {
  const { device, capture } = newPhone();
  const photos = fieldFor("photo");

  await takeIn(device, photos, capture.photo({ width, height }));

  expect(photos.added[0].mime).toBe("image/jpeg");
  expect(capture.sizeOf(photos.added[0].uri)).toEqual(size);
});

test("an eleventh photo is refused, naming the limit, and the tenth is kept", async () => {
  const { device, capture } = newPhone();
  const photos = fieldFor("photo", 9);
  capture.gallery = [capture.photo(), capture.photo()];

  await expect(takeFromGallery(device, photos)).rejects.toThrow(
    "at most 10 photos",
  );
  expect(photos.added).toHaveLength(1);
});

test("a 61 s video is refused, naming the limit", async () => {
  const { device, capture } = newPhone();
  const videos = fieldFor("video");
  capture.gallery = [capture.clip({ durationMs: 61_000 })];

  await expect(takeFromGallery(device, videos)).rejects.toThrow("at most 60 s");
  expect(videos.added).toEqual([]);
});

test("a video that runs a few frames over 60 s is kept", async () => {
  const { device, capture } = newPhone();
  const videos = fieldFor("video");
  capture.gallery = [capture.clip({ durationMs: 60_080 })];

  await takeFromGallery(device, videos);

  expect(videos.added).toHaveLength(1);
});

test("a photo that cannot be read does not keep out those after it", async () => {
  const { device, capture } = newPhone();
  const photos = fieldFor("photo");
  capture.gallery = [{ uri: `${capture.photo().uri}-gone` }, capture.photo()];

  await expect(takeFromGallery(device, photos)).rejects.toThrow("no such file");
  expect(photos.added).toHaveLength(1);
});
