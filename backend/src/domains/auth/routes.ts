import {
  Credentials,
  PasswordReset,
  RefreshRequest,
  Registration,
  SignedIn,
  Tokens,
  User,
} from '@townbell/contract/accounts';
import { DONE, Done } from '@townbell/contract/common';
import type { Repeatable } from '@townbell/contract/writes';
import type { App, Domain } from '../../core/domain.ts';
import type { Services } from '../../core/services.ts';
import {
  checkCredentials,
  refreshSession,
  register,
  registrationLimit,
  resetPassword,
  signOut,
  signOutEverywhere,
  startSession,
} from '../accounts/service.ts';
import { recordVisit } from '../points/service.ts';

export function routes(app: App, services: Services, domains: readonly Domain[]): void {
  async function signIn(userId: string, { clientId }: Repeatable): Promise<SignedIn> {
    const user = await recordVisit(services, userId);
    return { ...(await startSession(services, app.jwt, userId, clientId)), user };
  }

  app.post(
    '/auth/register',
    {
      config: { access: 'public', rateLimit: registrationLimit(services.settings) },
      schema: { body: Registration, response: { 200: SignedIn } },
    },
    async ({ body }) => signIn(await register(services, body), body),
  );

  app.post(
    '/auth/login',
    { config: { access: 'public' }, schema: { body: Credentials, response: { 200: SignedIn } } },
    async ({ body }) => signIn(await checkCredentials(services, body), body),
  );

  app.post(
    '/auth/refresh',
    { config: { access: 'public' }, schema: { body: RefreshRequest, response: { 200: Tokens } } },
    ({ body }) => refreshSession(services, app.jwt, body.refreshToken),
  );

  app.post(
    '/auth/reset',
    { config: { access: 'public' }, schema: { body: PasswordReset, response: { 200: SignedIn } } },
    async ({ body }) => signIn(await resetPassword(services, domains, body), body),
  );

  app.post(
    '/auth/logout-everywhere',
    { config: { endsSession: 'signedOutEverywhere' }, schema: { response: { 200: Done } } },
    async ({ actor }) => {
      await signOutEverywhere(services, actor);
      return DONE;
    },
  );

  app.post(
    '/auth/logout',
    { config: { endsSession: 'signedOut' }, schema: { response: { 200: Done } } },
    async ({ actor }) => {
      await signOut(services, actor);
      return DONE;
    },
  );

  app.post('/me/visit', { schema: { response: { 200: User } } }, ({ actor }) =>
    recordVisit(services, actor.id),
  );
}
