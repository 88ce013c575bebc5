import type { App } from '../../core/domain.ts';
import { forbidden, unauthenticated } from '../../core/errors.ts';
import type { Parts } from '../../core/parts.ts';
import { findActor } from './session-queries.ts';
import { readAccessToken } from './sessions.ts';

/**
 * Every route needs a sign-in unless its `access` is public. The member is read on each request,
 * so a sign-out, suspension or change of role takes effect at once.
 */
export function requireSignIn(app: App, { db, now }: Parts): void {
  app.decorateRequest('actor');

  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;

    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw unauthenticated();
    const actor = await findActor(db, readAccessToken(app.jwt, token, now()));
    if (!actor) throw unauthenticated();
    if (access && !access.includes(actor.role)) throw forbidden();
    request.actor = actor;
  });
}
