import type { Domain } from '../../core/domain.ts';
import { routes } from './routes.ts';

/** What incidents and results have in common: decisions, the feed and My Reports. */
export const reports: Domain = { routes };
