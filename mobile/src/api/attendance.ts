import type { UseQueryOptions } from '@tanstack/react-query';
import type { Page } from '@townbell/contract/common';
import type { Attendee, CheckInCode, Turnout } from '@townbell/contract/events';
import type { Api } from '../network/client';
import { isRefused, type OutboxItem, type Write } from '../outbox/item';
import { useUserSession } from '../session/context';
import { useSearchBeyond, type NameSearch } from './name-search';
import { useQueued } from './queued';
import { keyOf, queryFor, useRead, type Read, type Source } from './reading';
import { useSend } from './sending';

/** About as many as fit in one saved reply. The rest of a longer list is found by searching. */
const MOST_ATTENDEES_KEPT = 2000;

export const checkInCodeOf = (eventId: string): Source => ({
  topic: 'events',
  path: `/events/${eventId}/checkin-code`,
  essential: true,
});

export const useCheckInCode = (eventId: string): Read<CheckInCode> =>
  useRead(checkInCodeOf(eventId), { staleTime: 0 });

/** The reply is kept at once: if the signal went before a refetch, the dead code would stay on show. */
export function useRenewCode(eventId: string): () => Promise<void> {
  const { queryClient } = useUserSession();
  const send = useSend();
  const source = checkInCodeOf(eventId);
  return async () => {
    queryClient.setQueryData(keyOf(source), await send<CheckInCode>('post', source.path));
  };
}

const attendeesOf = (eventId: string): Source => ({
  topic: 'attendance',
  path: `/events/${eventId}/attendees`,
});

/** Reads an attendance list whole, so that it can be searched with no signal. */
export function attendanceQuery(api: Api, eventId: string): UseQueryOptions<Page<Attendee>> {
  const source = attendeesOf(eventId);
  return {
    ...queryFor<Page<Attendee>>(api, source),
    async queryFn() {
      let list = await api.get<Page<Attendee>>(source.path);
      while (list.nextCursor && list.items.length < MOST_ATTENDEES_KEPT) {
        const next = await api.get<Page<Attendee>>(source.path, { cursor: list.nextCursor });
        list = { ...next, items: [...list.items, ...next.items] };
      }
      return list;
    },
  };
}

export const rsvpSubject = (id: string): string => `rsvp:${id}`;

/** How things will be once the latest item queued for this attendee has arrived. */
export const willBeCheckedIn = (attendee: Attendee, queued: OutboxItem | undefined): boolean =>
  queued ? queued.kind === 'rsvp.checkIn' : attendee.checkedInAt !== null;

/** Counted on the phone, so that it agrees with the ticks when there is no signal. */
function useTurnoutOf(attendees: Attendee[] | undefined): Turnout | undefined {
  const queued = useQueued((item) => !isRefused(item));
  if (!attendees) return undefined;
  const latest = new Map(queued.map((item) => [item.subject, item]));
  const present = attendees.filter((each) =>
    willBeCheckedIn(each, latest.get(rsvpSubject(each.id))),
  );
  return { rsvps: attendees.length, checkedIn: present.length };
}

export function useAttendees(
  eventId: string,
  search: string,
): NameSearch<Attendee> & { isWhole: boolean; turnout: Turnout | undefined } {
  const { api } = useUserSession();
  const source = attendeesOf(eventId);
  const read = useRead(source, { ...attendanceQuery(api, eventId), staleTime: 0 });
  const isWhole = !read.data?.nextCursor;
  const held = { ...read, data: read.data?.items, hasMore: false, loadMore: read.refetch };
  const countedHere = useTurnoutOf(held.data);
  const countedByServer = useTurnout(eventId);
  const turnout = isWhole ? countedHere : countedByServer;
  return { ...useSearchBeyond(held, isWhole, source, search), isWhole, turnout };
}

export const useTurnout = (eventId: string): Turnout | undefined =>
  useRead<Turnout>({ topic: 'attendance', path: `/events/${eventId}/turnout` }, { staleTime: 0 })
    .data;

export const checkInByHand = ({ id, fullName }: Attendee): Write => ({
  kind: 'rsvp.checkIn',
  subject: rsvpSubject(id),
  title: `Check-in: ${fullName}`,
  path: `/rsvps/${id}/checkin`,
  topics: ['attendance'],
});

export const undoCheckIn = ({ id, fullName }: Attendee): Write => ({
  kind: 'rsvp.undoCheckIn',
  subject: rsvpSubject(id),
  title: `Undo check-in: ${fullName}`,
  path: `/rsvps/${id}/undo-checkin`,
  topics: ['attendance'],
});
