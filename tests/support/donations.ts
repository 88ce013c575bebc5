import { DAILY_LOGIN_POINTS } from '@townbell/contract/points';
import { SECOND } from '@townbell/contract/time';
import { givenVolunteer, pointsOf } from './users.ts';
import { ok, passTime, world } from './world.ts';

export const PROCESSORS = ['paystack', 'flutterwave'];

/** Presses a button on a stand-in's checkout page, and goes no further. */
export const atCheckout = (checkoutUrl, choice) =>
  world().fetch(`${checkoutUrl}/${choice}`, { redirect: 'manual' });

/** An unpaid ₦5,000 donation. Its processor sends no webhooks unless a test turns them on. */
export async function givenDonation(processor, amountKobo = 500_000) {
  const [user, standIn] = [await givenVolunteer(), world().checkouts[processor]];
  standIn.sendsWebhooks = false;
  const { reference, checkoutUrl } = await ok(user.post('/donations', { amountKobo, processor }));

  /** What the ledger holds, read without prompting a check. */
  async function outcome() {
    const { status, flag } = await world().services.db.one(
      'select status, flag from donations where reference = $1',
      [reference],
    );
    return { status, flag, earned: (await pointsOf(user)) - DAILY_LOGIN_POINTS };
  }

  function poll() {
    passTime(5 * SECOND);
    return user.get(`/donations/${reference}`);
  }

  return {
    user,
    standIn,
    reference,
    checkoutUrl,
    outcome,
    poll,
    choose: (choice) => atCheckout(checkoutUrl, choice),
  };
}

export const PAID = { status: 'success', flag: null, earned: 5 };
export const UNPAID = { status: 'pending', flag: null, earned: 0 };
