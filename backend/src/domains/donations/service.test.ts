import { givenDonation, PAID, PROCESSORS, UNPAID } from '@townbell/tests/donations';
import { givenAdmin, givenVolunteer } from '@townbell/tests/users';
import { countRows, passTime, times, world } from '@townbell/tests/world';
import { describe, expect, test } from 'vitest';

const claimOfPayment = (reference) => ({
  event: 'charge.success',
  data: { reference, tx_ref: reference, status: 'success' },
});

async function givenPaidDonation(processor) {
  const donation = await givenDonation(processor);
  await donation.choose('pay').then(donation.poll);
  return donation;
}

describe.each(PROCESSORS)('%s', (processor) => {
  test("the stand-in's checkout page shows the amount", async () => {
    const { checkoutUrl } = await givenDonation(processor);

    expect(await (await fetch(checkoutUrl)).text()).toContain('₦5,000');
  });

  test('a webhook alone credits the payer', async () => {
    const { standIn, choose, outcome } = await givenDonation(processor);
    standIn.sendsWebhooks = true;

    await choose('pay');

    expect(await outcome()).toEqual(PAID);
  });

  test('the return page alone credits the payer', async () => {
    const { checkoutUrl, outcome } = await givenDonation(processor);

    await fetch(`${checkoutUrl}/pay`);

    expect(await outcome()).toEqual(PAID);
  });

  test('the scheduled re-check alone credits the payer', async () => {
    const { choose, outcome } = await givenDonation(processor);
    await choose('pay');

    await world().runJob('recheckDonations');

    expect(await outcome()).toEqual(PAID);
  });

  test('repeated webhooks racing a poll and the re-check pay the points once', async () => {
    const { standIn, reference, choose, poll, outcome } = await givenDonation(processor);
    await choose('pay');

    await Promise.all([
      poll(),
      world().runJob('recheckDonations'),
      times(8, () => standIn.sendWebhook(world().url, claimOfPayment(reference))),
    ]);

    expect(await outcome()).toEqual(PAID);
  });

  test('a forged webhook is refused', async () => {
    const { reference } = await givenDonation(processor);
    const forgery = { 'x-paystack-signature': 'a'.repeat(128), 'verif-hash': 'guess' };

    expect(
      (await world().visitor.post(`/webhooks/${processor}`, claimOfPayment(reference), forgery))
        .status,
    ).toBe(401);
  });

  test("an authentic webhook's word is not taken for payment", async () => {
    const { standIn, reference, outcome } = await givenDonation(processor);

    await standIn.sendWebhook(world().url, claimOfPayment(reference));

    expect(await outcome()).toEqual(UNPAID);
  });

  test("a webhook about someone else's payment is acknowledged", async () => {
    expect(
      await world().checkouts[processor].sendWebhook(world().url, claimOfPayment('not-ours')),
    ).toBe(200);
  });

  test('a late notice of failure does not undo success', async () => {
    const { standIn, reference, outcome } = await givenPaidDonation(processor);
    standIn.verifyOverride = { status: 'failed' };

    await standIn.sendWebhook(world().url, claimOfPayment(reference));

    expect(await outcome()).toEqual(PAID);
  });

  test('an outage at the start records nothing and says so', async () => {
    world().checkouts[processor].outage = { status: 502, body: 'Bad gateway' };

    const reply = await (
      await givenVolunteer()
    ).post('/donations', { amountKobo: 500_000, processor });

    expect(reply.body.error.message).toContain('You have not been charged');
    expect(await countRows('donations')).toBe(0);
  });
});

test.each([
  [
    'paystack',
    'refund',
    ({ reference }) => ({ event: 'refund.processed', data: { transaction_reference: reference } }),
  ],
  [
    'paystack',
    'chargeback',
    ({ reference }) => ({ event: 'charge.dispute.create', data: { transaction: { reference } } }),
  ],
  [
    'flutterwave',
    'chargeback',
    ({ standIn }) => ({
      event: 'chargeback.initiated',
      data: { flw_ref: standIn.allAttempts()[0].flw_ref },
    }),
  ],
])('a %s %s after success is flagged for an admin', async (processor, flag, eventFor) => {
  const donation = await givenPaidDonation(processor);

  await donation.standIn.sendWebhook(world().url, eventFor(donation));

  const flagged = await (await givenAdmin()).get('/ledger?view=flagged');
  expect(flagged.body.items).toMatchObject([{ status: 'success', flag }]);
});

test("another donation's payment, named on the return page, credits nothing", async () => {
  const { standIn } = await givenPaidDonation('flutterwave');
  const { reference, outcome } = await givenDonation('flutterwave');

  await world().visitor.get(
    `/donations/${reference}/return?status=successful&transaction_id=${standIn.allAttempts()[0].id}`,
  );

  expect(await outcome()).toEqual(UNPAID);
});

test('twenty polls at once make one call to the processor', async () => {
  const { user, standIn, reference } = await givenDonation('paystack');
  passTime(0);
  standIn.apiCalls = 0;

  await times(20, () => user.get(`/donations/${reference}`));

  expect(standIn.apiCalls).toBe(1);
});

test("a user cannot read another's donation", async () => {
  const { reference } = await givenDonation('paystack');

  expect((await (await givenVolunteer()).get(`/donations/${reference}`)).status).toBe(404);
});

test('a donation under ₦1,000 succeeds and earns nothing', async () => {
  const { choose, poll, outcome } = await givenDonation('paystack', 50_000);

  await choose('pay').then(poll);

  expect(await outcome()).toEqual({ ...PAID, earned: 0 });
});

test('a processor without its keys is not offered', async () => {
  const user = await givenVolunteer();
  user.origin = (await world().addServer({ FLUTTERWAVE_WEBHOOK_HASH: '' })).url;

  expect((await user.get('/processors')).body.items).toEqual(['paystack']);
});

test("the ledger's total counts only what was paid, without fees", async () => {
  for (const processor of PROCESSORS) await givenPaidDonation(processor);
  await givenDonation('paystack');

  expect((await (await givenAdmin()).get('/ledger/totals')).body).toMatchObject({
    paidKobo: 1_000_000,
    paid: 2,
    pending: 1,
  });
});

test('a checkout that is paid twice is flagged, and earns its points once', async () => {
  const { standIn, choose, outcome } = await givenPaidDonation('flutterwave');
  standIn.sendsWebhooks = true;

  await choose('pay');

  expect(await outcome()).toEqual({ ...PAID, flag: 'mismatch' });
});
