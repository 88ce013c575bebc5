import type { FastifyRequest } from 'fastify';
import type { Database } from './database.ts';
import type { App } from './domain.ts';
import { tooBusy } from './errors.ts';
import { Reconnections } from './reconnections.ts';

type Priority = 'report' | 'ordinary' | 'reconnection';

/** Any other route is ordinary. */
const PRIORITIES: Record<string, Priority> = {
  'POST /incidents': 'report',
  'POST /results': 'report',
  'POST /media': 'report',
  // A report cannot be sent with an expired token.
  'POST /auth/refresh': 'report',
  // A phone opens its socket and refetches only once this has succeeded, and until then backs off.
  'POST /me/visit': 'reconnection',
};

/** A healthy database gets through 2,000 in about a second. */
export const MOST_QUERIES_WAITING: Record<Priority, number> = {
  report: 2000,
  ordinary: 500,
  reconnection: 100,
};

const priorityOf = ({ method, routeOptions }: FastifyRequest): Priority =>
  PRIORITIES[`${method} ${routeOptions.url}`] ?? 'ordinary';

/**
 * Turns new requests away while too many wait for the database: reconnecting phones first, and
 * reports last. Every request begins with a query, so that line grows whether it is the database or
 * this process that cannot keep up.
 */
export function shedLoad(app: App, db: Database): void {
  const reconnections = new Reconnections(app, db);

  app.addHook('onRequest', (request, _reply, done) => {
    const priority = priorityOf(request);
    if (priority === 'reconnection' && reconnections.mustWait) reconnections.wait(done);
    else done(db.pool.waitingCount >= MOST_QUERIES_WAITING[priority] ? tooBusy() : undefined);
  });
}
