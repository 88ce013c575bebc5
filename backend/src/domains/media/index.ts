import type { Domain } from '../../core/domain.ts';
import { deleteUploadTotals, listUploadTotals } from './allowances.ts';
import { disownMedia } from './queries.ts';
import { routes } from './routes.ts';

export const media: Domain = {
  routes,
  exportUser: async ({ db }, userId) => ({ uploadTotals: await listUploadTotals(db, userId) }),
  // What is left of an allowance would show whoever now holds the account that it had sent files.
  hideReports: (_services, tx, userId) => deleteUploadTotals(tx, userId),
  eraseUser: (_services, tx, userId) => disownMedia(tx, userId),
};
