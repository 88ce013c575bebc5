import { givenEvent, rsvp } from '@townbell/tests/events';
import { givenCivicReport, givenIncident } from '@townbell/tests/reports';
import { givenCompletion, givenTask } from '@townbell/tests/tasks';
import {
  givenAdmin,
  givenCoordinator,
  givenOfficer,
  givenVolunteer,
  HOME,
  LGA,
  PASSWORD,
} from '@townbell/tests/users';
import { ok, world } from '@townbell/tests/world';
import { beforeEach, expect, test } from 'vitest';

let admin, user;

beforeEach(async () => {
  admin = await givenAdmin();
  user = await givenVolunteer({ fullName: 'Musa Yaro' });
});

const log = async (query = '') => (await ok(admin.get(`/audit${query}`))).items;
const latest = async () => (await log())[0];

async function givenApproval() {
  const coordinator = await givenCoordinator();
  const completion = await givenCompletion(user, await givenTask({ title: 'Market clean-up' }));
  await ok(coordinator.post(`/assignments/${completion.id}/review`, { status: 'approved' }));
  return coordinator;
}

test('a review names its reviewer, the volunteer and the task', async () => {
  await givenApproval();

  expect(await latest()).toMatchObject({
    actorName: 'Chidi Okafor',
    userId: user.id,
    userName: 'Musa Yaro',
    subjectName: 'Market clean-up',
  });
});

test('a check-in by hand names the user and the event', async () => {
  const { event, coordinator } = await givenEvent();

  await ok(coordinator.post(`/rsvps/${(await ok(rsvp(user, event))).id}/checkin`));

  expect(await latest()).toMatchObject({ userName: 'Musa Yaro', subjectName: 'Ward town hall' });
});

test("an appointment names the coordinator's area", async () => {
  const lga = await admin.unit(LGA);

  await ok(admin.put(`/users/${user.id}/role`, { role: 'coordinator', scopeUnitId: lga.id }));

  expect(await latest()).toMatchObject({ userName: 'Musa Yaro', areaName: lga.name });
});

test('an actor who has deleted their account has no name', async () => {
  const coordinator = await givenApproval();

  await ok(coordinator.delete('/me', { password: PASSWORD }));

  expect(await latest()).toMatchObject({ action: 'assignment.review', actorName: null });
});

test('a user who has deleted their account is neither named nor linked', async () => {
  await givenApproval();

  await ok(user.delete('/me', { password: PASSWORD }));

  expect(await latest()).toMatchObject({ userId: null, userName: null });
});

test('the log itself stores no name', async () => {
  await givenApproval();

  const stored = await world().services.db.rows('select * from audit_entries');

  expect(JSON.stringify(stored)).not.toMatch(/Chidi|Musa|Market/);
});

test('the log can be narrowed to one topic', async () => {
  await givenApproval();
  await givenEvent();

  expect(await log('?topic=tasks')).toMatchObject([
    { action: 'assignment.review' },
    { action: 'task.create' },
  ]);
});

test('the log can be narrowed to what one person did', async () => {
  const coordinator = await givenApproval();

  expect(await log(`?actorId=${coordinator.id}`)).toMatchObject([{ action: 'assignment.review' }]);
});

test('nothing that is done with a report names its reporter', async () => {
  const officer = await givenOfficer();
  const [incident, civic] = [
    await givenIncident({ by: user }),
    await givenCivicReport({ by: user }),
  ];

  await ok(officer.post(`/incidents/${incident.id}/review`, { status: 'verified' }));
  await ok(officer.post(`/reports/${incident.id}/reporter`));
  await ok(admin.post(`/incidents/${civic.id}/review`, { status: 'dismissed', reason: 'Mended.' }));
  await officer.get('/incidents.csv');

  expect(await log()).toMatchObject([{ action: 'incidents.export', userId: null, userName: null }]);
});

test("an export of one polling unit's incidents does not say which", async () => {
  const officer = await givenOfficer();

  await officer.get(`/incidents.csv?unitId=${(await officer.unit(HOME)).id}`);

  expect(await latest()).toMatchObject({ subjectId: null, subjectName: null, areaName: null });
});
