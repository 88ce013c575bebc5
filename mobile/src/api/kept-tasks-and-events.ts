import { useInfiniteQuery, useQueries, useQuery } from '@tanstack/react-query';
import { scopeOf } from '@townbell/contract/accounts';
import type { Page } from '@townbell/contract/common';
import type { CivicEvent } from '@townbell/contract/events';
import { HOUR } from '@townbell/contract/time';
import { useUserSession } from '../session/context';
import { useMe } from './accounts';
import { attendanceQuery, checkInCodeOf } from './attendance';
import { eventsIn, MY_EVENTS } from './events';
import { pagesFor, queryFor } from './reading';
import { tasksIn } from './tasks';

/** A venue may have no signal, so a coordinator's phone fetches codes and lists a day ahead. */
function useKeptEventsToRun(): void {
  const { api } = useUserSession();
  const isCoordinating = scopeOf(useMe()) !== null;
  const { data } = useQuery({
    ...queryFor<Page<CivicEvent>>(api, eventsIn('soon')),
    enabled: isCoordinating,
    refetchInterval: HOUR,
  });
  const events = isCoordinating ? (data?.items ?? []) : [];
  // The way to an event outside the coordinator's home ward is through Manage events.
  useInfiniteQuery({ ...pagesFor(api, eventsIn('managed')), enabled: events.length > 0 });
  useQueries({ queries: events.map(({ id }) => queryFor(api, checkInCodeOf(id))) });
  useQueries({ queries: events.map(({ id }) => attendanceQuery(api, id)) });
}

/** Keeps a user's tasks and events on the phone, and current whichever screen is open. */
export function useKeptTasksAndEvents(): void {
  const { api } = useUserSession();
  useInfiniteQuery(pagesFor(api, tasksIn({ view: 'mine' })));
  useInfiniteQuery(pagesFor(api, tasksIn({ view: 'finished' })));
  useInfiniteQuery(pagesFor(api, tasksIn({ view: 'nearby' })));
  useQuery(queryFor(api, MY_EVENTS));
  useInfiniteQuery(pagesFor(api, eventsIn('nearby')));
  useKeptEventsToRun();
}
