import { earnPoints } from '@townbell/tests/tasks';
import { givenVolunteer, givenVolunteers } from '@townbell/tests/users';
import { ok, world } from '@townbell/tests/world';
import { expect, test } from 'vitest';

const pageFor = async (code) => (await ok(world().visitor.get(`/join/${code}`))).toString();

test('the page opens the app with the code, however it was typed', async () => {
  expect(await pageFor('abc-2345')).toContain('href="townbell://join/ABC2345"');
});

test("a user's code and nobody's get the same page", async () => {
  const { referralCode } = (await givenVolunteer()).user;

  const page = await pageFor(referralCode);

  expect(page.replaceAll(referralCode, 'ABC2345')).toBe(await pageFor('ABC2345'));
});

test('the page links to no store until the operator sets one', async () => {
  expect(await pageFor('ABC2345')).not.toContain('Get Townbell on');
});

test('the page links to a store that the operator has set', async () => {
  const PLAY_STORE_URL = 'https://store.example/details?id=townbell&hl=en';
  world().visitor.origin = (await world().addServer({ PLAY_STORE_URL })).url;

  expect(await pageFor('ABC2345')).toContain(
    '<a href="https://store.example/details?id=townbell&amp;hl=en">Get Townbell on Google Play</a>',
  );
});

test('a link with anything but a code in it is called damaged', async () => {
  const reply = await world().visitor.get(`/join/${encodeURIComponent('<b>Pay here')}`);

  expect(reply.body.toString()).toContain('This link is damaged');
});

test('a user sees how many joined with their code, and what that has earned', async () => {
  const referrer = await givenVolunteer();
  const [friend] = await givenVolunteers(2, { referralCode: referrer.user.referralCode });

  await earnPoints(friend, 10);

  expect(await ok(referrer.get('/me/referrals'))).toEqual({ joined: 2, points: 20 });
});
