import { Directory, type File } from 'expo-file-system';
import { phoneVault } from './vault';

export function ensureFolder(parent: Directory, name: string): Directory {
  const folder = new Directory(parent, name);
  folder.create({ idempotent: true });
  return folder;
}

export function removeIfThere(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export async function writeSealed(file: File, bytes: Uint8Array): Promise<void> {
  const sealed = await phoneVault.seal(bytes);
  file.write(await sealed.combined());
}

export const readSealed = async (file: File): Promise<Uint8Array> =>
  phoneVault.open(await file.bytes());
