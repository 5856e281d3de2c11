import { createHash } from "node:crypto";
import sharp from "sharp";
import type { Dice } from "../dice";
import { drawScene, SUBJECTS, type Subject } from "../pictures/scenes";

const PHOTOS_PER_SUBJECT = 4;
const PHOTO_WIDTH = 1_200;

export type Photo = { subject: Subject; file: Blob; sha256: string };

/** Submissions share a few photos, because drawing one for each would take too long. */
export function drawAlbum(dice: Dice): Promise<Photo[]> {
  async function draw(subject: Subject): Promise<Photo> {
    const jpeg = await sharp(Buffer.from(drawScene(subject, dice)))
      .resize(PHOTO_WIDTH)
      .jpeg()
      .toBuffer();
    return {
      subject,
      file: new Blob([new Uint8Array(jpeg)], { type: "image/jpeg" }),
      sha256: createHash("sha256").update(jpeg).digest("hex"),
    };
  }

  return Promise.all(
    SUBJECTS.flatMap((subject) =>
      Array.from({ length: PHOTOS_PER_SUBJECT }, () => draw(subject)),
    ),
  );
}
