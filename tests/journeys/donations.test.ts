import { PROCESSOR_LABELS } from '@townbell/contract/donations';
import { MINUTE, SECOND } from '@townbell/contract/time';
import { atCheckout, givenDonation, PROCESSORS } from '../support/donations.ts';
import { givenAdmin, givenVolunteer } from '../support/users.ts';
import { countRows, ok, passTime, world } from '../support/world.ts';
import {
  fill,
  handedOff,
  link,
  openAppAs,
  openMenu,
  phone,
  restartApp,
  screen,
  see,
  seeLabel,
  sharedText,
  tap,
  waitFor,
} from './app.tsx';

async function startCheckout(processor) {
  await openAppAs(await givenVolunteer());
  await tap('Donate');
  await fill({ 'Amount in naira': '₦5,000' });
  await tap(PROCESSOR_LABELS[processor]);
  await see('This earns 5 points.');
  await tap('Pay ₦5,000');
  return handedOff('openPage');
}

describe.each(PROCESSORS)('through %s', (processor) => {
  test('check 8: a paid ₦5,000 shows success and adds 5 points', async () => {
    const checkoutUrl = await startCheckout(processor);

    await atCheckout(checkoutUrl, 'pay');

    await see('Success');
    await tap('Done');
    await seeLabel('7 points');
  });

  test('check 9: a checkout closed without paying stays pending and adds no points', async () => {
    const standIn = world().checkouts[processor];
    await atCheckout(await startCheckout(processor), 'close');
    standIn.apiCalls = 0;
    passTime(5 * SECOND);

    phone.foreground.emit(true);

    await waitFor(() => expect(standIn.apiCalls).toBeGreaterThan(0));
    await see('Pending');
    await tap('Back');
    await seeLabel('2 points');
  });
});

test('with no webhook, polling finds the payment', async () => {
  world().checkouts.paystack.sendsWebhooks = false;

  await atCheckout(await startCheckout('paystack'), 'pay');

  await see('Success');
});

test('a declined payment shows as failed, and its checkout can be opened again', async () => {
  const checkoutUrl = await startCheckout('flutterwave');
  await atCheckout(checkoutUrl, 'decline');
  await see('Failed');
  phone.handedOff.length = 0;

  await tap('Open the checkout again');

  expect(await handedOff('openPage')).toBe(checkoutUrl);
});

test('a payment of the wrong amount does not invite paying again', async () => {
  world().checkouts.paystack.verifyOverride = { amount: 400_000 };

  await atCheckout(await startCheckout('paystack'), 'pay');

  await see(/Do not pay again/);
  expect(screen.queryByText('Open the checkout again')).toBeNull();
});

test('a payment that was being checked shows as not counted once an admin has dealt with it', async () => {
  const admin = await givenAdmin();
  world().checkouts.paystack.verifyOverride = { amount: 400_000 };
  await atCheckout(await startCheckout('paystack'), 'pay');
  await see('Being checked');
  await tap('Done');
  await openMenu('My donations');
  await see('Being checked');
  const [{ id, flag }] = (await ok(admin.get('/ledger'))).items;

  await ok(admin.post(`/ledger/${id}/dealt-with`, { flag }));

  await see('Not counted');
});

test('Retry after a lost reply starts no second donation', async () => {
  await openAppAs(await givenVolunteer());
  void link.loseReply('POST /donations');
  for (const name of ['Donate', '₦5,000', 'Pay ₦5,000']) await tap(name);

  await tap(/Retry$/);

  await see('Pending');
  expect(await countRows('donations')).toBe(1);
});

test('when the app is ended during a checkout, its next start asks how the payment went', async () => {
  world().checkouts.paystack.sendsWebhooks = false;
  await atCheckout(await startCheckout('paystack'), 'pay');
  await see('Pending');
  passTime(MINUTE);

  restartApp();

  await see('Your donation of ₦5,000 went through.');
});

test('the start of a reference in the history leads to all of it', async () => {
  const { user, reference } = await givenDonation('paystack');
  await openAppAs(user);

  await openMenu('My donations');
  await tap(`Reference ${reference.slice(0, 12)}…`);

  await see(reference);
});

test("an admin shares the ledger's CSV", async () => {
  const { reference } = await givenDonation('paystack');
  await openAppAs(await givenAdmin());
  await openMenu('Donation ledger');

  await tap('Share CSV');

  expect(await sharedText()).toMatch(new RegExp(`"${reference}",.*,5000,"Paystack","pending"`));
});
