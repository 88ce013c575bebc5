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
} from '@townbell/tests/members';
import { importPlaces, REGISTER_HEADER } from '@townbell/tests/places';
import { givenContest, givenResult, givenVerifiedResult, tallyOf } from '@townbell/tests/reports';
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

  await importPlaces(
    `${REGISTER_HEADER},previous_code\n24/12/01/002,LAGOS,LAGOON,CREEK END,TOWN HALL I,${HOME}`,
  );

  const votes = await Promise.all(
    [STATE, LGA, WARD, '24/12', '24/12/01'].map(
      async (code) => (await tallyOf(officer, contest, code)).votes.OAK,
    ),
  );
  expect(votes).toEqual([141, 0, 0, 141, 141]);
});

test('after any mix of verdicts and replacements at once, the tally equals a plain recount', async () => {
  const [contest, by, officer] = [
    await givenContest(),
    await givenVolunteer(),
    await givenOfficer(),
  ];
  const step = fc.record({
    at: fc.constantFrom(HOME, NEXT_DOOR, IN_OTHER_WARD, IN_OTHER_LGA),
    OAK: fc.nat(300),
    status: fc.constantFrom('verified', 'rejected', 'rejected', undefined),
  });

  await Promise.all(
    fc.sample(step, { seed: 7, numRuns: 30 }).map(async ({ at, OAK, status }) => {
      const { id } = await givenResult(contest, { by, at, votes: { OAK } });
      if (status) await ok(officer.post(`/results/${id}/review`, { status, reason: 'Checked.' }));
    }),
  );

  const recount = await world().parts.db.one(
    `select count(*)::int as verified, sum((votes ->> 'OAK')::int)::int as votes from results where status = 'verified'`,
  );
  expect(await tallyOf(officer, contest)).toMatchObject({
    votes: { OAK: recount.votes },
    units: { verified: recount.verified },
  });
});
