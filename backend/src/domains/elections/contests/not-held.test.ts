import {
  givenObserver,
  givenPollingDay,
  NOT_HELD,
  POLL_DATE,
  reviewNotHeld,
} from '@townbell/tests/postings';
import { tallyOf } from '@townbell/tests/reports';
import { givenAdmin, givenOfficer } from '@townbell/tests/users';
import { ok, world } from '@townbell/tests/world';
import { beforeEach, expect, test } from 'vitest';
import { importContests } from './import.ts';

const LATER_DAY = { pollDate: '2090-02-06' };

let contest, admin, officer;
beforeEach(async () => {
  [contest, admin, officer] = [await givenPollingDay(), await givenAdmin(), await givenOfficer()];
  await givenObserver({ answers: NOT_HELD });
  await ok(reviewNotHeld(officer));
});

const edit = (saved, change) => ok(admin.put(`/contests/${saved.id}`, { ...saved, ...change }));
const notHeldIn = async (saved) => (await tallyOf(officer, saved)).units.notHeld;

test.each([
  ['the same day', 1, {}],
  ['another day', 0, LATER_DAY],
  ['another state', 0, { areas: ['19'] }],
])('a contest added later for %s has %i not held', async (_, count, details) => {
  expect(await notHeldIn(await givenPollingDay({ name: 'Senate', ...details }))).toBe(count);
});

test('a contest imported later has the unit as not held', async () => {
  const file = `name,office,poll_date,areas,parties\nSenate,Senate,${POLL_DATE},24,OAK ELM`;

  await importContests(world().services, Buffer.from(file));

  const [senate] = (await ok(admin.get('/contests?office=Senate'))).items;
  expect(await notHeldIn(senate)).toBe(1);
});

test('a contest that is widened to take the unit in has it as not held', async () => {
  const senate = await givenPollingDay({ name: 'Senate', areas: ['19'] });

  await edit(senate, { unitIds: contest.unitIds });

  expect(await notHeldIn(senate)).toBe(1);
});

test('a contest that is postponed no longer has the unit as not held', async () => {
  await edit(contest, LATER_DAY);

  expect(await notHeldIn(contest)).toBe(0);
});

test('a unit that was not held is no result, so a party can still be removed', async () => {
  expect((await edit(contest, { parties: ['OAK'] })).parties).toEqual(['OAK']);
});

test('a postponed contest can be deleted, though a unit was once not held in it', async () => {
  await edit(contest, LATER_DAY);

  expect((await admin.delete(`/contests/${contest.id}`)).status).toBe(200);
});
