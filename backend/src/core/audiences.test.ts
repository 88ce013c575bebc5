import { NATION } from '@townbell/contract/units';
import { expect, test } from 'vitest';
import { listenAs } from '../../../tests/support/sockets.ts';
import {
  givenAdmin,
  givenCoordinator,
  givenCoordinatorElsewhere,
  givenOfficer,
  givenVolunteer,
  HOME,
  IN_OTHER_WARD,
  NEXT_DOOR,
  STATE,
  WARD,
} from '../../../tests/support/users.ts';
import { world } from '../../../tests/support/world.ts';
import { coordinatorsOf } from './audiences.ts';

const publish = (send) =>
  world().services.db.transaction(async (tx) => send(world().services.live, tx));

/** Events arrive in order, so once a later one is heard, any earlier one has been too. */
async function topicsHeardBy(user, socket) {
  await publish((live, tx) => live.refresh(tx, user.id, ['places']));
  await socket.hears('changed', ({ topics }) => topics.includes('places'));
  return socket.all('changed').flatMap(({ topics }) => topics);
}

const about = (topic) => (event) => event.topics.includes(topic);

test('a change in a ward reaches its residents alone', async () => {
  const resident = await givenVolunteer();
  const stranger = await givenVolunteer({ home: IN_OTHER_WARD });
  const [near, far] = await Promise.all([listenAs(resident), listenAs(stranger)]);
  const ward = await resident.unit(WARD);

  await publish((live, tx) => live.refreshResidents(tx, ward, ['tasks']));

  expect(await topicsHeardBy(resident, near)).toContain('tasks');
  expect(await topicsHeardBy(stranger, far)).not.toContain('tasks');
});

test('a change for the nation spreads its refetches over a minute', async () => {
  const socket = await listenAs(await givenVolunteer());

  await publish((live, tx) => live.refreshResidents(tx, NATION, ['news']));

  expect((await socket.hears('changed', about('news'))).spreadMs).toBe(60_000);
});

test('a change for a role reaches that role alone', async () => {
  const admin = await givenAdmin();
  const officer = await givenOfficer();
  const [admins, officers] = await Promise.all([listenAs(admin), listenAs(officer)]);

  await publish((live, tx) => live.refreshRole(tx, 'admin', ['groups']));

  expect(await topicsHeardBy(admin, admins)).toContain('groups');
  expect(await topicsHeardBy(officer, officers)).not.toContain('groups');
});

test('only those who coordinate a unit hear of it, and they hear only the topic', async () => {
  const inScope = [
    await givenCoordinator(),
    await givenCoordinator({ scope: STATE }),
    await givenAdmin(),
  ];
  const sockets = await Promise.all(inScope.map((user) => listenAs(user)));
  const stranger = await givenCoordinatorElsewhere();
  const far = await listenAs(stranger);

  await publish((live, tx) => live.refreshCoordinators(tx, { code: HOME }, ['incidents']));

  for (const socket of sockets) {
    expect(await socket.hears('changed', about('incidents'))).toEqual({
      type: 'changed',
      topics: ['incidents'],
      spreadMs: 2000,
    });
  }
  expect(await topicsHeardBy(stranger, far)).not.toContain('incidents');
});

test('who hears a notice does not tell one polling unit of a ward from another', () => {
  expect(coordinatorsOf({ code: HOME })).toEqual(coordinatorsOf({ code: NEXT_DOOR }));
});
