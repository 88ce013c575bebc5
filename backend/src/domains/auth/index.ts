import type { Domain } from '../../core/domain.ts';
import { routes } from './routes.ts';

/** Signing in and out. It is apart from accounts because it also awards the daily points. */
export const auth: Domain = { routes };
