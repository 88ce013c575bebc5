import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { toDataUri } from '../format/data-uri';
import type { Files } from './device';
import { logError } from './log';
import { PHOTO_CACHE_FOLDER } from './photo-cache';
import { ensureFolder, readSealed, removeIfThere, writeSealed } from './sealed-files';

export const SHARED_FOLDER = 'shared';
const PICKER_FOLDERS = ['ImagePicker', 'ImageManipulator', 'DocumentPicker'];

/** In the documents folder, because the system may empty the cache folder at any time. */
const sealedFolder = (): Directory => ensureFolder(Paths.document, 'sealed');
/** Where version 0.1.0 kept its files, unsealed. A file is read from here until it has been sealed. */
const unsealedFolder = (): Directory => ensureFolder(Paths.document, 'kept');

const sealedFile = (name: string): File => new File(sealedFolder(), name);
const unsealedFile = (name: string): File => new File(unsealedFolder(), name);
const namesIn = (folder: Directory): string[] => folder.list().map(({ name }) => name);

/** Seals a file into the app's own folder, and gives its new name. */
export async function keep(uri: string, extension = ''): Promise<string> {
  const name = randomUUID() + extension;
  try {
    await writeSealed(sealedFile(name), await new File(uri).bytes());
  } finally {
    // A `content:` address is the user's own document, which must stay where it is.
    if (!uri.startsWith('content:')) removeIfThere(new File(uri));
  }
  return name;
}

async function sealOldFile(name: string): Promise<void> {
  await writeSealed(sealedFile(name), await unsealedFile(name).bytes());
  removeIfThere(unsealedFile(name));
}

let oldFilesSealed = Promise.resolve();

/** For each start: seals or deletes whatever an earlier run left readable. */
export async function secureLeftoverFiles(): Promise<void> {
  // On a full phone a file stays as it is, and so can still be sent.
  for (const name of namesIn(unsealedFolder()))
    oldFilesSealed = oldFilesSealed.then(() => sealOldFile(name)).catch(logError);
  await oldFilesSealed;
  removeIfThere(new Directory(Paths.cache, SHARED_FOLDER));
  await Image.clearDiskCache();
}

export const files: Files = {
  names: () => [...new Set([...namesIn(sealedFolder()), ...namesIn(unsealedFolder())])],

  async open({ name, type }) {
    await oldFilesSealed;
    const unsealed = unsealedFile(name);
    const bytes = unsealed.exists ? await unsealed.bytes() : await readSealed(sealedFile(name));
    return toDataUri(bytes, type);
  },

  remove(name) {
    removeIfThere(sealedFile(name));
    removeIfThere(unsealedFile(name));
  },

  async clearCaches() {
    for (const name of [PHOTO_CACHE_FOLDER, SHARED_FOLDER, ...PICKER_FOLDERS])
      removeIfThere(new Directory(Paths.cache, name));
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
