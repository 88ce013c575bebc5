import type { ParentKind, ParentRef } from '@townbell/contract/media';
import type { Actor } from '../../core/access.ts';
import type { Sql, Transaction } from '../../core/database.ts';
import type { Domain, MediaParent } from '../../core/domain.ts';
import { found, notFound } from '../../core/errors.ts';
import type { Services } from '../../core/services.ts';
import { makeThumbnail, type StoredFile } from './cleaning.ts';
import { deleteMedia, deleteMediaAt, findMedia, hasAnyMedia, type MediaRow } from './queries.ts';

export { listUrlsUploadedBy } from './queries.ts';

const thumbnailName = (id: string): string => `${id}.thumbnail`;

export const parentOf = (domains: readonly Domain[], kind: ParentKind): MediaParent =>
  found(domains.find((domain) => domain.mediaParent?.kind === kind)?.mediaParent, 'record');

/** Once there are files, a missing or empty folder is the wrong one, and must not be used. */
export async function prepareMediaFolder({ db, files }: Services): Promise<void> {
  if (await hasAnyMedia(db)) await files.mustHoldFiles();
  else await files.create();
}

/** What the database holds about the file at one of our own URLs. */
export const describeFile = async (sql: Sql, url: string): Promise<MediaRow> =>
  found(await findMedia(sql, url.replace('/media/', '')), 'file');

/** The bytes of a file that the database lists. */
export async function readStored({ files }: Services, id: string): Promise<Buffer> {
  const bytes = await files.read(id);
  if (!bytes) throw new Error(`File ${id} is missing from MEDIA_DIR.`);
  return bytes;
}

/** A thumbnail is made when it is first asked for, which keeps uploads quick. */
async function readThumbnail(services: Services, id: string): Promise<StoredFile> {
  let bytes = await services.files.read(thumbnailName(id));
  if (!bytes) {
    bytes = await makeThumbnail(await readStored(services, id));
    await services.files.save(thumbnailName(id), bytes);
  }
  return { bytes, contentType: 'image/jpeg' };
}

export async function readFile(
  services: Services,
  domains: readonly Domain[],
  actor: Actor,
  { id, size }: { id: string; size: 'full' | 'thumbnail' },
): Promise<StoredFile> {
  const { parentKind, parentId, contentType } = found(await findMedia(services.db, id), 'file');
  if (!(await parentOf(domains, parentKind).mayRead(services.db, actor, parentId)))
    throw notFound('file');
  if (size === 'thumbnail' && contentType.startsWith('image/')) return readThumbnail(services, id);
  return { bytes: await readStored(services, id), contentType };
}

function eraseOnCommit({ files, log }: Services, tx: Transaction, removed: { id: string }[]): void {
  tx.onCommit.push(async () => {
    for (const name of removed.flatMap(({ id }) => [id, thumbnailName(id)])) {
      await files
        .remove(name)
        .catch((err: unknown) => log.error({ err, file: name }, 'a deleted file is still on disk'));
    }
  });
}

/** Deletes all the files of these records. The bytes go once `tx` commits. */
export async function removeFiles(
  services: Services,
  tx: Transaction,
  kind: ParentKind,
  parentIds: string[],
): Promise<void> {
  eraseOnCommit(services, tx, await deleteMedia(tx, kind, parentIds));
}

/** The same for some of one record's files. */
export async function removeFilesAt(
  services: Services,
  tx: Transaction,
  parent: ParentRef,
  urls: string[],
): Promise<void> {
  eraseOnCommit(services, tx, await deleteMediaAt(tx, parent, urls));
}
