import type { Answers, NotHeldReason, Question } from '@townbell/contract/postings';
import { labelOf } from './labels';
import { formatClock } from './times';
import { dotted } from './words';

export const QUESTION_TITLES: Record<Question, string> = {
  arrived: 'I have arrived',
  opened: 'Voting opened',
  counted: 'Votes counted',
  notHeld: 'No election was held here',
};

export const NOT_HELD_REASONS: Record<NotHeldReason, string> = {
  noOfficials: 'Officials never came',
  noMaterials: 'Materials never came',
  bvasFailed: 'The BVAS never worked',
  violence: 'Violence or threats',
  postponed: 'INEC put it off',
  other: 'Another reason',
};

export const describeCount = (resultPosted: boolean): string =>
  resultPosted ? 'Counted, and the result posted' : 'Counted, but not posted';

/** Each answer in a few words. A question with no answer has none. */
export const describeAnswers = ({
  arrived,
  opened,
  counted,
  notHeld,
}: Answers): Record<Question, string | null | undefined> => ({
  arrived: arrived && formatClock(arrived.at),
  opened:
    opened &&
    dotted(
      formatClock(opened.at),
      opened.materialsComplete ? 'materials complete' : 'materials missing',
      opened.bvasWorking ? 'BVAS working' : 'BVAS not working',
    ),
  counted: counted && describeCount(counted.resultPosted),
  notHeld: notHeld && labelOf(NOT_HELD_REASONS, notHeld.reason),
});

/** What a unit's observers have said that goes against "no election was held", if anything. */
export function doubtAboutNotHeld(answers: Answers[]): string | undefined {
  if (answers.some(({ counted }) => counted))
    return 'But an observer says that votes were counted here.';
  if (!answers.some(({ notHeld }) => notHeld)) return 'But the observer has since taken that back.';
  return undefined;
}
