import { useQuery } from '@tanstack/react-query';
import type { Page } from '@townbell/contract/common';
import { pollingDaySpan, type Answers, type Posting } from '@townbell/contract/postings';
import { DAY, lagosDay, MINUTE } from '@townbell/contract/time';
import { CODE_LENGTH } from '@townbell/contract/units';
import { useUserSession } from '../session/context';
import { useMe } from './accounts';
import { useHasPassed, useToday } from './clock';
import {
  afterChange,
  changeIn,
  choosePosting,
  isPostingChange,
  sendAnswers,
  withdrawPosting,
  type OwnPosting,
  type UnitOnDay,
} from './posting-writes';
import { useQueued } from './queued';
import { queryFor, type Read, type Source } from './reading';

const MY_POSTINGS: Source = { topic: 'postings', path: '/me/postings', essential: true };

/** It stays current behind other screens too, since what the phone keeps depends on it. */
function useSavedPostings(): Read<Posting[]> {
  const { api } = useUserSession();
  const { data, error, refetch } = useQuery({
    ...queryFor<Page<Posting>>(api, MY_POSTINGS),
    staleTime: 10 * MINUTE,
  });
  return { data: data?.items, error, refetch };
}

/** The earliest day that is not over: yesterday until its night of counting ends, and then today. */
export function useFirstOpenDay(): string {
  const today = useToday();
  const yesterday = lagosDay(Date.parse(today) - DAY);
  return useHasPassed(pollingDaySpan(yesterday).to.toISOString()) ? today : yesterday;
}

/** The user's postings for days that are not over, soonest first, with all that they have queued. */
export function useOwnPostings(): Read<OwnPosting[]> & { data: OwnPosting[] } {
  const saved = useSavedPostings();
  const firstDay = useFirstOpenDay();
  const data = useQueued((item) => isPostingChange(item) && item.words !== 'refused')
    .reduce<OwnPosting[]>(afterChange, saved.data ?? [])
    .filter(({ pollDate }) => pollDate >= firstDay)
    .sort((a, b) => a.pollDate.localeCompare(b.pollDate));
  return { ...saved, data };
}

export function useTodaysPosting(): OwnPosting | undefined {
  const today = useToday();
  return useOwnPostings()
    .data.filter(({ pollDate }) => pollDate <= today)
    .at(-1);
}

/** The codes of the LGAs where the user may have to work with no signal: home, and each posting's. */
export function useFieldLgas(): string[] {
  const units = [useMe().homeUnit, ...useOwnPostings().data.map(({ unit }) => unit)];
  return [...new Set(units.flatMap((unit) => unit?.code.slice(0, CODE_LENGTH.lga) ?? []))];
}

export function usePostingActions(): {
  choose: (choice: UnitOnDay) => Promise<void>;
  withdraw: (pollDate: string) => Promise<void>;
  answer: (posting: UnitOnDay, answers: Answers) => Promise<void>;
} {
  const { outbox, clock } = useUserSession();
  const saved = useSavedPostings().data ?? [];

  /** Now, but always after the user's earlier changes, even if the phone's clock has gone back. */
  function madeAt(): string {
    const queued = outbox.queue.items
      .filter(isPostingChange)
      .flatMap((item) => changeIn(item).madeAt ?? []);
    const earlier = [...saved.map(({ changedAt }) => changedAt), ...queued];
    return new Date(
      Math.max(clock.now(), ...earlier.map((time) => Date.parse(time) + 1)),
    ).toISOString();
  }

  return {
    choose: (choice) => outbox.add(choosePosting(choice, madeAt())),
    withdraw: (pollDate) => outbox.add(withdrawPosting(pollDate, madeAt())),
    answer: (posting, answers) => outbox.add(sendAnswers(posting, answers, madeAt())),
  };
}
