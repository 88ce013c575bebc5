import { givenEvent, givenEventAt, rsvp, VENUE } from '@townbell/tests/events';
import { givenCoordinator, pointsOf } from '@townbell/tests/users';
import { ok, times } from '@townbell/tests/world';
import { expect, test } from 'vitest';

const METRES_PER_DEGREE = 111_194.93;

const checkIn = (user, event, proof) => user.post(`/events/${event.id}/checkin`, proof);
const outcomeOf = ({ body }) => body.error?.code ?? body.status;
const north = (metres) => ({ ...VENUE, lat: VENUE.lat + metres / METRES_PER_DEGREE });

test.each([
  ['14:29:59', 'tooEarly'],
  ['14:30:00', 'checkedIn'],
  ['17:00:00', 'checkedIn'],
  ['17:00:01', 'tooLate'],
])('a scan at %s, for an event from 15:00 to 17:00, is %s', async (time, outcome) => {
  const { user, event, code } = await givenEventAt(time);

  expect(outcomeOf(await checkIn(user, event, { code }))).toBe(outcome);
});

test('an early scan is told when check-in opens', async () => {
  const { user, event, code } = await givenEventAt('13:00:00');

  expect((await checkIn(user, event, { code })).body.error.message).toBe(
    'Check-in opens at 14:30 on Sat 12 Jan.',
  );
});

test('ten scans at once earn 10 points once', async () => {
  const { user, event, code } = await givenEventAt('15:00:00');
  // Renews the token, which expired as the clock moved, so that the ten do not race to renew it.
  await user.get('/me');

  const replies = await times(10, () => checkIn(user, event, { code }));

  expect(replies.map(outcomeOf)).toEqual(Array(10).fill('checkedIn'));
  expect(await pointsOf(user)).toBe(12);
});

test('a typed code may be in small letters, with spaces', async () => {
  const { user, event, code } = await givenEventAt('15:00:00');

  expect(outcomeOf(await checkIn(user, event, { code: [...code.toLowerCase()].join(' ') }))).toBe(
    'checkedIn',
  );
});

test("another event's code is named as such", async () => {
  const { user, event } = await givenEventAt('15:00:00');

  const reply = await checkIn(user, event, { code: (await givenEvent()).code });

  expect(reply.body.error.message).toBe('That code is for another event.');
});

test('after ten wrong codes, even the right one has to wait', async () => {
  const { user, event, code } = await givenEventAt('15:00:00');
  await times(10, () => checkIn(user, event, { code: 'WRONG1' }));

  expect((await checkIn(user, event, { code })).status).toBe(429);
});

test.each([
  ['299 m away', north(299), 'checkedIn'],
  ['301 m away', north(301), 'tooFar'],
  ['that is only approximate', { ...VENUE, accuracy: 3000 }, 'tooRough'],
  ['that is mocked', { ...VENUE, mocked: true }, 'mockedLocation'],
])('a check-in from a position %s has its outcome', async (_, fix, outcome) => {
  const { user, event } = await givenEventAt('15:00:00');

  expect(outcomeOf(await checkIn(user, event, fix))).toBe(outcome);
});

test('a user who is too far is told how far', async () => {
  const { user, event } = await givenEventAt('15:00:00');

  expect((await checkIn(user, event, north(1200))).body.error.message).toMatch(
    /^You are 1.2 km away/,
  );
});

test('whoever made an event earns nothing by checking in at it', async () => {
  const { event, code, coordinator } = await givenEventAt('15:00:00');
  const before = await pointsOf(coordinator);

  await ok(checkIn(coordinator, event, { code }));

  expect(await pointsOf(coordinator)).toBe(before);
});

test('whoever made an event earns nothing when another coordinator checks them in', async () => {
  const { event, coordinator } = await givenEventAt('15:00:00');
  const before = await pointsOf(coordinator);
  const { id } = await ok(rsvp(coordinator, event));

  await ok((await givenCoordinator()).post(`/rsvps/${id}/checkin`));

  expect(await pointsOf(coordinator)).toBe(before);
});

test('a coordinator checks a user in from the RSVPs', async () => {
  const { user, event, coordinator } = await givenEventAt('15:00:00');

  await coordinator.post(`/rsvps/${(await rsvp(user, event)).body.id}/checkin`);

  expect(await pointsOf(user)).toBe(12);
});

test('a coordinator cannot check themselves in by hand', async () => {
  const { event, coordinator } = await givenEventAt('15:00:00');

  const reply = await coordinator.post(
    `/rsvps/${(await rsvp(coordinator, event)).body.id}/checkin`,
  );

  expect(reply.status).toBe(403);
});

test('cancelling an RSVP does not undo a check-in', async () => {
  const { user, event, code } = await givenEventAt('15:00:00');
  await checkIn(user, event, { code });

  expect(outcomeOf(await rsvp(user, event, 'cancelled'))).toBe('checkedIn');
});

test('no reply to a volunteer contains the check-in code', async () => {
  const { user, event, code } = await givenEventAt('15:00:00');

  const replies = [await rsvp(user, event), await checkIn(user, event, VENUE)];
  for (const path of [
    '/home',
    '/events',
    '/me/events',
    `/events/${event.id}`,
    `/events/${event.id}/checkin-code`,
    '/me/export',
  ]) {
    replies.push(await user.get(path));
  }

  expect(JSON.stringify(replies.map(({ body }) => body))).not.toContain(code);
});
