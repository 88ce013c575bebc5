import { useIsFocused } from '@react-navigation/native';
import type { LiveEvent } from '@townbell/contract/live';
import type { ReportReview, ReportSummary } from '@townbell/contract/reports';
import { SECOND } from '@townbell/contract/time';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { OutboxItem, Write } from '../outbox/item';
import { useLiveEvents } from './live';
import { usePagedRead, type PagedRead, type Read, type Source } from './reading';

export const reportSubject = (id: string): string => `report:${id}`;

export const MY_REPORTS: Source = { topic: 'myReports', path: '/me/reports' };

export const useMyReports = (): PagedRead<ReportSummary> =>
  usePagedRead(MY_REPORTS, { staleTime: 0 });

export const isReport = (item: OutboxItem): boolean =>
  item.kind === 'incident.create' || item.kind === 'result.create';

export const reviewReport = (
  topic: 'incidents' | 'results',
  id: string,
  title: string,
  review: ReportReview,
): Write => ({
  kind: 'report.review',
  subject: reportSubject(id),
  title: `Decision: ${title}`,
  path: `/${topic}/${id}/review`,
  payload: review,
  topics: [topic],
});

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
