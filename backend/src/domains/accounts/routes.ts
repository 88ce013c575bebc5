import {
  Consent,
  HomeUnitChoice,
  PasswordChange,
  PasswordProof,
  ProfileEdit,
  ResetCode,
  User,
} from '@townbell/contract/accounts';
import { Done } from '@townbell/contract/common';
import type { App } from '../../core/domain.ts';
import type { Parts } from '../../core/parts.ts';
import { editProfile, recordConsent } from './profile.ts';
import { changePassword, makeRecoveryCode } from './security.ts';
import { moveHome, readUser } from './service.ts';

export function routes(app: App, parts: Parts): void {
  app.get('/me', { schema: { response: { 200: User } } }, ({ actor }) => readUser(parts, actor.id));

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
