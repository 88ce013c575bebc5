import {
  Consent,
  ContactChoice,
  HomeUnitChoice,
  PasswordChange,
  PasswordProof,
  ProfileEdit,
  ResetCode,
  User,
} from '@townbell/contract/accounts';
import { Done } from '@townbell/contract/common';
import { OptionalBody } from '@townbell/contract/writes';
import type { App } from '../../core/domain.ts';
import type { Services } from '../../core/services.ts';
import { chooseContact, editProfile, recordConsent } from './profile.ts';
import { changePassword, declineRecoveryCode, makeRecoveryCode } from './security.ts';
import { moveHome, readUser } from './service.ts';

export function routes(app: App, services: Services): void {
  app.get('/me', { schema: { response: { 200: User } } }, ({ actor }) =>
    readUser(services, actor.id),
  );

  app.put(
    '/me/home-unit',
    { schema: { body: HomeUnitChoice, response: { 200: User } } },
    async ({ actor, body }) => {
      await services.db.transaction((tx) => moveHome(services, tx, actor.id, body.unitId));
      return readUser(services, actor.id);
    },
  );

  app.put('/me', { schema: { body: ProfileEdit, response: { 200: User } } }, ({ actor, body }) =>
    editProfile(services, actor.id, body),
  );

  app.put(
    '/me/consent',
    { schema: { body: Consent, response: { 200: User } } },
    ({ actor, body }) => recordConsent(services, actor.id, body.consentVersion),
  );

  app.put(
    '/me/contact',
    { schema: { body: ContactChoice, response: { 200: User } } },
    ({ actor, body }) => chooseContact(services, actor, body),
  );

  app.put(
    '/me/password',
    { schema: { body: PasswordChange, response: { 200: Done } } },
    ({ actor, body }) => changePassword(services, actor, body),
  );

  app.post(
    '/me/recovery-code',
    { schema: { body: PasswordProof, response: { 200: ResetCode } } },
    ({ actor, body }) => makeRecoveryCode(services, actor.id, body),
  );

  app.post(
    '/me/recovery-code/decline',
    { schema: { body: OptionalBody, response: { 200: Done } } },
    ({ actor, body }) => declineRecoveryCode(services, actor.id, body?.clientId),
  );
}
