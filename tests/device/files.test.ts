import './fake-storage.ts';
import { files, keep, secureLeftoverFiles } from '@townbell/mobile/device/files';
import { handoff } from '@townbell/mobile/device/handoff';
import { photoCache } from '@townbell/mobile/device/photo-cache';
import { Image } from 'expo-image';
import { disk, diskShows, File, Paths } from './fake-file-system.ts';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CONTENT = 'a face in the crowd';
const AS_URI = `data:image/jpeg;base64,${btoa(CONTENT)}`;
const EXPORT = {
  url: 'https://townbell.test/a.csv',
  headers: { Authorization: 'Bearer token' },
  fileName: 'a.csv',
  mimeType: 'text/csv',
};

function givenFile(...parts) {
  const file = new File(...parts);
  file.write(CONTENT);
  return file;
}

const givenPickedFile = () => givenFile(Paths.cache, 'DocumentPicker', 'picked');
const givenFileFromFirstRelease = () => givenFile(Paths.document, 'kept', 'old.jpg');
const open = (name) => files.open({ name, type: 'image/jpeg' });

test('a kept file cannot be read on disk', async () => {
  await keep(givenPickedFile().uri);

  expect(diskShows(CONTENT)).toBe(false);
});

test('a kept file opens whole', async () => {
  expect(await open(await keep(givenPickedFile().uri))).toBe(AS_URI);
});

test('a damaged file does not open', async () => {
  const name = await keep(givenPickedFile().uri);
  for (const bytes of disk.values()) bytes[20] ^= 1;

  await expect(open(name)).rejects.toThrow();
});

test("the user's own document stays where it is", async () => {
  const own = givenFile('content://documents/1');

  await keep(own.uri);

  expect(own.exists).toBe(true);
});

test('a file that version 0.1.0 left readable is sealed at the next start', async () => {
  givenFileFromFirstRelease();

  await secureLeftoverFiles();

  expect(diskShows(CONTENT)).toBe(false);
});

test('that file opens whole, even while it is being sealed', async () => {
  const { name } = givenFileFromFirstRelease();

  const sealing = secureLeftoverFiles();

  expect(await open(name)).toBe(AS_URI);
  await sealing;
});

test('on a phone too full to seal that file, it still opens', async () => {
  const { name } = givenFileFromFirstRelease();
  jest.spyOn(console, 'warn').mockReturnValueOnce();
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function writePart(bytes) {
    disk.set(this.uri, bytes.subarray(0, 5));
    throw new Error('No space left on device');
  });

  await secureLeftoverFiles();

  expect(await open(name)).toBe(AS_URI);
});

test("each start empties the image view's own disk cache", async () => {
  await secureLeftoverFiles();

  expect(Image.clearDiskCache).toHaveBeenCalled();
});

test('an export is fetched by a download task, which bears a slow link', async () => {
  await handoff.shareDownload(EXPORT);

  expect(File.createDownloadTask).toHaveBeenCalledWith(
    EXPORT.url,
    expect.anything(),
    expect.objectContaining({ headers: EXPORT.headers }),
  );
});

test('an export that was handed to another app is deleted at the next start', async () => {
  await handoff.shareDownload(EXPORT);

  await secureLeftoverFiles();

  expect(disk.size).toBe(0);
});

test('a viewed photo cannot be read on disk', async () => {
  await photoCache.put('/media/1', Buffer.from(CONTENT));

  expect(diskShows(CONTENT)).toBe(false);
});

test('a viewed photo comes back whole', async () => {
  await photoCache.put('/media/1', Buffer.from(CONTENT));

  expect(String(Buffer.from(await photoCache.get('/media/1')))).toBe(CONTENT);
});

test('the oldest viewed photos make way for new ones', async () => {
  for (let id = 0; id <= 100; id += 1) await photoCache.put(`/media/${id}`, Buffer.from(CONTENT));

  expect(await photoCache.get('/media/0')).toBeUndefined();
  expect(await photoCache.get('/media/100')).toBeDefined();
});

test('clearing the caches removes viewed photos', async () => {
  await photoCache.put('/media/1', Buffer.from(CONTENT));

  await files.clearCaches();

  expect(disk.size).toBe(0);
});
