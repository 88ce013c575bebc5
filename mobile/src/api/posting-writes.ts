import {
  QUESTIONS,
  type Answers,
  type NewAnswers,
  type NotHeldReview,
  type Posting,
  type PostingChoice,
  type Withdrawal,
} from '@townbell/contract/postings';
import { QUESTION_TITLES } from '../format/answers';
import { formatDay } from '../format/times';
import { nameOf } from '../format/units';
import { dotted } from '../format/words';
import type { OutboxItem, Write } from '../outbox/item';

/* What is queued about postings. Nothing here needs React, so the benchmark sends the same. */

export type UnitOnDay = Pick<Posting, 'pollDate' | 'unit'>;

/** A posting as the phone knows it, which may be before the server has given it an id. */
export type OwnPosting = UnitOnDay & Pick<Posting, 'answers'>;

const aboutDay = (pollDate: string): Pick<Write, 'subject' | 'topics'> => ({
  subject: `posting:${pollDate}`,
  topics: ['postings'],
});

export const choosePosting = ({ pollDate, unit }: UnitOnDay, madeAt: string): Write => ({
  ...aboutDay(pollDate),
  kind: 'posting.choose',
  title: `Posting: ${nameOf(unit)}`,
  method: 'put',
  path: '/me/posting',
  payload: { pollDate, unitId: unit.id, madeAt } satisfies PostingChoice,
  expected: { pollDate, unit, answers: {} } satisfies OwnPosting,
  // The unit's contests are saved again, this time as essential.
  topics: ['postings', 'contests'],
});

export const withdrawPosting = (pollDate: string, madeAt: string): Write => ({
  ...aboutDay(pollDate),
  kind: 'posting.withdraw',
  title: `Withdrawal: ${formatDay(pollDate)}`,
  path: '/me/posting/withdraw',
  payload: { pollDate, madeAt } satisfies Withdrawal,
});

export function sendAnswers(
  { pollDate, unit }: UnitOnDay,
  answers: Answers,
  madeAt: string,
): Write {
  const questions = QUESTIONS.filter((question) => answers[question] !== undefined);
  const titles = questions.map(
    (question) =>
      `${answers[question] ? 'Answer' : 'Answer taken back'}: ${QUESTION_TITLES[question]}`,
  );
  return {
    ...aboutDay(pollDate),
    kind: 'posting.answer',
    part: `${unit.id}:${questions.join()}`,
    title: dotted(...titles, unit.code),
    path: '/me/posting/answers',
    payload: { pollDate, unitId: unit.id, answers, madeAt } satisfies NewAnswers,
  };
}

export const notHeldSubject = ({ pollDate, unit }: UnitOnDay): string =>
  `notHeld:${pollDate}:${unit.id}`;

export const reviewNotHeld = ({ pollDate, unit }: UnitOnDay, review: NotHeldReview): Write => ({
  kind: 'notHeld.review',
  subject: notHeldSubject({ pollDate, unit }),
  title: `Decision: no election at ${unit.code}`,
  path: `/polling-days/${pollDate}/units/${unit.id}/review`,
  payload: review,
  topics: ['overview', 'results'],
});

export const isPostingChange = (item: OutboxItem): boolean => item.kind.startsWith('posting.');

export const changeIn = (item: OutboxItem): Withdrawal & Partial<NewAnswers> =>
  item.payload as Withdrawal;

/** The answers that this item gives about that unit on that day. */
export function answersIn(item: OutboxItem, { pollDate, unit }: UnitOnDay): Answers {
  if (item.kind !== 'posting.answer') return {};
  const change = changeIn(item);
  return change.pollDate === pollDate && change.unitId === unit.id ? (change.answers ?? {}) : {};
}

/** The user's postings as they will be once the server has this item. */
export function afterChange(postings: OwnPosting[], item: OutboxItem): OwnPosting[] {
  const { pollDate, unitId, answers } = changeIn(item);
  const otherDays = postings.filter((posting) => posting.pollDate !== pollDate);
  const atUnit = postings.find(
    (posting) => posting.pollDate === pollDate && posting.unit.id === unitId,
  );

  if (item.kind === 'posting.withdraw') return otherDays;
  if (atUnit) return [...otherDays, { ...atUnit, answers: { ...atUnit.answers, ...answers } }];
  return item.expected ? [...otherDays, item.expected as OwnPosting] : postings;
}
