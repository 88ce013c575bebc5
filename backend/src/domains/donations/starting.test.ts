import { givenVolunteer } from '@townbell/tests/members';
import { ok, times, world } from '@townbell/tests/world';
import { expect, test } from 'vitest';

const GIFT = { clientId: 'same', amountKobo: 500_000, processor: 'paystack' };

test('a donation that is sent twice at once has one checkout', async () => {
  const member = await givenVolunteer();

  const [first, second] = await times(2, () => ok(member.post('/donations', GIFT)));

  expect(second).toEqual(first);
});

test('a repeat does not go to the processor', async () => {
  const member = await givenVolunteer();
  await ok(member.post('/donations', GIFT));

  await ok(member.post('/donations', GIFT));

  expect(world().checkouts.paystack.apiCalls).toBe(1);
});
