import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { appendFile, mkdir, readdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Sql } from '../../core/database.ts';
import { SetupError } from '../../core/errors.ts';
import type { Services } from '../../core/services.ts';
import { describeFile, readStored } from '../media/service.ts';

/** The sums take their real name last, so an export that stopped halfway cannot pass a check. */
const UNFINISHED_SUMS = 'SHA256SUMS.unfinished';

/** A folder of evidence, with every file that is written to it listed in its SHA256SUMS. */
export class EvidenceFolder {
  photosWritten = 0;
  /** Each photo that could not be written, with why. SHA256SUMS still lists it. */
  readonly damaged: string[] = [];

  private constructor(
    private readonly services: Services,
    private readonly root: string,
  ) {}

  static async create(services: Services, root: string): Promise<EvidenceFolder> {
    await mkdir(root, { recursive: true });
    if ((await readdir(root)).length > 0)
      throw new SetupError(`${root} is not empty. Choose a new folder.`);
    return new EvidenceFolder(services, root);
  }

  async addFolder(name: string): Promise<void> {
    await mkdir(this.pathOf(name), { recursive: true });
  }

  async writeCsv(name: string, csv: Readable): Promise<void> {
    await pipeline(csv, createWriteStream(this.pathOf(name)));
    const hash = createHash('sha256');
    await pipeline(createReadStream(this.pathOf(name)), hash);
    await this.listSum(name, hash.digest('hex'));
  }

  /**
   * Gives the file's name, which is `stem` and an extension. The sum listed is the one taken when
   * the photo arrived, so one altered since will not match.
   */
  async writePhoto(sql: Sql, stem: string, url: string): Promise<string> {
    const photo = await describeFile(sql, url);
    const name = `${stem}.${photo.contentType.replace('image/', '')}`;
    await this.listSum(name, photo.sha256);

    const bytes = await readStored(this.services, photo.id).catch((error: unknown) => {
      this.damaged.push(`${name}, stored as ${photo.id} (${String(error)})`);
    });
    if (bytes) {
      await writeFile(this.pathOf(name), bytes);
      this.photosWritten += 1;
    }
    return name;
  }

  finish(): Promise<void> {
    return rename(this.pathOf(UNFINISHED_SUMS), this.pathOf('SHA256SUMS'));
  }

  private pathOf(name: string): string {
    return path.join(this.root, name);
  }

  private listSum(name: string, sha256: string): Promise<void> {
    return appendFile(this.pathOf(UNFINISHED_SUMS), `${sha256}  ${name}\n`);
  }
}
