import { MINUTE } from '@townbell/contract/time';
import { suspend } from '@townbell/tests/people';
import {
  correct,
  givenContest,
  givenResult,
  givenVerifiedResult,
  reject,
  sendResult,
} from '@townbell/tests/reports';
import {
  givenAdmin,
  givenOfficer,
  givenVolunteer,
  HOME,
  IN_OTHER_LGA,
  IN_OTHER_STATE,
  IN_OTHER_WARD,
  NEXT_DOOR,
} from '@townbell/tests/users';
import { ok, passTime, times, world } from '@townbell/tests/world';
import { expect, test } from 'vitest';
import { holdNextUnit } from './review-line-queries.ts';

const nextFor = async (officer, request = {}) =>
  (await ok(officer.post('/results/next', request))).result?.id;

test('officers who ask at once are each handed a different unit', async () => {
  const contest = await givenContest();
  const units = [HOME, NEXT_DOOR, IN_OTHER_WARD, IN_OTHER_LGA];
  const results = await Promise.all(units.map((at) => givenResult(contest, { at })));
  const officers = await times(4, () => givenOfficer());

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

test('a released unit goes at once to the next officer who asks', async () => {
  const [{ id }, officer] = [await givenResult(await givenContest()), await givenOfficer()];
  await nextFor(officer);

  await nextFor(officer, { releaseIds: [id] });

  expect(await nextFor(await givenOfficer())).toBe(id);
});

test('asking for the next unit does not free the last, whose decision may be on its way', async () => {
  const [{ id }, officer] = [await givenResult(await givenContest()), await givenOfficer()];
  await nextFor(officer);

  await nextFor(officer, { skipIds: [id] });

  expect(await nextFor(await givenOfficer())).toBeUndefined();
});

test('a hold lasts for as long as its officer keeps working', async () => {
  const [{ id }, officer] = [await givenResult(await givenContest()), await givenOfficer()];
  await nextFor(officer);
  passTime(4 * MINUTE);
  await nextFor(officer, { skipIds: [id] });

  passTime(4 * MINUTE);

  expect(await nextFor(await givenOfficer())).toBeUndefined();
});

test('an officer whose reply was lost is handed the same unit again', async () => {
  const [contest, officer] = [await givenContest(), await givenOfficer()];
  const { id } = await givenResult(contest);
  await givenResult(contest, { at: NEXT_DOOR });

  await nextFor(officer);

  expect(await nextFor(officer)).toBe(id);
});

test("a unit's results are handed over together", async () => {
  const contest = await givenContest();
  const sent = [await givenResult(contest), await givenResult(contest, { votes: { OAK: 1 } })];

  const { result } = await ok((await givenOfficer()).post('/results/next', {}));

  expect(result.submissions.map(({ id }) => id)).toEqual(sent.map(({ id }) => id));
});

test("a unit's second result is not handed to a second officer", async () => {
  const contest = await givenContest();
  await givenResult(contest);
  await nextFor(await givenOfficer());

  await givenResult(contest, { votes: { OAK: 1 } });

  expect(await nextFor(await givenOfficer())).toBeUndefined();
});

test('a result that corroborates the verified one is not in the line', async () => {
  const contest = await givenContest();
  await givenVerifiedResult(contest);

  await givenResult(contest);

  expect(await nextFor(await givenOfficer())).toBeUndefined();
});

test('a corroborating result rejoins the line when the verified one is overruled', async () => {
  const [contest, officer] = [await givenContest(), await givenOfficer()];
  const verified = await givenVerifiedResult(contest);
  const corroborating = await givenResult(contest);

  await ok(reject(officer, verified));

  expect(await nextFor(officer)).toBe(corroborating.id);
});

test('the line can be kept to one office', async () => {
  await givenResult(await givenContest({ office: 'Governor' }));
  const { id } = await givenResult(await givenContest({ office: 'Senate' }));

  expect(await nextFor(await givenOfficer(), { office: 'Senate' })).toBe(id);
});

test("a suspended user's result comes last", async () => {
  const [contest, by, officer] = [
    await givenContest(),
    await givenVolunteer(),
    await givenOfficer(),
  ];
  const [older, newer] = [
    await givenResult(contest, { by }),
    await givenResult(contest, { at: NEXT_DOOR }),
  ];
  await suspend(await givenAdmin(), by);

  const first = await nextFor(officer);
  const second = await nextFor(officer, { skipIds: [first] });

  expect({ first, second }).toEqual({ first: newer.id, second: older.id });
});

test('a unit that an officer has corrected goes at once to a second officer', async () => {
  const [original, officer] = [await givenResult(await givenContest()), await givenOfficer()];
  await nextFor(officer);
  await correct(officer, original, { rejected: 5 });
  await nextFor(officer);

  expect(await nextFor(await givenOfficer())).toBe(original.id);
});

test('a line that has filled since it was last analysed is not read whole for each sheet', async () => {
  const [{ id }, officer] = [await givenResult(await givenContest()), await givenOfficer()];
  const { db, now } = world().services;
  await db.run(
    `with c as (
       insert into contests (name, poll_date, unit_ids, unit_codes, parties)
       select n, poll_date, unit_ids, unit_codes, parties from contests, generate_series(1, 2000) n returning id
     )
     insert into contest_units (contest_id, pu_id, unit_code) select c.id, pu_id, unit_code from c, results`,
  );
  const line = { unitCode: '', officerId: officer.id, skipIds: [] };

  const lookUps = await db.transaction(async (tx) => {
    const countLookUps = () =>
      tx.one(
        `select (seq_scan + idx_scan)::int as count from pg_stat_xact_user_tables where relname = 'results'`,
      );
    await tx.run('analyze contest_units');
    await tx.run('update contest_units set review_ids = $1', [[id]]);
    const before = await countLookUps();
    await holdNextUnit(tx, line, { now: now(), until: now(), evenSuspended: false });
    return (await countLookUps()).count - before.count;
  });

  expect(lookUps).toBe(1);
});
