import type {
  Attendee,
  CheckIn,
  CheckInCode,
  CivicEvent,
  EventDetails,
  EventsQuery,
  NewEvent,
  RsvpChoice,
} from '@townbell/contract/events';
import { useMemo } from 'react';
import { isRefused, type Write } from '../outbox/item';
import { useNameSearch } from './name-search';
import { useQueued } from './queued';
import { usePagedRead, useRead, useRecordRead, type PagedRead, type Read } from './reading';
import { useSend } from './sending';

export const useEvents = (view: EventsQuery['view']): PagedRead<CivicEvent> =>
  usePagedRead({ topic: 'events', path: '/events', params: { view } });

export const useCivicEvent = (id: string): Read<CivicEvent> =>
  useRecordRead('events', '/events', id);

export const useCheckInCode = (id: string): Read<CheckInCode> =>
  useRead(
    { topic: 'events', path: `/events/${id}/checkin-code`, essential: true },
    { staleTime: 0 },
  );

export const useAttendees = (id: string, search: string): PagedRead<Attendee> =>
  useNameSearch({ topic: 'events', path: `/events/${id}/attendees` }, search);

interface EventTools {
  edit: (details: EventDetails) => Promise<CivicEvent>;
  cancel: () => Promise<CivicEvent>;
  renewCode: () => Promise<CheckInCode>;
}

export function useEventTools(id: string): EventTools {
  const send = useSend('events', 'home');
  return {
    edit: (details) => send('put', `/events/${id}`, details),
    cancel: () => send('post', `/events/${id}/cancel`),
    renewCode: () => send('post', `/events/${id}/checkin-code`),
  };
}

export const eventSubject = (id: string): string => `event:${id}`;
export const rsvpSubject = (id: string): string => `rsvp:${id}`;

export const answerEvent = (event: CivicEvent, choice: RsvpChoice): Write => ({
  kind: 'event.rsvp',
  subject: eventSubject(event.id),
  title: `${choice.status === 'going' ? 'RSVP' : 'Cancel RSVP'}: ${event.title}`,
  method: 'put',
  path: `/events/${event.id}/rsvp`,
  payload: choice,
  expected: { ...event, myStatus: choice.status },
  topics: ['events', 'home'],
});

/** Events as they will be once the member's queued RSVPs have arrived, by id. */
export function useQueuedAnswers(): Map<string, CivicEvent> {
  const items = useQueued((item) => item.kind === 'event.rsvp' && !isRefused(item));
  return useMemo(
    () =>
      new Map(items.map((item) => item.expected as CivicEvent).map((event) => [event.id, event])),
    [items],
  );
}

export const checkInAt = ({ id, title }: CivicEvent, proof: CheckIn): Write => ({
  kind: 'event.checkIn',
  subject: eventSubject(id),
  title: `Check-in: ${title}`,
  path: `/events/${id}/checkin`,
  payload: proof,
  topics: ['events', 'home'],
});

export const checkInByHand = ({ id, fullName }: Attendee): Write => ({
  kind: 'rsvp.checkIn',
  subject: rsvpSubject(id),
  title: `Check-in: ${fullName}`,
  path: `/rsvps/${id}/checkin`,
  topics: ['events'],
});

export const createEvent = (event: Omit<NewEvent, 'clientId'>): Write => ({
  kind: 'event.create',
  title: `New event: ${event.title}`,
  path: '/events',
  payload: event,
  topics: ['events'],
});
