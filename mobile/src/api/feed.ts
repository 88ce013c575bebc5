import { useQuery, type InfiniteData } from '@tanstack/react-query';
import type { Page } from '@townbell/contract/common';
import type { FeedCount, FeedQuery, ReportStatus, ReportSummary } from '@townbell/contract/reports';
import { useEffect, useEffectEvent, useState } from 'react';
import { useUserSession } from '../session/context';
import { useIsLive, useLiveEvents } from './live';
import { keyOf, usePagedRead, type PagedRead, type Source } from './reading';
import { useRefetchOn, useWatchReports } from './reports';

interface Feed extends PagedRead<ReportSummary> {
  /** Reports that came after what is on screen. They wait until it is refetched. */
  newCount: number;
  /** The link was down, so rows on screen may have missed a decision. */
  isBehind: boolean;
}

type Pages = InfiniteData<Page<ReportSummary>>;

function useNewCount(filters: FeedQuery, afterId: string | undefined): number {
  const { api } = useUserSession();
  const { data, refetch } = useQuery({
    queryKey: ['feed', 'count', filters, afterId],
    queryFn: () => api.get<FeedCount>('/reports/count', { ...filters, afterId }),
    enabled: afterId !== undefined,
    gcTime: 0,
  });
  useRefetchOn(({ type }) => afterId !== undefined && type.endsWith('.created'), {
    refetch: () => refetch({ cancelRefetch: false }),
  });
  return data?.count ?? 0;
}

/** The Situation Room's feed. Rows on screen change their status in place, but never move. */
export function useFeed(filters: FeedQuery): Feed {
  const { queryClient, live } = useUserSession();
  const source: Source = { topic: 'feed', path: '/reports', params: filters };
  // A static query is fetched again only when we ask.
  const read = usePagedRead<ReportSummary>(source, { staleTime: 'static' });
  const [decided, setDecided] = useState<Record<string, ReportStatus>>({});
  const isLive = useIsLive();
  const [hasGap, setGap] = useState(!isLive);

  async function refetch(): Promise<void> {
    queryClient.setQueryData<Pages>(
      keyOf(source),
      (saved) => saved && { pages: saved.pages.slice(0, 1), pageParams: [null] },
    );
    if (hasGap) setDecided({});
    setGap(!isLive);
    await read.refetch();
  }

  // What the phone had saved gives way to the first fresh reply.
  const startAfresh = useEffectEvent(read.refetch);
  useEffect(() => void startAfresh(), [filters]);
  useEffect(() => live.state.subscribe(({ connected }) => !connected && setGap(true)), [live]);

  useWatchReports(read.data?.map(({ id }) => id) ?? []);
  useLiveEvents((event) => {
    if ('status' in event && read.data?.some(({ id }) => id === event.id))
      setDecided((earlier) => ({ ...earlier, [event.id]: event.status }));
  });
  // With nothing on screen there is nothing to disturb.
  useRefetchOn(({ type }) => !read.data?.length && type.endsWith('.created'), read);

  return {
    ...read,
    data: read.data?.map((report) => ({ ...report, status: decided[report.id] ?? report.status })),
    refetch,
    newCount: useNewCount(filters, read.data?.[0]?.id),
    isBehind: hasGap && isLive,
  };
}
