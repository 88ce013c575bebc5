import { AGREES, appoint, suspend } from '@townbell/tests/people';
import {
  givenAdmin,
  givenCoordinator,
  givenVolunteer,
  LGA,
  STATE,
  WARD,
} from '@townbell/tests/users';
import { ok } from '@townbell/tests/world';
import { expect, test } from 'vitest';

const coordinatorsOf = async (user) => (await ok(user.get('/me/coordinators'))).items;
const takeCalls = (coordinator) =>
  coordinator.put('/me/contact', { shared: true, audience: 'members' });

async function wardCoordinatorsAs(caller) {
  return (await ok(caller.get(`/areas/${(await caller.unit(WARD)).id}`))).coordinators;
}

test('a user sees who coordinates them, nearest first', async () => {
  for (const scope of [STATE, WARD, '24/11/02']) await givenCoordinator({ scope });

  expect(await coordinatorsOf(await givenVolunteer())).toMatchObject([
    { name: 'Chidi O.', scopeUnit: { code: WARD } },
    { name: 'Chidi O.', scopeUnit: { code: STATE } },
  ]);
});

test('a user can call a coordinator who has agreed to it', async () => {
  const coordinator = await givenCoordinator();

  await ok(takeCalls(coordinator));

  expect(await coordinatorsOf(await givenVolunteer())).toMatchObject([
    { name: 'Chidi Okafor', phone: coordinator.user.phone },
  ]);
});

test("agreeing to coordinators' calls does not give a coordinator's number to members", async () => {
  await givenCoordinator(AGREES);

  expect(await coordinatorsOf(await givenVolunteer())).toMatchObject([{ phone: null }]);
});

test("agreeing to a ward's calls does not carry over to a whole state", async () => {
  const coordinator = await givenCoordinator();
  await ok(takeCalls(coordinator));

  await ok(appoint(await givenAdmin(), coordinator, STATE));

  expect(await coordinatorsOf(await givenVolunteer())).toMatchObject([{ phone: null }]);
});

test('a volunteer has no members to agree to', async () => {
  expect((await takeCalls(await givenVolunteer())).status).toBe(403);
});

test('a coordinator can call one beneath them who has agreed', async () => {
  const { user } = await givenCoordinator(AGREES);

  expect(await wardCoordinatorsAs(await givenCoordinator({ scope: LGA }))).toMatchObject([
    { phone: user.phone },
  ]);
});

test('a suspended coordinator leaves a vacancy', async () => {
  const admin = await givenAdmin();

  await suspend(admin, await givenCoordinator(AGREES));

  expect(await wardCoordinatorsAs(admin)).toEqual([]);
});
