import type { NotHeldReview, PostedUnit } from '@townbell/contract/postings';
import type { Sql } from '../../core/database.ts';
import { conflict, forbidden } from '../../core/errors.ts';
import { idempotentTransaction } from '../../core/idempotency.ts';
import type { Services } from '../../core/services.ts';
import { setNotHeld } from '../elections/service.ts';
import { chosenPollingUnit } from '../units/service.ts';
import { changeUnits, hasAnswers, isPosted, readUnitDay } from './counting.ts';
import { saveReview } from './unit-queries.ts';

export async function readPostedUnit(
  sql: Sql,
  pollDate: string,
  puId: string,
): Promise<PostedUnit> {
  const unit = await chosenPollingUnit(sql, puId);
  const { postings, notHeld } = await readUnitDay(sql, pollDate, puId);
  return { unit, notHeld, postings: postings.filter((one) => isPosted(one) || hasAnswers(one)) };
}

/** Confirms or rejects that no election was held. Only another review undoes a confirmation. */
export async function reviewNotHeld(
  services: Services,
  reviewerId: string,
  { pollDate, id: puId }: { pollDate: string; id: string },
  { clientId, status, from }: NotHeldReview,
): Promise<PostedUnit> {
  const key = { userId: reviewerId, clientId, action: `notHeld.review:${pollDate}:${puId}` };
  await idempotentTransaction(services, key, (tx) =>
    changeUnits(tx, pollDate, [puId], async () => {
      const { postings, notHeld } = await readUnitDay(tx, pollDate, puId);
      if (notHeld === status) return;
      if (notHeld === null)
        throw conflict('notClaimed', 'No observer now says that the election was not held there.');
      if (notHeld !== from)
        throw conflict('alreadyDecided', 'This has changed since you looked. Open the unit again.');
      // A hidden posting is like anyone else's, or the refusal would show whose it is.
      const own = postings.filter(({ userId, hidden }) => userId === reviewerId && !hidden);
      if (own.some(({ answers }) => answers.notHeld))
        throw forbidden('Another officer must review your own report.');

      await saveReview(tx, { pollDate, puId, status, reviewerId }, services.now());
      await setNotHeld(tx, puId, pollDate, status === 'verified');
      services.live.refreshRole(tx, 'officer', ['results']);
    }),
  );
  return readPostedUnit(services.db, pollDate, puId);
}
