import {
  ACCOUNT_DELETED,
  DAYS_BETWEEN_MOVES,
  type Role,
  type User,
} from '@townbell/contract/accounts';
import { DAY, formatInLagos } from '@townbell/contract/time';
import type { Transaction } from '../../core/database.ts';
import { conflict, found } from '../../core/errors.ts';
import type { Parts } from '../../core/parts.ts';
import { placeOnBoards, takeOffBoards } from '../leaderboard/service.ts';
import { chosenPollingUnit } from '../places/service.ts';
import {
  clearPhone,
  deleteUser,
  findUser,
  lockUser,
  lockUserForDeletion,
  updateHomeUnit,
  updateRole,
  updateSuspension,
  type UserRow,
} from './queries.ts';
import { endSessionsOf } from './sessions.ts';

export { checkCredentials, confirmPassword, credentialsOf } from './credentials.ts';
export { register } from './joining.ts';
export { addToPoints, findByContact, findUser, lockUser, markLoginDay } from './queries.ts';
export { registrationLimit } from './registration-limit.ts';
export { prepareResetCode, saveResetCode } from './reset-codes.ts';
export { resetPassword } from './security.ts';
export { refreshSession, signOut, signOutEverywhere, startSession } from './sessions.ts';

function homeUnitLockedUntil({ homeUnitChangedAt }: UserRow, now: Date): string | null {
  if (!homeUnitChangedAt) return null;
  const until = new Date(Date.parse(homeUnitChangedAt) + DAYS_BETWEEN_MOVES * DAY);
  return until > now ? until.toISOString() : null;
}

export async function readUser({ db, vault, now }: Parts, id: string): Promise<User> {
  const row = found(await findUser(db, id), 'member');
  const { sealedName, sealedPhone, sealedEmail, ...plain } = row;
  return {
    ...plain,
    fullName: vault.open(sealedName),
    phone: sealedPhone && vault.open(sealedPhone),
    email: vault.open(sealedEmail),
    homeUnitLockedUntil: homeUnitLockedUntil(row, now()),
  };
}

/** Neither a first pick nor an admin's correction starts the 30 days. */
export async function moveHome(
  parts: Parts,
  tx: Transaction,
  userId: string,
  unitId: string,
  { isCorrection = false } = {},
): Promise<void> {
  await chosenPollingUnit(tx, unitId);
  await lockUser(tx, userId);
  const user = found(await findUser(tx, userId), 'member');
  if (user.homeUnitId === unitId) return;

  const lockedUntil = homeUnitLockedUntil(user, parts.now());
  if (lockedUntil && !isCorrection) {
    const day = formatInLagos(lockedUntil, 'd MMMM');
    throw conflict(
      'movedRecently',
      `You can change your polling unit once every ${DAYS_BETWEEN_MOVES} days, next on ${day}.`,
    );
  }
  await updateHomeUnit(tx, userId, unitId, user.homeUnitId && !isCorrection ? parts.now() : null);
  await placeOnBoards(parts, tx, userId);
  // Open sockets watch the old home's boards.
  if (user.homeUnitId) parts.live.disconnect(tx, `member:${userId}`);
}

export async function assignRole(
  { live, now }: Parts,
  tx: Transaction,
  userId: string,
  role: Role,
  scopeUnitId: string | null = null,
): Promise<void> {
  await updateRole(tx, userId, role, scopeUnitId, now());
  live.disconnect(tx, `member:${userId}`);
}

export async function suspendOrRestore(
  parts: Parts,
  tx: Transaction,
  userId: string,
  suspended: boolean,
): Promise<void> {
  await updateSuspension(tx, userId, suspended ? parts.now() : null);
  if (suspended) {
    await endSessionsOf(parts, tx, userId, 'suspended');
    await takeOffBoards(parts, tx, userId);
  } else {
    await placeOnBoards(parts, tx, userId);
  }
}

export async function releasePhone(
  { live }: Parts,
  tx: Transaction,
  userId: string,
): Promise<void> {
  await clearPhone(tx, userId);
  live.refresh(tx, userId, ['me']);
}

/** Deletes the member once `tidyUp` has run. Nothing of theirs can arrive in between. */
export async function closeAccount(
  parts: Parts,
  tx: Transaction,
  userId: string,
  tidyUp: () => Promise<void>,
): Promise<void> {
  await lockUserForDeletion(tx, userId);
  await tidyUp();
  await endSessionsOf(parts, tx, userId, ACCOUNT_DELETED);
  await deleteUser(tx, userId);
}
