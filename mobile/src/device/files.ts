import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import type { Files } from './device';

/** In the documents folder, because the system may empty the cache folder at any time. */
function keptFolder(): Directory {
  const folder = new Directory(Paths.document, 'kept');
  folder.create({ idempotent: true });
  return folder;
}

const keptFile = (name: string): File => new File(keptFolder(), name);

export const SHARED_FOLDER = 'shared';
const CACHE_FOLDERS = [SHARED_FOLDER, 'ImagePicker', 'ImageManipulator', 'DocumentPicker'];

export function removeIfThere(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Takes a file into the kept folder, and gives its new name. */
export async function keep(uri: string, extension = ''): Promise<string> {
  const name = randomUUID() + extension;
  // A `content:` address is the member's own document, which must stay where it is.
  if (uri.startsWith('content:')) await new File(uri).copy(keptFile(name));
  else await new File(uri).move(keptFile(name));
  return name;
}

export const files: Files = {
  uriOf: (name) => keptFile(name).uri,
  exists: (name) => keptFile(name).exists,
  remove: (name) => removeIfThere(keptFile(name)),
  names: () =>
    keptFolder()
      .list()
      .map((file) => file.name),

  async clearCaches() {
    for (const name of CACHE_FOLDERS) removeIfThere(new Directory(Paths.cache, name));
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
