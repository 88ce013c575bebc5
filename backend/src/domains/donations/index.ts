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
      async run(services) {
        await Promise.all(
          ProcessorName.options.map((processor) => recheckDonations(services, processor)),
        );
      },
    },
  ],
  exportUser: async ({ db }, userId) => ({
    donations: await listDonationsBy(db, userId, undefined, Number.MAX_SAFE_INTEGER),
  }),
  eraseUser: (_services, tx, userId) => forgetCheckouts(tx, userId),
};
