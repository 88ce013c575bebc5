import { MAX_PHOTO_EDGE } from '@townbell/contract/media';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { noteFault } from '../store/faults';
import type { Camera, KeptFile } from './device';
import { keep, removeIfThere } from './files';

const JPEG_QUALITY = 0.6;

/** Every photo is encoded afresh, however small: that is what drops its GPS and other tags. */
async function keepAsJpeg(uri: string): Promise<KeptFile> {
  const context = ImageManipulator.manipulate(uri);
  try {
    let image = await context.renderAsync();
    if (Math.max(image.width, image.height) > MAX_PHOTO_EDGE) {
      const longerSide = image.width > image.height ? 'width' : 'height';
      image.release();
      image = await context.resize({ [longerSide]: MAX_PHOTO_EDGE }).renderAsync();
    }
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    image.release();
    return { name: await keep(saved.uri), type: 'image/jpeg' };
  } finally {
    context.release();
  }
}

/** One at a time, since a cheap phone has the memory for only one decoded photo. */
async function keepAll({ assets }: ImagePicker.ImagePickerResult): Promise<KeptFile[]> {
  const photos: KeptFile[] = [];
  for (const { uri } of assets ?? []) {
    photos.push(await keepAsJpeg(uri));
    // The picker's own copy still has its tags.
    if (uri.startsWith(Paths.cache.uri)) removeIfThere(new File(uri));
  }
  return photos;
}

export const camera: Camera = {
  async take() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return 'refused';
    // This also fails with no camera app, or without storage permission on Android 9 and older.
    const result = await ImagePicker.launchCameraAsync().catch(noteFault);
    return result ? keepAll(result) : 'refused';
  },

  async chooseFromGallery(limit) {
    const result = await ImagePicker.launchImageLibraryAsync({
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
    });
    return keepAll(result);
  },

  async recover() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? keepAll(result) : [];
  },
};
