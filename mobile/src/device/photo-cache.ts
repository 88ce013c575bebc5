import { File, Paths, type Directory } from 'expo-file-system';
import type { PhotoCache } from './device';
import { ensureFolder, readSealed, writeSealed } from './sealed-files';

export const PHOTO_CACHE_FOLDER = 'photos';
/** About 30 MB of result sheets. */
const MAX_PHOTOS = 100;
/** Asking each file's age is slow, so a full cache drops many at once. */
const KEPT_WHEN_FULL = 75;

const folder = (): Directory => ensureFolder(Paths.cache, PHOTO_CACHE_FOLDER);
const fileFor = (path: string): File => new File(folder(), path.replace(/\W/g, '_'));

function dropOldest(): void {
  const photos = folder()
    .list()
    .filter((entry) => entry instanceof File);
  if (photos.length <= MAX_PHOTOS) return;
  const newestFirst = photos
    .map((file) => ({ file, savedAt: file.lastModified ?? 0 }))
    .sort((a, b) => b.savedAt - a.savedAt);
  for (const { file } of newestFirst.slice(KEPT_WHEN_FULL)) file.delete();
}

export const photoCache: PhotoCache = {
  async get(path) {
    const file = fileFor(path);
    return file.exists ? readSealed(file) : undefined;
  },

  async put(path, bytes) {
    await writeSealed(fileFor(path), bytes);
    dropOldest();
  },
};
