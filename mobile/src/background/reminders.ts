import type { Page } from '@townbell/contract/common';
import type { CivicEvent } from '@townbell/contract/events';
import type { InboxNotice } from '@townbell/contract/notices';
import { MY_EVENTS } from '../api/events';
import { withQueuedAnswers } from '../api/my-events';
import { keyOf, queryFor } from '../api/reading';
import type { Notifier } from '../device/device';
import { stillGoing, syncReminders } from '../reminders/sync';
import type { UserSession } from '../session/user-session';

/** True when the phone's copy of an event is from before the change that the notice tells of. */
function predates(event: CivicEvent, { kind, subject }: InboxNotice): boolean {
  if (subject?.id !== event.id) return false;
  if (kind === 'event.cancelled') return !event.cancelledAt;
  return subject.at !== event.startsAt || subject.note !== event.venue;
}

/** An old notice counts too if the app was closed before it had fetched the event again. */
export function haveEventsChanged(
  { queryClient, lastTold }: UserSession,
  notices: InboxNotice[],
): boolean {
  const saved = queryClient.getQueryData<Page<CivicEvent>>(keyOf(MY_EVENTS))?.items ?? [];
  return notices
    .filter(({ kind }) => kind === 'event.cancelled' || kind === 'event.moved')
    .some(
      (notice) => lastTold.isBefore(notice.id) || saved.some((event) => predates(event, notice)),
    );
}

export async function putRemindersRight(
  notifier: Notifier,
  { api, queryClient, outbox }: UserSession,
): Promise<void> {
  const query = queryFor<Page<CivicEvent>>(api, MY_EVENTS);
  const { items } = await queryClient.query({ ...query, staleTime: 0 });
  if ((await notifier.permission()) === 'granted')
    await syncReminders(notifier, stillGoing(withQueuedAnswers(items, outbox.queue.items)));
}
