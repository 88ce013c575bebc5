import type { Page } from '@townbell/contract/common';
import type { FeedQuery, ReportSummary } from '@townbell/contract/reports';
import { useEffect, useEffectEvent, useState } from 'react';
import { useWorkspace } from '../store/context';
import { useIsLive, useLiveEvents } from './live';
import { keyOf, useRead, type PagedRead, type Source } from './reading';
import { useRefetchOn } from './reports';

interface Feed extends PagedRead<ReportSummary> {
  /** Reports that came after what is on screen. They wait until `showNew` is called. */
  newCount: number;
  /** The link was down, so rows on screen may have missed a decision. */
  isBehind: boolean;
  showNew: () => void;
}

type Shown = Page<ReportSummary>;

const withChanges = (shown: Shown, changes: Partial<ReportSummary>[]): Shown => ({
  ...shown,
  items: shown.items.map((item) => ({ ...item, ...changes.find(({ id }) => id === item.id) })),
});

/** The Situation Room's feed. Rows on screen change their status in place, but never move. */
export function useFeed(filters: FeedQuery): Feed {
  const { api, queryClient } = useWorkspace();
  const source: Source = { topic: 'feed', path: '/reports', params: filters };
  const newest = useRead<Shown>(source, { staleTime: 0 });
  const [shown, setShown] = useState<Shown>();
  const [pageError, setPageError] = useState<Error | null>(null);

  const isLive = useIsLive();
  const [hasGap, setGap] = useState(false);

  const [seen, setSeen] = useState({ filters, page: newest.data });
  if (seen.filters !== filters || seen.page !== newest.data) {
    setSeen({ filters, page: newest.data });
    setShown(
      seen.filters === filters && shown ? withChanges(shown, newest.data?.items ?? []) : undefined,
    );
  }
  // With nothing on screen there is nothing to disturb.
  if (!shown?.items.length && newest.data !== shown) setShown(newest.data);
  if (!isLive && !hasGap) setGap(true);

  function showNew(): void {
    setShown(undefined);
    setGap(false);
  }

  const refetch = (): Promise<void> =>
    newest.refetch().then(() => setShown(queryClient.getQueryData<Shown>(keyOf(source))));

  // What the phone had saved gives way to the first fresh reply.
  const startAfresh = useEffectEvent(refetch);
  useEffect(() => void startAfresh(), [filters]);

  useRefetchOn(({ type }) => type.endsWith('.created'), newest);
  useLiveEvents((event) => {
    if (!('status' in event)) return;
    const { id, status } = event;
    setShown((current) => current && withChanges(current, [{ id, status }]));
  });

  async function loadMore(): Promise<void> {
    const cursor = shown?.nextCursor;
    try {
      const page = await api.get<Shown>('/reports', { ...filters, cursor });
      setShown((current) =>
        current && current.nextCursor === cursor
          ? { ...page, items: [...current.items, ...page.items] }
          : current,
      );
      setPageError(null);
    } catch (error) {
      setPageError(error as Error);
    }
  }

  const latest = newest.data?.items ?? [];
  const topId = Number(shown?.items[0]?.id);
  return {
    data: shown?.items,
    error: pageError ?? newest.error,
    hasMore: Boolean(shown?.nextCursor),
    loadMore,
    refetch,
    isBehind: hasGap && isLive,
    newCount: latest.filter(({ id }) => Number(id) > topId).length,
    showNew,
  };
}
