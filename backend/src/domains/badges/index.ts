import type { Domain } from '../../core/domain.ts';
import { routes } from './routes.ts';
import { readBadges } from './service.ts';

export const badges: Domain = {
  routes,
  exportUser: async (services, userId) => ({
    badges: (await readBadges(services, userId)).filter(({ earnedAt }) => earnedAt),
  }),
};
