import type { Domain } from '../../core/domain.ts';
import { forgetOldGuesses } from '../../core/guesses.ts';
import { deleteOldIdempotencyKeys } from '../../core/idempotency.ts';
import { routes } from './routes.ts';
import { readUser } from './service.ts';
import { deleteExpiredSessions } from './session-queries.ts';

export const accounts: Domain = {
  routes,
  exportUser: async (services, userId) => ({ profile: await readUser(services, userId) }),
  jobs: [
    { name: 'forgetOldGuesses', schedule: '7 * * * *', run: forgetOldGuesses },
    { name: 'deleteOldIdempotencyKeys', schedule: '27 2 * * *', run: deleteOldIdempotencyKeys },
    {
      name: 'endIdleSessions',
      schedule: '17 2 * * *',
      run: ({ db, now }) => deleteExpiredSessions(db, now()),
    },
  ],
};
