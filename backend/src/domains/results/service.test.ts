import { givenOfficer, givenVolunteer, IN_OTHER_STATE, WARD } from '@townbell/tests/members';
import {
  givenContest,
  givenResult,
  givenVerifiedResult,
  sendResult,
  tallyOf,
  verify,
} from '@townbell/tests/reports';
import { ok, times, world } from '@townbell/tests/world';
import { expect, test } from 'vitest';

const OTHER_VOTES = { votes: { OAK: 141, ELM: 18, FIG: 47 } };

test.each([
  ['accredited', { accredited: 751 }],
  ['votes', { rejected: 7 }],
  ['votes.OAK', { votes: { OAK: -1 } }],
  ['votes.OAK', { votes: { OAK: 1.5 } }],
  ['votes', { votes: { ASH: 1 } }],
  ['puId', { at: WARD }],
  ['puId', { at: IN_OTHER_STATE }],
])('the fault is on %s in a result with %j', async (field, details) => {
  const reply = await sendResult(await givenVolunteer(), await givenContest(), details);

  expect(Object.keys(reply.body.error.fields)).toEqual([field]);
});

test('a repeat with other figures leaves the first copy unchanged', async () => {
  const [reporter, contest] = [await givenVolunteer(), await givenContest()];
  const first = await sendResult(reporter, contest, { clientId: 'same' });

  const repeat = await sendResult(reporter, contest, { clientId: 'same', ...OTHER_VOTES });

  expect(repeat.body).toEqual(first.body);
});

test('later submissions for a unit are flagged as agreeing or differing', async () => {
  const contest = await givenContest();

  const sent = [
    await givenResult(contest),
    await givenResult(contest),
    await givenResult(contest, OTHER_VOTES),
  ];

  expect(sent.map((result) => result.duplicate)).toEqual([null, 'agrees', 'differs']);
});

test('a duplicate is compared with the verified result, not the earliest', async () => {
  const contest = await givenContest();
  await givenResult(contest);
  await givenVerifiedResult(contest, OTHER_VOTES);

  expect((await givenResult(contest, OTHER_VOTES)).duplicate).toBe('agrees');
});

test('the same unit in another contest is no duplicate', async () => {
  await givenResult(await givenContest());

  expect((await givenResult(await givenContest())).duplicate).toBeNull();
});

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
    const [contest, by] = [await givenContest(), await givenVolunteer()];
    const rivals = await times(20, async (i) => [
      await givenOfficer(),
      await givenResult(contest, { by, votes: { OAK: i + 1 } }),
    ]);

    await Promise.all(rivals.map(([officer, result]) => verify(officer, result, reason)));

    const verified = await world().parts.db.rows(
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

  await verify(officer, await givenResult(contest, OTHER_VOTES), 'Misread digit.');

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
  await verify(await givenOfficer(), await givenResult(contest, OTHER_VOTES), 'Misread digit.');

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
  await verify(await givenOfficer(), newer, 'Clearer.');

  const reply = await officer.post(`/results/${mine.id}/review`, {
    status: 'verified',
    reason: 'Clearer.',
    replacesId: seen.id,
  });

  expect(reply.body.error.code).toBe('alreadyVerified');
});
