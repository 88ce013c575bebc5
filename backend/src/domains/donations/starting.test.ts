import { givenVolunteer } from '@townbell/tests/users';
import { ok, times, world } from '@townbell/tests/world';
import { expect, test } from 'vitest';

const GIFT = { clientId: 'same', amountKobo: 500_000, processor: 'paystack' };

test('a donation that is sent twice at once has one checkout', async () => {
  const user = await givenVolunteer();

  const [first, second] = await times(2, () => ok(user.post('/donations', GIFT)));

  expect(second).toEqual(first);
});

test('a repeat does not go to the processor', async () => {
  const user = await givenVolunteer();
  await ok(user.post('/donations', GIFT));

  await ok(user.post('/donations', GIFT));

  expect(world().checkouts.paystack.apiCalls).toBe(1);
});
