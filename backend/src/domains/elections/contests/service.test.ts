import { aResult, givenContest, givenResult, sendResult } from '@townbell/tests/reports';
import { givenAdmin, givenVolunteer, HOME, LGA, WARD } from '@townbell/tests/users';
import { countRows, ok, readAllPages, world } from '@townbell/tests/world';
import { expect, test } from 'vitest';
import { timingOf } from '../../../core/queued.ts';
import { insertResult } from '../results/queries.ts';
import { changeUnit } from '../service.ts';
import { mustBelongToContest } from './ballot.ts';

async function givenClosedContest() {
  const { id } = await givenContest();
  return ok((await givenAdmin()).put(`/contests/${id}/status`, { status: 'closed' }));
}

test('a closed contest leaves the open list', async () => {
  await givenClosedContest();

  expect((await ok((await givenVolunteer()).get('/contests?status=open'))).items).toEqual([]);
});

test('a closed contest still takes queued results', async () => {
  expect((await sendResult(await givenVolunteer(), await givenClosedContest())).status).toBe(200);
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

test('an edit waits for a result that is on its way in, and then cannot remove its party', async () => {
  const [contest, admin] = [await givenContest(), await givenAdmin()];
  const unit = { contestId: contest.id, puId: (await admin.unit(HOME)).id };
  let edit;

  await world().services.db.transaction(async (tx) => {
    await mustBelongToContest(tx, { ...unit, votes: { OAK: 141 } }, 'puId');
    edit = admin.put(`/contests/${contest.id}`, { ...contest, parties: ['ELM'] });
    await expect
      .poll(
        () =>
          countRows(
            `pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
          ),
        { timeout: 20_000 },
      )
      .toBe(1);
    const timing = timingOf({ headers: {} }, world().now());
    await changeUnit(tx, unit, () => insertResult(tx, admin.id, aResult(unit), timing));
  });

  expect((await edit).body.error.code).toBe('hasResults');
});

test('an edit that does not mention the office keeps it', async () => {
  const contest = await givenContest({ office: 'Governor' });

  const reply = await (
    await givenAdmin()
  ).put(`/contests/${contest.id}`, { ...contest, office: undefined });

  expect(reply.body.office).toBe('Governor');
});

async function givenGeneralElection() {
  await givenContest({ name: 'President', pollDate: '2027-01-16', areas: [''] });
  await givenContest({
    name: 'Senate: Kano North',
    office: 'Senate',
    pollDate: '2027-01-16',
    areas: ['19'],
  });
  await givenContest({ name: 'Assembly: Bell Square', pollDate: '2027-02-06', areas: [WARD] });
  return givenAdmin();
}

const namesIn = async (caller, query) =>
  (await readAllPages(caller, `/contests?${query}`)).map(({ name }) => name);

test("a place's contests are those of the areas above it and inside it", async () => {
  const admin = await givenGeneralElection();

  expect(await namesIn(admin, `unitId=${(await admin.unit(LGA)).id}`)).toEqual([
    'Assembly: Bell Square',
    'President',
  ]);
});

test.each([
  ['search=north%20KANO', ['Senate: Kano North']],
  ['search=%25', []],
  ['office=senate', ['Senate: Kano North']],
  ['unitCode=24/12', ['President']],
  ['pollDate=2027-02-06', ['Assembly: Bell Square']],
  ['limit=1', ['Assembly: Bell Square', 'President', 'Senate: Kano North']],
])('the pages of /contests?%s hold %j', async (query, names) => {
  expect(await namesIn(await givenGeneralElection(), query)).toEqual(names);
});

test('closing a polling day closes its contests and no others', async () => {
  const admin = await givenGeneralElection();

  await admin.put('/polling-days/2027-01-16/status', { status: 'closed' });

  expect(await namesIn(admin, 'status=open')).toEqual(['Assembly: Bell Square']);
});

test.each([
  ['2040-02-05T22:59:00Z', 200],
  ['2040-02-05T23:00:00Z', 409],
])('at %s, deleting a contest of 6 February answers %i', async (time, status) => {
  world().setTime(time);
  const { id } = await givenContest({ pollDate: '2040-02-06' });

  expect((await (await givenAdmin()).delete(`/contests/${id}`)).status).toBe(status);
});

test('a contest with a result cannot be deleted', async () => {
  const contest = await givenContest({ pollDate: '2040-02-06' });
  await givenResult(contest);

  const reply = await (await givenAdmin()).delete(`/contests/${contest.id}`);

  expect(reply.body.error.code).toBe('hasResults');
});
