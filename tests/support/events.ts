import { HOUR } from '@townbell/contract/time';
import { givenCoordinator, givenVolunteer, WARD } from './users.ts';
import { fromNow, newClientId, ok, world } from './world.ts';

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

/** An event from 15:00 to 17:00 in Lagos, with the clock stopped at `time` on that day. */
export async function givenEventAt(time) {
  world().setTime('2030-01-12T09:00:00+01:00');
  const given = { ...(await givenEvent({ startsIn: 6 * HOUR })), user: await givenVolunteer() };
  world().setTime(`2030-01-12T${time}+01:00`);
  return given;
}

export const rsvp = (user, event, status = 'going') =>
  user.put(`/events/${event.id}/rsvp`, { status });

/** That many users going to the event, all called Guest. Registering each would take minutes. */
export async function givenCrowd(event, count) {
  const { db, vault } = world().services;
  await db.run(
    `with guests as (
       insert into users (sealed_name, sealed_email, email_hash, password_hash, referral_code,
         consent_at, consent_version, created_at)
       select $3, $3, sha256(n::text::bytea), '', 'guest' || n, $4, 1, $4
       from generate_series(1, $2) n returning id
     )
     insert into rsvps (event_id, user_id, status) select $1, id, 'going' from guests`,
    [event.id, count, vault.seal('Guest'), world().now()],
  );
}
