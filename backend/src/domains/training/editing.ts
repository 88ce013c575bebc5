import { isDeepStrictEqual } from 'node:util';
import type { ParentRef } from '@townbell/contract/media';
import type {
  ModuleEdit,
  ModuleOrder,
  NewModule,
  Retirement,
  TrainingModule,
} from '@townbell/contract/training';
import { NATION } from '@townbell/contract/units';
import { STALE_VERSION } from '@townbell/contract/writes';
import type { Actor } from '../../core/access.ts';
import type { Transaction } from '../../core/database.ts';
import { conflict } from '../../core/errors.ts';
import { idempotentTransaction, type IdempotencyKey } from '../../core/idempotency.ts';
import type { Services } from '../../core/services.ts';
import { mustBeCurrent } from '../../core/versions.ts';
import { audit } from '../audit/service.ts';
import { listUrlsUploadedBy, removeFilesAt } from '../media/service.ts';
import { insertModule, listModules, updateModule, updateOrder, updateRetired } from './queries.ts';
import { readModule } from './service.ts';

/** Admins' changes take turns, and reach every phone, since each keeps all the training text. */
function changeTraining<Outcome>(
  services: Services,
  key: IdempotencyKey,
  change: (tx: Transaction) => Promise<Outcome>,
): Promise<Outcome> {
  return idempotentTransaction(services, key, async (tx) => {
    await tx.lock('modules');
    services.live.refreshResidents(tx, NATION, ['modules']);
    return change(tx);
  });
}

export async function createModule(
  services: Services,
  actor: Actor,
  module: NewModule,
): Promise<TrainingModule> {
  const key = { userId: actor.id, clientId: module.clientId, action: 'module.create' };
  const moduleId = await changeTraining(services, key, async (tx) => {
    const { id } = await insertModule(tx, module);
    await audit(services, tx, actor, { action: 'module.create', subjectId: id });
    return id;
  });
  return readModule(services.db, actor, moduleId);
}

const picturesIn = (body: string): string[] => body.match(/\/media\/[\w-]+/g) ?? [];

export async function editModule(
  services: Services,
  actor: Actor,
  id: string,
  edit: ModuleEdit,
): Promise<TrainingModule> {
  const key = { userId: actor.id, clientId: edit.clientId, action: `module.edit:${id}` };
  await changeTraining(services, key, async (tx) => {
    const module = await readModule(tx, actor, id);
    mustBeCurrent(module, edit);
    await updateModule(tx, id, edit);
    await audit(services, tx, actor, { action: 'module.edit', subjectId: id });

    // Only pictures that this admin took out are deleted. Any other may be in a colleague's draft.
    const parent: ParentRef = { parentKind: 'module', parentId: id };
    const seen = [...picturesIn(module.body), ...(await listUrlsUploadedBy(tx, parent, actor.id))];
    await removeFilesAt(
      services,
      tx,
      parent,
      seen.filter((url) => !edit.body.includes(url)),
    );
  });
  return readModule(services.db, actor, id);
}

export async function setRetired(
  services: Services,
  actor: Actor,
  id: string,
  { retired, clientId }: Retirement,
): Promise<TrainingModule> {
  const action = retired ? 'module.retire' : 'module.restore';
  const key = { userId: actor.id, clientId, action: `${action}:${id}` };
  await changeTraining(services, key, async (tx) => {
    if ((await readModule(tx, actor, id)).retired === retired) return;
    await updateRetired(tx, id, retired);
    await audit(services, tx, actor, { action, subjectId: id });
  });
  return readModule(services.db, actor, id);
}

export async function reorderModules(
  services: Services,
  actor: Actor,
  { ids, seenIds, clientId }: ModuleOrder,
): Promise<TrainingModule[]> {
  const key = { userId: actor.id, clientId, action: 'modules.reorder' };
  await changeTraining(services, key, async (tx) => {
    const listedIds = (await listModules(tx, actor.id, false)).map(({ id }) => id);
    if (seenIds && !isDeepStrictEqual(seenIds, listedIds))
      throw conflict(STALE_VERSION, 'Someone else has changed this list. Check it, and try again.');
    await updateOrder(tx, ids);
    await audit(services, tx, actor, { action: 'modules.reorder' });
  });
  return listModules(services.db, actor.id, false);
}
