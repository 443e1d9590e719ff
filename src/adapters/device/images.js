import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

const JPEG_QUALITY = 0.7;

export const images = {
  /** Saves a JPEG copy whose long edge is at most `maxEdgePx`. Returns `{ uri, width, height }`. */
  shrink: async ({ uri, width, height }, maxEdgePx) => {
    const manipulation = ImageManipulator.manipulate(uri);
    if (Math.max(width, height) > maxEdgePx) {
      manipulation.resize(width >= height ? { width: maxEdgePx } : { height: maxEdgePx });
    }
    const image = await manipulation.renderAsync();
    try {
      return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    } finally {
      image.release();
      manipulation.release();
    }
  },
};
