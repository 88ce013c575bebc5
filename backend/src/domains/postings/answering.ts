import {
  pollingDaySpan,
  QUESTIONS,
  type NewAnswers,
  type Posting,
} from '@townbell/contract/postings';
import { conflict, invalid } from '../../core/errors.ts';
import { idempotentTransaction } from '../../core/idempotency.ts';
import type { Timing } from '../../core/queued.ts';
import type { Services } from '../../core/services.ts';
import { later, lockOwnDay, postingAt, replyFor, whenMade } from './choosing.ts';
import { changeUnits } from './counting.ts';
import { savePosting, type NewPosting } from './queries.ts';
import { deleteRejection } from './unit-queries.ts';

/** Takes each of those answers, unless the posting has a later one to the same question. */
export function withAnswers(
  posting: NewPosting,
  { answers, answeredAt }: Pick<NewPosting, 'answers' | 'answeredAt'>,
): NewPosting {
  const merged = { ...posting };
  for (const question of QUESTIONS) {
    const at = answeredAt[question];
    if (at === undefined || at < (posting.answeredAt[question] ?? at)) continue;
    merged.answers = { ...merged.answers, [question]: answers[question] };
    merged.answeredAt = { ...merged.answeredAt, [question]: at };
    merged.changedAt = later(merged.changedAt, at);
  }
  return merged;
}

function mustBeOnTheDay({ pollDate, answers }: NewAnswers, now: Date): void {
  const { from, to } = pollingDaySpan(pollDate);
  if (now < from) throw conflict('notPollingDay', 'That polling day has not come yet.');
  const times = [answers.arrived, answers.opened].flatMap((one) => (one ? new Date(one.at) : []));
  if (times.some((time) => time < from || time > to))
    throw invalid({ answers: 'That time is not on polling day.' });
}

/**
 * Answers name their own unit, so they are kept even if the posting has since been changed or
 * hidden. Someone who has chosen no unit for the day is posted by answering.
 */
export async function saveAnswers(
  services: Services,
  userId: string,
  sent: NewAnswers,
  timing: Timing,
): Promise<Posting> {
  mustBeOnTheDay(sent, services.now());
  const { clientId, pollDate, unitId, answers } = sent;
  const at = whenMade(sent, timing);
  const answeredAt = Object.fromEntries(Object.keys(answers).map((question) => [question, at]));
  const key = { userId, clientId, action: 'posting.answer' };

  const id = await idempotentTransaction(services, key, async (tx) => {
    const own = await lockOwnDay(tx, userId, pollDate);
    const before = await postingAt(tx, own, { userId, unitId, pollDate, changedAt: at });
    const after = withAnswers(before, { answers, answeredAt });

    return changeUnits(tx, pollDate, [unitId], async () => {
      // A fresh word that no election was held goes to an officer, even if an earlier one was rejected.
      if (after.answers.notHeld && after.answers.notHeld !== before.answers.notHeld)
        await deleteRejection(tx, pollDate, unitId);
      return savePosting(tx, after);
    });
  });
  return replyFor(services.db, userId, { id, pollDate, unitId, answers, changedAt: at });
}
