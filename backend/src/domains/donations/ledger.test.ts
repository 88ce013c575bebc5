import { givenDonation } from '@townbell/tests/donations';
import { givenAdmin, PASSWORD } from '@townbell/tests/users';
import { ok, world } from '@townbell/tests/world';
import { beforeEach, expect, test } from 'vitest';

let admin, donation, id;

const ledger = async (view = 'all') => (await ok(admin.get(`/ledger?view=${view}`))).items;

beforeEach(async () => {
  [admin, donation] = [await givenAdmin(), await givenDonation('flutterwave')];
  donation.standIn.sendsWebhooks = true;
  await donation.choose('pay');
  [{ id }] = await ledger();
});

const detail = () => ok(admin.get(`/ledger/${id}`));
const dealWith = (flag) => admin.post(`/ledger/${id}/dealt-with`, { flag });
const refund = () => donation.standIn.refund(donation.reference);

const chargeBack = () =>
  donation.standIn.sendWebhook(world().url, {
    event: 'chargeback.initiated',
    data: { flw_ref: donation.standIn.allAttempts()[0].flw_ref },
  });

test('a row names its donor', async () => {
  expect(await ledger()).toMatchObject([{ donorName: 'Amina Bello' }]);
});

test('a row names nobody once its donor has deleted their account', async () => {
  await ok(donation.user.delete('/me', { password: PASSWORD }));

  expect(await detail()).toMatchObject({ userId: null, donorName: null });
});

test("a row has no checkout address, since that page shows the donor's email", async () => {
  const { checkoutUrl } = await givenDonation('paystack');

  expect(JSON.stringify(await ledger())).not.toContain(checkoutUrl);
});

test('the CSV names no donor', async () => {
  expect(String(await ok(admin.get('/ledger.csv')))).not.toContain('Amina');
});

test("a row leads to its own award, and none of the donor's others", async () => {
  expect((await detail()).points).toMatchObject([{ reason: 'donation', refId: id, amount: 5 }]);
});

test('a row shows that its award was taken back', async () => {
  await ok(admin.post(`/points/${(await detail()).points[0].id}/reversal`));

  expect((await detail()).points).toMatchObject([{ amount: 5 }, { amount: -5 }]);
});

test('a flag that is dealt with leaves the flagged list', async () => {
  await refund();

  await ok(dealWith('refund'));

  expect(await ledger('flagged')).toEqual([]);
});

test('a flag that is dealt with is not counted', async () => {
  await refund();

  await ok(dealWith('refund'));

  expect((await ok(admin.get('/ledger/totals'))).flagged).toBe(0);
});

test('a more serious flag brings a donation back to the list', async () => {
  await refund();
  await ok(dealWith('refund'));

  await chargeBack();

  expect(await ledger('flagged')).toMatchObject([{ flag: 'chargeback', isDealtWith: false }]);
});

test('a further payment brings a donation back to the list', async () => {
  await donation.choose('pay');
  await ok(dealWith('mismatch'));

  await donation.choose('pay');

  expect(await ledger('flagged')).toMatchObject([{ flag: 'mismatch' }]);
});

test('the same news again does not bring it back', async () => {
  await chargeBack();
  await ok(dealWith('chargeback'));

  await chargeBack();

  expect(await ledger('flagged')).toEqual([]);
});

test('a flag that came after the admin looked is not marked unseen', async () => {
  await refund();
  await chargeBack();

  expect((await dealWith('refund')).body.error.code).toBe('flagChanged');
});

test('dealing with a flag is audited', async () => {
  await refund();

  await ok(dealWith('refund'));

  expect((await ok(admin.get('/audit'))).items).toMatchObject([
    { action: 'donation.dealWithFlag', userName: 'Amina Bello', subjectName: donation.reference },
  ]);
});
