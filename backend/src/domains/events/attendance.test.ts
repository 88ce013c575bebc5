import { DAY, HOUR } from '@townbell/contract/time';
import { givenEvent, rsvp } from '@townbell/tests/events';
import { givenVolunteer, givenVolunteers, IN_OTHER_WARD, LGA, WARD } from '@townbell/tests/users';
import { ok, passTime, readAllPages, times, world } from '@townbell/tests/world';
import { expect, test } from 'vitest';

const listed = async (user, view) => (await ok(user.get(`/events?view=${view}`))).items;

/** One user is going, one has cancelled, and one has checked in with no RSVP. */
async function givenEventUnderWay() {
  const { event, code, coordinator } = await givenEvent();
  const [going, notGoing, walkIn] = await givenVolunteers(3);
  await ok(rsvp(going, event));
  await ok(rsvp(notGoing, event, 'cancelled'));
  await ok(walkIn.post(`/events/${event.id}/checkin`, { code }));
  return { event, coordinator, going };
}

test('turnout counts those on the attendance list, and those of them who checked in', async () => {
  const { event, coordinator } = await givenEventUnderWay();

  expect(await ok(coordinator.get(`/events/${event.id}/turnout`))).toEqual({
    rsvps: 2,
    checkedIn: 1,
  });
});

test("a coordinator's list gives each event's turnout", async () => {
  const { coordinator } = await givenEventUnderWay();

  expect(await listed(coordinator, 'managed')).toMatchObject([
    { turnout: { rsvps: 2, checkedIn: 1 } },
  ]);
});

test("an event that has just ended is still among a coordinator's current ones", async () => {
  const { event, coordinator } = await givenEvent();

  passTime(3 * HOUR);

  expect(await listed(coordinator, 'managed')).toMatchObject([{ id: event.id }]);
});

test("yesterday's event does not stand above today's in a coordinator's list", async () => {
  const { coordinator } = await givenEvent({ title: 'Yesterday' });
  await givenEvent({ title: 'Today', startsIn: DAY });

  passTime(DAY);

  expect(await listed(coordinator, 'managed')).toMatchObject([{ title: 'Today' }]);
});

test.each(['managed', 'managedPast'])('the %s view is empty for a volunteer', async (view) => {
  const { going } = await givenEventUnderWay();

  passTime(DAY);

  expect(await listed(going, view)).toEqual([]);
});

test('namesakes are told apart by their ward and the Lagos month in which they joined', async () => {
  world().setTime('2030-01-31T23:30:00+01:00');
  const first = await givenVolunteer();
  world().setTime('2030-02-01T00:30:00+01:00');
  const second = await givenVolunteer({ home: IN_OTHER_WARD });
  const { event, coordinator } = await givenEvent({ area: LGA });

  for (const user of [first, second]) await ok(rsvp(user, event));

  expect((await ok(coordinator.get(`/events/${event.id}/attendees`))).items).toMatchObject([
    { ward: (await first.unit(WARD)).name, joinedMonth: '2030-01' },
    { ward: (await first.unit('24/11/02')).name, joinedMonth: '2030-02' },
  ]);
});

test.each(['past', 'managedPast'])('the %s view has old events, latest first', async (view) => {
  const { coordinator } = await givenEvent({ title: 'First' });
  await givenEvent({ title: 'Second', startsIn: DAY });
  await givenEvent({ title: 'Elsewhere', area: '19' });
  await givenEvent({ title: 'Still to come', startsIn: 30 * DAY });

  passTime(20 * DAY);

  expect(await listed(coordinator, view)).toMatchObject([{ title: 'Second' }, { title: 'First' }]);
});

test('pages of past events that started together repeat and skip nothing', async () => {
  const { event, coordinator } = await givenEvent();
  await times(24, (index) =>
    ok(coordinator.post('/events', { ...event, clientId: `copy-${index}` })),
  );
  passTime(DAY);

  const seen = await readAllPages(coordinator, '/events?view=past');

  expect(seen.length).toBe(25);
  expect(new Set(seen.map(({ id }) => id)).size).toBe(25);
});

test('a user who has moved away still finds an event that they went to', async () => {
  const { event, going } = await givenEventUnderWay();
  passTime(DAY);

  await ok(going.put('/me/home-unit', { unitId: (await going.unit(IN_OTHER_WARD)).id }));

  expect(await listed(going, 'past')).toMatchObject([{ id: event.id }]);
});

test('a coordinator still finds an event that was cancelled', async () => {
  const { event, coordinator } = await givenEvent({ startsIn: DAY });

  await ok(coordinator.post(`/events/${event.id}/cancel`));

  expect(await listed(coordinator, 'managedPast')).toMatchObject([{ id: event.id }]);
});
