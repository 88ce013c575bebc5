import {
  MOST_UNITS_IN_A_DAY,
  type Posting,
  type PostingChoice,
  type Withdrawal,
} from '@townbell/contract/postings';
import type { Sql, Transaction } from '../../core/database.ts';
import { conflict } from '../../core/errors.ts';
import { idempotentTransaction } from '../../core/idempotency.ts';
import type { Timing } from '../../core/queued.ts';
import type { Services } from '../../core/services.ts';
import { listContestsAt } from '../elections/service.ts';
import { chosenPollingUnit } from '../units/service.ts';
import { changeUnits, isPosted } from './counting.ts';
import { listPostingsBy, savePosting, type NewPosting, type PostingRow } from './queries.ts';

/** One user's changes to their postings take turns. */
export const lockPostingsOf = (tx: Transaction, userId: string): Promise<void> =>
  tx.lock(`postings:${userId}`);

/** All that a user does starts from this list, so nothing that they do can touch a hidden posting. */
export const listOwnPostings = async (sql: Sql, userId: string): Promise<PostingRow[]> =>
  (await listPostingsBy(sql, userId)).filter(({ hidden }) => !hidden);

export async function lockOwnDay(
  tx: Transaction,
  userId: string,
  pollDate: string,
): Promise<PostingRow[]> {
  await lockPostingsOf(tx, userId);
  return (await listOwnPostings(tx, userId)).filter((posting) => posting.pollDate === pollDate);
}

/**
 * The reply to a write. A repeat may find its posting hidden since. It was saved, so it is not
 * refused, but it is told only what it sent.
 */
export async function replyFor(
  sql: Sql,
  userId: string,
  sent: Omit<Posting, 'unit' | 'status'>,
): Promise<Posting> {
  const own = (await listOwnPostings(sql, userId)).find(({ id }) => id === sent.id);
  return own ?? { ...sent, unit: await chosenPollingUnit(sql, sent.unitId), status: 'posted' };
}

/**
 * The phone's own word comes first. Our estimate includes the time that the request took, which on
 * a slow link could put a correction before the answer that it corrects.
 */
export function whenMade({ madeAt }: Withdrawal, timing: Timing): string {
  const receivedAt = timing.receivedAt.toISOString();
  if (madeAt === undefined) return timing.madeAt.toISOString();
  return madeAt < receivedAt ? madeAt : receivedAt;
}

export const later = (a: string, b: string): string => (a > b ? a : b);

/** The user's posting at that unit among `own`, or else a new one that is not yet saved. */
export async function postingAt(
  tx: Transaction,
  own: PostingRow[],
  {
    userId,
    unitId,
    pollDate,
    changedAt,
  }: Pick<NewPosting, 'userId' | 'unitId' | 'pollDate' | 'changedAt'>,
): Promise<NewPosting> {
  const known = own.find((posting) => posting.unitId === unitId);
  if (known) return known;

  await chosenPollingUnit(tx, unitId);
  if ((await listContestsAt(tx, unitId, pollDate)).length === 0)
    throw conflict('noElection', 'That unit has no election on that day.', 'pollDate');
  // Otherwise a coordinator could try each unit of a ward, and watch the ward's count for a rise.
  if (own.length >= MOST_UNITS_IN_A_DAY) {
    const message = `You have already named ${MOST_UNITS_IN_A_DAY} units for that day. Choose one of those.`;
    throw conflict('tooManyUnits', message, 'unitId');
  }
  const status = own.length === 0 ? 'posted' : 'withdrawn';
  const blank = { chosenAt: null, answers: {}, answeredAt: {}, hidden: false };
  return { ...blank, userId, unitId, pollDate, status, changedAt };
}

const chosen = (posting: NewPosting, status: Posting['status'], at: string): NewPosting => ({
  ...posting,
  status,
  chosenAt: at,
  changedAt: later(posting.changedAt, at),
});

const chosenSince = (own: PostingRow[], time: string): PostingRow | undefined =>
  own.find(({ chosenAt }) => chosenAt !== null && chosenAt > time);

/** Posts the user to a unit, in place of any other on that day. */
export async function choosePosting(
  services: Services,
  userId: string,
  choice: PostingChoice,
  timing: Timing,
): Promise<Posting> {
  const { clientId, pollDate, unitId } = choice;
  const at = whenMade(choice, timing);
  const key = { userId, clientId, action: 'posting.choose' };

  const id = await idempotentTransaction(services, key, async (tx) => {
    const own = await lockOwnDay(tx, userId, pollDate);
    const current = own.find(isPosted);
    const overtakenBy = chosenSince(own, at);
    if (overtakenBy) return (current ?? overtakenBy).id;

    const next = await postingAt(tx, own, { userId, unitId, pollDate, changedAt: at });
    return changeUnits(tx, pollDate, [unitId, current?.unitId ?? unitId], async () => {
      if (current) await savePosting(tx, chosen(current, 'withdrawn', at));
      return savePosting(tx, chosen(next, 'posted', at));
    });
  });
  return replyFor(services.db, userId, { id, pollDate, unitId, answers: {}, changedAt: at });
}

export async function withdrawPosting(
  services: Services,
  userId: string,
  withdrawal: Withdrawal,
  timing: Timing,
): Promise<void> {
  const { clientId, pollDate } = withdrawal;
  const at = whenMade(withdrawal, timing);
  const key = { userId, clientId, action: 'posting.withdraw' };

  await idempotentTransaction(services, key, async (tx) => {
    const own = await lockOwnDay(tx, userId, pollDate);
    const current = own.find(isPosted);
    if (!current || chosenSince(own, at)) return;
    await changeUnits(tx, pollDate, [current.unitId], () =>
      savePosting(tx, chosen(current, 'withdrawn', at)),
    );
  });
}
