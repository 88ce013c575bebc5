import { expect, test } from 'vitest';
import { AGREES, suspend } from '../support/people.ts';
import { givenScene } from '../support/scene.ts';
import { givenCoordinator, LGA, STATE, WARD } from '../support/users.ts';
import { callRoute, givenCallers, pathIn } from './callers.ts';
import { ROUTES } from './route-table.ts';

/** The table's callers, and a state's coordinator, who has the most reach short of an admin. */
async function givenEveryone(ownerDetails) {
  const scene = await givenScene(ownerDetails);
  const callers = {
    ...(await givenCallers(scene)),
    stateCoordinator: await givenCoordinator({ scope: STATE }),
  };
  return { scene, callers };
}

/** Which reads give the owner's number to whom, leaving out the owner and admins. */
async function readsWithOwnersPhone({ scene, callers }) {
  const reads = ROUTES.map(([route]) => route).filter(
    (route) => route.startsWith('GET') && route !== 'GET /live',
  );
  const others = Object.keys(callers).filter((name) => name !== 'owner' && name !== 'admin');
  const found = [];
  for (const route of reads) {
    for (const name of others) {
      const { body } = await callRoute(callers[name], 'GET', pathIn(scene, route));
      const text = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
      if (text.includes(scene.owner.user.phone.slice(-10))) found.push(`${name}: ${route}`);
    }
  }
  return found;
}

test('no read gives out the number of a user who has not agreed', async () => {
  expect(await readsWithOwnersPhone(await givenEveryone())).toEqual([]);
});

test("an agreeing user's number is on their own coordinators' list, and nowhere else", async () => {
  expect(await readsWithOwnersPhone(await givenEveryone(AGREES))).toEqual([
    'coordinator: GET /people',
    'stateCoordinator: GET /people',
  ]);
});

test('no read gives out the number of a suspended user, though they had agreed', async () => {
  const everyone = await givenEveryone(AGREES);

  await suspend(everyone.callers.admin, everyone.scene.owner);

  expect(await readsWithOwnersPhone(everyone)).toEqual([]);
});

test('but for an admin, only a coordinator gives a role, and only one beneath their own', async () => {
  const { scene, callers } = await givenEveryone();
  const { owner } = scene;
  const granted = [];

  for (const name of Object.keys(callers).filter((caller) => caller !== 'admin')) {
    for (const role of ['groupLeader', 'officer', 'admin', 'coordinator']) {
      for (const scope of [STATE, LGA, WARD]) {
        const change = { role, scopeUnitId: (await owner.unit(scope)).id };
        const { status } = await callers[name].put(`/users/${owner.id}/role`, change);
        if (status === 200) granted.push(`${name}: ${role} of ${scope}`);
      }
    }
  }

  expect(granted).toEqual([
    `stateCoordinator: coordinator of ${LGA}`,
    `stateCoordinator: coordinator of ${WARD}`,
  ]);
});
