import { DAY } from '@townbell/contract/time';
import {
  aResult,
  changeParties,
  givenContest,
  givenResult,
  givenVerifiedResult,
  resultAs,
  sendResult,
} from '@townbell/tests/reports';
import { givenOfficer, givenVolunteer, HOME, IN_OTHER_STATE, WARD } from '@townbell/tests/users';
import { ok, queuedFor, statusesOf, times } from '@townbell/tests/world';
import { expect, test } from 'vitest';

const OTHER_VOTES = { votes: { OAK: 141, ELM: 18, FIG: 47 } };

test.each([
  ['accredited', { accredited: 751 }],
  ['votes', { rejected: 7 }],
  ['votes.OAK', { votes: { OAK: -1 } }],
  ['votes.OAK', { votes: { OAK: 1.5 } }],
  ['votes', { votes: { ASH: 1 } }],
  ['votes', { votes: { OAK: 1, '=1+1': 1 } }],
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

test.each([
  ['agrees', {}],
  ['differs', OTHER_VOTES],
])("an officer is told that a unit's second result %s", async (duplicate, figures) => {
  const contest = await givenContest();
  await givenResult(contest);

  const second = await givenResult(contest, figures);

  expect((await resultAs(await givenOfficer(), second)).duplicate).toBe(duplicate);
});

test('a duplicate is compared with the verified result, not the earliest', async () => {
  const contest = await givenContest();
  await givenResult(contest);
  await givenVerifiedResult(contest, OTHER_VOTES);

  const third = await givenResult(contest, OTHER_VOTES);

  expect((await resultAs(await givenOfficer(), third)).duplicate).toBe('agrees');
});

test('the same unit in another contest is no duplicate', async () => {
  await givenResult(await givenContest());

  const other = await givenResult(await givenContest());

  expect((await resultAs(await givenOfficer(), other)).duplicate).toBeNull();
});

test('nothing that an observer can read says that their unit has other results', async () => {
  const [contest, by] = [await givenContest(), await givenVolunteer()];
  await givenVerifiedResult(contest);

  const sent = await givenResult(contest, { by });

  const paths = [`/results/${sent.id}`, '/me/reports', '/me/sheets', '/me/export'];
  const replies = await Promise.all(paths.map((path) => ok(by.get(path))));
  expect(JSON.stringify([sent, replies])).not.toMatch(/duplicate|rival|submissions/);
});

test('a user may send five results for one unit and contest, however quickly', async () => {
  const [contest, observer] = [await givenContest(), await givenVolunteer()];

  const replies = await times(7, () => sendResult(observer, contest));

  expect(statusesOf(replies)).toEqual([200, 200, 200, 200, 200, 409, 409]);
});

test("a correction supersedes the user's earlier result once its sheet is in", async () => {
  const [contest, by] = [await givenContest(), await givenVolunteer()];
  const earlier = await givenResult(contest, { by });

  await givenResult(contest, { by, ...OTHER_VOTES });

  expect(await resultAs(by, earlier)).toMatchObject({ status: 'rejected', corrected: true });
});

test('a correction whose sheet has not arrived supersedes nothing', async () => {
  const [contest, by] = [await givenContest(), await givenVolunteer()];
  const earlier = await givenResult(contest, { by });

  await ok(sendResult(by, contest, OTHER_VOTES));

  expect((await resultAs(by, earlier)).status).toBe('pending');
});

test('a correction does not supersede a verified result', async () => {
  const [contest, by] = [await givenContest(), await givenVolunteer()];
  const earlier = await givenVerifiedResult(contest, { by });

  await givenResult(contest, { by, ...OTHER_VOTES });

  expect((await resultAs(by, earlier)).status).toBe('verified');
});

test('a correction can use the photo that was already sent', async () => {
  const [contest, by] = [await givenContest(), await givenVolunteer()];
  const earlier = await givenResult(contest, { by });

  const correction = await ok(sendResult(by, contest, { sheetFromId: earlier.id, ...OTHER_VOTES }));

  expect(correction.sheetPhotoUrl).toBe(earlier.sheetPhotoUrl);
});

test("a result cannot use another user's photo", async () => {
  const contest = await givenContest();
  const { id } = await givenResult(contest);

  const reply = await sendResult(await givenVolunteer(), contest, { sheetFromId: id });

  expect(reply.body.error.fields).toHaveProperty('sheetFromId');
});

test('a queued result keeps a party that has since left the ballot', async () => {
  const contest = await givenContest();
  await changeParties(contest, ['ELM', 'FIG']);

  expect((await givenResult(contest)).votes).toEqual({ ELM: 118, FIG: 47, OAK: 141 });
});

test('a queued result gets no figure for a party that has since joined the ballot', async () => {
  const contest = await givenContest();
  await changeParties(contest, ['OAK', 'ELM', 'FIG', 'ASH']);

  expect((await givenResult(contest)).votes).not.toHaveProperty('ASH');
});

test('a 0 that was typed is kept', async () => {
  const result = await givenResult(await givenContest(), { votes: { OAK: 9, ELM: 0, FIG: 0 } });

  expect(result.votes).toEqual({ OAK: 9, ELM: 0, FIG: 0 });
});

test("a result made while the phone's clock was wrong is taken, with its time marked as doubtful", async () => {
  const [contest, observer] = [await givenContest(), await givenVolunteer()];
  const result = aResult({ contestId: contest.id, puId: (await observer.unit(HOME)).id });

  const saved = await ok(observer.post('/results', result, queuedFor(400 * DAY)));

  expect(saved).toMatchObject({ timeDoubtful: true, madeAt: saved.createdAt });
});
