import { givenApprovedGroup } from '../support/groups.ts';
import { givenAdmin, givenVolunteer } from '../support/users.ts';
import { ok } from '../support/world.ts';
import { fill, handedOff, link, openAppAs, openMenu, see, seeNoMore, tap } from './app.tsx';

test('a member calls the leader of a group who has agreed to calls', async () => {
  await givenApprovedGroup({ sharesPhone: true });
  await openAppAs(await givenVolunteer());
  await openMenu('Support groups');

  for (const name of ['Harbour Tailors', 'Call the leader']) await tap(name);

  expect(await handedOff('dial')).toBe('+2348055550101');
});

test('a leader renames their group, and an admin approves the name', async () => {
  const { leader } = await givenApprovedGroup();
  await openAppAs(leader);
  await openMenu('My groups');
  for (const name of ['Harbour Tailors', 'Edit group']) await tap(name);
  await fill({ 'Group name': 'Harbour Dressmakers' });
  await tap('Save changes');
  await see('Change in review');

  await openAppAs(await givenAdmin());
  await openMenu('Group applications');
  for (const name of ['Harbour Tailors', 'Approve', 'Yes, approve']) await tap(name);

  await seeNoMore('Change in review');
  expect((await ok(leader.get('/groups'))).items).toMatchObject([{ name: 'Harbour Dressmakers' }]);
});

test('an admin withdraws a group, though the first reply is lost', async () => {
  const { group } = await givenApprovedGroup();
  await openAppAs(await givenAdmin());
  await openMenu('Group applications');
  for (const name of ['Approved', 'Harbour Tailors', 'Withdraw group']) await tap(name);
  await fill({ Reason: 'It campaigns for a party.' });
  link.loseReply(`POST /groups/${group.id}/withdraw`);

  await tap('Yes, withdraw it');

  await see('Withdrawn');
});
