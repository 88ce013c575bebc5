import { randomUUID } from 'node:crypto';
import { giveBack, RESET_PASSWORD, resetByAdmin } from '@townbell/tests/officers';
import {
  answer,
  ARRIVED,
  COUNTED,
  givenObserver,
  givenPollingDay,
  homeUnitAs,
  NOT_HELD,
  overviewOf,
  post,
  postingsOf,
  reviewNotHeld,
  withdraw,
} from '@townbell/tests/postings';
import { givenOfficer, HOME, NEXT_DOOR, PASSWORD } from '@townbell/tests/users';
import { ok, world } from '@townbell/tests/world';
import { beforeEach, expect, test } from 'vitest';

beforeEach(() => givenPollingDay());

const givenHiddenPosting = async () => resetByAdmin(await givenObserver({ answers: ARRIVED }));

const exportOf = async (user) => {
  const data = await ok(user.get('/me/export'));
  return data.postings;
};

test("a posting and its answers are in the user's export", async () => {
  const observer = await givenObserver({ answers: ARRIVED });

  expect(await exportOf(observer)).toMatchObject([{ unit: { code: HOME }, answers: ARRIVED }]);
});

test.each([
  ['list', postingsOf],
  ['export', exportOf],
])("after an admin's reset, the account's %s has no posting", async (_, read) => {
  expect(await read(await givenHiddenPosting())).toEqual([]);
});

test('choosing the unit of a hidden posting shows none of its answers', async () => {
  expect((await ok(post(await givenHiddenPosting()))).answers).toEqual({});
});

test('a choice repeated after a reset is accepted, and shows no hidden answer', async () => {
  const [observer, clientId] = [await givenObserver({ answers: ARRIVED }), randomUUID()];
  await ok(post(observer, { clientId }));

  const repeat = await ok(post(await resetByAdmin(observer), { clientId }));

  expect(repeat.answers).toEqual({});
});

test('an answer repeated after a reset is told only what it sent', async () => {
  const [observer, clientId] = [await givenObserver({ answers: ARRIVED }), randomUUID()];
  await ok(answer(observer, NOT_HELD, { clientId }));
  const account = await resetByAdmin(observer);

  const { unit, answers } = await ok(answer(account, COUNTED, { clientId, at: NEXT_DOOR }));

  expect([unit.code, answers]).toEqual([NEXT_DOOR, COUNTED]);
});

test('a repeat after a reset leaves its posting hidden', async () => {
  const [observer, clientId] = [await givenObserver(), randomUUID()];
  await ok(answer(observer, ARRIVED, { clientId }));
  const account = await resetByAdmin(observer);

  await ok(answer(account, ARRIVED, { clientId }));

  expect(await postingsOf(account)).toEqual([]);
});

test('nothing that the account does touches its hidden posting', async () => {
  const [account, officer] = [await givenHiddenPosting(), await givenOfficer()];
  const before = await homeUnitAs(officer);

  await withdraw(account);
  await ok(answer(account, { arrived: null }));
  await ok(post(account, { at: NEXT_DOOR }));

  expect(await homeUnitAs(officer)).toEqual(before);
});

test('made an officer, the account is not told that a hidden "not held" is its own', async () => {
  const account = await resetByAdmin(await givenObserver({ answers: NOT_HELD }));
  await world().setRole(account.id, 'officer');

  expect((await reviewNotHeld(account)).status).toBe(200);
});

test("neither an admin's reset nor then deleting the account lowers a count", async () => {
  const account = await resetByAdmin(await givenObserver());

  await ok(account.delete('/me', { password: RESET_PASSWORD }));

  expect((await overviewOf()).counts.covered).toBe(1);
});

test('giving back joins the hidden posting to the answers given since', async () => {
  const account = await givenHiddenPosting();
  await ok(answer(account, COUNTED));

  await ok(giveBack());

  expect(await postingsOf(account)).toMatchObject([{ answers: { ...ARRIVED, ...COUNTED } }]);
});

test.each([HOME, NEXT_DOOR])(
  'once given back, an observer who chose %s since counts once',
  async (at) => {
    await ok(post(await givenHiddenPosting(), { at }));

    await ok(giveBack());

    expect((await overviewOf()).counts).toMatchObject({ observers: 1, covered: 1 });
  },
);

test('a unit chosen since the reset stays the posting', async () => {
  const account = await givenHiddenPosting();
  await ok(post(account, { at: NEXT_DOOR }));

  await ok(giveBack());

  expect(await postingsOf(account)).toMatchObject([{ unit: { code: NEXT_DOOR } }]);
});

test('answers outlast a deleted account, with no link to it', async () => {
  const observer = await givenObserver({ answers: COUNTED });

  await ok(observer.delete('/me', { password: PASSWORD }));

  expect(await world().services.db.rows('select user_id, answers from postings')).toEqual([
    { user_id: null, answers: COUNTED },
  ]);
});

test('a unit has nobody once its observer deletes their account before answering', async () => {
  await ok((await givenObserver()).delete('/me', { password: PASSWORD }));

  expect((await overviewOf()).counts.covered).toBe(0);
});
