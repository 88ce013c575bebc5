import { MINUTE } from '@townbell/contract/time';
import { givenOfficer, givenVolunteer, IN_OTHER_STATE } from '@townbell/tests/members';
import { givenContest, givenResult, sendResult } from '@townbell/tests/reports';
import { ok, passTime, times } from '@townbell/tests/world';
import { expect, test } from 'vitest';

const nextFor = async (officer, request = {}) =>
  (await ok(officer.post('/results/next', request))).result?.id;

test('officers who ask at once are each handed a different result', async () => {
  const contest = await givenContest();
  const results = await times(6, () => givenResult(contest));
  const officers = await times(6, () => givenOfficer());

  const handed = await Promise.all(officers.map((officer) => nextFor(officer)));

  expect(handed.sort()).toEqual(results.map(({ id }) => id).sort());
});

test.each([
  [4, false],
  [5, true],
])(
  "after %i minutes in one officer's hands, a result is offered to another: %s",
  async (minutes, isOffered) => {
    const result = await givenResult(await givenContest());
    await nextFor(await givenOfficer());

    passTime(minutes * MINUTE);

    expect((await nextFor(await givenOfficer())) === result.id).toBe(isOffered);
  },
);

test('the line can be kept to one state', async () => {
  const [contest, officer] = [await givenContest({ areas: [''] }), await givenOfficer()];
  await givenResult(contest);
  const inKano = await givenResult(contest, { at: IN_OTHER_STATE });

  expect(await nextFor(officer, { unitId: (await officer.unit('19')).id })).toBe(inKano.id);
});

test('a result with no sheet yet is not handed out', async () => {
  await sendResult(await givenVolunteer(), await givenContest());

  expect(await nextFor(await givenOfficer())).toBeUndefined();
});

test('an officer is not handed their own result', async () => {
  const officer = await givenOfficer();
  await givenResult(await givenContest(), { by: officer });

  expect(await nextFor(officer)).toBeUndefined();
});

test('a skipped result goes at once to the next officer who asks', async () => {
  const [{ id }, officer] = [await givenResult(await givenContest()), await givenOfficer()];
  await nextFor(officer);

  await nextFor(officer, { skipIds: [id] });

  expect(await nextFor(await givenOfficer())).toBe(id);
});
