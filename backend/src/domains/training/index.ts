import { MAX_MODULE_PICTURES } from '@townbell/contract/training';
import type { Domain } from '../../core/domain.ts';
import { findModule, listProgress } from './queries.ts';
import { routes } from './routes.ts';

export const training: Domain = {
  routes,
  mediaParent: {
    kind: 'module',
    fileLimit: async (sql, actor, id) =>
      actor.role === 'admin' && (await findModule(sql, actor.id, id))
        ? MAX_MODULE_PICTURES
        : undefined,
    mayRead: async (sql, actor, id) =>
      actor.role === 'admin' || (await findModule(sql, actor.id, id))?.retired === false,
  },
  exportUser: async ({ db }, userId) => ({ training: await listProgress(db, userId) }),
};
