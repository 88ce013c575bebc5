import { givenAdmin, LGA, WARD } from '@townbell/tests/members';
import { givenContest, givenResult, sendResult } from '@townbell/tests/reports';
import { expect, test } from 'vitest';

test('a closed contest leaves the open list but still takes queued results', async () => {
  const [contest, admin] = [await givenContest(), await givenAdmin()];

  await admin.put(`/contests/${contest.id}/status`, { status: 'closed' });

  expect((await admin.get('/contests?status=open')).body.items).toEqual([]);
  expect((await sendResult(admin, contest)).status).toBe(200);
});

test('an area inside another is dropped', async () => {
  const contest = await givenContest({ areas: [WARD, LGA, '19'] });

  expect(contest.units.map((unit) => unit.code)).toEqual(['19', LGA]);
});

test('a party can be added once results are in', async () => {
  const [contest, admin] = [await givenContest(), await givenAdmin()];
  await givenResult(contest);

  const reply = await admin.put(`/contests/${contest.id}`, {
    ...contest,
    parties: [...contest.parties, 'ash'],
  });

  expect(reply.body.parties).toEqual(['OAK', 'ELM', 'FIG', 'ASH']);
});

test('a party cannot be removed once results are in', async () => {
  const [contest, admin] = [await givenContest(), await givenAdmin()];
  await givenResult(contest);

  const reply = await admin.put(`/contests/${contest.id}`, { ...contest, parties: ['OAK', 'ELM'] });

  expect(reply.body.error.fields).toEqual({
    parties: 'Results are already in, so FIG cannot be removed.',
  });
});
