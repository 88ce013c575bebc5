import { useIsFocused } from '@react-navigation/native';
import type { LiveEvent } from '@townbell/contract/live';
import type { ReportSummary } from '@townbell/contract/reports';
import { SECOND } from '@townbell/contract/time';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useUserSession } from '../session/context';
import { useMe } from './accounts';
import { useIsLive, useLiveEvents } from './live';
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

/** An officer hears of other reports only once a second, but misses nothing about these. */
export function useWatchReports(ids: string[]): void {
  const { live } = useUserSession();
  const isOfficer = useMe().role === 'officer';
  const isLive = useIsLive();
  const watched = useRef(new Set<string>());

  useEffect(() => {
    // A new socket watches nothing, so all are named again once the link is back.
    const wanted = isOfficer && isLive ? ids : [];
    live.watchReports(wanted.filter((id) => !watched.current.has(id)));
    watched.current = new Set(wanted);
  }, [live, isOfficer, isLive, ids]);
}

/** Refetches when any of these reports is decided on, or gains a photo. */
export function useRefetchOnChangeTo(ids: string[], read: Pick<Read<unknown>, 'refetch'>): void {
  useWatchReports(ids);
  useRefetchOn((event) => 'id' in event && ids.includes(event.id), read);
}
