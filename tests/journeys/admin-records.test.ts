import { givenDonation } from '../support/donations.ts';
import { givenTask } from '../support/tasks.ts';
import { givenAdmin, givenVolunteer, PASSWORD } from '../support/users.ts';
import { ok } from '../support/world.ts';
import { openAppAs, openMenu, see, seeLabel, seeNoMore, tap } from './app.tsx';

test('the audit log is narrowed to one admin, and says that their subject is deleted', async () => {
  const [admin, user] = [await givenAdmin(), await givenVolunteer()];
  await givenTask();
  await ok(admin.post(`/users/${user.id}/reset-code`));
  await ok(user.delete('/me', { password: PASSWORD }));
  await openAppAs(admin);
  await openMenu('Audit log');
  await see(/^By Chidi Okafor/);

  for (const name of ['Issued a reset code', 'Show only what Tunde Adeyemi did']) await tap(name);

  await seeNoMore(/^By Chidi Okafor/);
  await see('A deleted member');
});

test("an admin takes back a refunded donation's points, and marks its flag as dealt with", async () => {
  const { standIn, reference, choose, poll } = await givenDonation('flutterwave');
  await choose('pay').then(poll);
  await standIn.refund(reference);
  await openAppAs(await givenAdmin());
  await openMenu('Donation ledger');
  await see('Flagged (1)');

  for (const name of ['₦5,000 · Amina Bello', 'Take back 5 points', 'Yes, take them back'])
    await tap(name);
  await see('−5');
  for (const name of ['Mark as dealt with', 'Yes, it is dealt with']) await tap(name);
  await see('Refund · Dealt with');
  await tap('Back');

  await see('Flagged (0)');
});

test('the Overview charts how many joined each day, up to today', async () => {
  await givenVolunteer();
  await openAppAs(await givenAdmin());

  await openMenu('Overview');

  await seeLabel(/^Joined each day: .*day 0, \w+day 2$/);
});
