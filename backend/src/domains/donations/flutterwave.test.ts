import { givenDonation, PAID } from '@townbell/tests/donations';
import { world } from '@townbell/tests/world';
import { expect, test } from 'vitest';

const REFUNDED = { ...PAID, flag: 'refund' };

test('a refund after success is flagged', async () => {
  const { standIn, reference, choose, poll, outcome } = await givenDonation('flutterwave');
  await choose('pay').then(poll);

  await standIn.refund(reference);

  expect(await outcome()).toEqual(REFUNDED);
});

test('a refund that comes before the first verify is flagged', async () => {
  const { standIn, reference, choose, poll, outcome } = await givenDonation('flutterwave');
  await choose('pay');
  await standIn.refund(reference);

  await poll();

  expect(await outcome()).toEqual(REFUNDED);
});

test('a webhook credits the payer even with v3 webhooks off', async () => {
  const { standIn, choose, outcome } = await givenDonation('flutterwave');
  Object.assign(standIn, { sendsWebhooks: true, usesV3Webhooks: false });

  await choose('pay');

  expect(await outcome()).toEqual(PAID);
});

test('a webhook that is not understood is logged, without its body', async () => {
  await world().checkouts.flutterwave.sendWebhook(world().url, { payer: 'Amina Bello' });

  expect(world().logLines.join()).toContain('a webhook that we do not understand');
  expect(world().logLines.join()).not.toContain('Amina');
});

test('a 429 on the list of attempts does not fail someone who paid after a decline', async () => {
  const { standIn, choose, poll } = await givenDonation('flutterwave');
  await choose('decline');
  await choose('pay');

  standIn.outage = {
    only: /^\/v3\/transactions\?/,
    status: 429,
    body: { status: 'error', message: 'Too many requests', data: null },
  };

  expect((await poll()).body).toMatchObject({ status: 'pending', lastCheckFailed: true });
});
