import { buffer } from "node:stream/consumers";
import { MEGABYTE } from "@fieldwork/core/limits";
import pLimit from "p-limit";
import { shrinkPhoto } from "../../media/shrink-photo";
import { readLogo } from "../logo";
import type { ReportModel } from "../model/model";
import type { Picture } from "./blocks";

/** The more photos a report has, the smaller each is, so that the file can still be opened and sent. */
const LARGER_SIZES = [
  { upToPhotos: 30, edgePixels: 1000, heightMm: 40 },
  { upToPhotos: 300, edgePixels: 640, heightMm: 31 },
  { upToPhotos: 2_000, edgePixels: 400, heightMm: 25 },
  { upToPhotos: 6_000, edgePixels: 240, heightMm: 20 },
];
const SMALLEST_SIZE = { edgePixels: 180, heightMm: 20 };
const WIDEST_SHAPE = 2;

/** Photos past this much are links alone. */
const MAX_PICTURE_BYTES = 80 * MEGABYTE;

/** Leaves half of Node's four worker threads to the API. */
const PHOTOS_AT_ONCE = 2;

const LOGO_MM = { width: 60, height: 16 };

/** Null if the photo has not arrived or cannot be shown. */
export type PictureOf = (fileKey: string) => Promise<Picture | null>;

export function picturesFor(
  { store }: ReportModel,
  photoCount: number,
): PictureOf {
  const { edgePixels, heightMm } =
    LARGER_SIZES.find(({ upToPhotos }) => photoCount <= upToPhotos) ??
    SMALLEST_SIZE;
  const inTurn = pLimit(PHOTOS_AT_ONCE);
  let bytesLeft = MAX_PICTURE_BYTES;

  const pictureOf: PictureOf = async (fileKey) => {
    if (bytesLeft <= 0) return null;
    const file = await store.read(fileKey);
    const jpeg = file && (await shrinkPhoto(await buffer(file), edgePixels));
    if (!jpeg) return null;
    bytesLeft -= jpeg.length;
    return fitted(jpeg, { width: heightMm * WIDEST_SHAPE, height: heightMm });
  };
  return (fileKey) => inTurn(pictureOf, fileKey);
}

export async function logoPicture({
  org,
  store,
}: ReportModel): Promise<Picture | null> {
  const jpeg = await readLogo(store, org);
  return jpeg ? fitted(jpeg, LOGO_MM) : null;
}

async function fitted(
  jpeg: Buffer,
  boxMm: { width: number; height: number },
): Promise<Picture> {
  const { default: sharp } = await import("sharp");
  const { width, height } = await sharp(jpeg).metadata();
  const scale = Math.min(boxMm.width / width, boxMm.height / height);
  return {
    jpeg,
    pixels: width * height,
    widthMm: width * scale,
    heightMm: height * scale,
  };
}
