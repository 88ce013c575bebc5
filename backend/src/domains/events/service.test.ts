import { DAY, HOUR } from '@townbell/contract/time';
import { givenEvent, rsvp } from '@townbell/tests/events';
import { givenVolunteer, STATE } from '@townbell/tests/users';
import { fromNow, passTime, readAllPages, times, world } from '@townbell/tests/world';
import { expect, test } from 'vitest';

const eventsFor = async (user) => (await user.get('/events')).body.items;

test('a user sees what is still to come in their home unit and its ancestors, soonest first', async () => {
  await givenEvent({ title: 'Ended' });
  await givenEvent({ title: 'State', area: STATE, startsIn: 3 * DAY });
  await givenEvent({ title: 'Ward', startsIn: 2 * DAY });
  await givenEvent({ title: 'Elsewhere', area: '19', startsIn: 2 * DAY });

  passTime(DAY);

  expect((await eventsFor(await givenVolunteer())).map(({ title }) => title)).toEqual([
    'Ward',
    'State',
  ]);
});

test('pages of events that start together repeat and skip nothing', async () => {
  world().setTime('2030-01-12T09:00:00Z');
  await times(25, () => givenEvent());

  const seen = await readAllPages(await givenVolunteer(), '/events');

  expect(seen.length).toBe(25);
  expect(new Set(seen.map(({ id }) => id)).size).toBe(25);
});

test('an event cannot end before it starts', async () => {
  await expect(givenEvent({ startsIn: DAY, endsAt: fromNow(HOUR) })).rejects.toThrow(
    'The end must come after the start.',
  );
});

test.each([
  [{ venue: 'The stadium' }, true],
  [{ title: 'A better title' }, false],
])('after the change %j, a user who is going sees that it moved: %s', async (change, hasMoved) => {
  const [{ event, coordinator }, user] = [await givenEvent(), await givenVolunteer()];
  await rsvp(user, event);

  await coordinator.put(`/events/${event.id}`, { ...event, ...change });

  expect(await eventsFor(user)).toMatchObject([{ ...change, hasMoved }]);
});

test('a cancelled event stays listed for those who were going', async () => {
  const [{ event, coordinator }, going] = [await givenEvent(), await givenVolunteer()];
  await rsvp(going, event);

  await coordinator.post(`/events/${event.id}/cancel`);

  expect(await eventsFor(going)).toMatchObject([{ cancelledAt: expect.any(String) }]);
});

test('a cancelled event is not listed for anyone else', async () => {
  const { event, coordinator } = await givenEvent();

  await coordinator.post(`/events/${event.id}/cancel`);

  expect(await eventsFor(await givenVolunteer())).toEqual([]);
});

test("Home shows the user's next event, and not a sooner one that they are not going to", async () => {
  const user = await givenVolunteer();
  await givenEvent({ startsIn: HOUR });
  const { event } = await givenEvent({ startsIn: DAY });

  await rsvp(user, event);

  expect((await user.get('/home')).body.nextEvent.id).toBe(event.id);
});

test('the attendance list can be searched without tone marks', async () => {
  const { event, coordinator } = await givenEvent();
  for (const fullName of ['Ọláyínká Adé', 'Musa Yaro'])
    await rsvp(await givenVolunteer({ fullName }), event);

  const found = await coordinator.get(`/events/${event.id}/attendees?search=olayinka`);

  expect(found.body.items).toMatchObject([{ fullName: 'Ọláyínká Adé' }]);
});

test('an event outside Nigeria is refused', async () => {
  await expect(givenEvent({ lat: 0, lng: 0 })).rejects.toThrow('That is not in Nigeria.');
});

test('a late copy of an RSVP does not undo its cancellation', async () => {
  const [{ event }, user] = [await givenEvent(), await givenVolunteer()];
  const go = () => user.put(`/events/${event.id}/rsvp`, { status: 'going', clientId: 'same' });
  await go();
  await rsvp(user, event, 'cancelled');

  expect((await go()).body.status).toBe('cancelled');
});

test("the events to run soon are those in a coordinator's scope within a day, their own first", async () => {
  await givenEvent({ title: "Another's" });
  await givenEvent({ title: 'Next week', startsIn: 7 * DAY });
  await givenEvent({ title: 'Elsewhere', area: '19' });
  const { coordinator } = await givenEvent({ title: 'Own', startsIn: 20 * HOUR });

  const { items } = (await coordinator.get('/events?view=soon')).body;

  expect(items.map(({ title }) => title)).toEqual(['Own', "Another's"]);
});
