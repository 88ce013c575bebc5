import { randomUUID } from 'node:crypto';
import type { CivicEvent, NewEvent, Rsvp } from '@townbell/contract/events';
import { HOUR } from '@townbell/contract/time';
import { ok, type SignedInCaller } from '../server/caller.ts';
import { daysAhead, type Cast } from './cast.ts';
import { DEMO_LGA, DEMO_STATE, DEMO_WARD } from './sample-register.ts';

type Sample = Pick<NewEvent, 'title' | 'type' | 'venue' | 'startsAt' | 'endsAt' | 'lat'> & {
  area: string;
};

const hoursAhead = (hours: number): string => new Date(Date.now() + hours * HOUR).toISOString();

/** Posts an event that these users are going to. */
async function postEvent(
  coordinator: SignedInCaller,
  going: SignedInCaller[],
  { area, ...details }: Sample,
): Promise<Rsvp[]> {
  const { id } = await ok(
    coordinator.post<CivicEvent>('/events', {
      ...details,
      clientId: randomUUID(),
      unitId: (await coordinator.unit(area)).id,
      description: 'Everyone is welcome. Bring your voter card, and a neighbour.',
      lng: 3.3515,
    }),
  );
  const rsvps = [];
  for (const user of going)
    rsvps.push(await ok(user.put<Rsvp>(`/events/${id}/rsvp`, { status: 'going' })));
  return rsvps;
}

export async function seedEvents({ coordinator, volunteer, neighbours }: Cast): Promise<void> {
  await postEvent(coordinator, [volunteer, ...neighbours], {
    title: 'Ward town hall',
    type: 'townHall',
    venue: 'Community centre',
    area: DEMO_WARD,
    startsAt: daysAhead(2, 10),
    endsAt: daysAhead(2, 13),
    lat: 6.6126,
  });
  await postEvent(coordinator, neighbours, {
    title: 'Peaceful vote rally',
    type: 'rally',
    venue: 'Township stadium',
    area: DEMO_STATE,
    startsAt: daysAhead(9, 10),
    endsAt: daysAhead(9, 13),
    lat: 6.6504,
  });
  // Too far off for check-in, which can be tried and refused.
  await postEvent(coordinator, neighbours.slice(0, 6), {
    title: 'Observers’ debrief',
    type: 'civic',
    venue: 'Ward office',
    area: DEMO_WARD,
    startsAt: hoursAhead(2),
    endsAt: hoursAhead(4),
    lat: 6.6032,
  });
  // It runs for a week, so that check-in can be tried at once.
  const atTheDesk = await postEvent(coordinator, neighbours, {
    title: 'Voter card help desk',
    type: 'civic',
    venue: 'Council secretariat',
    area: DEMO_LGA,
    startsAt: hoursAhead(0),
    endsAt: daysAhead(7, 17),
    lat: 6.6018,
  });
  for (const { id } of atTheDesk.slice(0, 2)) await ok(coordinator.post(`/rsvps/${id}/checkin`));
}
