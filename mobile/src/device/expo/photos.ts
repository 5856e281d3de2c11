import { MAX_PHOTO_EDGE_PIXELS } from "@fieldwork/core/limits";
import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import type { Photos } from "../capture";
import { namingFullDisk } from "./full-disk";

const JPEG_QUALITY = 0.8;

export const expoPhotos: Photos = {
  async toJpeg(uri, fit) {
    // Decoded whole, a 50-megapixel photo would take 200 MB.
    const context = ImageManipulator.manipulate(uri, {
      maxWidth: MAX_PHOTO_EDGE_PIXELS,
      maxHeight: MAX_PHOTO_EDGE_PIXELS,
    });
    const upright = await context.renderAsync();
    const size = fit({ width: upright.width, height: upright.height });
    const fitted = await context.resize(size).renderAsync();
    try {
      const jpeg = await namingFullDisk(() =>
        fitted.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY }),
      );
      new File(uri).delete();
      return jpeg;
    } finally {
      // Ten photos in a row would outrun the garbage collector.
      fitted.release();
      upright.release();
      context.release();
    }
  },
};
