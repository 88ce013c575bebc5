import { createHash, randomUUID } from 'node:crypto';
import type { ExpectedFiles, Upload, UploadFields } from '@townbell/contract/media';
import type { Actor } from '../../core/access.ts';
import type { Sql } from '../../core/database.ts';
import type { Domain, MediaParent } from '../../core/domain.ts';
import { conflict, forbidden, found } from '../../core/errors.ts';
import { idempotent, wasRefused } from '../../core/idempotency.ts';
import type { Services } from '../../core/services.ts';
import { withinAllowance, type Allowance } from './allowances.ts';
import { cleanFile } from './cleaning.ts';
import { findUpload, insertMedia, type NewMedia } from './queries.ts';
import { parentOf, removeFilesAt } from './service.ts';

interface IncomingFile extends UploadFields {
  /** Called only once the user is known to be allowed to send it. */
  readBytes: () => Promise<Buffer>;
}

type CleanFile = NewMedia & { bytes: Buffer };

/** The terms on which a record takes a file from its sender. */
interface Destination {
  limit: number;
  allowance: Allowance;
  isHidden: boolean;
}

/** The address of no file. */
const NO_URL = '/media/00000000-0000-0000-0000-000000000000';

async function prepare(
  parent: MediaParent,
  actor: Actor,
  incoming: UploadFields,
  bytes: Buffer,
): Promise<CleanFile> {
  const cleaned = await cleanFile(bytes, parent.acceptsPdf);
  const sha256 = createHash('sha256').update(cleaned.bytes).digest('hex');
  return {
    ...incoming,
    ...cleaned,
    id: randomUUID(),
    ownerId: actor.id,
    sha256,
    sentWhileHidden: false,
  };
}

async function attach(
  services: Services,
  parent: MediaParent,
  file: CleanFile,
  limit: number,
): Promise<Upload> {
  await services.files.save(file.id, file.bytes);
  try {
    return await services.db.transaction(async (tx) => {
      await tx.lock(`media:${parent.kind}:${file.parentId}`);
      if (file.replaces) await removeFilesAt(services, tx, file, [file.replaces]);
      const upload = await insertMedia(tx, file, limit, services.now());
      if (!upload)
        throw conflict('tooManyFiles', 'This already has as many files as it said to expect.');
      await parent.onAttached?.(services, tx, file.parentId);
      return upload;
    });
  } catch (error) {
    // After any other failure the commit may have gone through, and its row would need the file.
    if (wasRefused(error)) await services.files.remove(file.id);
    throw error;
  }
}

/** Takes the same steps, and gives the same answer, whether the file is kept or dropped. */
async function attachUnseen(
  services: Services,
  parent: MediaParent,
  file: CleanFile,
  limit: number,
): Promise<Upload> {
  const arrivedBeforeReset = await findUpload(services.db, file.ownerId, file.clientId);
  // Under the sender's own clientId, using that id again elsewhere would show if this was kept.
  const clientId = services.vault
    .fingerprint(`file:${file.parentId}:${file.clientId}`)
    .toString('hex');
  try {
    if (!arrivedBeforeReset)
      await attach(services, parent, { ...file, clientId, sentWhileHidden: true }, limit);
  } catch (error) {
    if (!wasRefused(error)) throw error;
  }
  return { url: NO_URL, sha256: file.sha256 };
}

async function destinationOf(
  sql: Sql,
  parent: MediaParent,
  actor: Actor,
  parentId: string,
): Promise<Destination> {
  const limit = await parent.fileLimit(sql, actor, parentId);
  if (limit !== undefined) {
    const isSheet = parent.kind === 'result' || (await parent.isIrregularSheet?.(sql, parentId));
    return { limit, allowance: isSheet ? 'sheets' : 'otherFiles', isHidden: false };
  }
  // The allowance must not depend on a record that the actor may not see, and it may be a sheet.
  const hiddenLimit = await parent.hiddenFileLimit?.(sql, actor, parentId);
  return { limit: found(hiddenLimit, 'record of yours'), allowance: 'sheets', isHidden: true };
}

export function receiveFile(
  services: Services,
  domains: readonly Domain[],
  actor: Actor,
  incoming: IncomingFile,
): Promise<Upload> {
  async function receive(): Promise<Upload> {
    const parent = parentOf(domains, incoming.parentKind);
    const { limit, allowance, isHidden } = await destinationOf(
      services.db,
      parent,
      actor,
      incoming.parentId,
    );
    if (incoming.replaces && !parent.allowsReplacing)
      throw forbidden('A file that has been sent cannot be replaced.');

    const bytes = await incoming.readBytes();
    return withinAllowance(services, actor.id, { allowance, bytes: bytes.length }, async () => {
      const file = await prepare(parent, actor, incoming, bytes);
      return isHidden
        ? attachUnseen(services, parent, file, limit)
        : attach(services, parent, file, limit);
    });
  }
  return idempotent(receive, () => findUpload(services.db, actor.id, incoming.clientId));
}

export async function expectFewerFiles(
  { db }: Services,
  domains: readonly Domain[],
  actor: Actor,
  { parentKind, parentId, count }: ExpectedFiles,
): Promise<void> {
  const parent = parentOf(domains, parentKind);
  const limit = await parent.fileLimit(db, actor, parentId);
  if (limit === undefined) {
    // A hidden report is left as it is, since admins can read how many photos a civic one expects.
    found(await parent.hiddenFileLimit?.(db, actor, parentId), 'record of yours');
    return;
  }
  if (count < limit) await parent.expectFewer?.(db, parentId, count);
}
