import type { PointsEntry } from '@townbell/contract/points';
import type { Transaction } from '../../core/database.ts';
import { conflict, found } from '../../core/errors.ts';
import type { Parts } from '../../core/parts.ts';
import { lockUser } from '../accounts/queries.ts';
import { syncBadges } from '../badges/queries.ts';
import { placeOnBoards } from '../leaderboard/service.ts';
import { findEntry, insertEntry, type NewEntry } from './queries.ts';

/** The one way into the ledger. Everything that follows from points changes here with it. */
async function post(
  parts: Parts,
  tx: Transaction,
  entry: NewEntry,
): Promise<PointsEntry | undefined> {
  await lockUser(tx, entry.userId);
  const posted = await insertEntry(tx, entry, parts.now());
  if (!posted) return undefined;
  await placeOnBoards(parts, tx, entry.userId);
  await syncBadges(tx, entry.userId, parts.now());
  parts.live.refresh(tx, entry.userId, ['me', 'home', 'points', 'leaderboard', 'badges']);
  return posted;
}

/** Pays a member, unless they have already been paid for this reason and reference. */
export async function award(
  parts: Parts,
  tx: Transaction,
  entry: Omit<NewEntry, 'reversesId'>,
): Promise<void> {
  if (entry.amount > 0) await post(parts, tx, entry);
}

/** Takes an award back with a linked negative entry. */
export async function reverseEntry(
  parts: Parts,
  tx: Transaction,
  id: string,
): Promise<PointsEntry> {
  const entry = found(await findEntry(tx, id), 'points entry');
  if (entry.reversesId) throw conflict('isReversal', 'A reversal cannot itself be reversed.');
  const reversal = await post(parts, tx, { ...entry, amount: -entry.amount, reversesId: id });
  if (!reversal) throw conflict('alreadyReversed', 'Those points have already been taken back.');
  return reversal;
}
