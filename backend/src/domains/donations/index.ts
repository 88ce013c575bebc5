import { ProcessorName } from '@townbell/contract/donations';
import type { Domain } from '../../core/domain.ts';
import { forgetCheckouts, listDonationsBy } from './queries.ts';
import { routes } from './routes.ts';
import { recheckDonations } from './service.ts';

export const donations: Domain = {
  routes,
  jobs: [
    {
      name: 'recheckDonations',
      schedule: '* * * * *',
      async run(parts) {
        await Promise.all(
          ProcessorName.options.map((processor) => recheckDonations(parts, processor)),
        );
      },
    },
  ],
  exportMember: async ({ db }, userId) => ({
    donations: await listDonationsBy(db, userId, undefined, Number.MAX_SAFE_INTEGER),
  }),
  eraseMember: (_parts, tx, userId) => forgetCheckouts(tx, userId),
};
