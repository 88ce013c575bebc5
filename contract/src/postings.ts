import { z } from 'zod';
import { chosenId, Id, instant, PageQuery, Timestamp } from './common.ts';
import { PollDate } from './contests.ts';
import { VerificationStatus, WithinUnitQuery } from './reports.ts';
import { HOUR } from './time.ts';
import { UnitRef } from './units.ts';
import { Repeatable } from './writes.ts';

/** How many units one account may name for a polling day. */
export const MOST_UNITS_IN_A_DAY = 5;

/** The moment at which Lagos clocks show `HH:mm` on that day. */
export const clockOn = (pollDate: string, clock: string): Date =>
  new Date(`${pollDate}T${clock}:00+01:00`);

/** Counts run past midnight, so a polling day lasts until 06:00 the next morning. */
export function pollingDaySpan(pollDate: string): { from: Date; to: Date } {
  const from = clockOn(pollDate, '00:00');
  return { from, to: new Date(from.getTime() + 30 * HOUR) };
}

export const NotHeldReason = z.enum(
  ['noOfficials', 'noMaterials', 'bvasFailed', 'violence', 'postponed', 'other'],
  'Choose why no election was held.',
);
export type NotHeldReason = z.infer<typeof NotHeldReason>;

const When = z.iso.datetime({ offset: true, error: 'Choose the time.' });
const YesOrNo = z.boolean('Answer yes or no.');

/** An observer's answers to the day's four questions. Null is an answer that was taken back. */
export const Answers = z.object(
  {
    arrived: z.object({ at: When }).nullish(),
    opened: z.object({ at: When, materialsComplete: YesOrNo, bvasWorking: YesOrNo }).nullish(),
    counted: z.object({ resultPosted: YesOrNo }).nullish(),
    notHeld: z.object({ reason: NotHeldReason }).nullish(),
  },
  'Answer at least one question.',
);
export type Answers = z.infer<typeof Answers>;

export type Question = keyof Answers;
export const QUESTIONS: Question[] = Answers.keyof().options;

export const Withdrawal = Repeatable.extend({
  pollDate: PollDate,
  /** When the user did it. Of two changes the later one stands, whichever arrives first. */
  madeAt: instant('That is not a time.').optional(),
});
export type Withdrawal = z.infer<typeof Withdrawal>;

export const PostingChoice = Withdrawal.extend({ unitId: chosenId('Choose a polling unit.') });
export type PostingChoice = z.infer<typeof PostingChoice>;

/** Questions that it leaves out keep their answers. */
export const NewAnswers = PostingChoice.extend({
  answers: Answers.refine(
    (answers) => Object.keys(answers).length > 0,
    'Answer at least one question.',
  ),
});
export type NewAnswers = z.infer<typeof NewAnswers>;

export const Posting = z.object({
  id: z.string(),
  pollDate: z.string(),
  unitId: z.string(),
  unit: UnitRef,
  /** A posting is withdrawn too when its observer moves to another unit. Its answers still count. */
  status: z.enum(['posted', 'withdrawn']),
  answers: Answers,
  /** When its observer last chose, left or answered for it. */
  changedAt: Timestamp,
});
export type Posting = z.infer<typeof Posting>;

export const PostedUnitParams = z.object({ pollDate: PollDate, id: Id });

/** One polling unit's day, for officers. It names nobody. */
export const PostedUnit = z.object({
  unit: UnitRef,
  postings: z.array(Posting),
  /** Null unless someone has said that no election was held. */
  notHeld: VerificationStatus.nullable(),
});
export type PostedUnit = z.infer<typeof PostedUnit>;

export const NotHeldReview = Repeatable.extend({
  status: VerificationStatus.exclude(['pending']),
  /** The status that the officer saw. */
  from: VerificationStatus.default('pending'),
});
export type NotHeldReview = z.infer<typeof NotHeldReview>;

/** The first three are posted units that have gone silent, by the answer that they owe. */
export const UnitListName = z.enum(
  ['noArrival', 'noOpening', 'noCount', 'notHeldWaiting', 'notHeld', 'nobody'],
  'Choose which units to list.',
);
export type UnitListName = z.infer<typeof UnitListName>;

export const UnitListQuery = WithinUnitQuery.extend({ ...PageQuery.shape, list: UnitListName });
export type UnitListQuery = z.infer<typeof UnitListQuery>;
