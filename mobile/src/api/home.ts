import { scopeOf } from '@townbell/contract/accounts';
import type { Home, WaitingReviews } from '@townbell/contract/home';
import type { LiveEvent, Topic } from '@townbell/contract/live';
import { SECOND } from '@townbell/contract/time';
import { useEffect, useState } from 'react';
import { daysFromToday } from '../format/times';
import { useUserSession } from '../session/context';
import { useMe } from './accounts';
import { useLiveEvents } from './live';
import { keyOf, useListRead, useRead, type Read, type Source } from './reading';

export const HOME: Source = { topic: 'home', path: '/home', essential: true };

export function useHome(): Read<Home> {
  const { queryClient } = useUserSession();
  // A reply that version 0.1.0 saved has no `pinned`.
  const read = useRead<Omit<Home, 'pinned'> & Partial<Home>>(HOME);
  if (!read.data) return { ...read, data: undefined };
  // With no signal the reply may be days old, and its "today" long gone.
  const readAt = queryClient.getQueryState(keyOf(HOME))?.dataUpdatedAt ?? 0;
  const pointsToday = daysFromToday(readAt) === 0 ? read.data.pointsToday : 0;
  return { ...read, data: { pinned: [], ...read.data, pointsToday } };
}

const REVIEWS: Source = { topic: 'home', path: '/home/reviews' };
const REVIEW_TOPICS: Topic[] = ['completions', 'incidents', 'groups', 'officers'];

/** On polling day reports come many to the second, and one request answers all that came in this time. */
const RECOUNT_AFTER = 5 * SECOND;

const changesReviews = (event: LiveEvent): boolean =>
  event.type === 'changed'
    ? event.topics.some((topic) => REVIEW_TOPICS.includes(topic))
    : /^(incident|result|report)\./.test(event.type);

/** What waits for this user's decision. Those whose role reviews nothing make no request. */
export function useWaitingReviews(): WaitingReviews[] {
  const { queryClient } = useUserSession();
  const me = useMe();
  const enabled = me.role === 'officer' || scopeOf(me) !== null;
  const { data } = useListRead<WaitingReviews>(REVIEWS, { enabled, staleTime: 0 });

  const [hasChanged, setChanged] = useState(false);
  useLiveEvents((event) => {
    if (enabled && changesReviews(event)) setChanged(true);
  });
  useEffect(() => {
    if (!hasChanged) return undefined;
    const timer = setTimeout(() => {
      setChanged(false);
      void queryClient.invalidateQueries({ queryKey: keyOf(REVIEWS) }, { cancelRefetch: false });
    }, RECOUNT_AFTER);
    return () => clearTimeout(timer);
  }, [hasChanged, queryClient]);

  return enabled ? (data ?? []) : [];
}
