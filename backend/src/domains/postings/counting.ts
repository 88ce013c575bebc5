import { COUNT_NAMES, type DayCounts } from '@townbell/contract/overview';
import { clockOn, type PostedUnit, type Posting } from '@townbell/contract/postings';
import { MINUTE } from '@townbell/contract/time';
import type { Sql, Transaction } from '../../core/database.ts';
import { listPostingsAt, type PostingRow } from './queries.ts';
import { addToCounts, findReview, type CountChange } from './unit-queries.ts';

export const hasAnswers = ({ answers }: Posting): boolean => Object.values(answers).some(Boolean);

export const isPosted = ({ status }: Pick<Posting, 'status'>): boolean => status === 'posted';

export interface UnitDay extends Pick<PostedUnit, 'notHeld'> {
  postings: PostingRow[];
}

export async function readUnitDay(sql: Sql, pollDate: string, puId: string): Promise<UnitDay> {
  const postings = await listPostingsAt(sql, pollDate, puId);
  const review = await findReview(sql, pollDate, puId);
  const isClaimed = postings.some(({ answers }) => answers.notHeld);
  return { postings, notHeld: review?.status ?? (isClaimed ? 'pending' : null) };
}

/** A thing is true of a unit if any of its observers saw it, so the earliest opening stands. */
function countsOf(pollDate: string, { postings, notHeld }: UnitDay): DayCounts {
  const posted = postings.filter(isPosted);
  const openings = postings.flatMap(({ answers }) => answers.opened ?? []);
  const closings = postings.flatMap(({ answers }) => answers.counted ?? []);
  const wasOpenBy = (clock: string): boolean =>
    openings.some(({ at }) => Date.parse(at) < clockOn(pollDate, clock).getTime() + MINUTE);

  return {
    observers: posted.length,
    arrived: posted.filter(hasAnswers).length,
    covered: Number(posted.length > 0),
    reporting: Number(openings.length > 0 || notHeld === 'pending' || notHeld === 'verified'),
    opened: Number(openings.length > 0),
    openBy0830: Number(wasOpenBy('08:30')),
    openBy0930: Number(wasOpenBy('09:30')),
    openBy1130: Number(wasOpenBy('11:30')),
    materialsShort: Number(openings.some(({ materialsComplete }) => !materialsComplete)),
    bvasDown: Number(openings.some(({ bvasWorking }) => !bvasWorking)),
    counted: Number(closings.length > 0),
    resultPosted: Number(closings.some(({ resultPosted }) => resultPosted)),
    notHeldWaiting: Number(notHeld === 'pending'),
    notHeld: Number(notHeld === 'verified'),
  };
}

/**
 * Every change to a unit's postings or its review runs inside this. It locks the units, and
 * afterwards puts their counts right.
 *
 * Counting every posting on each read is too slow, and one national total would make all observers
 * queue for one row. So counts are kept for each ward and each LGA, as the tally is.
 */
export async function changeUnits<Outcome>(
  tx: Transaction,
  pollDate: string,
  puIds: string[],
  change: () => Promise<Outcome>,
): Promise<Outcome> {
  const before = new Map<string, DayCounts>();
  for (const puId of new Set(puIds.toSorted())) {
    await tx.lock(`posted unit:${puId}`);
    before.set(puId, countsOf(pollDate, await readUnitDay(tx, pollDate, puId)));
  }
  const outcome = await change();

  const changes: CountChange[] = [];
  for (const [puId, then] of before) {
    const now = countsOf(pollDate, await readUnitDay(tx, pollDate, puId));
    for (const name of COUNT_NAMES) changes.push({ puId, name, rise: now[name] - then[name] });
  }
  if (changes.some(({ rise }) => rise !== 0)) await addToCounts(tx, pollDate, changes);
  return outcome;
}
