import { DAY } from '@townbell/contract/time';
import { earnPoints } from '@townbell/tests/tasks';
import { givenVolunteer, HOME, NEXT_DOOR, pointsOf, WARD } from '@townbell/tests/users';
import { passTime, times, world } from '@townbell/tests/world';
import { expect, test } from 'vitest';

const moveTo = async (user, code) =>
  user.put('/me/home-unit', { unitId: (await user.unit(code)).id });

test('many visits in one day earn the daily points once', async () => {
  const user = await givenVolunteer();
  passTime(DAY);

  await times(10, () => user.post('/me/visit'));

  expect(await pointsOf(user)).toBe(4);
});

test.each([
  ['2030-03-01T22:59:59Z', 2],
  ['2030-03-01T23:00:00Z', 4],
])(
  'the login day turns at midnight in Lagos: a visit at %s leaves %i points',
  async (time, points) => {
    world().setTime('2030-03-01T09:00:00Z');
    const user = await givenVolunteer();

    world().setTime(time);

    expect((await user.post('/me/visit')).body.points).toBe(points);
  },
);

test('a referral pays nothing when the friend has only joined', async () => {
  const referrer = await givenVolunteer();

  await givenVolunteer({ referralCode: referrer.user.referralCode });

  expect(await pointsOf(referrer)).toBe(2);
});

test("a referral's entry does not say who the friend is", async () => {
  const referrer = await givenVolunteer();

  await earnPoints(await givenVolunteer({ referralCode: referrer.user.referralCode }), 10);

  const [entry] = (await referrer.get('/me/points')).body.items;
  expect(entry).toMatchObject({ reason: 'referral', refId: '' });
});

test("a referral pays 20 for the friend's first approved task, and not for the second", async () => {
  const referrer = await givenVolunteer();
  const friend = await givenVolunteer({ referralCode: referrer.user.referralCode.toLowerCase() });

  await earnPoints(friend, 10);
  await earnPoints(friend, 10);

  expect(await pointsOf(referrer)).toBe(22);
});

test("a user's points history adds up to their total", async () => {
  const user = await givenVolunteer();
  await earnPoints(user, 50);

  const history = await user.get('/me/points');

  expect(history.body.items).toMatchObject([
    { amount: 50, reason: 'task' },
    { amount: 2, reason: 'dailyLogin' },
  ]);
  expect(await pointsOf(user)).toBe(52);
});

test('a home unit must be a polling unit', async () => {
  const user = await givenVolunteer();

  expect((await moveTo(user, WARD)).body.error.fields).toEqual({
    unitId: 'Choose a polling unit.',
  });
});

test('the first pick of a home unit does not start the 30 days', async () => {
  const user = await givenVolunteer();

  expect((await moveTo(user, NEXT_DOOR)).body.homeUnit.code).toBe(NEXT_DOOR);
});

test.each([
  [29, 409],
  [30, 200],
])('a second move %i days after the first is answered with %i', async (days, status) => {
  const user = await givenVolunteer();
  await moveTo(user, NEXT_DOOR);

  passTime(days * DAY);

  expect((await moveTo(user, HOME)).status).toBe(status);
});
