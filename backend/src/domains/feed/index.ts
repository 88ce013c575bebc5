import type { Domain } from '../../core/domain.ts';
import { routes } from './routes.ts';

/** The lists that hold incidents and results together: the Situation Room's feed and My reports. */
export const feed: Domain = { routes };
