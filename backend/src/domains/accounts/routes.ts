import {
  Consent,
  Credentials,
  HomeUnitChoice,
  PasswordChange,
  PasswordProof,
  PasswordReset,
  ProfileEdit,
  RefreshRequest,
  Registration,
  ResetCode,
  SignedIn,
  Tokens,
  User,
} from '@townbell/contract/accounts';
import { DONE, Done } from '@townbell/contract/common';
import type { Repeatable } from '@townbell/contract/writes';
import type { App, Domain } from '../../core/domain.ts';
import type { Parts } from '../../core/parts.ts';
import { checkCredentials } from './credentials.ts';
import { register } from './joining.ts';
import { editProfile, recordConsent } from './profile.ts';
import { registrationLimit } from './registration-limit.ts';
import { changePassword, makeRecoveryCode, resetPassword } from './security.ts';
import { moveHome, readUser, recordVisit } from './service.ts';
import { refreshSession, signOut, signOutEverywhere, startSession } from './sessions.ts';

export function routes(app: App, parts: Parts, domains: readonly Domain[]): void {
  async function signIn(userId: string, { clientId }: Repeatable): Promise<SignedIn> {
    const user = await recordVisit(parts, userId);
    return { ...(await startSession(parts, app.jwt, userId, clientId)), user };
  }

  app.post(
    '/auth/register',
    {
      config: { access: 'public', rateLimit: registrationLimit(parts.settings) },
      schema: { body: Registration, response: { 200: SignedIn } },
    },
    async ({ body }) => signIn(await register(parts, body), body),
  );

  app.post(
    '/auth/login',
    { config: { access: 'public' }, schema: { body: Credentials, response: { 200: SignedIn } } },
    async ({ body }) => signIn(await checkCredentials(parts, body), body),
  );

  app.post(
    '/auth/refresh',
    { config: { access: 'public' }, schema: { body: RefreshRequest, response: { 200: Tokens } } },
    ({ body }) => refreshSession(parts, app.jwt, body.refreshToken),
  );

  app.post(
    '/auth/reset',
    { config: { access: 'public' }, schema: { body: PasswordReset, response: { 200: SignedIn } } },
    async ({ body }) => signIn(await resetPassword(parts, domains, body), body),
  );

  app.post(
    '/auth/logout-everywhere',
    { config: { endsSession: 'signedOutEverywhere' }, schema: { response: { 200: Done } } },
    async ({ actor }) => {
      await signOutEverywhere(parts, actor);
      return DONE;
    },
  );

  app.post(
    '/auth/logout',
    { config: { endsSession: 'signedOut' }, schema: { response: { 200: Done } } },
    async ({ actor }) => {
      await signOut(parts, actor);
      return DONE;
    },
  );

  app.get('/me', { schema: { response: { 200: User } } }, ({ actor }) => readUser(parts, actor.id));

  app.post('/me/visit', { schema: { response: { 200: User } } }, ({ actor }) =>
    recordVisit(parts, actor.id),
  );

  app.put(
    '/me/home-unit',
    { schema: { body: HomeUnitChoice, response: { 200: User } } },
    async ({ actor, body }) => {
      await parts.db.transaction((tx) => moveHome(parts, tx, actor.id, body.unitId));
      return readUser(parts, actor.id);
    },
  );

  app.put('/me', { schema: { body: ProfileEdit, response: { 200: User } } }, ({ actor, body }) =>
    editProfile(parts, actor.id, body),
  );

  app.put(
    '/me/consent',
    { schema: { body: Consent, response: { 200: User } } },
    ({ actor, body }) => recordConsent(parts, actor.id, body.consentVersion),
  );

  app.put(
    '/me/password',
    { schema: { body: PasswordChange, response: { 200: Done } } },
    ({ actor, body }) => changePassword(parts, actor, body),
  );

  app.post(
    '/me/recovery-code',
    { schema: { body: PasswordProof, response: { 200: ResetCode } } },
    ({ actor, body }) => makeRecoveryCode(parts, actor.id, body),
  );
}
