import { givenApprovedGroup } from '@townbell/tests/groups';
import { appoint, standDown, suspend } from '@townbell/tests/people';
import {
  givenAdmin,
  givenCoordinator,
  givenOfficer,
  givenVolunteer,
  HOME,
  IN_OTHER_LGA,
  LGA,
  STATE,
  WARD,
} from '@townbell/tests/users';
import { ok } from '@townbell/tests/world';
import { describe, expect, test } from 'vitest';

const roleOf = async (user) => (await ok(user.get('/me'))).role;

describe.each([
  [STATE, LGA],
  [STATE, WARD],
  [LGA, WARD],
])('the coordinator of %s', (scope, beneath) => {
  test(`appoints one to ${beneath}`, async () => {
    const user = await givenVolunteer();

    await ok(appoint(await givenCoordinator({ scope }), user, beneath));

    expect((await ok(user.get('/me'))).scopeUnit.code).toBe(beneath);
  });

  test(`removes the one of ${beneath}`, async () => {
    const user = await givenCoordinator({ scope: beneath });

    await ok(standDown(await givenCoordinator({ scope }), user));

    expect(await roleOf(user)).toBe('volunteer');
  });
});

test.each([
  ['their own LGA', LGA],
  ['their state', STATE],
  ["another LGA's ward", '24/12/01'],
  ['a polling unit', HOME],
])("an LGA's coordinator appoints nobody to %s", async (_, scope) => {
  const reply = await appoint(
    await givenCoordinator({ scope: LGA }),
    await givenVolunteer(),
    scope,
  );

  expect(reply.status).toBe(403);
});

test.each(['officer', 'admin', 'groupLeader'])('a coordinator makes nobody %s', async (role) => {
  const [coordinator, user] = [await givenCoordinator({ scope: STATE }), await givenCoordinator()];

  expect((await coordinator.put(`/users/${user.id}/role`, { role })).status).toBe(403);
});

describe.each([
  ['an officer', () => givenOfficer()],
  ['an admin', () => givenAdmin()],
  ['an equal', () => givenCoordinator({ scope: LGA })],
  ['their superior', () => givenCoordinator({ scope: STATE })],
  ['a neighbour who coordinates elsewhere', () => givenCoordinator({ scope: '24/12/01' })],
  ['someone who lives outside', () => givenVolunteer({ home: IN_OTHER_LGA })],
  ['someone with no polling unit', () => givenVolunteer({ home: null })],
  ['a suspended user', async () => suspend(await givenAdmin(), await givenVolunteer())],
  ['an unknown id', () => ({ id: '999999999999' })],
  ['themselves', (coordinator) => coordinator],
])("an LGA's coordinator gets the one refusal for %s", (_, givenSubject) => {
  test.each([
    ['appointing', appoint],
    ['removing', standDown],
  ])('on %s', async (_, change) => {
    const coordinator = await givenCoordinator({ scope: LGA });

    const reply = await change(coordinator, await givenSubject(coordinator), WARD);

    expect(reply.body.error.message).toBe(
      "You cannot change this member's role. Ask an administrator.",
    );
  });
});

test("an appointment tells a coordinator none of the user's details", async () => {
  const reply = await appoint(await givenCoordinator({ scope: LGA }), await givenVolunteer(), WARD);

  expect(Object.keys(reply.body)).toEqual(['id', 'role', 'scopeUnitId']);
});

test('an appointment is in the audit log', async () => {
  const [coordinator, user] = [await givenCoordinator({ scope: LGA }), await givenVolunteer()];

  await ok(appoint(coordinator, user, WARD));

  expect((await ok((await givenAdmin()).get('/audit'))).items).toMatchObject([
    { action: 'member.setRole', actorId: coordinator.id, subjectId: user.id },
  ]);
});

test('a late repeat of an appointment does not undo the removal that followed', async () => {
  const [coordinator, user] = [await givenCoordinator({ scope: LGA }), await givenVolunteer()];
  const change = { role: 'coordinator', scopeUnitId: (await user.unit(WARD)).id, clientId: 'once' };
  await ok(coordinator.put(`/users/${user.id}/role`, change));
  await ok(standDown(coordinator, user));

  await ok(coordinator.put(`/users/${user.id}/role`, change));

  expect(await roleOf(user)).toBe('volunteer');
});

test("a coordinator cannot take away a group leader's role", async () => {
  const { leader } = await givenApprovedGroup();

  expect((await standDown(await givenCoordinator({ scope: LGA }), leader)).status).toBe(403);
});

test('a group leader who is appointed and then removed is a group leader again', async () => {
  const [coordinator, { leader }] = [
    await givenCoordinator({ scope: LGA }),
    await givenApprovedGroup(),
  ];
  await ok(appoint(coordinator, leader, WARD));

  await ok(standDown(coordinator, leader));

  expect(await roleOf(leader)).toBe('groupLeader');
});
