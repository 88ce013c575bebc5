import { SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';

/** Encodes a picture into the cache folder, frees the memory that it took, and gives the file's URI. */
export async function saveAsJpeg(
  context: ImageManipulatorContext,
  quality: number,
): Promise<string> {
  const image = await context.renderAsync().finally(() => context.release());
  const saved = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: quality })
    .finally(() => image.release());
  return saved.uri;
}
