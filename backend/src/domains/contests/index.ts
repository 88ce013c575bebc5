import type { Domain } from '../../core/domain.ts';
import { routes } from './routes.ts';

export const contests: Domain = { routes };
