import type { Domain } from '../../core/domain.ts';
import { recountMovedUsers, recountUsers } from './queries.ts';
import { routes } from './routes.ts';
import { USERS_PER_RECOUNT } from './service.ts';

export const areas: Domain = {
  routes,
  timers: [
    { name: 'recountUsers', everyMs: 500, run: ({ db }) => recountUsers(db, USERS_PER_RECOUNT) },
  ],
  onUnitsChanged: recountMovedUsers,
};
