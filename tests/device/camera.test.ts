import './fake-storage.ts';
import { camera } from '@townbell/mobile/device/camera';
import { files } from '@townbell/mobile/device/files';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { disk, diskShows, Paths } from './fake-file-system.ts';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const ORIGINAL = `${Paths.cache.uri}/ImagePicker/original.heic`;
const IMAGE_CACHE = `${Paths.cache.uri}/image_manager_disk_cache/1`;

function givenPhotoInView() {
  const uri = `${Paths.cache.uri}/ImageManipulator/encoded.jpg`;
  const shrunk = { release: jest.fn() };
  const image = {
    release: jest.fn(),
    saveAsync: jest.fn(async () => disk.set(uri, Buffer.from('pixels')) && { uri }),
  };
  disk.set(ORIGINAL, Buffer.from('pixels and tags'));
  Image.loadAsync.mockImplementation(
    async () => disk.set(IMAGE_CACHE, disk.get(ORIGINAL)) && shrunk,
  );
  Image.clearDiskCache.mockImplementation(async () => disk.delete(IMAGE_CACHE));
  ImageManipulator.manipulate.mockReturnValue({
    renderAsync: async () => image,
    release: jest.fn(),
  });
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue({ assets: [{ uri: ORIGINAL, width: 0 }] });
  return { image, shrunk };
}

test('a photo is shrunk to 1600 px as it is decoded, and never held at full size', async () => {
  const { shrunk } = givenPhotoInView();

  await camera.take();

  expect(Image.loadAsync).toHaveBeenCalledWith(ORIGINAL, { maxWidth: 1600, maxHeight: 1600 });
  expect(ImageManipulator.manipulate.mock.calls).toEqual([[shrunk]]);
});

test('taking a photo leaves no readable copy of it', async () => {
  givenPhotoInView();

  await camera.take();

  expect(diskShows('pixels')).toBe(false);
});

test('a photo that cannot be kept leaves no readable copy either', async () => {
  const { image } = givenPhotoInView();
  image.saveAsync.mockRejectedValue(new Error('No space left on device'));
  await expect(camera.take()).rejects.toThrow('No space');
  expect(diskShows('pixels')).toBe(false);
});

test('even a small photo is encoded afresh as JPEG', async () => {
  const { image } = givenPhotoInView();

  await camera.take();

  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test("a kept photo is still found after the cache is emptied and an update moves the app's folder", async () => {
  givenPhotoInView();
  const [photo] = await camera.take();

  const documents = [...disk].filter(([uri]) => uri.startsWith(Paths.document.uri));
  disk.clear();
  for (const [uri, bytes] of documents) disk.set(uri.replace('/app/', '/updated/'), bytes);
  Paths.document.uri = 'file:///updated/documents';

  expect(await files.open(photo)).toContain(btoa('pixels'));
});

test('a refused camera says so', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await camera.take()).toBe('refused');
});

test('a photo taken while Android ended the app is recovered', async () => {
  givenPhotoInView();
  ImagePicker.getPendingResultAsync.mockResolvedValue({ assets: [{ uri: ORIGINAL }] });

  const [{ name }] = await camera.recover();

  expect(files.names()).toEqual([name]);
});

test('a photo is recovered even when the picker has forgotten it', async () => {
  givenPhotoInView();
  ImagePicker.getPendingResultAsync.mockResolvedValue(null);

  expect(await camera.recover()).toHaveLength(1);
});
