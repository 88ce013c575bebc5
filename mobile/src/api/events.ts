import { useQuery } from '@tanstack/react-query';
import type { Page } from '@townbell/contract/common';
import type {
  CheckIn,
  CivicEvent,
  EventsQuery,
  ListedEvent,
  NewEvent,
  RsvpChoice,
} from '@townbell/contract/events';
import { useMemo } from 'react';
import type { Write } from '../outbox/item';
import { useUserSession } from '../session/context';
import { isQueuedAnswer, withQueuedAnswers } from './my-events';
import { useQueued } from './queued';
import {
  queryFor,
  usePagedRead,
  useRecordRead,
  type PagedRead,
  type Read,
  type Source,
} from './reading';
import { useRecordApi, type RecordApi } from './records';
import { useSend } from './sending';

export const MY_EVENTS: Source = {
  topic: 'events',
  path: '/me/events',
  params: { withCancelled: true },
  essential: true,
};

export const eventsIn = (view: EventsQuery['view']): Source => ({
  topic: 'events',
  path: '/events',
  params: { view },
});

export const useEvents = (view: EventsQuery['view']): PagedRead<CivicEvent> =>
  usePagedRead(eventsIn(view));

/** Read afresh each time that it is shown, since the turnouts change. */
export const useManagedEvents = (view: 'managed' | 'managedPast'): PagedRead<ListedEvent> =>
  usePagedRead(eventsIn(view), { staleTime: 0 });

export const useCivicEvent = (id: string): Read<CivicEvent> =>
  useRecordRead('events', '/events', id);

export const useEventApi = (): RecordApi<CivicEvent> => useRecordApi('/events', 'events', 'home');

export function useCancelEvent(id: string): () => Promise<CivicEvent> {
  const send = useSend('events', 'home');
  return () => send('post', `/events/${id}/cancel`);
}

export const eventSubject = (id: string): string => `event:${id}`;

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

/** Events as they will be once the user's queued RSVPs have arrived, by id. */
export function useQueuedAnswers(): Map<string, CivicEvent> {
  const items = useQueued(isQueuedAnswer);
  return useMemo(
    () =>
      new Map(items.map((item) => item.expected as CivicEvent).map((event) => [event.id, event])),
    [items],
  );
}

/** The events that the user said they would go to, soonest first, with queued RSVPs counted. */
export function useMyEvents(): CivicEvent[] | undefined {
  const { api } = useUserSession();
  const confirmed = useQuery(queryFor<Page<CivicEvent>>(api, MY_EVENTS)).data?.items;
  const answers = useQueued(isQueuedAnswer);
  return useMemo(() => confirmed && withQueuedAnswers(confirmed, answers), [answers, confirmed]);
}

export const checkInAt = ({ id, title }: CivicEvent, proof: CheckIn): Write => ({
  kind: 'event.checkIn',
  subject: eventSubject(id),
  title: `Check-in: ${title}`,
  path: `/events/${id}/checkin`,
  payload: proof,
  topics: ['events', 'home'],
});

export const createEvent = (event: Omit<NewEvent, 'clientId'>): Write => ({
  kind: 'event.create',
  title: `New event: ${event.title}`,
  path: '/events',
  payload: event,
  topics: ['events'],
});
