import {
  ACCOUNT_DELETED,
  DAYS_BETWEEN_MOVES,
  type Role,
  type User,
} from '@townbell/contract/accounts';
import { DAILY_LOGIN_POINTS, REFERRAL_POINTS } from '@townbell/contract/points';
import { DAY, formatInLagos, lagosDay } from '@townbell/contract/time';
import type { Transaction } from '../../core/database.ts';
import { conflict, found } from '../../core/errors.ts';
import type { Parts } from '../../core/parts.ts';
import { placeOnBoards, takeOffBoards } from '../leaderboard/service.ts';
import { chosenPollingUnit } from '../places/service.ts';
import { award } from '../points/service.ts';
import {
  clearPhone,
  deleteUser,
  findUser,
  lockUser,
  lockUserForDeletion,
  markLoginDay,
  updateHomeUnit,
  updateRole,
  updateSuspension,
  type UserRow,
} from './queries.ts';
import { endSessionsOf } from './sessions.ts';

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

/** Notes that the member has opened the app, which earns points once each Lagos day. */
export async function recordVisit(parts: Parts, userId: string): Promise<User> {
  const today = lagosDay(parts.now());
  const user = await readUser(parts, userId);
  if (user.lastLoginAwardDate === today) return user;

  await parts.db.transaction(async (tx) => {
    if (!(await markLoginDay(tx, userId, today))) return;
    await award(parts, tx, {
      userId,
      amount: DAILY_LOGIN_POINTS,
      reason: 'dailyLogin',
      refId: today,
    });
  });
  return readUser(parts, userId);
}

/** Pays whoever referred this member. The ledger sees to it that this happens once. */
export async function rewardReferrer(parts: Parts, tx: Transaction, userId: string): Promise<void> {
  const { referredBy } = found(await findUser(tx, userId), 'member');
  if (!referredBy) return;
  await award(parts, tx, {
    userId: referredBy,
    amount: REFERRAL_POINTS,
    reason: 'referral',
    refId: userId,
  });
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
