import { MAX_PHOTO_EDGE } from '@townbell/contract/media';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { Camera, KeptFile } from './device';
import { DeviceError } from './device-error';
import { keep } from './files';
import { saveAsJpeg } from './jpeg';
import { logError } from './log';
import { removeIfThere } from './sealed-files';

const JPEG_QUALITY = 0.6;
const QUICKEST_CANCEL_MS = 200;

/** Every photo is encoded afresh, however small: that is what drops its GPS and other tags. */
async function keepAsJpeg(uri: string): Promise<KeptFile> {
  // This shrinks as it decodes. The manipulator would first need 200 MB for 50 megapixels.
  const shrunk = await Image.loadAsync(uri, {
    maxWidth: MAX_PHOTO_EDGE,
    maxHeight: MAX_PHOTO_EDGE,
  });
  try {
    const jpeg = await saveAsJpeg(ImageManipulator.manipulate(shrunk), JPEG_QUALITY);
    return { name: await keep(jpeg, '.jpg'), type: 'image/jpeg' };
  } finally {
    shrunk.release();
    // Loading left an unsealed copy there. Nothing else of ours uses that cache.
    await Image.clearDiskCache();
  }
}

/** One at a time, since a cheap phone has the memory for only one decoded photo. */
async function keepAll({ assets }: { assets: { uri: string }[] | null }): Promise<KeptFile[]> {
  const uris = assets?.map(({ uri }) => uri) ?? [];
  try {
    const photos: KeptFile[] = [];
    for (const uri of uris) photos.push(await keepAsJpeg(uri));
    return photos;
  } finally {
    // The picker's own copies still have their tags.
    for (const uri of uris) if (uri.startsWith(Paths.cache.uri)) removeIfThere(new File(uri));
  }
}

/** When Android ends the whole process the picker forgets its result, but the camera's file is there. */
function leftByCamera(): File[] {
  const folder = new Directory(Paths.cache, 'ImagePicker');
  const left = folder.exists ? folder.list().filter((entry) => entry instanceof File) : [];
  return left
    .filter(({ size }) => size > 0)
    .sort((a, b) => (b.lastModified ?? 0) - (a.lastModified ?? 0))
    .slice(0, 1);
}

/** Once Android has destroyed the app's activity behind it, the picker cancels at once until a restart. */
async function launch<Result extends ImagePicker.ImagePickerResult | undefined>(
  open: () => Promise<Result>,
): Promise<Result> {
  const openedAt = Date.now();
  const result = await open();
  if (result?.canceled && Date.now() - openedAt < QUICKEST_CANCEL_MS)
    throw new DeviceError(
      'To add a photo, close Townbell fully and open it again. Your form is saved.',
    );
  return result;
}

export const camera: Camera = {
  async take() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return 'refused';
    // This also fails with no camera app, or without storage permission on Android 9 and older.
    const result = await launch(() => ImagePicker.launchCameraAsync().catch(logError));
    return result ? keepAll(result) : 'refused';
  },

  async chooseFromGallery(limit) {
    const options = { allowsMultipleSelection: limit > 1, selectionLimit: limit };
    return keepAll(await launch(() => ImagePicker.launchImageLibraryAsync(options)));
  },

  async recover() {
    const result = await ImagePicker.getPendingResultAsync();
    return keepAll(result && 'assets' in result ? result : { assets: leftByCamera() });
  },
};
