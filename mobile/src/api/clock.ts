import { nearestDay } from '@townbell/contract/contests';
import { lagosDay, SECOND } from '@townbell/contract/time';
import { useSyncExternalStore } from 'react';
import { useUserSession } from '../session/context';

function watchTime(onTick: () => void): () => void {
  const timer = setInterval(onTick, 10 * SECOND);
  return () => clearInterval(timer);
}

/** By the server's clock, as well as the phone knows it. */
export function useHasPassed(time: string): boolean {
  const { clock } = useUserSession();
  return useSyncExternalStore(watchTime, () => clock.hasPassed(time));
}

/** The date in Lagos, by the same clock. */
export function useToday(): string {
  const { clock } = useUserSession();
  return useSyncExternalStore(watchTime, () => lagosDay(clock.now()));
}

/** The one of these polling days that is nearest to today. */
export function useNearestPollDate(days: { pollDate: string }[]): string | undefined {
  const dates = days.map(({ pollDate }) => pollDate);
  return nearestDay(dates, useToday());
}
