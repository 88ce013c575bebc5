import type { Domain } from '../../core/domain.ts';
import { routes } from './routes.ts';

export const units: Domain = { routes };
