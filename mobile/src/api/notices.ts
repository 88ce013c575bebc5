import { useInfiniteQuery, useQueries, type InfiniteData } from '@tanstack/react-query';
import type { InboxNotice, InboxPage } from '@townbell/contract/notices';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { logError } from '../device/log';
import { useSessionManager, useUserSession } from '../session/context';
import { articleAt } from './news';
import { keyOf, pagesFor, queryFor, usePagedRead, type PagedRead, type Source } from './reading';

export const INBOX: Source = { topic: 'notices', path: '/me/notices' };

export const useInbox = (): PagedRead<InboxNotice> => usePagedRead(INBOX);

/** The newest notices and the count of unread ones, kept current whichever screen is open. */
export function useNewestNotices(): Pick<InboxPage, 'items' | 'unread'> {
  const { data } = useInfiniteQuery(pagesFor<InboxNotice>(useUserSession().api, INBOX));
  return (data?.pages[0] as InboxPage | undefined) ?? { items: [], unread: 0 };
}

/** These are fetched with their notices, so that they can be read with no signal. */
export const urgentArticlesIn = (notices: InboxNotice[]): Source[] =>
  notices.flatMap(({ kind, subject, readAt }) =>
    kind === 'announcement.urgent' && subject && !readAt ? articleAt(subject.id) : [],
  );

/** Keeps the inbox on the phone. What the bell has counted needs no notification later. */
export function useKeptInbox(): void {
  const { api, lastTold } = useUserSession();
  const isInFront = useStore(useSessionManager().state, (state) => state.isInFront);
  const { items } = useNewestNotices();
  useQueries({ queries: urgentArticlesIn(items).map((source) => queryFor(api, source)) });

  const newestId = items[0]?.id;
  useEffect(() => {
    if (newestId && isInFront) lastTold.advanceTo(newestId).catch(logError);
  }, [isInFront, lastTold, newestId]);
}

/** Each shows at once, with or without signal. */
export function useMarkRead(): {
  markOne: (notice: InboxNotice) => void;
  markAll: (newest: InboxNotice) => void;
} {
  const { queryClient, readMarks, clock } = useUserSession();
  const queryKey = keyOf(INBOX);

  function showAsRead(
    isRead: (notice: InboxNotice) => boolean,
    left: (unread: number) => number,
  ): void {
    const readAt = new Date(clock.now()).toISOString();
    const mark = (page: InboxPage): InboxPage => ({
      ...page,
      unread: left(page.unread),
      items: page.items.map((notice) =>
        !notice.readAt && isRead(notice) ? { ...notice, readAt } : notice,
      ),
    });
    queryClient.setQueryData<InfiniteData<InboxPage>>(
      queryKey,
      (inbox) => inbox && { ...inbox, pages: inbox.pages.map(mark) },
    );
  }

  /** A reply that the server made before it had the mark would undo it, and so is fetched again. */
  async function send(body: { ids: string[] } | { upToId: string }): Promise<void> {
    const shown = queryClient.getQueryData(queryKey);
    await readMarks.add({ path: '/me/notices/read', body });
    if (queryClient.isFetching({ queryKey }) || queryClient.getQueryData(queryKey) !== shown)
      await queryClient.invalidateQueries({ queryKey });
  }

  return {
    markOne({ id, readAt }) {
      if (readAt) return;
      showAsRead(
        (notice) => notice.id === id,
        (unread) => Math.max(0, unread - 1),
      );
      void send({ ids: [id] });
    },
    markAll({ id }) {
      showAsRead(
        () => true,
        () => 0,
      );
      void send({ upToId: id });
    },
  };
}
