import { REPORTERS_PER_HOUR } from '@townbell/contract/officers';
import { MINUTE } from '@townbell/contract/time';
import { logSeenBy, showReporter } from '@townbell/tests/officers';
import {
  givenObserver,
  givenPollingDay,
  homeUnitAs,
  openedAt,
  overviewOf,
  POLL_DATE,
  post,
  postingsOf,
  withdraw,
} from '@townbell/tests/postings';
import { givenIncident } from '@townbell/tests/reports';
import {
  givenOfficer,
  givenVolunteer,
  HOME,
  IN_OTHER_LGA,
  IN_OTHER_STATE,
  IN_OTHER_WARD,
  NEXT_DOOR,
  pointsOf,
  WARD,
} from '@townbell/tests/users';
import { fromNow, ok, times } from '@townbell/tests/world';
import { beforeEach, expect, test } from 'vitest';

beforeEach(() => givenPollingDay());

test('a second choice for a day takes the place of the first', async () => {
  const observer = await givenObserver();

  await ok(post(observer, { at: NEXT_DOOR }));

  expect(await postingsOf(observer)).toMatchObject([
    { pollDate: POLL_DATE, unit: { code: NEXT_DOOR } },
  ]);
});

test('each polling day has a posting of its own', async () => {
  const observer = await givenObserver();
  const { pollDate } = await givenPollingDay({ pollDate: '2090-02-06' });

  await ok(post(observer, { at: NEXT_DOOR, pollDate }));

  expect(await postingsOf(observer)).toHaveLength(2);
});

test('a choice that arrives after a later withdrawal does not undo it', async () => {
  const observer = await givenObserver();
  await withdraw(observer);

  await ok(post(observer, { at: NEXT_DOOR, madeAt: fromNow(-MINUTE) }));

  expect(await postingsOf(observer)).toEqual([]);
});

test('an observer who withdraws no longer covers the unit, but what they saw still counts', async () => {
  await withdraw(await givenObserver({ answers: openedAt('08:30') }));

  expect((await overviewOf()).counts).toMatchObject({ observers: 0, covered: 0, opened: 1 });
});

test('a posting earns nothing', async () => {
  const user = await givenVolunteer();
  const before = await pointsOf(user);

  await ok(post(user));

  expect(await pointsOf(user)).toBe(before);
});

test.each([
  ['unitId', { at: WARD }],
  ['pollDate', { pollDate: '2090-01-01' }],
])('a posting is refused for its %s with %j', async (field, details) => {
  expect((await post(await givenVolunteer(), details)).body.error.fields).toHaveProperty(field);
});

test('one account cannot try out more than five units in a day', async () => {
  const user = await givenVolunteer();
  for (const at of [HOME, NEXT_DOOR, IN_OTHER_WARD, IN_OTHER_LGA, IN_OTHER_STATE])
    await ok(post(user, { at }));

  expect((await post(user, { at: '24/11/01/003' })).body.error.code).toBe('tooManyUnits');
});

test("a unit's postings name nobody, even to an officer", async () => {
  await givenObserver();

  const { postings } = await homeUnitAs(await givenOfficer());

  expect(Object.keys(postings[0]).sort()).toEqual([
    'answers',
    'changedAt',
    'id',
    'pollDate',
    'status',
    'unit',
    'unitId',
  ]);
});

test('"Show reporter" tells an officer who is posted', async () => {
  const user = await givenVolunteer();
  const posting = await ok(post(user));

  expect((await ok(showReporter(await givenOfficer(), posting))).phone).toBe(user.user.phone);
});

test("asking who is posted goes in the officers' log", async () => {
  const [officer, { id }] = [await givenOfficer(), await ok(post(await givenVolunteer()))];

  await ok(showReporter(officer, { id }));

  expect(await logSeenBy(officer)).toMatchObject([{ subject: { kind: 'posting', id } }]);
});

async function givenSpentAllowance() {
  const [officer, posting] = [await givenOfficer(), await ok(post(await givenVolunteer()))];
  await times(REPORTERS_PER_HOUR, () => ok(showReporter(officer, posting)));
  return { officer, posting };
}

test('the allowance for postings runs out', async () => {
  const { officer, posting } = await givenSpentAllowance();

  expect((await showReporter(officer, posting)).status).toBe(429);
});

test('postings use none of the allowance for reports', async () => {
  const { officer } = await givenSpentAllowance();

  expect((await showReporter(officer, await givenIncident({ severity: 'low' }))).status).toBe(200);
});
