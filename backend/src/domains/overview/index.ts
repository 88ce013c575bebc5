import type { Domain } from '../../core/domain.ts';
import { routes } from './routes.ts';

/** A polling day in figures: coverage, the Situation Room's Overview and the briefing. It only reads. */
export const overview: Domain = { routes };
