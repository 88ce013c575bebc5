import type { Domain } from '../../core/domain.ts';
import { disownMedia } from './queries.ts';
import { routes } from './routes.ts';

export const media: Domain = {
  routes,
  eraseUser: (_services, tx, userId) => disownMedia(tx, userId),
};
