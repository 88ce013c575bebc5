import type { Domain } from '../../core/domain.ts';
import { awaitOfficer } from './giving-back.ts';
import { routes } from './routes.ts';

/** What officers alone may do with a reporter's identity, and how they keep watch on each other. */
export const officers: Domain = { routes, hideReports: awaitOfficer };
