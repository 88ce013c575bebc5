import { changeUnits } from '@townbell/backend/domains/postings/counting';
import { QUESTIONS, type Question } from '@townbell/contract/postings';
import type { Movement } from '../history/movement.ts';
import { insertRows } from '../history/rows.ts';
import { ANNOUNCED_DAYS_AGO } from './contests.ts';
import type { Observer } from './observers.ts';

/** When in the day so far each question was answered. */
export const ANSWERED_DAYS_AGO: Record<Question, number> = {
  arrived: 0.99,
  opened: 0.8,
  notHeld: 0.6,
  counted: 0.5,
};

/** Posts one state's observers. The server's own `changeUnits` does the counting. */
export async function postObservers(
  { services, calendar }: Movement,
  observers: Observer[],
): Promise<void> {
  const postings = observers.map(({ member, unit, answers }) => {
    const chosenAt = calendar.moment(Math.min(member.daysAgo, ANNOUNCED_DAYS_AGO - 1));
    const answeredAt = QUESTIONS.filter((question) => answers[question]).map(
      (question) => [question, calendar.moment(ANSWERED_DAYS_AGO[question])] as const,
    );
    return {
      user_id: member.id,
      poll_date: calendar.today,
      pu_id: unit.id,
      status: 'posted',
      chosen_at: chosenAt,
      answers,
      answered_at: Object.fromEntries(answeredAt),
      changed_at: answeredAt.at(-1)?.[1] ?? chosenAt,
    };
  });

  const puIds = observers.map(({ unit }) => unit.id);
  await services.db.transaction((tx) =>
    changeUnits(tx, calendar.today, puIds, () => insertRows(tx, 'postings', postings)),
  );
}
