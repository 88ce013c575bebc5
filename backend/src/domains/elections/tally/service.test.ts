import {
  aResult,
  changeParties,
  givenContest,
  givenIrregularSheet,
  givenResult,
  givenVerifiedResult,
  resultAs,
  sendIncident,
  tallyOf,
} from '@townbell/tests/reports';
import { importUnits, REGISTER_HEADER } from '@townbell/tests/units';
import {
  givenOfficer,
  givenVolunteer,
  HOME,
  IN_OTHER_LGA,
  IN_OTHER_STATE,
  IN_OTHER_WARD,
  LGA,
  NEXT_DOOR,
  STATE,
  WARD,
} from '@townbell/tests/users';
import { ok, world } from '@townbell/tests/world';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test('a tally counts verified votes, and units as verified, waiting or silent', async () => {
  const contest = await givenContest();
  await givenVerifiedResult(contest, { at: HOME });
  await givenVerifiedResult(contest, { at: IN_OTHER_LGA, votes: { OAK: 9 } });
  await givenResult(contest, { at: NEXT_DOOR });
  await givenResult(contest, { at: NEXT_DOOR });

  expect(await tallyOf(await givenOfficer(), contest, STATE)).toMatchObject({
    votes: { OAK: 150, ELM: 118, FIG: 47 },
    registered: 1500,
    accredited: 624,
    units: { total: 5, verified: 2, pending: 1 },
    children: [{ units: { total: 4, verified: 1, pending: 1 } }, { votes: { OAK: 9, ELM: 0 } }],
  });
});

test("only the contest's own units are counted as silent", async () => {
  const contest = await givenContest({ areas: [WARD, '24/12'] });

  const tally = await tallyOf(await givenOfficer(), contest);

  expect(tally).toMatchObject({ units: { total: 4 }, children: [{ unit: { code: STATE } }] });
});

test("a polling unit's tally leads to its submissions, the verified one first", async () => {
  const contest = await givenContest();
  const [waiting, verified] = [await givenResult(contest), await givenVerifiedResult(contest)];

  const tally = await tallyOf(await givenOfficer(), contest, HOME);

  expect(tally.submissions.map(({ id }) => id)).toEqual([verified.id, waiting.id]);
});

test('a nationwide tally counts the states where each party has a quarter of the votes', async () => {
  const contest = await givenContest({ areas: [''] });
  await givenVerifiedResult(contest, { at: HOME, votes: { OAK: 51, ELM: 25, FIG: 24 } });
  await givenVerifiedResult(contest, { at: IN_OTHER_STATE, votes: { OAK: 80, ELM: 20 } });

  expect((await tallyOf(await givenOfficer(), contest)).quarterStates).toEqual({
    OAK: 2,
    ELM: 1,
    FIG: 0,
  });
});

test("a unit's votes follow it to another ward and LGA in a new register", async () => {
  const [contest, officer] = [await givenContest(), await givenOfficer()];
  await givenVerifiedResult(contest, { at: HOME });

  await importUnits(
    `${REGISTER_HEADER},previous_code\n24/12/01/002,LAGOS,LAGOON,CREEK END,TOWN HALL I,${HOME}`,
  );

  const votes = await Promise.all(
    [STATE, LGA, WARD, '24/12', '24/12/01'].map(
      async (code) => (await tallyOf(officer, contest, code)).votes.OAK,
    ),
  );
  expect(votes).toEqual([141, 0, 0, 141, 141]);
});

test('after any mix of reviews and replacements at once, the tally equals a plain recount', async () => {
  const [contest, officer] = [await givenContest(), await givenOfficer()];
  const step = fc.record({
    at: fc.constantFrom(HOME, NEXT_DOOR, IN_OTHER_WARD, IN_OTHER_LGA),
    OAK: fc.nat(300),
    status: fc.constantFrom('verified', 'rejected', 'rejected', undefined),
  });

  await Promise.all(
    fc.sample(step, { seed: 7, numRuns: 30 }).map(async ({ at, OAK, status }) => {
      const { id } = await givenResult(contest, { at, votes: { OAK } });
      const { rival } = await resultAs(officer, { id });
      if (status)
        await officer.post(`/results/${id}/review`, {
          status,
          reason: 'Checked.',
          replacesId: rival?.id,
        });
    }),
  );

  const recount = await world().services.db.one(
    `select count(*)::int as verified, sum((votes ->> 'OAK')::int)::int as votes from results where status = 'verified'`,
  );
  expect(await tallyOf(officer, contest)).toMatchObject({
    votes: { OAK: recount.votes },
    units: { verified: recount.verified },
  });
});

test('verified votes for a party that has left the ballot stay in view', async () => {
  const contest = await givenContest();
  await changeParties(contest, ['ELM', 'FIG']);

  await givenVerifiedResult(contest);

  expect((await tallyOf(await givenOfficer(), contest)).votes.OAK).toBe(141);
});

test('an irregular sheet counts its unit as irregular, and adds no votes', async () => {
  const contest = await givenContest();

  await givenIrregularSheet(contest);

  expect(await tallyOf(await givenOfficer(), contest)).toMatchObject({
    units: { irregular: 1 },
    votes: { OAK: 0 },
  });
});

test('a unit whose irregular sheet is rejected is silent again', async () => {
  const [contest, officer] = [await givenContest(), await givenOfficer()];
  const { id } = await givenIrregularSheet(contest);

  await officer.post(`/incidents/${id}/review`, { status: 'rejected', reason: 'Mistyped.' });

  expect((await tallyOf(officer, contest)).units.irregular).toBe(0);
});

test('a unit with a waiting result and an irregular sheet counts as waiting', async () => {
  const contest = await givenContest();
  await givenIrregularSheet(contest);

  await givenResult(contest);

  expect((await tallyOf(await givenOfficer(), contest)).units).toMatchObject({
    pending: 1,
    irregular: 0,
  });
});

test('a sheet that adds up cannot be sent as irregular', async () => {
  const { id } = await givenContest();

  const reply = await sendIncident(await givenVolunteer(), { contestId: id, figures: aResult() });

  expect(reply.body.error.fields).toHaveProperty('figures');
});

async function givenUnitsOfEachStatus() {
  const contest = await givenContest();
  await givenVerifiedResult(contest, { at: HOME });
  await givenResult(contest, { at: NEXT_DOOR });
  await givenIrregularSheet(contest, { at: IN_OTHER_WARD });
  return contest;
}

test.each([
  ['silent', ['24/11/01/003', IN_OTHER_LGA]],
  ['pending', [NEXT_DOOR]],
  ['irregular', [IN_OTHER_WARD]],
])('the %s units of a contest are %j', async (status, codes) => {
  const { id } = await givenUnitsOfEachStatus();

  const { items } = await ok((await givenOfficer()).get(`/contests/${id}/units?status=${status}`));

  expect(items.map(({ unit }) => unit.code)).toEqual(codes);
});

test('the CSV of units that are not tallied gives each with its status', async () => {
  const { id } = await givenUnitsOfEachStatus();

  const csv = await ok((await givenOfficer()).get(`/contests/${id}/units.csv`));

  expect(String(csv).match(/[\d/]{12}","\w+/g)).toEqual([
    `${NEXT_DOOR}","waiting`,
    '24/11/01/003","silent',
    `${IN_OTHER_WARD}","irregular`,
    `${IN_OTHER_LGA}","silent`,
  ]);
});
