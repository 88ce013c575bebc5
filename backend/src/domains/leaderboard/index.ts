import type { Domain } from '../../core/domain.ts';
import { followMovedUnits } from './queries.ts';
import { dropEmptyBlocks, foldCountChanges } from './ranks.ts';
import { routes } from './routes.ts';
import { removeStanding } from './service.ts';

export const leaderboard: Domain = {
  routes,
  jobs: [{ name: 'dropEmptyBlocks', schedule: '37 * * * *', run: ({ db }) => dropEmptyBlocks(db) }],
  timers: [{ name: 'foldCountChanges', everyMs: 500, run: ({ db }) => foldCountChanges(db) }],
  onUnitsChanged: followMovedUnits,
  eraseUser: removeStanding,
};
