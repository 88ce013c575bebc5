import type { Domain } from '../../core/domain.ts';
import { routes } from './routes.ts';
import { rebuildTotals } from './totals.ts';

export const tally: Domain = { routes, onPlacesChanged: rebuildTotals };
