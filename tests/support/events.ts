import { HOUR } from '@townbell/contract/time';
import { givenCoordinator, WARD } from './members.ts';
import { fromNow, newClientId, ok } from './world.ts';

export const VENUE = { lat: 6.6018, lng: 3.3515 };

/** A two-hour event, with its check-in code and the coordinator who made it. */
export async function givenEvent({ area = WARD, startsIn = 0, ...details } = {}) {
  const coordinator = await givenCoordinator({ scope: area.slice(0, 2) });
  const event = await ok(
    coordinator.post('/events', {
      clientId: newClientId(),
      unitId: (await coordinator.unit(area)).id,
      title: 'Ward town hall',
      type: 'townHall',
      startsAt: fromNow(startsIn),
      endsAt: fromNow(startsIn + 2 * HOUR),
      venue: 'Community centre',
      ...VENUE,
      ...details,
    }),
  );
  const { code } = await ok(coordinator.get(`/events/${event.id}/checkin-code`));
  return { event, code, coordinator };
}

export const rsvp = (member, event, status = 'going') =>
  member.put(`/events/${event.id}/rsvp`, { status });
