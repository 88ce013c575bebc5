import { DAY } from '@townbell/contract/time';
import { givenVolunteer, HOME, NEXT_DOOR, pointsOf, WARD } from '@townbell/tests/members';
import { earnPoints } from '@townbell/tests/tasks';
import { passTime, times, world } from '@townbell/tests/world';
import { expect, test } from 'vitest';

const moveTo = async (member, code) =>
  member.put('/me/home-unit', { unitId: (await member.unit(code)).id });

test('many visits in one day earn the daily points once', async () => {
  const member = await givenVolunteer();
  passTime(DAY);

  await times(10, () => member.post('/me/visit'));

  expect(await pointsOf(member)).toBe(4);
});

test.each([
  ['2030-03-01T22:59:59Z', 2],
  ['2030-03-01T23:00:00Z', 4],
])(
  'the login day turns at midnight in Lagos: a visit at %s leaves %i points',
  async (time, points) => {
    world().setTime('2030-03-01T09:00:00Z');
    const member = await givenVolunteer();

    world().setTime(time);

    expect((await member.post('/me/visit')).body.points).toBe(points);
  },
);

test('a referral pays nothing when the friend has only joined', async () => {
  const referrer = await givenVolunteer();

  await givenVolunteer({ referralCode: referrer.user.referralCode });

  expect(await pointsOf(referrer)).toBe(2);
});

test("a referral pays 20 for the friend's first approved task, and not for the second", async () => {
  const referrer = await givenVolunteer();
  const friend = await givenVolunteer({ referralCode: referrer.user.referralCode.toLowerCase() });

  await earnPoints(friend, 10);
  await earnPoints(friend, 10);

  expect(await pointsOf(referrer)).toBe(22);
});

test("a member's points history adds up to their total", async () => {
  const member = await givenVolunteer();
  await earnPoints(member, 50);

  const history = await member.get('/me/points');

  expect(history.body.items).toMatchObject([
    { amount: 50, reason: 'task' },
    { amount: 2, reason: 'dailyLogin' },
  ]);
  expect(await pointsOf(member)).toBe(52);
});

test('a home unit must be a polling unit', async () => {
  const member = await givenVolunteer();

  expect((await moveTo(member, WARD)).body.error.fields).toEqual({
    unitId: 'Choose a polling unit.',
  });
});

test('the first pick of a home unit does not start the 30 days', async () => {
  const member = await givenVolunteer();

  expect((await moveTo(member, NEXT_DOOR)).body.homeUnit.code).toBe(NEXT_DOOR);
});

test.each([
  [29, 409],
  [30, 200],
])('a second move %i days after the first is answered with %i', async (days, status) => {
  const member = await givenVolunteer();
  await moveTo(member, NEXT_DOOR);

  passTime(days * DAY);

  expect((await moveTo(member, HOME)).status).toBe(status);
});
