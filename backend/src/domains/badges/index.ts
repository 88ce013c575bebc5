import type { Domain } from '../../core/domain.ts';
import { routes } from './routes.ts';
import { readBadges } from './service.ts';

export const badges: Domain = {
  routes,
  exportMember: async (parts, userId) => ({
    badges: (await readBadges(parts, userId)).filter(({ earnedAt }) => earnedAt),
  }),
};
