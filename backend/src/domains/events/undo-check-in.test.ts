import { DAY, HOUR } from '@townbell/contract/time';
import { givenEventAt, rsvp } from '@townbell/tests/events';
import { givenAdmin, pointsOf } from '@townbell/tests/users';
import { fromNow, ok, passTime, times } from '@townbell/tests/world';
import { beforeEach, expect, test } from 'vitest';

let event, code, coordinator, user, rsvpId, pointsBefore;

beforeEach(async () => {
  ({ event, code, coordinator, user } = await givenEventAt('15:00:00'));
  rsvpId = (await ok(rsvp(user, event))).id;
  pointsBefore = await pointsOf(user);
});

const checkInByHand = (body = {}) => ok(coordinator.post(`/rsvps/${rsvpId}/checkin`, body));
const undo = (body = {}) => coordinator.post(`/rsvps/${rsvpId}/undo-checkin`, body);
const scan = (typed = code) => ok(user.post(`/events/${event.id}/checkin`, { code: typed }));
const earned = async () => (await pointsOf(user)) - pointsBefore;
const entries = async () => (await ok(user.get('/me/points'))).items;

test('a user whose check-in is undone is going again', async () => {
  await checkInByHand();

  expect(await ok(undo())).toMatchObject({ status: 'going', checkedInAt: null, byHand: false });
});

test('undoing takes the points back with a linked entry', async () => {
  await checkInByHand();

  await ok(undo());

  const [reversal, award] = await entries();
  expect(reversal).toMatchObject({ amount: -10, reversesId: award.id });
});

test('five undos at once take the points back once', async () => {
  await checkInByHand();

  await times(5, () => ok(undo()));

  expect(await earned()).toBe(0);
});

test('the user is told that their check-in was undone', async () => {
  await checkInByHand();

  await ok(undo());

  const [notice] = (await ok(user.get('/me/notices'))).items;
  expect(notice).toMatchObject({ kind: 'event.checkInUndone', subject: { id: event.id } });
});

test('the user is not told that an admin took the points back', async () => {
  await checkInByHand();

  await ok(undo());

  const { items } = await ok(user.get('/me/notices'));
  expect(items.map(({ kind }) => kind)).not.toContain('points.reversed');
});

test('after two undone check-ins, a scan earns the points', async () => {
  await checkInByHand().then(() => ok(undo()));
  await checkInByHand().then(() => ok(undo()));

  await scan();

  expect(await earned()).toBe(10);
});

test("a user's own check-in cannot be undone", async () => {
  await scan();

  expect((await undo()).body.error.code).toBe('notByHand');
});

test('a check-in by hand cannot be undone once the user has scanned too', async () => {
  await checkInByHand();

  await scan();

  expect((await undo()).body.error.code).toBe('notByHand');
});

test('a scan after a check-in by hand earns no more', async () => {
  await checkInByHand();

  await scan();

  expect(await earned()).toBe(10);
});

test('a wrong code leaves a check-in by hand as it was', async () => {
  await checkInByHand();

  expect(await scan('WRONG1')).toMatchObject({ status: 'checkedIn', byHand: true });
});

test('a late copy of a check-in does not bring back one that was undone', async () => {
  await checkInByHand({ clientId: 'same' });
  await ok(undo());

  expect((await checkInByHand({ clientId: 'same' })).status).toBe('going');
});

test('a late copy of an undo leaves the next check-in standing', async () => {
  await checkInByHand();
  await ok(undo({ clientId: 'same' }));
  await checkInByHand();

  expect((await ok(undo({ clientId: 'same' }))).status).toBe('checkedIn');
});

test('points that an admin took back are not won again by an undo and a new check-in', async () => {
  await checkInByHand();
  await ok((await givenAdmin()).post(`/points/${(await entries())[0].id}/reversal`));
  await ok(undo());

  await checkInByHand();

  expect(await earned()).toBe(0);
});

test('undoing leaves the points that the user earned before the event was postponed', async () => {
  await scan();
  const tomorrow = { startsAt: fromNow(DAY), endsAt: fromNow(DAY + HOUR) };
  await ok(coordinator.put(`/events/${event.id}`, { ...event, ...tomorrow }));
  passTime(DAY);
  await checkInByHand();

  await ok(undo());

  expect(await earned()).toBe(10);
});
