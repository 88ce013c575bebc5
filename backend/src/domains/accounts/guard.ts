import { DONE } from '@townbell/contract/common';
import DataLoader from 'dataloader';
import type { Actor } from '../../core/access.ts';
import type { Sql } from '../../core/database.ts';
import type { App } from '../../core/domain.ts';
import { forbidden, unauthenticated } from '../../core/errors.ts';
import type { Services } from '../../core/services.ts';
import type { EndReason } from './end-reasons.ts';
import { findEndedSession, listActors, type Session } from './session-queries.ts';
import { readAccessToken } from './sessions.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The route ends its caller's sign-in for this reason, so a repeat is told that it is done. */
    endsSession?: EndReason;
    /** The route tells so little that any access token will do, as long as its sign-in stands. */
    acceptsExpiredToken?: boolean;
  }
}

async function findActors(sql: Sql, sessions: readonly Session[]): Promise<(Actor | undefined)[]> {
  const sessionIds = sessions.map(({ id }) => id);
  const actors = await listActors(sql, sessionIds);
  return sessions.map(({ id, userId }) =>
    actors.find((actor) => actor.sessionId === id && actor.id === userId),
  );
}

/**
 * Every route needs a sign-in unless its `access` is public. The user is read on each request,
 * so a sign-out, suspension or change of role takes effect at once.
 */
export function requireSignIn(app: App, { db, now }: Services): void {
  app.decorateRequest('actor');
  // Requests that arrive together share one query. Nothing is remembered.
  const actors = new DataLoader((sessions: readonly Session[]) => findActors(db, sessions), {
    cache: false,
    maxBatchSize: 50,
    batchScheduleFn: (load) => setImmediate(load),
  });

  app.addHook('onRequest', async (request, reply) => {
    const { access, endsSession, acceptsExpiredToken } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;

    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw unauthenticated();
    const session = readAccessToken(app.jwt, token, now(), { acceptsExpiredToken });
    const actor = await actors.load(session);
    if (!actor) {
      const isRepeat =
        endsSession && (await findEndedSession(db, session.id))?.reason === endsSession;
      if (isRepeat) return reply.send(DONE);
      throw unauthenticated();
    }
    if (access && !access.includes(actor.role)) throw forbidden();
    request.actor = actor;
  });
}
