import { aBadge } from '@townbell/tests/content';
import { givenDonation } from '@townbell/tests/donations';
import { earnPoints } from '@townbell/tests/tasks';
import { givenAdmin, givenVolunteer } from '@townbell/tests/users';
import { countRows, ok, statusesOf, times } from '@townbell/tests/world';
import { expect, test } from 'vitest';

const badgeNamed = async (user, name) =>
  (await user.get('/badges')).body.items.find((badge) => badge.name === name);

test('a badge is earned in the moment that points change', async () => {
  await earnPoints(await givenVolunteer(), 10);

  expect(await countRows('user_badges')).toBe(1);
});

test('a locked badge shows how far the user has got', async () => {
  const user = await givenVolunteer();

  await earnPoints(user, 10);

  expect(await badgeNamed(user, 'Steady Hand')).toMatchObject({
    rule: 'tasks>=10',
    count: 1,
    earnedAt: null,
  });
});

test('a new badge reaches a user who already qualifies', async () => {
  const user = await givenVolunteer();

  await (await givenAdmin()).post('/badges', aBadge('Logins >= 1'));

  expect(await badgeNamed(user, 'Bookworm')).toMatchObject({ isNew: true });
});

test('a badge is celebrated once', async () => {
  const user = await givenVolunteer();
  await earnPoints(user, 10);

  await user.post(`/badges/${(await badgeNamed(user, 'First Step')).id}/seen`);

  expect(await badgeNamed(user, 'First Step')).toMatchObject({
    isNew: false,
    earnedAt: expect.any(String),
  });
});

test('a gift too small for points still counts toward a badge', async () => {
  const { user, choose, poll } = await givenDonation('paystack', 10_000);

  await choose('pay').then(poll);

  expect(await badgeNamed(user, 'Supporter')).toMatchObject({ isNew: true });
});

test.each(['reports>=1', 'points>0', 'points>=1 or true', 'process.exit()'])(
  '"%s" is not a rule',
  async (rule) => {
    const reply = await (await givenAdmin()).post('/badges', aBadge(rule));

    expect(reply.body.error.fields).toEqual({ rule: 'A rule looks like events>=10.' });
  },
);

async function givenBadge() {
  const admin = await givenAdmin();
  const badge = await ok(admin.post('/badges', aBadge('tasks>=2')));
  return { admin, badge, path: `/badges/${badge.id}` };
}

test('a new badge that is sent twice is one badge', async () => {
  const admin = await givenAdmin();

  await times(2, () => ok(admin.post('/badges', { ...aBadge('tasks>=2'), clientId: 'same' })));

  expect(await countRows(`badges where name = 'Bookworm'`)).toBe(1);
});

test('an edit that is sent twice is one edit', async () => {
  const { admin, badge, path } = await givenBadge();
  await ok(admin.put(path, { ...badge, clientId: 'same' }));

  expect(await ok(admin.put(path, { ...badge, clientId: 'same' }))).toMatchObject({ version: 2 });
});

test('of two edits from one copy, one is refused', async () => {
  const { admin, badge, path } = await givenBadge();

  const replies = await times(2, (i) => admin.put(path, { ...badge, name: `Name ${i}` }));

  expect(statusesOf(replies)).toEqual([200, 409]);
});

test('a deletion that is sent twice succeeds twice', async () => {
  const { admin, path } = await givenBadge();

  const replies = await times(2, () => admin.delete(path, { clientId: 'same' }));

  expect(statusesOf(replies)).toEqual([200, 200]);
});
