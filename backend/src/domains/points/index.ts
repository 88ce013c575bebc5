import type { Domain } from '../../core/domain.ts';
import { listAllEntries } from './queries.ts';
import { routes } from './routes.ts';

export const points: Domain = {
  routes,
  exportUser: async ({ db }, userId) => ({ points: await listAllEntries(db, userId) }),
};
