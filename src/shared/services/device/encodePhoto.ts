import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

/** Writes `sourceUri` to a temporary JPEG and returns its URI. Re-encoding also drops EXIF data, including location. */
export async function encodePhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The rendered size, unlike the size that a picker reports, has the EXIF orientation applied.
  let image = await context.renderAsync();
  const { width, height } = image;

  // `resize` would also enlarge a small image.
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    const fullSizeImage = image;
    image = await context
      .resize(width >= height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS })
      .renderAsync();
    fullSizeImage.release();
  }

  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return uri;
}
