import { expect, test } from 'vitest';
import { ok, world } from '../support/world.ts';
import { everythingStored, givenWrite, WRITES } from './writes.ts';

const NOT_FROM_THE_APP = [
  // Only a processor can sign these. The donations' own tests have each processor repeat itself.
  'POST /webhooks/paystack',
  'POST /webhooks/flutterwave',
  // A web form has no `clientId`, so success for a repeat would tell anyone who has no account.
  'POST /delete-account',
];

test.each(WRITES.filter((route) => !NOT_FROM_THE_APP.includes(route)))(
  '%s, sent again, succeeds and changes nothing',
  async (route) => {
    const { send } = await givenWrite(route);
    // With the clock stopped, renewing a sign-in or a claim for the same period is no change.
    world().setTime(world().now());
    await ok(send());
    const afterFirst = await everythingStored();

    await ok(send());

    expect(await everythingStored()).toEqual(afterFirst);
  },
);
