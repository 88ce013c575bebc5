import { performance } from 'node:perf_hooks';
import { SECOND } from '@townbell/contract/time';
import type { FastifyRequest } from 'fastify';
import type { Database } from './database.ts';
import type { App } from './domain.ts';
import { tooBusy } from './errors.ts';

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

export const FLOOD = { connectionsInASecond: 100, shareOfTimeBusy: 0.8 };

const priorityOf = ({ method, routeOptions }: FastifyRequest): Priority =>
  PRIORITIES[`${method} ${routeOptions.url}`] ?? 'ordinary';

/**
 * Gives a function that says whether connections are arriving faster than we can serve them. They
 * then wait in the system's own queue, where we cannot count them or let a report go first.
 */
function watchForFlood(app: App): () => boolean {
  let connections = 0;
  let startOfSecond = performance.eventLoopUtilization();
  const interval = setInterval(() => {
    connections = 0;
    startOfSecond = performance.eventLoopUtilization();
  }, SECOND).unref();
  app.server.on('connection', () => (connections += 1));
  app.addHook('onClose', () => clearInterval(interval));

  return () =>
    connections > FLOOD.connectionsInASecond &&
    performance.eventLoopUtilization(startOfSecond).utilization > FLOOD.shareOfTimeBusy;
}

/**
 * Turns new requests away while too many wait for the database: reconnecting phones first, and
 * reports last. Every request begins with a query, so that line grows whether it is the database or
 * this process that cannot keep up.
 */
export function shedLoad(app: App, { pool }: Database): void {
  const isFlooded = watchForFlood(app);
  const hasNoRoomFor = (priority: Priority): boolean =>
    pool.waitingCount >= MOST_QUERIES_WAITING[priority] ||
    (priority === 'reconnection' && isFlooded());

  app.addHook('onRequest', (request, _reply, done) => {
    done(hasNoRoomFor(priorityOf(request)) ? tooBusy() : undefined);
  });
}
