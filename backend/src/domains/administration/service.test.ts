import { suspend } from '@townbell/tests/people';
import { listenAs } from '@townbell/tests/sockets';
import { earnPoints } from '@townbell/tests/tasks';
import {
  givenAdmin,
  givenCoordinator,
  givenCoordinatorElsewhere,
  givenOfficer,
  givenVolunteer,
  givenVolunteers,
  HOME,
  IN_OTHER_STATE,
  NEXT_DOOR,
  PASSWORD,
  pointsOf,
  STATE,
} from '@townbell/tests/users';
import { countRows, ok, times, world } from '@townbell/tests/world';
import { describe, expect, test } from 'vitest';

const signIn = ({ user }) =>
  world().visitor.post('/auth/login', { email: user.email, password: PASSWORD });

test('a user is found by their phone number, however it is spelled', async () => {
  const user = await givenVolunteer({ phone: '+2348031234567' });

  expect(
    (await (await givenAdmin()).post('/users/lookup', { contact: '0803 123 4567' })).body.id,
  ).toBe(user.id);
});

test('users can be browsed by place and role', async () => {
  const [admin, coordinator] = [
    await givenAdmin(),
    await givenCoordinator(),
    await givenCoordinatorElsewhere(),
  ];

  const reply = await admin.get(`/users?role=coordinator&unitId=${(await admin.unit(STATE)).id}`);

  expect(reply.body.items).toMatchObject([{ id: coordinator.id }]);
});

test('an officer who is stood down loses their socket at once', async () => {
  const officer = await givenOfficer();
  const socket = await listenAs(officer);

  await (await givenAdmin()).put(`/users/${officer.id}/role`, { role: 'volunteer' });

  expect(await socket.closed).toBe(1012);
});

test("a coordinator's scope cannot be a polling unit", async () => {
  const [admin, user] = [await givenAdmin(), await givenVolunteer()];

  const reply = await admin.put(`/users/${user.id}/role`, {
    role: 'coordinator',
    scopeUnitId: (await admin.unit(HOME)).id,
  });

  expect(reply.body.error.fields).toHaveProperty('scopeUnitId');
});

test('an admin cannot change their own role', async () => {
  const [admin] = await times(2, () => givenAdmin());

  expect((await admin.put(`/users/${admin.id}/role`, { role: 'officer' })).status).toBe(403);
});

test('two admins who demote each other at once leave one', async () => {
  const [first, second] = await times(2, () => givenAdmin());

  await Promise.all([
    first.put(`/users/${second.id}/role`, { role: 'volunteer' }),
    second.put(`/users/${first.id}/role`, { role: 'volunteer' }),
  ]);

  expect(await countRows(`users where role = 'admin'`)).toBe(1);
});

test('the last admin cannot delete their account', async () => {
  expect((await (await givenAdmin()).delete('/me', { password: PASSWORD })).body.error.code).toBe(
    'lastAdmin',
  );
});

test('a suspended user is signed out', async () => {
  const user = await givenVolunteer();

  await suspend(await givenAdmin(), user);

  expect((await user.get('/me')).status).toBe(401);
});

test('a suspended user cannot sign in', async () => {
  const user = await givenVolunteer();

  await suspend(await givenAdmin(), user);

  expect((await signIn(user)).status).toBe(403);
});

test('a restored user can sign in again', async () => {
  const [admin, user] = [await givenAdmin(), await givenVolunteer()];

  for (const suspended of [true, false])
    await ok(admin.put(`/users/${user.id}/suspension`, { suspended }));

  expect((await signIn(user)).status).toBe(200);
});

test('an admin corrects a home unit within the 30 days', async () => {
  const [admin, user] = [await givenAdmin(), await givenVolunteer()];
  await user.put('/me/home-unit', { unitId: (await user.unit(IN_OTHER_STATE)).id });

  const reply = await admin.put(`/users/${user.id}/home-unit`, {
    unitId: (await admin.unit(NEXT_DOOR)).id,
  });

  expect(reply.body.homeUnit.code).toBe(NEXT_DOOR);
});

test('a freed number can be registered by its real owner', async () => {
  const squatter = await givenVolunteer();

  await (await givenAdmin()).delete(`/users/${squatter.id}/phone`);

  expect((await givenVolunteer({ phone: squatter.user.phone })).user.phone).toBe(
    squatter.user.phone,
  );
});

describe('reversing an award twice', () => {
  async function givenReversal() {
    const [admin, user] = [await givenAdmin(), await givenVolunteer()];
    await earnPoints(user, 50);
    const [entry] = (await ok(user.get('/me/points'))).items;
    await times(2, () => admin.post(`/points/${entry.id}/reversal`));
    return { user, entry };
  }

  test('adds one linked negative entry', async () => {
    const { user, entry } = await givenReversal();

    expect((await ok(user.get('/me/points'))).items).toMatchObject([
      { amount: -50, reversesId: entry.id },
      { amount: 50 },
      { amount: 2 },
    ]);
    expect(await pointsOf(user)).toBe(2);
  });

  test('takes back the badge that it earned', async () => {
    await givenReversal();

    expect(await countRows('user_badges')).toBe(0);
  });
});

test('the audit log says who issued a reset code for whom', async () => {
  const [admin, user] = [await givenAdmin(), await givenVolunteer()];

  await admin.post(`/users/${user.id}/reset-code`);

  expect((await ok(admin.get('/audit'))).items).toMatchObject([
    { action: 'member.resetCode', actorId: admin.id, subjectId: user.id },
  ]);
});

test('the overview counts who joined on each Lagos day', async () => {
  world().setTime('2030-03-01T22:30:00Z');
  await givenVolunteers(2);
  world().setTime('2030-03-01T23:30:00Z');

  const { joinedByDay } = await ok((await givenAdmin()).get('/overview'));

  expect(joinedByDay.slice(-2)).toEqual([
    { day: '2030-03-01', count: 2 },
    { day: '2030-03-02', count: 1 },
  ]);
});

test('an admin who deletes their account stays in the audit log', async () => {
  const [leaver, other] = await times(2, () => givenAdmin());
  await leaver.post(`/users/${other.id}/reset-code`);

  await ok(leaver.delete('/me', { password: PASSWORD }));

  expect((await ok(other.get('/audit'))).items).toMatchObject([{ actorId: leaver.id }]);
});

test('an officer who is stood down loses the feed at once', async () => {
  const officer = await givenOfficer();

  await (await givenAdmin()).put(`/users/${officer.id}/role`, { role: 'volunteer' });

  expect((await officer.get('/reports')).status).toBe(403);
});
