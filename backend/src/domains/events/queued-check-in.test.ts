import { DAY, HOUR, MINUTE } from '@townbell/contract/time';
import { givenEventAt, VENUE } from '@townbell/tests/events';
import { ok, passTime, queuedFor, queuedSinceContact } from '@townbell/tests/world';
import { expect, test } from 'vitest';

const send = (user, event, proof, headers) =>
  user.post(`/events/${event.id}/checkin`, proof, headers);
const checkIn = (user, event, proof, waited) => send(user, event, proof, queuedFor(waited));
const outcomeOf = ({ body }) => body.error?.code ?? body.status;

test('a scan made in time counts when it arrives after the end, and the coordinator sees that it came late', async () => {
  const { user, event, code, coordinator } = await givenEventAt('21:00:00');

  await checkIn(user, event, { code }, 5 * HOUR);

  const attendees = await coordinator.get(`/events/${event.id}/attendees`);
  expect(attendees.body.items).toMatchObject([
    { checkedInAt: '2030-01-12T15:00:00.000Z', arrivedLate: true },
  ]);
});

test('a scan that arrives during the event counts, though the phone dates it earlier', async () => {
  const { user, event, code } = await givenEventAt('16:00:00');

  expect(outcomeOf(await checkIn(user, event, { code }, 2 * HOUR))).toBe('checkedIn');
});

test('a check-in by location must arrive before the end', async () => {
  const { user, event } = await givenEventAt('17:30:00');

  expect(outcomeOf(await checkIn(user, event, VENUE, HOUR))).toBe('tooLate');
});

test.each([
  ['before', 20, 'checkedIn'],
  ['after', 5, 'wrongCode'],
])('a scan of the old code made %s it was renewed has its outcome', async (_, waited, outcome) => {
  const { user, event, code, coordinator } = await givenEventAt('15:30:00');
  await coordinator.post(`/events/${event.id}/checkin-code`);
  passTime(10 * MINUTE);

  expect(outcomeOf(await checkIn(user, event, { code }, waited * MINUTE))).toBe(outcome);
});

test('a scan made before two renewals counts', async () => {
  const { user, event, code, coordinator } = await givenEventAt('15:30:00');
  await ok(coordinator.post(`/events/${event.id}/checkin-code`));
  await ok(coordinator.post(`/events/${event.id}/checkin-code`));

  expect(outcomeOf(await checkIn(user, event, { code }, 10 * MINUTE))).toBe('checkedIn');
});

test("a scan counts though the phone's clock was then corrected by an hour, and its time is marked doubtful", async () => {
  const { user, event, code } = await givenEventAt('18:00:00');
  const headers = queuedSinceContact({ waited: 4 * HOUR, contactAgo: 6 * HOUR, clockJump: HOUR });

  const reply = await send(user, event, { code }, headers);

  expect(reply.body).toMatchObject({ status: 'checkedIn', timeIsDoubtful: true });
});

test('a scan is refused if the phone was in contact after the end, whatever wait it claims', async () => {
  const { user, event, code } = await givenEventAt('21:00:00');
  const headers = queuedSinceContact({ waited: 5 * HOUR, contactAgo: HOUR });

  expect(outcomeOf(await send(user, event, { code }, headers))).toBe('tooLate');
});

test('a scan that arrives over a day after the end is refused', async () => {
  const { user, event, code } = await givenEventAt('17:01:00');
  passTime(DAY);

  expect(outcomeOf(await checkIn(user, event, { code }, DAY + HOUR))).toBe('tooLate');
});
