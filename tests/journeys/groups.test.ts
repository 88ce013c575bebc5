import { aPdf } from '../support/files.ts';
import { aMemberCsv, givenApplication, givenApprovedGroup } from '../support/groups.ts';
import { givenAdmin, givenVolunteer } from '../support/members.ts';
import { countRows } from '../support/world.ts';
import {
  dataUri,
  fill,
  openAppAs,
  openMenu,
  phone,
  phoneHasCached,
  restartApp,
  see,
  seeNoMore,
  sharedText,
  tap,
} from './app.tsx';

function putInPicker(label, bytes, type) {
  phone.nextDocument = { ...phone.keep(dataUri(bytes), type), label };
}

async function openMemberList() {
  await openAppAs((await givenApprovedGroup()).leader);
  await openMenu('My groups');
  await tap('Harbour Tailors');
  await tap('Member list');
}

test('check 10: a draft survives a restart with no signal, is submitted, and reaches an admin', async () => {
  await openAppAs(await givenVolunteer());
  await phoneHasCached('/me/units');
  phone.setSignal(false);
  await openMenu('Support groups');
  await tap('Register a group');
  await fill({ 'Group name': 'Harbour Tailors' });
  await tap('Artisan');
  await tap('Area');
  await fill({ State: 'lag' });
  for (const name of ['Lagos', 'Use all of Lagos', 'Next: leader', 'Next: members'])
    await tap(name);
  await fill({ 'Number of members': '40', Description: 'Tailors of the market.' });
  await tap('Save draft');
  await see('Draft');

  restartApp();
  await openMenu('My groups');
  await tap('Harbour Tailors');
  await tap('Next: documents');
  putInPicker('certificate.pdf', aPdf(), 'application/pdf');
  await tap('Choose a PDF');
  await see('certificate.pdf');
  phone.setSignal(true);
  await tap('Submit');
  await see('Submitted');

  await openAppAs(await givenAdmin());
  await openMenu('Group applications');
  await tap('Harbour Tailors');
  await tap('Open PDF 1');
  expect(await sharedText()).toBe(String(aPdf()));
});

test('an admin approves an application', async () => {
  await givenApplication();
  await openAppAs(await givenAdmin());
  await openMenu('Group applications');

  for (const name of ['Harbour Tailors', 'Approve', 'Yes, approve']) await tap(name);

  await see('Approved');
});

test('a leader reads why an application was rejected, and sends it again', async () => {
  const { leader, group } = await givenApplication();
  await (
    await givenAdmin()
  ).post(`/groups/${group.id}/review`, { status: 'rejected', reason: 'Say more.' });
  await openAppAs(leader);
  await openMenu('My groups');

  for (const name of [
    'Review note: Say more.',
    'Edit and submit again',
    'Next: leader',
    'Next: members',
    'Next: documents',
    'Submit',
  ])
    await tap(name);

  await see('Submitted');
});

test('a leader imports 600 members, after a preview that names the bad row', async () => {
  await openMemberList();
  await tap('Import CSV');
  putInPicker('tailors.csv', `${aMemberCsv(600)}\nObi,123`, 'text/csv');

  await tap('Choose a file');
  await see('Row 602: "123" is not a Nigerian phone number.');
  await tap('Import 600 members');

  await fill({ 'Search by name': 'tailor 123' });
  await see('Tailor 123');
  expect(await countRows('group_members')).toBe(600);
});

test('a leader adds a member by hand, and removes them', async () => {
  await openMemberList();
  await tap('Add member');
  await fill({ 'Full name': 'Bisi Ajayi', 'Phone number': '0803 111 2222' });
  await tap('Save member');
  await seeNoMore('Save member');

  for (const name of ['+2348031112222', 'Remove from the list', 'Yes, remove them'])
    await tap(name);

  await see('No members listed yet');
});
