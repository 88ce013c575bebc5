import { useIsFocused } from '@react-navigation/native';
import type { LiveEvent } from '@townbell/contract/live';
import type { ReportSummary } from '@townbell/contract/reports';
import { SECOND } from '@townbell/contract/time';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useLiveEvents } from './live';
import { usePagedRead, type PagedRead, type Read, type Source } from './reading';

export const MY_REPORTS: Source = { topic: 'myReports', path: '/me/reports', essential: true };

export const useMyReports = (): PagedRead<ReportSummary> =>
  usePagedRead(MY_REPORTS, { staleTime: 0 });

const REFETCH_AT_MOST_EVERY = 3 * SECOND;

/** Refetches after matching live events, which on election night come many times a second. */
export function useRefetchOn(
  matches: (event: LiveEvent) => boolean,
  { refetch }: Pick<Read<unknown>, 'refetch'>,
): void {
  const isFocused = useIsFocused();
  const [isStale, setStale] = useState(false);
  const lastRun = useRef(0);
  const run = useEffectEvent(() => {
    lastRun.current = Date.now();
    setStale(false);
    void refetch();
  });

  useLiveEvents((event) => matches(event) && setStale(true));
  useEffect(() => {
    if (!isStale || !isFocused) return undefined;
    const timer = setTimeout(
      run,
      Math.max(0, lastRun.current + REFETCH_AT_MOST_EVERY - Date.now()),
    );
    return () => clearTimeout(timer);
  }, [isStale, isFocused]);
}

export const isAbout =
  (id: string) =>
  (event: LiveEvent): boolean =>
    'id' in event && event.id === id;
