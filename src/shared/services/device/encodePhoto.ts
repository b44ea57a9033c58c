import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";

const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

/** Writes `sourceUri` to a temporary JPEG and returns its URI. Re-encoding also drops EXIF data, including location. */
export async function encodePhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  let image: ImageRef | undefined;

  try {
    // The rendered size, unlike the size that a picker reports, has the EXIF orientation applied.
    const fullSizeImage = await context.renderAsync();
    const { width, height } = fullSizeImage;
    fullSizeImage.release();

    // `resize` would also enlarge a small image.
    if (Math.max(width, height) > MAX_SIDE_PIXELS) {
      context.resize(width >= height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
    }

    image = await context.renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return uri;
  } finally {
    // A decoded 12-megapixel photo holds 48 MB of native memory.
    image?.release();
    context.release();
  }
}
