import type { Domain } from '../../core/domain.ts';
import { routes } from './routes.ts';
import { listRsvpsOf } from './rsvp-queries.ts';

export const events: Domain = {
  routes,
  exportUser: async ({ db }, userId) => ({ rsvps: await listRsvpsOf(db, userId) }),
};
