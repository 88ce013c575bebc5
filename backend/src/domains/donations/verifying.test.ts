import { givenDonation, PAID, PROCESSORS, UNPAID } from '@townbell/tests/donations';
import { world } from '@townbell/tests/world';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

const FAILED = { ...UNPAID, status: 'failed' };
const MISMATCHED = { ...UNPAID, flag: 'mismatch' };

test.each([
  ['paystack', {}, PAID],
  ['paystack', { requested_amount: null, amount: 500_000 }, PAID],
  ...['abandoned', 'ongoing', 'pending', 'processing', 'queued', 'brand-new'].map((status) => [
    'paystack',
    { status },
    UNPAID,
  ]),
  ['paystack', { status: 'failed' }, FAILED],
  ['paystack', { status: 'reversal-pending' }, { ...UNPAID, flag: 'refund' }],
  ['paystack', { status: 'reversed' }, { ...FAILED, flag: 'refund' }],
  ['paystack', { amount: 499_999 }, MISMATCHED],
  ['paystack', { requested_amount: 499_000 }, MISMATCHED],
  ['paystack', { currency: 'GHS' }, MISMATCHED],
  ['paystack', { reference: 'another' }, MISMATCHED],
  ['flutterwave', {}, PAID],
  ...['pending', 'cancelled', 'success-pending-validation'].map((status) => [
    'flutterwave',
    { status },
    UNPAID,
  ]),
  ['flutterwave', { status: 'failed' }, FAILED],
  ['flutterwave', { amount: 4999.99 }, MISMATCHED],
  ['flutterwave', { currency: 'UGX' }, MISMATCHED],
  ['flutterwave', { tx_ref: 'another' }, MISMATCHED],
])('when %s verifies ₦5,000 with %j, the outcome is %j', async (processor, fields, expected) => {
  const { standIn, choose, poll, outcome } = await givenDonation(processor);
  await choose('pay');
  standIn.verifyOverride = fields;

  await poll();

  expect(await outcome()).toEqual(expected);
});

describe.each(PROCESSORS)('%s', (processor) => {
  test('a checkout closed unpaid stays pending, which is no failure of the check', async () => {
    const { choose, poll } = await givenDonation(processor);

    await choose('close');

    expect((await poll()).body).toMatchObject({ status: 'pending', lastCheckFailed: false });
  });

  test('a declined donation can still become a success', async () => {
    const { choose, poll, outcome } = await givenDonation(processor);
    await choose('decline').then(poll);
    expect(await outcome()).toEqual(FAILED);

    await choose('pay').then(poll);

    expect(await outcome()).toEqual(PAID);
  });

  test.each([
    { status: 401, body: { message: 'Invalid key' } },
    { status: 429, body: { message: 'Slow down' } },
    { status: 503, body: { message: 'Down' } },
    { status: 200, body: '<html>Maintenance</html>' },
    { status: 0 },
  ])('an outage of %j changes nothing, and the payer is told', async (outage) => {
    const { standIn, choose, poll } = await givenDonation(processor);
    await choose('pay');

    standIn.outage = outage;

    expect((await poll()).body).toMatchObject({ status: 'pending', lastCheckFailed: true });
  });

  test('a verify call that times out changes nothing', async () => {
    const { choose, poll } = await givenDonation(processor);
    await choose('pay');
    const timeout = vi.spyOn(AbortSignal, 'timeout').mockReturnValue(AbortSignal.abort());
    onTestFinished(() => timeout.mockRestore());

    expect((await poll()).body).toMatchObject({ status: 'pending', lastCheckFailed: true });
  });

  test('a refused key is logged as an error', async () => {
    const { standIn, poll } = await givenDonation(processor);
    standIn.outage = { status: 401, body: { message: 'Invalid key' } };

    await poll();

    expect(world().logLines.join()).toMatch(/"level":50.*refused our secret key/);
  });

  test('a reply that we cannot read is not quoted in the log', async () => {
    const { standIn, choose, poll } = await givenDonation(processor);
    standIn.verifyOverride = { currency: null };

    await choose('pay').then(poll);

    expect(world().logLines.join()).toContain('not one that we know');
    expect(world().logLines.join()).not.toMatch(/reusable-card-token|@example\.com/);
  });
});

test.each([400, 404])(
  "Paystack's unknown reference, as a %i, changes nothing and is logged",
  async (status) => {
    const { standIn, poll, outcome } = await givenDonation('paystack');
    standIn.outage = {
      status,
      body: { status: false, message: 'Transaction reference not found' },
    };

    await poll();

    expect(await outcome()).toEqual(UNPAID);
    expect(world().logLines.join()).toContain('test and live keys');
  },
);

test.each([200, 404])(
  'Flutterwave\'s "No transaction was found", as a %i, is simply unpaid',
  async (status) => {
    const { standIn, poll } = await givenDonation('flutterwave');

    standIn.outage = {
      status,
      body: { status: 'error', message: 'No transaction was found for this id', data: null },
    };

    expect((await poll()).body).toMatchObject({ status: 'pending', lastCheckFailed: false });
  },
);
