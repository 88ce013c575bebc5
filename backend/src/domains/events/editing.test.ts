import { DAY, HOUR } from '@townbell/contract/time';
import { givenEvent, rsvp } from '@townbell/tests/events';
import { listenAs } from '@townbell/tests/sockets';
import { givenVolunteer } from '@townbell/tests/users';
import { countRows, fromNow, ok, passTime, world } from '@townbell/tests/world';
import { beforeEach, expect, test } from 'vitest';

let event, code, coordinator, user;

beforeEach(async () => {
  world().setTime('2030-01-12T09:00:00Z');
  ({ event, code, coordinator } = await givenEvent());
  user = await givenVolunteer();
});

const edit = (change) => coordinator.put(`/events/${event.id}`, { ...event, ...change });
const cancel = () => coordinator.post(`/events/${event.id}/cancel`);
const asMemberSees = () => ok(user.get(`/events/${event.id}`));

test('an edit from an older copy is refused', async () => {
  await edit({ venue: 'The stadium' });

  expect((await edit({ title: 'A better title' })).body.error.code).toBe('staleVersion');
});

test('a late copy of an edit does not undo the next one', async () => {
  await edit({ title: 'First', clientId: 'first' });
  await edit({ title: 'Second', version: 2 });

  const reply = await edit({ title: 'First', clientId: 'first' });

  expect(reply.body).toMatchObject({ title: 'Second', version: 3 });
});

test('an event cannot be moved out of Nigeria', async () => {
  const reply = await edit({ lat: event.lng, lng: event.lat });

  expect(reply.body.error.message).toMatch(/^That is not in Nigeria/);
});

test('a user who checked in is going again once the event is postponed', async () => {
  await ok(user.post(`/events/${event.id}/checkin`, { code }));

  await edit({ startsAt: fromNow(7 * DAY), endsAt: fromNow(7 * DAY + HOUR) });

  expect(await asMemberSees()).toMatchObject({ myStatus: 'going', hasMoved: true });
});

test('a check-in stands when the start slips by an hour', async () => {
  await ok(user.post(`/events/${event.id}/checkin`, { code }));

  await ok(edit({ startsAt: fromNow(HOUR) }));

  expect((await asMemberSees()).myStatus).toBe('checkedIn');
});

test('a repeated renewal leaves the code that the first one made', async () => {
  const renew = () =>
    ok(coordinator.post(`/events/${event.id}/checkin-code`, { clientId: 'same' }));
  const first = await renew();

  expect(await renew()).toEqual(first);
});

test('a repeated cancellation is not audited again', async () => {
  await ok(cancel());
  const entries = await countRows('audit_entries');

  await ok(cancel());

  expect(await countRows('audit_entries')).toBe(entries);
});

test('an event that has ended cannot be cancelled', async () => {
  passTime(3 * HOUR);

  expect((await cancel()).body.error.code).toBe('eventEnded');
});

test.each([
  ['/me/events?withCancelled=true', 1],
  ['/me/events', 0],
])("after a user's one event is cancelled, %s lists %i", async (path, count) => {
  await rsvp(user, event);

  await cancel();

  expect((await ok(user.get(path))).items).toHaveLength(count);
});

test('those who are going hear of a cancellation, and are told to spread their refetches', async () => {
  await rsvp(user, event);
  const socket = await listenAs(user);

  await cancel();

  const notice = await socket.hears('changed', ({ topics }) => topics.includes('events'));
  expect(notice.spreadMs).toBeGreaterThan(0);
});

test('an edit that sends no description keeps the one that is there', async () => {
  await ok(edit({ description: 'Bring a chair.' }));

  const saved = await ok(edit({ description: undefined, version: undefined }));

  expect(saved.description).toBe('Bring a chair.');
});

test('an edit with an empty description removes it', async () => {
  await ok(edit({ description: 'Bring a chair.' }));

  expect((await ok(edit({ description: '', version: 2 }))).description).toBe('');
});
