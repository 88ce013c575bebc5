import type { TrainingModule, TrainingProgress } from '@townbell/contract/training';
import type { Actor } from '../../core/access.ts';
import type { Sql } from '../../core/database.ts';
import { conflict, found, notFound } from '../../core/errors.ts';
import type { Services } from '../../core/services.ts';
import { award } from '../points/service.ts';
import { findModule, saveProgress } from './queries.ts';

export async function readModule(sql: Sql, actor: Actor, id: string): Promise<TrainingModule> {
  const module = await findModule(sql, actor.id, id);
  if (!module || (module.retired && actor.role !== 'admin')) throw notFound('module');
  return module;
}

export function completeModule(
  services: Services,
  actor: Actor,
  id: string,
): Promise<TrainingProgress> {
  return services.db.transaction(async (tx) => {
    const { points, title, retired, completedAt } = found(
      await findModule(tx, actor.id, id),
      'module',
    );
    if (retired && !completedAt) throw conflict('moduleRetired', 'This module has been withdrawn.');
    await award(services, tx, {
      userId: actor.id,
      amount: points,
      reason: 'training',
      refId: id,
      title,
    });
    return saveProgress(tx, actor.id, id, services.now());
  });
}
