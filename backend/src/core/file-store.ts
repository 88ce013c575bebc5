import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, open, readdir, readFile, rename, rm, statfs, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { SetupError } from './errors.ts';
import type { Vault } from './vault.ts';

const hasCode = (error: unknown, code: string): boolean =>
  error instanceof Error && 'code' in error && error.code === code;

/** Encrypted files under MEDIA_DIR, spread over folders by the first two characters of a name. */
export class FileStore {
  private readonly knownFolders = new Set<string>();

  constructor(
    private readonly root: string,
    private readonly vault: Vault,
  ) {}

  async create(): Promise<void> {
    await mkdir(this.root, { recursive: true, mode: 0o700 });
  }

  async mustHoldFiles(): Promise<void> {
    const names = existsSync(this.root) ? await readdir(this.root) : undefined;
    // A newly formatted volume has this one folder.
    if (names?.some((name) => name !== 'lost+found')) return;
    throw new SetupError(
      `MEDIA_DIR (${this.root}) is ${names ? 'empty' : 'missing'}, but the database names files. ` +
        'Mount or restore their folder, or correct MEDIA_DIR.',
    );
  }

  async freeBytes(): Promise<number> {
    const { bavail, bsize } = await statfs(this.root);
    return bavail * bsize;
  }

  /** Resolves once the whole file would survive a power cut. No reader sees part of one. */
  async save(name: string, bytes: Buffer): Promise<void> {
    const target = this.pathOf(name);
    const partial = `${target}.${randomUUID()}.partial`;
    await this.ensureFolder(path.dirname(target));
    try {
      await writeFile(partial, this.vault.seal(bytes), { flush: true, mode: 0o600 });
      await rename(partial, target);
    } catch (error) {
      // The volume may have been replaced, and its folders with it.
      this.knownFolders.clear();
      await rm(partial, { force: true });
      throw error;
    }
    await syncFolder(path.dirname(target));
  }

  /** Undefined when there is no such file. */
  async read(name: string): Promise<Buffer | undefined> {
    try {
      return this.vault.openBytes(await readFile(this.pathOf(name)));
    } catch (error) {
      if (hasCode(error, 'ENOENT')) return undefined;
      throw error;
    }
  }

  async remove(name: string): Promise<void> {
    await rm(this.pathOf(name), { force: true });
  }

  private pathOf(name: string): string {
    return path.join(this.root, name.slice(0, 2), name);
  }

  /** It never makes MEDIA_DIR itself, which may have gone with its volume. */
  private async ensureFolder(folder: string): Promise<void> {
    if (this.knownFolders.has(folder)) return;
    try {
      await mkdir(folder, { mode: 0o700 });
    } catch (error) {
      if (!hasCode(error, 'EEXIST')) throw error;
    }
    await syncFolder(this.root);
    this.knownFolders.add(folder);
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
