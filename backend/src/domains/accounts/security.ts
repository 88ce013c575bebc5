import type {
  PasswordChange,
  PasswordReset,
  ProfileEdit,
  ResetCode,
  User,
} from '@townbell/contract/accounts';
import { DONE, type Done } from '@townbell/contract/common';
import type { Actor } from '../../core/access.ts';
import type { Transaction } from '../../core/database.ts';
import { found, invalid } from '../../core/errors.ts';
import { limitGuesses } from '../../core/guesses.ts';
import type { Parts } from '../../core/parts.ts';
import { placeOnBoards } from '../leaderboard/service.ts';
import { explainTakenIdentity, sealIdentity } from './joining.ts';
import { hashPassword, passwordMatches } from './passwords.ts';
import { findPasswordHash, updateIdentity, updatePasswordHash } from './queries.ts';
import { deleteResetCodes, issueResetCode, redeemResetCode } from './reset-codes.ts';
import { readUser } from './service.ts';
import { endSessionsOf } from './sessions.ts';

/** A stolen phone must not be enough to take over or destroy an account. */
export function confirmPassword(parts: Parts, userId: string, password: string): Promise<void> {
  return limitGuesses(parts, `password:${userId}`, async () => {
    const { passwordHash } = found(await findPasswordHash(parts.db, userId), 'member');
    if (!(await passwordMatches(passwordHash, password)))
      throw invalid({ password: 'That is not your password.' });
  });
}

export async function editProfile(parts: Parts, userId: string, edit: ProfileEdit): Promise<User> {
  await confirmPassword(parts, userId, edit.password);
  await parts.db.transaction(async (tx) => {
    await updateIdentity(tx, userId, sealIdentity(parts.vault, edit)).catch(explainTakenIdentity);
    await placeOnBoards(parts, tx, userId);
  });
  return readUser(parts, userId);
}

/** Whoever knew the old password may hold a sign-in or a recovery code, so those end with it. */
async function replacePassword(
  parts: Parts,
  tx: Transaction,
  userId: string,
  password: string,
  keptSessionId?: string,
): Promise<void> {
  await updatePasswordHash(tx, userId, await hashPassword(password));
  await deleteResetCodes(tx, userId);
  await endSessionsOf(parts, tx, userId, keptSessionId);
}

export async function changePassword(
  parts: Parts,
  actor: Actor,
  { password, newPassword }: PasswordChange,
): Promise<Done> {
  await confirmPassword(parts, actor.id, password);
  await parts.db.transaction((tx) =>
    replacePassword(parts, tx, actor.id, newPassword, actor.sessionId),
  );
  return DONE;
}

export async function makeRecoveryCode(
  parts: Parts,
  userId: string,
  password: string,
): Promise<ResetCode> {
  await confirmPassword(parts, userId, password);
  return issueResetCode(parts, parts.db, userId, 'member');
}

/** Gives the id of the member whose password was reset. */
export function resetPassword(
  parts: Parts,
  { contact, code, password }: PasswordReset,
): Promise<string> {
  return limitGuesses(parts, `reset:${contact}`, () =>
    parts.db.transaction(async (tx) => {
      const userId = await redeemResetCode(parts, tx, contact, code);
      await replacePassword(parts, tx, userId, password);
      return userId;
    }),
  );
}
