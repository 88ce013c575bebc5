import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Vault } from './vault.ts';

/** Encrypted files under MEDIA_DIR, spread over folders by the first two characters of a name. */
export class FileStore {
  constructor(
    private readonly root: string,
    private readonly vault: Vault,
  ) {}

  /** Resolves once the whole file would survive a power cut. No reader sees part of one. */
  async save(name: string, bytes: Buffer): Promise<void> {
    const target = this.pathOf(name);
    const partial = `${target}.${randomUUID()}.partial`;
    const madeFolder = await mkdir(path.dirname(target), { recursive: true, mode: 0o700 });
    try {
      await writeFile(partial, this.vault.seal(bytes), { flush: true, mode: 0o600 });
      await rename(partial, target);
    } catch (error) {
      await rm(partial, { force: true });
      throw error;
    }
    await syncFolder(path.dirname(target));
    if (madeFolder) await syncFolder(this.root);
  }

  /** Undefined when there is no such file. */
  async read(name: string): Promise<Buffer | undefined> {
    try {
      return this.vault.openBytes(await readFile(this.pathOf(name)));
    } catch (error) {
      if (error instanceof Error && 'code' in error && error.code === 'ENOENT') return undefined;
      throw error;
    }
  }

  async remove(name: string): Promise<void> {
    await rm(this.pathOf(name), { force: true });
  }

  private pathOf(name: string): string {
    return path.join(this.root, name.slice(0, 2), name);
  }
}

async function syncFolder(folder: string): Promise<void> {
  const handle = await open(folder);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}
