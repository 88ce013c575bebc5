import { readFile } from 'node:fs/promises';
import { listenAs } from '@townbell/tests/sockets';
import { earnPoints } from '@townbell/tests/tasks';
import {
  givenAdmin,
  givenVolunteer,
  givenVolunteers,
  IN_OTHER_LGA,
  IN_OTHER_STATE,
  IN_OTHER_WARD,
  PASSWORD,
} from '@townbell/tests/users';
import { ok, world } from '@townbell/tests/world';
import { describe, expect, test } from 'vitest';

const boardFor = async (user, scope = 'ward') =>
  (await user.get(`/leaderboard?scope=${scope}`)).body;

test('a board shows rank, first name and initial, and points, and nothing else', async () => {
  const user = await givenVolunteer({ fullName: 'Amina Bello' });

  const row = { rank: 1, name: 'Amina B.', points: 2 };
  expect(await boardFor(user)).toEqual({ items: [row], me: row });
});

test('of two users with equal points, the one who got there first is ahead', async () => {
  const slower = await givenVolunteer({ fullName: 'Sani Dogo' });
  const quicker = await givenVolunteer({ fullName: 'Ini Etuk' });

  await earnPoints(quicker, 50);
  await earnPoints(slower, 50);

  expect((await boardFor(slower)).items.map((row) => row.name)).toEqual(['Ini E.', 'Sani D.']);
});

test.each([
  ['ward', 1],
  ['lga', 2],
  ['state', 3],
  ['national', 4],
])('the %s board holds the %i who live there', async (scope, count) => {
  const user = await givenVolunteer();
  for (const home of [IN_OTHER_WARD, IN_OTHER_LGA, IN_OTHER_STATE]) await givenVolunteer({ home });

  expect((await boardFor(user, scope)).items).toHaveLength(count);
});

test.each(['ward', 'national'])(
  'a user below the top 100 of the %s board still gets their own row',
  async (scope) => {
    await givenVolunteers(102);
    const latest = await givenVolunteer({ fullName: 'Terna Gbor' });

    const board = await boardFor(latest, scope);

    expect(board.items).toHaveLength(100);
    expect(board.me).toEqual({ rank: 103, name: 'Terna G.', points: 2 });
  },
);

test('a user with no polling unit is asked to choose one', async () => {
  const user = await givenVolunteer({ home: null });

  expect((await boardFor(user, 'national')).error.code).toBe('noHomeUnit');
});

test('those watching a board are sent it when an award reorders it', async () => {
  const watcher = await givenVolunteer({ fullName: 'Sani Dogo' });
  const climber = await givenVolunteer({ fullName: 'Ini Etuk' });
  const socket = await listenAs(watcher);
  await socket.watch('ward');

  await earnPoints(climber, 50);

  const event = await socket.hears('leaderboard.updated', ({ items }) => items[0].points === 52);
  expect(event).toMatchObject({
    scope: 'ward',
    items: [{ name: 'Ini E.' }, { name: 'Sani D.' }],
    me: { rank: 2 },
  });
});

test('an award on one server reaches a socket on another', async () => {
  const user = await givenVolunteer();
  const socket = await listenAs(user, (await world().addServer()).url);
  await socket.watch('national');

  await earnPoints(user, 50);

  const event = await socket.hears('leaderboard.updated', ({ me }) => me.points > 2);
  expect(event.me.points).toBe(52);
});

test("a board that was just read shows another user's award at once", async () => {
  const [watcher, climber] = await givenVolunteers(2);
  await boardFor(watcher);

  await climber.post('/modules/1/complete');

  expect((await boardFor(watcher)).items.map((row) => row.points)).toEqual([12, 2]);
});

test('a board that was just read shows a changed name', async () => {
  const user = await givenVolunteer({ fullName: 'Amina Bello' });
  await boardFor(user);

  await user.put('/me', { ...user.user, fullName: 'Amina Yusuf', password: PASSWORD });

  expect((await boardFor(user)).items).toMatchObject([{ name: 'Amina Y.' }]);
});

test('those watching a board are sent it when a user deletes their account', async () => {
  const [watcher, leaver] = await givenVolunteers(2);
  const socket = await listenAs(watcher);
  await socket.watch('ward');
  await leaver.post('/modules/1/complete');
  await socket.hears('leaderboard.updated', ({ items }) => items[0].points === 12);

  await leaver.delete('/me', { password: PASSWORD });

  const event = await socket.hears('leaderboard.updated', ({ items }) => items.length === 1);
  expect(event.me.rank).toBe(1);
});

test('a board leaves out the title that a name is stored with', async () => {
  const user = await givenVolunteer({ fullName: 'Alhaji Musa Yakubu' });

  expect((await boardFor(user)).items).toMatchObject([{ name: 'Musa Y.' }]);
});

describe('a suspended member', () => {
  async function givenSuspendedLeader() {
    const leader = await givenVolunteer({ fullName: 'Sani Dogo' });
    const friend = await givenVolunteer({ referralCode: leader.user.referralCode });
    const admin = await givenAdmin({ home: null });
    const setSuspended = (suspended) =>
      ok(admin.put(`/users/${leader.id}/suspension`, { suspended }));
    await setSuspended(true);
    return { friend, setSuspended };
  }

  test.each(['ward', 'national'])('leaves the %s board', async (scope) => {
    const { friend } = await givenSuspendedLeader();

    expect((await boardFor(friend, scope)).items).toMatchObject([{ rank: 1, name: 'Amina B.' }]);
  });

  test('is not put back by points that come meanwhile', async () => {
    const { friend } = await givenSuspendedLeader();

    await earnPoints(friend, 10);

    expect((await boardFor(friend)).items.map((row) => row.name)).not.toContain('Sani D.');
  });

  test('who was still on the boards is taken off by the upgrade', async () => {
    const [suspended, other] = await givenVolunteers(2);
    const { db } = world().services;
    await db.run('update users set suspended_at = now() where id = $1', [suspended.id]);
    const migration = new URL('../../../migrations/017_suspended_off_boards.sql', import.meta.url);

    await db.run(await readFile(migration, 'utf8'));

    expect((await boardFor(other)).items).toHaveLength(1);
  });

  test('returns to their place when restored', async () => {
    const { friend, setSuspended } = await givenSuspendedLeader();

    await setSuspended(false);

    expect((await boardFor(friend)).items[0].name).toBe('Sani D.');
  });
});
