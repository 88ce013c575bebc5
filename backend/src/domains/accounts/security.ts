import type {
  PasswordChange,
  PasswordProof,
  PasswordReset,
  ResetCode,
} from '@townbell/contract/accounts';
import { DONE, type Done } from '@townbell/contract/common';
import type { Actor } from '../../core/access.ts';
import type { Transaction } from '../../core/database.ts';
import type { Domain } from '../../core/domain.ts';
import { limitGuesses } from '../../core/guesses.ts';
import { idempotent, idempotentTransaction } from '../../core/idempotency.ts';
import type { Services } from '../../core/services.ts';
import { markRecoveryCodeDue } from './choice-queries.ts';
import { refuseCommonPassword } from './common-passwords.ts';
import { checkRepeat, confirmPassword, endLockOut } from './credentials.ts';
import { findPassword, updatePassword } from './password-queries.ts';
import { hashPassword } from './passwords.ts';
import { findUser, lockAdminResets } from './queries.ts';
import {
  deleteResetCodes,
  prepareResetCode,
  redeemResetCode,
  saveResetCode,
} from './reset-codes.ts';
import { assignRole } from './service.ts';
import { endSessionsOf } from './sessions.ts';

/** Whoever knew the old password may hold a sign-in or a recovery code, so those end with it. */
async function replacePassword(
  services: Services,
  tx: Transaction,
  userId: string,
  { password, clientId }: PasswordProof,
  keptSessionId?: string,
): Promise<void> {
  const passwordHash = await hashPassword(password, services.hashCost);
  await updatePassword(tx, userId, { passwordHash, clientId: clientId ?? null });
  await deleteResetCodes(tx, userId);
  await markRecoveryCodeDue(tx, userId, true);
  await endSessionsOf(services, tx, userId, 'passwordChanged', keptSessionId);
  await endLockOut(services, tx, userId);
}

export async function changePassword(
  services: Services,
  actor: Actor,
  { password, newPassword, clientId }: PasswordChange,
): Promise<Done> {
  refuseCommonPassword(newPassword, 'newPassword');
  // Once the change is made the old password is gone, so a repeat proves itself with the new one.
  const isRepeat = (await findPassword(services.db, actor.id))?.clientId === clientId;
  await confirmPassword(services, actor.id, isRepeat ? newPassword : password);
  if (isRepeat) return DONE;

  await services.db.transaction((tx) =>
    replacePassword(services, tx, actor.id, { password: newPassword, clientId }, actor.sessionId),
  );
  return DONE;
}

export async function makeRecoveryCode(
  services: Services,
  userId: string,
  { password, clientId }: PasswordProof,
): Promise<ResetCode> {
  await confirmPassword(services, userId, password);
  const { code, key } = prepareResetCode(services.vault, { issuerId: userId, userId, clientId });
  await idempotentTransaction(services, key, async (tx) => {
    await saveResetCode(services, tx, userId, 'member', code);
    await markRecoveryCodeDue(tx, userId, false);
  });
  return { code };
}

export async function declineRecoveryCode(
  services: Services,
  userId: string,
  clientId?: string,
): Promise<Done> {
  const key = { userId, clientId, action: 'recoveryCode.decline' };
  await idempotentTransaction(services, key, (tx) => markRecoveryCodeDue(tx, userId, false));
  return DONE;
}

/** The admin may have used the code themselves, and must gain nothing that is kept from admins. */
async function guardAgainstAdmin(
  services: Services,
  domains: readonly Domain[],
  tx: Transaction,
  userId: string,
): Promise<void> {
  await lockAdminResets(tx);
  const user = await findUser(tx, userId);
  if (user?.role === 'officer') await assignRole(services, tx, userId, 'volunteer');
  for (const domain of domains) await domain.hideReports?.(services, tx, userId);
}

/** Gives the id of the user whose password was reset. */
export function resetPassword(
  services: Services,
  domains: readonly Domain[],
  reset: PasswordReset,
): Promise<string> {
  refuseCommonPassword(reset.password);
  const redeem = (): Promise<string> =>
    services.db.transaction(async (tx) => {
      const { userId, issuer } = await redeemResetCode(services, tx, reset.contact, reset.code);
      await replacePassword(services, tx, userId, reset);
      if (issuer === 'admin') await guardAgainstAdmin(services, domains, tx, userId);
      return userId;
    });
  return limitGuesses(services, `reset:${reset.contact}`, () =>
    idempotent(redeem, () => checkRepeat(services, reset.contact, reset)),
  );
}
