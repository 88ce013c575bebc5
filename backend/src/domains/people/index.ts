import type { Domain } from '../../core/domain.ts';
import { routes } from './routes.ts';

export const people: Domain = { routes };
