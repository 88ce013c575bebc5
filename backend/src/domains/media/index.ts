import type { Domain } from '../../core/domain.ts';
import { disownMedia } from './queries.ts';
import { routes } from './routes.ts';

export const media: Domain = {
  routes,
  eraseMember: (_parts, tx, userId) => disownMedia(tx, userId),
};
