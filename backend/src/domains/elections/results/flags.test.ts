import { suspend } from '@townbell/tests/people';
import { changeParties, givenContest, givenResult, resultAs } from '@townbell/tests/reports';
import { givenAdmin, givenOfficer, givenVolunteer, IN_OTHER_LGA } from '@townbell/tests/users';
import { expect, test } from 'vitest';

async function flagsOn(result) {
  const { submissions } = await resultAs(await givenOfficer(), result);
  return submissions.find(({ id }) => id === result.id).flags.map(({ label }) => label);
}

test.each([
  [{ registered: 1000, accredited: 900 }, []],
  [{ registered: 1000, accredited: 950 }, ['Turnout 95%']],
  [{ registered: 2000, accredited: 1000 }, []],
  [{ registered: 2000, accredited: 1001 }, ['Over 1,000 accredited']],
  [{ votes: { OAK: 306, ELM: 0, FIG: 0 } }, []],
])('a result with %j has the flags %j', async (figures, flags) => {
  expect(await flagsOn(await givenResult(await givenContest(), figures))).toEqual(flags);
});

test("registered voters that differ between a unit's contests are flagged", async () => {
  await givenResult(await givenContest({ name: 'Assembly' }), { registered: 570 });

  expect(await flagsOn(await givenResult(await givenContest()))).toEqual([
    '570 registered in another contest',
  ]);
});

test('registered voters on another polling day are not compared', async () => {
  await givenResult(await givenContest({ pollDate: '2023-02-25' }), { registered: 570 });

  expect(await flagsOn(await givenResult(await givenContest()))).toEqual([]);
});

test('one user reporting from several LGAs is flagged', async () => {
  const [contest, by] = [await givenContest(), await givenVolunteer()];
  await givenResult(contest, { by, at: IN_OTHER_LGA });

  expect(await flagsOn(await givenResult(contest, { by }))).toEqual([
    'Observer reported from 2 LGAs',
  ]);
});

test('a result that was typed for an earlier ballot is flagged with the difference', async () => {
  const contest = await givenContest();
  await changeParties(contest, ['OAK', 'ELM', 'ASH']);

  expect(await flagsOn(await givenResult(contest))).toEqual([
    'Not typed: ASH',
    'Not on the ballot: FIG',
  ]);
});

test('suspending a user marks none of their results, which would show whose they are', async () => {
  const by = await givenVolunteer();
  const result = await givenResult(await givenContest(), { by });

  await suspend(await givenAdmin(), by);

  expect(await flagsOn(result)).toEqual([]);
});
