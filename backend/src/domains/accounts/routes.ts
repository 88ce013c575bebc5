import {
  Credentials,
  HomeUnitChoice,
  RefreshRequest,
  Registration,
  SignedIn,
  Tokens,
  User,
} from '@townbell/contract/accounts';
import { DONE, Done } from '@townbell/contract/common';
import type { App } from '../../core/domain.ts';
import type { Parts } from '../../core/parts.ts';
import { checkCredentials, createAccount } from './joining.ts';
import { chooseHomeUnit, readUser, recordVisit } from './service.ts';
import { endSession, refreshSession, startSession } from './sessions.ts';

export function routes(app: App, parts: Parts): void {
  async function signIn(userId: string): Promise<SignedIn> {
    const user = await recordVisit(parts, userId);
    return { ...(await startSession(parts, app.jwt, userId)), user };
  }

  app.post(
    '/auth/register',
    { config: { access: 'public' }, schema: { body: Registration, response: { 200: SignedIn } } },
    async ({ body }) => signIn(await createAccount(parts, body)),
  );

  app.post(
    '/auth/login',
    { config: { access: 'public' }, schema: { body: Credentials, response: { 200: SignedIn } } },
    async ({ body }) => signIn(await checkCredentials(parts, body)),
  );

  app.post(
    '/auth/refresh',
    { config: { access: 'public' }, schema: { body: RefreshRequest, response: { 200: Tokens } } },
    ({ body }) => refreshSession(parts, app.jwt, body.refreshToken),
  );

  app.post('/auth/logout', { schema: { response: { 200: Done } } }, async ({ actor }) => {
    await endSession(parts, actor.sessionId);
    return DONE;
  });

  app.get('/me', { schema: { response: { 200: User } } }, ({ actor }) => readUser(parts, actor.id));

  app.post('/me/visit', { schema: { response: { 200: User } } }, ({ actor }) =>
    recordVisit(parts, actor.id),
  );

  app.put(
    '/me/home-unit',
    { schema: { body: HomeUnitChoice, response: { 200: User } } },
    ({ actor, body }) => chooseHomeUnit(parts, actor.id, body.unitId),
  );
}
