import type { Domain } from '../../core/domain.ts';
import { countReferrals } from './queries.ts';
import { routes } from './routes.ts';

export const inviting: Domain = {
  routes,
  exportUser: async ({ db }, userId) => ({ referrals: await countReferrals(db, userId) }),
};
