import { MINUTE } from '@townbell/contract/time';
import {
  givenCivicReport,
  givenContest,
  givenIncident,
  givenResult,
  sendIncident,
} from '@townbell/tests/reports';
import { listenAs } from '@townbell/tests/sockets';
import { givenCoordinator, givenOfficer, givenVolunteer } from '@townbell/tests/users';
import { countRows, queuedFor, statusesOf, times, world } from '@townbell/tests/world';
import { expect, test } from 'vitest';

const review = (user, incident, status, reason) =>
  user.post(`/incidents/${incident.id}/review`, { status, reason });

test('ten requests with one clientId make one row and one live event, and get one id', async () => {
  const reporter = await givenVolunteer();
  const socket = await listenAs(await givenOfficer());

  const replies = await times(10, () => sendIncident(reporter, { clientId: 'same' }));

  const marker = await givenIncident();
  await socket.hears('incident.created', ({ id }) => id === marker.id);
  const ids = [...new Set(replies.map((reply) => reply.body.id))];
  expect(socket.all('incident.created').map(({ id }) => id)).toEqual([...ids, marker.id]);
  expect(await countRows('incidents')).toBe(2);
});

test('two users may use the same clientId', async () => {
  const first = await givenIncident({ clientId: 'same' });

  expect((await givenIncident({ clientId: 'same' })).id).not.toBe(first.id);
});

test('a queued report keeps both when it was made and when it was received', async () => {
  world().setTime('2030-01-16T12:00:00Z');

  const reply = await sendIncident(await givenVolunteer(), {}, queuedFor(90 * MINUTE));

  expect(reply.body).toMatchObject({
    madeAt: '2030-01-16T10:30:00.000Z',
    createdAt: '2030-01-16T12:00:00.000Z',
  });
});

test('an incident with a photo needs no words', async () => {
  expect(await givenIncident({ description: undefined, photoCount: 1 })).toMatchObject({
    description: '',
  });
});

test('an incident with neither words nor a photo is refused', async () => {
  const reply = await sendIncident(await givenVolunteer(), { description: ' ' });

  expect(reply.body.error.fields).toEqual({ description: 'Enter a description, or add a photo.' });
});

test('a civic report needs a location or an address', async () => {
  const reply = await sendIncident(await givenVolunteer(), { kind: 'civic', category: 'Roads' });

  expect(reply.body.error.fields).toEqual({ addressText: 'Add your location or type an address.' });
});

test('of two officers deciding at once, one wins and the other is told', async () => {
  const [incident, first, second] = [
    await givenIncident(),
    await givenOfficer(),
    await givenOfficer(),
  ];

  const replies = await Promise.all([
    review(first, incident, 'verified'),
    review(second, incident, 'rejected', 'Staged.'),
  ]);

  expect(statusesOf(replies)).toEqual([200, 409]);
});

test("an officer's repeated decision is recorded once", async () => {
  const [incident, officer] = [await givenIncident(), await givenOfficer()];
  await review(officer, incident, 'verified');

  const reply = await review(officer, incident, 'verified');

  expect(reply.body.decisions).toMatchObject([{ status: 'verified', reviewerName: 'Ngozi Umeh' }]);
});

test('an officer cannot verify their own report', async () => {
  const officer = await givenOfficer();

  expect((await review(officer, await givenIncident({ by: officer }), 'verified')).status).toBe(
    403,
  );
});

test('a reporter hears of the decision on their report', async () => {
  const by = await givenVolunteer();
  const [incident, socket] = [await givenIncident({ by }), await listenAs(by)];

  await review(await givenOfficer(), incident, 'verified');

  expect(await socket.hears('incident.status')).toEqual({
    type: 'incident.status',
    id: incident.id,
    status: 'verified',
  });
});

test("My Reports lists every kind, newest first, with the reviewer's reason", async () => {
  const by = await givenVolunteer();
  await review(await givenOfficer(), await givenIncident({ by }), 'rejected', 'Wrong unit.');
  await givenResult(await givenContest(), { by });
  await givenCivicReport({ by });
  await givenIncident();

  expect((await by.get('/me/reports')).body.items).toMatchObject([
    { kind: 'civic', status: 'open' },
    { kind: 'result', status: 'pending' },
    { kind: 'election', status: 'rejected', reason: 'Wrong unit.' },
  ]);
});

test('a coordinator moves a civic report in their area through its statuses', async () => {
  const [report, coordinator] = [await givenCivicReport(), await givenCoordinator()];

  await review(coordinator, report, 'inReview');

  expect((await review(coordinator, report, 'resolved')).body.status).toBe('resolved');
});

test('a coordinator cannot verify an election incident', async () => {
  expect((await review(await givenCoordinator(), await givenIncident(), 'verified')).status).toBe(
    403,
  );
});

test("a late copy of one coordinator's step does not undo another's", async () => {
  const [report, first, second] = [
    await givenCivicReport(),
    await givenCoordinator(),
    await givenCoordinator(),
  ];
  const startReview = () =>
    first.post(`/incidents/${report.id}/review`, { status: 'inReview', clientId: 'same' });
  await startReview();
  await review(second, report, 'resolved');

  expect((await startReview()).body.status).toBe('resolved');
});

test('a coordinator cannot review their own civic report', async () => {
  const coordinator = await givenCoordinator();
  const { id } = await givenCivicReport({ by: coordinator });

  const reply = await coordinator.post(`/incidents/${id}/review`, { status: 'resolved' });

  expect(reply.status).toBe(403);
});

test("a coordinator's phone is told to refetch when a civic report arrives", async () => {
  const socket = await listenAs(await givenCoordinator());

  await givenCivicReport();

  expect(
    await socket.hears('changed', ({ topics }) => topics.includes('incidents')),
  ).not.toHaveProperty('id');
});
