import { camera } from '@townbell/mobile/device/camera';
import { files } from '@townbell/mobile/device/files';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { disk, Paths } from './fake-file-system.ts';

jest.mock('expo-file-system', () => require('./fake-file-system.ts'));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const ORIGINAL = `${Paths.cache.uri}/ImagePicker/original.heic`;

function givenPhotoInView(width = 800, height = 600) {
  const uri = `${Paths.cache.uri}/ImageManipulator/encoded.jpg`;
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async () => disk.add(uri) && { uri }),
  };
  const context = {
    renderAsync: async () => image,
    resize: jest.fn(() => context),
    release: jest.fn(),
  };
  disk.clear();
  disk.add(ORIGINAL);
  ImageManipulator.manipulate.mockReturnValue(context);
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue({ assets: [{ uri: ORIGINAL, width: 0 }] });
  return { image, context };
}

test.each([
  [4000, 3000, [[{ width: 1600 }]]],
  [3000, 4000, [[{ height: 1600 }]]],
  [1600, 900, []],
])('a photo of %i by %i is resized as %j', async (width, height, resizes) => {
  const { context } = givenPhotoInView(width, height);

  await camera.take();

  expect(context.resize.mock.calls).toEqual(resizes);
});

test('even a small photo is encoded afresh as JPEG, and its tagged original is deleted', async () => {
  const { image } = givenPhotoInView();

  await camera.take();

  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(disk.has(ORIGINAL)).toBe(false);
});

test("a kept photo is still found after the cache is emptied and an update moves the app's folder", async () => {
  givenPhotoInView();
  const [{ name }] = await camera.take();

  const documents = [...disk].filter((uri) => uri.startsWith(Paths.document.uri));
  disk.clear();
  for (const uri of documents) disk.add(uri.replace('/app/', '/updated/'));
  Paths.document.uri = 'file:///updated/documents';

  expect(disk.has(files.uriOf(name))).toBe(true);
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
