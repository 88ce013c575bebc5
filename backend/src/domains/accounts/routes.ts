import {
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
import type { App } from '../../core/domain.ts';
import type { Parts } from '../../core/parts.ts';
import { checkCredentials, createAccount } from './joining.ts';
import { changePassword, editProfile, makeRecoveryCode, resetPassword } from './security.ts';
import { moveHome, readUser, recordVisit } from './service.ts';
import { endSession, endSessionsOf, refreshSession, startSession } from './sessions.ts';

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

  app.post(
    '/auth/reset',
    { config: { access: 'public' }, schema: { body: PasswordReset, response: { 200: SignedIn } } },
    async ({ body }) => signIn(await resetPassword(parts, body)),
  );

  app.post(
    '/auth/logout-everywhere',
    { schema: { response: { 200: Done } } },
    async ({ actor }) => {
      await parts.db.transaction((tx) => endSessionsOf(parts, tx, actor.id));
      return DONE;
    },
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
    async ({ actor, body }) => {
      await parts.db.transaction((tx) => moveHome(parts, tx, actor.id, body.unitId));
      return readUser(parts, actor.id);
    },
  );

  app.put('/me', { schema: { body: ProfileEdit, response: { 200: User } } }, ({ actor, body }) =>
    editProfile(parts, actor.id, body),
  );

  app.put(
    '/me/password',
    { schema: { body: PasswordChange, response: { 200: Done } } },
    ({ actor, body }) => changePassword(parts, actor, body),
  );

  app.post(
    '/me/recovery-code',
    { schema: { body: PasswordProof, response: { 200: ResetCode } } },
    ({ actor, body }) => makeRecoveryCode(parts, actor.id, body.password),
  );
}
