import type { User } from '@townbell/contract/accounts';
import { DAILY_LOGIN_POINTS, REFERRAL_POINTS, type PointsEntry } from '@townbell/contract/points';
import { lagosDay } from '@townbell/contract/time';
import type { Transaction } from '../../core/database.ts';
import { conflict, found } from '../../core/errors.ts';
import type { Services } from '../../core/services.ts';
import { addToPoints, findUser, lockUser, markLoginDay, readUser } from '../accounts/service.ts';
import { settleBadges } from '../badges/service.ts';
import { updateStanding } from '../leaderboard/service.ts';
import { notify } from '../notices/service.ts';
import { findEntry, insertEntry, type NewEntry } from './queries.ts';

export { findEntry, listAwardAndReversal, listEntries } from './queries.ts';

/** Awards and reversals both come through here, so the total, ranks and badges always follow. */
async function post(
  services: Services,
  tx: Transaction,
  entry: NewEntry,
): Promise<PointsEntry | undefined> {
  await lockUser(tx, entry.userId);
  const posted = await insertEntry(tx, entry, services.now());
  if (!posted) return undefined;
  await addToPoints(tx, entry.userId, entry.amount);
  await updateStanding(services, tx, entry.userId);
  if (entry.reason === 'referral')
    await notify(services, tx, entry.userId, { kind: 'points.referral', subjectId: posted.id });
  await settleBadges(services, tx, entry.userId);
  services.live.refresh(tx, entry.userId, ['me', 'home', 'points', 'leaderboard', 'badges']);
  return posted;
}

/** Pays a user, unless they have already been paid for this reason and reference. Gives any new entry. */
export async function award(
  services: Services,
  tx: Transaction,
  entry: Omit<NewEntry, 'reversesId'>,
): Promise<PointsEntry | undefined> {
  return entry.amount > 0 ? post(services, tx, entry) : undefined;
}

/** Takes an award back with a linked negative entry. Undefined if it had been taken back already. */
export async function reverseIfStanding(
  services: Services,
  tx: Transaction,
  id: string,
): Promise<PointsEntry | undefined> {
  const entry = found(await findEntry(tx, id), 'points entry');
  if (entry.reversesId) throw conflict('isReversal', 'A reversal cannot itself be reversed.');
  return post(services, tx, { ...entry, amount: -entry.amount, reversesId: id });
}

/** An admin's reversal, of which the user is told. */
export async function reverseEntry(
  services: Services,
  tx: Transaction,
  id: string,
): Promise<PointsEntry> {
  const reversal = await reverseIfStanding(services, tx, id);
  if (!reversal) throw conflict('alreadyReversed', 'Those points have already been taken back.');
  await notify(services, tx, reversal.userId, { kind: 'points.reversed', subjectId: reversal.id });
  return reversal;
}

/** Notes that the user has opened the app, which earns points once each Lagos day. */
export async function recordVisit(services: Services, userId: string): Promise<User> {
  const today = lagosDay(services.now());
  const user = await readUser(services, userId);
  if (user.lastLoginAwardDate === today) return user;

  await services.db.transaction(async (tx) => {
    if (!(await markLoginDay(tx, userId, today))) return;
    await award(services, tx, {
      userId,
      amount: DAILY_LOGIN_POINTS,
      reason: 'dailyLogin',
      refId: today,
    });
  });
  return readUser(services, userId);
}

/** Pays whoever referred this user. The unique index sees to it that this happens once. */
export async function rewardReferrer(
  services: Services,
  tx: Transaction,
  userId: string,
): Promise<void> {
  const { referredBy } = found(await findUser(tx, userId), 'member');
  if (!referredBy) return;
  await award(services, tx, {
    userId: referredBy,
    amount: REFERRAL_POINTS,
    reason: 'referral',
    refId: userId,
  });
}
