import type { Domain } from '../../core/domain.ts';
import { recountMovedUsers } from './queries.ts';
import { routes } from './routes.ts';
import { updateAreaFigures } from './service.ts';

export const areas: Domain = {
  routes,
  timers: [{ name: 'updateAreaFigures', everyMs: 500, run: ({ db }) => updateAreaFigures(db) }],
  onUnitsChanged: recountMovedUsers,
};
