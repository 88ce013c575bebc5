import {
  aResult,
  correct,
  givenContest,
  givenResult,
  givenVerifiedResult,
  reject,
  replace,
  resultAs,
  sendResult,
  tallyOf,
  verify,
} from '@townbell/tests/reports';
import { givenOfficer, givenVolunteer, givenVolunteers, PASSWORD } from '@townbell/tests/users';
import { ok, times, world } from '@townbell/tests/world';
import { expect, test } from 'vitest';

const OTHER_VOTES = { votes: { OAK: 141, ELM: 18, FIG: 47 } };

test('a result cannot be verified before its sheet has arrived', async () => {
  const result = await ok(sendResult(await givenVolunteer(), await givenContest()));

  expect((await verify(await givenOfficer(), result)).body.error.code).toBe('noSheet');
});

test('an officer cannot verify their own result', async () => {
  const officer = await givenOfficer();

  expect(
    (await verify(officer, await givenResult(await givenContest(), { by: officer }))).status,
  ).toBe(403);
});

test.each([undefined, 'The sheet is clearer.'])(
  'twenty officers verifying rival results at once leave one verified (reason: %s)',
  async (reason) => {
    const contest = await givenContest();
    const rivals = await times(20, async (i) => [
      await givenOfficer(),
      await givenResult(contest, { votes: { OAK: i + 1 } }),
    ]);

    await Promise.all(rivals.map(([officer, result]) => verify(officer, result, reason)));

    const verified = await world().services.db.rows(
      `select votes from results where status = 'verified'`,
    );
    expect(verified).toHaveLength(1);
    expect(await tallyOf(rivals[0][0], contest)).toMatchObject({
      votes: verified[0].votes,
      units: { verified: 1, pending: 0 },
    });
  },
);

test('replacing a verified result needs a reason', async () => {
  const contest = await givenContest();
  await givenVerifiedResult(contest);

  const reply = await verify(await givenOfficer(), await givenResult(contest, OTHER_VOTES));

  expect(reply.body.error.code).toBe('alreadyVerified');
});

test('a replaced result keeps its figures, and who decided what and why', async () => {
  const [contest, officer] = [await givenContest(), await givenOfficer({ fullName: 'Efe Oni' })];
  const first = await givenVerifiedResult(contest);

  await replace(officer, first, await givenResult(contest, OTHER_VOTES));

  expect((await officer.get(`/results/${first.id}`)).body).toMatchObject({
    votes: first.votes,
    decisions: [
      { status: 'verified', reviewerName: 'Ngozi Umeh' },
      {
        status: 'rejected',
        reviewerName: 'Efe Oni',
        reason: 'Replaced by another submission: Misread digit.',
      },
    ],
  });
});

test('a late copy of a decision does not undo the replacement that followed it', async () => {
  const [contest, officer] = [await givenContest(), await givenOfficer()];
  const first = await givenResult(contest);
  await verify(officer, first, 'Clear sheet.');
  await replace(await givenOfficer(), first, await givenResult(contest, OTHER_VOTES));

  await verify(officer, first, 'Clear sheet.');

  expect((await tallyOf(officer, contest)).votes).toEqual(OTHER_VOTES.votes);
});

test('a result that was verified in error can be overruled, and leaves the tally', async () => {
  const [contest, officer] = [await givenContest(), await givenOfficer()];
  const { id } = await givenVerifiedResult(contest);

  await officer.post(`/results/${id}/review`, {
    status: 'rejected',
    from: 'verified',
    reason: 'Forged.',
  });

  expect(await tallyOf(officer, contest)).toMatchObject({
    votes: { OAK: 0 },
    units: { verified: 0 },
  });
});

test('an officer cannot replace a verified result that they have not seen', async () => {
  const [contest, officer] = [await givenContest(), await givenOfficer()];
  const [seen, newer, mine] = [
    await givenVerifiedResult(contest),
    await givenResult(contest),
    await givenResult(contest),
  ];
  await replace(await givenOfficer(), seen, newer);

  const reply = await officer.post(`/results/${mine.id}/review`, {
    status: 'verified',
    reason: 'Clearer.',
    replacesId: seen.id,
  });

  expect(reply.body.error.code).toBe('alreadyVerified');
});

test('a queued overrule is refused once a colleague has verified another sheet', async () => {
  const [contest, officer] = [await givenContest(), await givenOfficer()];
  const rejected = await ok(reject(officer, await givenResult(contest)));
  await givenVerifiedResult(contest, OTHER_VOTES);

  const reply = await officer.post(`/results/${rejected.id}/review`, {
    status: 'verified',
    from: 'rejected',
    reason: 'It was real.',
  });

  expect(reply.body.error.code).toBe('alreadyVerified');
});

test('verifying one sheet rejects the differing ones that the officer names', async () => {
  const [contest, officer] = [await givenContest(), await givenOfficer()];
  const [right, wrong] = [await givenResult(contest), await givenResult(contest, OTHER_VOTES)];

  await officer.post(`/results/${right.id}/review`, { status: 'verified', rejectIds: [wrong.id] });

  expect((await resultAs(officer, wrong)).status).toBe('rejected');
});

test("an officer's correction leaves the original's figures as they were", async () => {
  const [officer, original] = [await givenOfficer(), await givenResult(await givenContest())];

  await ok(verify(await givenOfficer(), await correct(officer, original, OTHER_VOTES)));

  expect(await resultAs(officer, original)).toMatchObject({
    votes: original.votes,
    status: 'rejected',
    corrected: true,
  });
});

test('an officer cannot verify their own correction', async () => {
  const officer = await givenOfficer();
  const correction = await correct(officer, await givenResult(await givenContest()), OTHER_VOTES);

  expect((await verify(officer, correction)).status).toBe(403);
});

test('a correction enters the tally once a second officer verifies it', async () => {
  const [contest, second] = [await givenContest(), await givenOfficer()];
  const correction = await correct(await givenOfficer(), await givenResult(contest), OTHER_VOTES);

  await verify(second, correction);

  expect((await tallyOf(second, contest)).votes).toEqual(OTHER_VOTES.votes);
});

test('a correction that changes nothing is refused', async () => {
  const { id } = await givenResult(await givenContest());

  const reply = await (await givenOfficer()).post(`/results/${id}/correction`, aResult());

  expect(reply.body.error.message).toBe('These are the figures that it already has.');
});

test('two observers who agree still count as two once their accounts are deleted', async () => {
  const [contest, observers] = [await givenContest(), await givenVolunteers(2)];
  const [result] = await Promise.all(observers.map((by) => givenResult(contest, { by })));

  for (const observer of observers) await ok(observer.delete('/me', { password: PASSWORD }));

  expect((await resultAs(await givenOfficer(), result)).submissions[0].observers).toBe(2);
});
