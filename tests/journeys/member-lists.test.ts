import { aMemberCsv, givenApprovedGroup } from '../support/groups.ts';
import { ok } from '../support/world.ts';
import {
  dataUri,
  fill,
  link,
  openAppAs,
  openMenu,
  phone,
  see,
  seeLabel,
  seeNoMore,
  tap,
} from './app.tsx';

async function openMemberList(csv = undefined) {
  const { leader, members } = await givenApprovedGroup();
  if (csv) await ok(leader.postFile(`${members}/import`, { mode: 'save' }, csv));
  await openAppAs(leader);
  await openMenu('My groups');
  await tap('Harbour Tailors');
  await tap('Member list');
  return { leader, members, listed: async () => (await ok(leader.get(members))).items };
}

async function chooseFile(csv) {
  await tap('Import CSV or Excel');
  phone.nextDocument = { ...phone.keep(dataUri(csv), 'text/csv'), label: 'tailors.csv' };
  await tap('Choose a file');
}

test('a leader imports 600 members, after a preview that names the bad row', async () => {
  await openMemberList();

  await chooseFile(`${aMemberCsv(600)}\nObi,123`);
  await see('Row 602: "123" is not a Nigerian phone number.');
  await tap('Import 600 members');

  await see('Add member');
  await see('600 members');
});

test('the preview says when a cell has a second number', async () => {
  await openMemberList();

  await chooseFile('Bisi Ajayi,08031112222/08051110000');

  await see('There is more than one number in 1 row. The first is taken.');
});

test('a leader changes the column that was guessed', async () => {
  const { listed } = await openMemberList();
  await chooseFile('Name,Shop phone,Own line\nBisi Ajayi,08051110000,08031112222');
  await see('Bisi Ajayi, +234 805 111 0000');

  for (const name of ['Change columns', 'Own line', 'Use these columns']) await tap(name);
  await see('Bisi Ajayi, +234 803 111 2222');
  await tap('Import 1 member');

  await see('1 member added.');
  expect(await listed()).toMatchObject([{ phone: '+2348031112222' }]);
});

test('an import that is tried again after a lost reply says how many it added', async () => {
  await openMemberList();
  await chooseFile(aMemberCsv(3));
  await see('Import 3 members');
  void link.loseReply(/import$/);
  await tap('Import 3 members');
  await see(/^We could not reach Townbell/);

  await tap('Import 3 members');

  await see('3 members added.');
});

test('an import that is answered late does not close the screen that the leader went back to', async () => {
  await openMemberList();
  await chooseFile(aMemberCsv(3));
  await see('Import 3 members');
  const release = link.holdReply(/import$/);
  await tap('Import 3 members');
  await tap('Back');
  release();
  await see('3 members added.');
  await tap('Add member');
  await see('Save member');
});

test.each([
  ['a short list', 3],
  ['a list longer than the phone holds', 120],
])('%s is searched by phone', async (_, count) => {
  await openMemberList(aMemberCsv(count));
  await see(`Tailor ${count}`);

  await fill({ 'Search by name or phone': '0806 000 0001' });

  await seeNoMore(`Tailor ${count}`);
  await see('Tailor 2');
});

test('with no signal, an import says that it is not kept for later', async () => {
  await openMemberList();
  await tap('Import CSV or Excel');

  phone.setSignal(false);

  await see('Offline. You need signal to go on.');
});

test('a name that was typed is still there after the sheet was closed', async () => {
  await openMemberList();
  await tap('Add member');
  await fill({ 'Full name': 'Bisi Ajayi' });

  await tap('Close');
  await tap('Add member');

  expect(await seeLabel('Full name')).toHaveDisplayValue('Bisi Ajayi');
});

test('a leader adds a member by hand, and removes them', async () => {
  await openMemberList();
  await tap('Add member');
  await fill({ 'Full name': 'Bisi Ajayi', 'Phone number': '0803 111 2222' });
  await tap('Save member');
  await seeNoMore('Save member');

  for (const name of ['+234 803 111 2222', 'Remove from the list', 'Yes, remove them'])
    await tap(name);

  await see('No members listed yet');
});

test("an edit shows what the leader's other phone changed, and then keeps both", async () => {
  const { leader, members, listed } = await openMemberList(aMemberCsv(1));
  await tap('Tailor 1');
  await fill({ 'Full name': 'Bisi Ajayi' });
  const [member] = await listed();
  await ok(leader.put(`${members}/${member.id}`, { ...member, phone: '08031112222' }));

  await tap('Save member');
  await see('Phone number is now: +234 803 111 2222');
  await tap('Save member');

  await seeNoMore('Save member');
  expect(await listed()).toMatchObject([{ fullName: 'Bisi Ajayi', phone: '+2348031112222' }]);
});
