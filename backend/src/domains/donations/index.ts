import type { Domain } from '../../core/domain.ts';
import { forgetCheckouts, listDonationsBy } from './queries.ts';
import { routes } from './routes.ts';
import { recheckDonations } from './service.ts';

export const donations: Domain = {
  routes,
  jobs: [{ name: 'recheckDonations', schedule: '* * * * *', run: recheckDonations }],
  exportMember: async ({ db }, userId) => ({
    donations: await listDonationsBy(db, userId, undefined, Number.MAX_SAFE_INTEGER),
  }),
  eraseMember: (_parts, tx, userId) => forgetCheckouts(tx, userId),
};
