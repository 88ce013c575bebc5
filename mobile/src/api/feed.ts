import type { Page } from '@townbell/contract/common';
import type { FeedQuery, ReportStatus, ReportSummary } from '@townbell/contract/reports';
import { useState } from 'react';
import { useWorkspace } from '../store/context';
import { useLiveEvents } from './live';
import { useRead, type PagedRead } from './reading';
import { useRefetchOn } from './reports';

interface Feed extends PagedRead<ReportSummary> {
  /** Reports that came after what is on screen. They wait until `showNew` is called. */
  newCount: number;
  showNew: () => void;
}

type Shown = Page<ReportSummary>;

/** The Situation Room's feed. Rows on screen change their status in place, but never move. */
export function useFeed(filters: FeedQuery): Feed {
  const { api } = useWorkspace();
  const newest = useRead<Shown>(
    { topic: 'feed', path: '/reports', params: filters },
    { staleTime: 0 },
  );
  const [shown, setShown] = useState<Shown>();
  const [pageError, setPageError] = useState<Error | null>(null);
  const [statuses, setStatuses] = useState<Record<string, ReportStatus>>({});

  const [shownFor, setShownFor] = useState(filters);
  if (shownFor !== filters) {
    setShownFor(filters);
    setShown(undefined);
  }
  // With nothing on screen there is nothing to disturb.
  if (!shown?.items.length && newest.data !== shown) setShown(newest.data);

  useRefetchOn(({ type }) => type.endsWith('.created'), newest);
  useLiveEvents((event) => {
    if (!('status' in event) || !shown?.items.some(({ id }) => id === event.id)) return;
    setStatuses((known) => ({ ...known, [event.id]: event.status }));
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
  const showNew = (): void => setShown(undefined);
  return {
    data: shown?.items
      .map((item) => latest.find(({ id }) => id === item.id) ?? item)
      .map((item) => ({ ...item, status: statuses[item.id] ?? item.status })),
    error: pageError ?? newest.error,
    hasMore: Boolean(shown?.nextCursor),
    loadMore,
    refetch: () => newest.refetch().then(showNew),
    newCount: latest.filter(({ id }) => Number(id) > topId).length,
    showNew,
  };
}
