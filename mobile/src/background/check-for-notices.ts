import type { InfiniteData } from '@tanstack/react-query';
import type { InboxNotice, InboxPage, LatestNotice } from '@townbell/contract/notices';
import { INBOX, urgentArticlesIn } from '../api/notices';
import { keyOf, pagesFor, queryFor } from '../api/reading';
import { notificationFor } from '../format/notices';
import type { SessionManager } from '../session/session-manager';
import type { UserSession } from '../session/user-session';
import { haveEventsChanged, putRemindersRight } from './reminders';

/** After days with no signal, the older ones are left for the inbox. */
const MOST_NOTIFICATIONS = 5;

/** The newest page of the inbox. With nothing new, it costs one small request. */
async function currentNotices({ api, queryClient, lastTold }: UserSession): Promise<InboxNotice[]> {
  const latest = await api.get<LatestNotice>('/me/notices/latest');
  if (latest.id && lastTold.isBefore(latest.id))
    await queryClient.infiniteQuery({ ...pagesFor(api, INBOX), pages: 1, staleTime: 0 });
  return queryClient.getQueryData<InfiniteData<InboxPage>>(keyOf(INBOX))?.pages[0]?.items ?? [];
}

/** Fetches new notices, puts reminders right, and raises a notification for each that may have one. */
export async function checkForNotices(
  session: SessionManager,
  userSession: UserSession,
): Promise<void> {
  const { notifier } = session.device;
  const { api, queryClient, readMarks, lastTold } = userSession;
  await readMarks.sendAll();
  const notices = await currentNotices(userSession);
  if (haveEventsChanged(userSession, notices)) await putRemindersRight(notifier, userSession);
  const isAllowed = (await notifier.permission()) === 'granted';

  // The user may have opened the app meanwhile, and seen the bell or even signed out.
  const state = session.state.getState();
  if (state.isInFront || state.userSession !== userSession) return;

  const fresh = notices.filter(({ id, readAt }) => lastTold.isBefore(id) && !readAt);
  const notifications = isAllowed ? fresh.flatMap((notice) => notificationFor(notice) ?? []) : [];
  for (const notification of notifications.slice(0, MOST_NOTIFICATIONS).reverse())
    await notifier.show(notification);
  if (notices[0]) await lastTold.advanceTo(notices[0].id);

  for (const article of urgentArticlesIn(fresh)) await queryClient.query(queryFor(api, article));
}
