import type { AuditAction } from '@townbell/contract/audit';
import type { TrainingModule, TrainingProgress } from '@townbell/contract/training';
import type { Actor } from '../../core/access.ts';
import type { Sql, Transaction } from '../../core/database.ts';
import { conflict, found, notFound } from '../../core/errors.ts';
import type { Parts } from '../../core/parts.ts';
import { audit } from '../audit/service.ts';
import { removeFiles } from '../media/service.ts';
import { award } from '../points/service.ts';
import { findModule, listModules, saveProgress, updateOrder } from './queries.ts';

export async function readModule(sql: Sql, actor: Actor, id: string): Promise<TrainingModule> {
  const module = await findModule(sql, actor.id, id);
  if (!module || (module.retired && actor.role !== 'admin')) throw notFound('module');
  return module;
}

export function completeModule(parts: Parts, actor: Actor, id: string): Promise<TrainingProgress> {
  return parts.db.transaction(async (tx) => {
    const { points, title, retired, completedAt } = found(
      await findModule(tx, actor.id, id),
      'module',
    );
    if (retired && !completedAt) throw conflict('moduleRetired', 'This module has been withdrawn.');
    await award(parts, tx, {
      userId: actor.id,
      amount: points,
      reason: 'training',
      refId: id,
      title,
    });
    return saveProgress(tx, actor.id, id, parts.now());
  });
}

/** Makes an admin's change to one module, and gives the module as it then is. */
export function changeModule(
  parts: Parts,
  actor: Actor,
  action: AuditAction,
  change: (tx: Transaction) => Promise<{ id: string } | undefined>,
): Promise<TrainingModule> {
  return parts.db.transaction(async (tx) => {
    const { id } = found(await change(tx), 'module');
    await audit(parts, tx, actor, { action, subjectId: id });
    const module = await readModule(tx, actor, id);
    // A picture that the text no longer shows is deleted.
    await removeFiles(parts, tx, 'module', [id], module.body.match(/\/media\/[\w-]+/g) ?? []);
    return module;
  });
}

export function reorderModules(
  parts: Parts,
  actor: Actor,
  ids: string[],
): Promise<TrainingModule[]> {
  return parts.db.transaction(async (tx) => {
    await updateOrder(tx, ids);
    await audit(parts, tx, actor, { action: 'modules.reorder' });
    return listModules(tx, actor.id, false);
  });
}
