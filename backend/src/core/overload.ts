import type { Database } from './database.ts';
import type { App } from './domain.ts';
import { tooBusy } from './errors.ts';

/** Well under a second's work, while the database is healthy. */
export const MOST_QUERIES_WAITING = 500;

/**
 * Turns new requests away while too many wait for the database. Every request begins with a query,
 * so that line grows whether it is the database or this process that cannot keep up.
 */
export function shedLoad(app: App, { pool }: Database): void {
  app.addHook('onRequest', (_request, _reply, done) => {
    done(pool.waitingCount >= MOST_QUERIES_WAITING ? tooBusy() : undefined);
  });
}
