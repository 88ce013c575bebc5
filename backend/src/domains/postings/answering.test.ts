import { MINUTE, SECOND } from '@townbell/contract/time';
import {
  answer,
  ARRIVED,
  codesListed,
  COUNTED,
  givenObserver,
  givenPollingDay,
  homeUnitAs,
  NOT_HELD,
  openedAt,
  overviewOf,
  postingsOf,
  reviewNotHeld,
} from '@townbell/tests/postings';
import { givenResult, givenVerifiedResult, tallyOf } from '@townbell/tests/reports';
import {
  givenOfficer,
  HOME,
  IN_OTHER_LGA,
  IN_OTHER_STATE,
  IN_OTHER_WARD,
  NEXT_DOOR,
} from '@townbell/tests/users';
import { fromNow, ok, queuedFor } from '@townbell/tests/world';
import { beforeEach, expect, test } from 'vitest';

let contest;
beforeEach(async () => {
  contest = await givenPollingDay();
});

const answersOf = async (observer) => (await postingsOf(observer))[0].answers;

test('an answer leaves the other questions as they were', async () => {
  const observer = await givenObserver({ answers: ARRIVED });

  await ok(answer(observer, COUNTED, { madeAt: fromNow(-MINUTE) }));

  expect(await answersOf(observer)).toEqual({ ...ARRIVED, ...COUNTED });
});

test('a correction moves its unit in the counts', async () => {
  const observer = await givenObserver({ answers: openedAt('08:10') });

  await ok(answer(observer, openedAt('10:10')));

  expect((await overviewOf()).counts).toMatchObject({ openBy0830: 0, openBy1130: 1 });
});

test('a correction stands when the answer that it corrects arrives after it', async () => {
  const observer = await givenObserver();
  const [first, second] = [fromNow(-2 * SECOND), fromNow(-SECOND)];

  await ok(answer(observer, openedAt('10:10'), { madeAt: second }));
  await ok(answer(observer, openedAt('08:10'), { madeAt: first }));

  expect(await answersOf(observer)).toEqual(openedAt('10:10'));
});

test('an answer that does not say when it was made is ordered by how long it waited', async () => {
  const observer = await givenObserver({ answers: openedAt('10:10') });

  await ok(answer(observer, openedAt('08:10'), {}, queuedFor(MINUTE)));

  expect(await answersOf(observer)).toEqual(openedAt('10:10'));
});

test('an answer from a clock that runs ahead can still be corrected', async () => {
  const observer = await givenObserver();
  await ok(answer(observer, openedAt('08:10'), { madeAt: '2090-01-01T00:00:00Z' }));

  await ok(answer(observer, openedAt('10:10')));

  expect(await answersOf(observer)).toEqual(openedAt('10:10'));
});

test('an answer that is taken back no longer counts', async () => {
  const observer = await givenObserver({ answers: NOT_HELD });

  await ok(answer(observer, { notHeld: null }));

  expect((await overviewOf()).counts).toMatchObject({ arrived: 0, notHeldWaiting: 0 });
});

test('nothing can be answered before polling day', async () => {
  const { pollDate } = await givenPollingDay({ pollDate: '2090-02-06' });

  const reply = await answer(await givenObserver(), COUNTED, { pollDate });

  expect(reply.body.error.code).toBe('notPollingDay');
});

test('a time on another day is refused', async () => {
  const reply = await answer(await givenObserver(), { arrived: { at: '2020-01-01T07:00:00Z' } });

  expect(reply.body.error.message).toBe('That time is not on polling day.');
});

test("an observer's word alone does not count a unit as not held in the tally", async () => {
  await givenObserver({ answers: NOT_HELD });

  expect((await tallyOf(await givenOfficer(), contest)).units.notHeld).toBe(0);
});

test("once an officer confirms it, a unit is not held in each of that day's contests alone", async () => {
  const senate = await givenPollingDay({ name: 'Senate' });
  const rerun = await givenPollingDay({ pollDate: '2090-02-06' });
  const officer = await givenOfficer();
  await givenObserver({ answers: NOT_HELD });

  await ok(reviewNotHeld(officer));

  const tallies = await Promise.all([contest, senate, rerun].map((one) => tallyOf(officer, one)));
  expect(tallies.map(({ units }) => units.notHeld)).toEqual([1, 1, 0]);
});

async function givenConfirmedNotHeld() {
  const officer = await givenOfficer();
  await givenObserver({ answers: NOT_HELD });
  await ok(reviewNotHeld(officer));
  return officer;
}

test('an officer can undo a confirmation', async () => {
  const officer = await givenConfirmedNotHeld();

  await ok(reviewNotHeld(officer, { status: 'rejected', from: 'verified' }));

  expect((await tallyOf(officer, contest)).units.notHeld).toBe(0);
});

test("a rejection made without seeing a colleague's confirmation is refused", async () => {
  await givenConfirmedNotHeld();

  const reply = await reviewNotHeld(await givenOfficer(), { status: 'rejected' });

  expect(reply.body.error.code).toBe('alreadyDecided');
});

test('a verified sheet counts, even from a unit that was confirmed as not held', async () => {
  const officer = await givenConfirmedNotHeld();

  await givenVerifiedResult(contest);

  expect((await tallyOf(officer, contest)).units).toMatchObject({ verified: 1, notHeld: 0 });
});

test('an officer cannot confirm their own word', async () => {
  const officer = await givenOfficer();
  await ok(answer(officer, NOT_HELD));

  expect((await reviewNotHeld(officer)).status).toBe(403);
});

test('a unit that nobody calls not held cannot be confirmed', async () => {
  expect((await reviewNotHeld(await givenOfficer())).body.error.code).toBe('notClaimed');
});

test("after a rejection, a second observer's word waits for an officer again", async () => {
  const officer = await givenOfficer();
  await givenObserver({ answers: NOT_HELD });
  await ok(reviewNotHeld(officer, { status: 'rejected' }));

  await givenObserver({ answers: NOT_HELD });

  expect((await homeUnitAs(officer)).notHeld).toBe('pending');
});

test.each([
  ['noArrival', HOME],
  ['noOpening', NEXT_DOOR],
  ['noCount', IN_OTHER_WARD],
  ['notHeldWaiting', IN_OTHER_LGA],
  ['nobody', '24/11/01/003'],
])('the list %s holds only %s', async (list, code) => {
  await givenObserver({ at: HOME });
  await givenObserver({ at: NEXT_DOOR, answers: ARRIVED });
  await givenObserver({ at: IN_OTHER_WARD, answers: openedAt('09:00') });
  await givenObserver({ at: IN_OTHER_LGA, answers: NOT_HELD });
  await givenObserver({ at: IN_OTHER_STATE, answers: COUNTED });

  expect(await codesListed(list)).toEqual([code]);
});

test('a unit that has sent a result is not silent', async () => {
  await givenResult(contest, { by: await givenObserver() });

  expect(await codesListed('noArrival')).toEqual([]);
});
