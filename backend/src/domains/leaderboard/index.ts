import type { Domain } from '../../core/domain.ts';
import { followMovedUnits } from './queries.ts';
import { routes } from './routes.ts';

export const leaderboard: Domain = { routes, onPlacesChanged: followMovedUnits };
