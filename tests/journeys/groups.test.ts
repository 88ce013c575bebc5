import { aPdf } from '../support/files.ts';
import { anApplication, givenApplication } from '../support/groups.ts';
import { givenAdmin, givenVolunteer } from '../support/users.ts';
import { ok } from '../support/world.ts';
import {
  dataUri,
  fill,
  link,
  openAppAs,
  openMenu,
  phone,
  phoneHasCached,
  restartApp,
  see,
  sharedText,
  takePhotos,
  tap,
} from './app.tsx';
import { phoneHasSaved } from './saved-replies.ts';

function putInPicker(label, bytes, type) {
  phone.nextDocument = { ...phone.keep(dataUri(bytes), type), label };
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
  for (const name of ['Use all of Bell Square', 'Next: leader', 'Next: members']) await tap(name);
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

const REJECT = { status: 'rejected', reason: 'Say more.' };
const TO_DOCUMENTS = ['Next: leader', 'Next: members', 'Next: documents'];

async function review(group, verdict) {
  await ok((await givenAdmin()).post(`/groups/${group.id}/review`, verdict));
}

async function openResubmission(leader) {
  await openAppAs(leader);
  await openMenu('My groups');
  for (const name of ['Harbour Tailors', 'Edit and submit again']) await tap(name);
}

test('a leader replaces one of two documents, and the other stays', async () => {
  const { leader, group } = await givenApplication({ documentCount: 2 });
  await ok(leader.upload('group', group.id, aPdf()));
  const { url } = await ok(leader.upload('group', group.id, aPdf()));
  await review(group, REJECT);
  await openResubmission(leader);

  for (const name of [...TO_DOCUMENTS, 'PDF 1']) await tap(name);
  await takePhotos(1);
  await tap('Submit');

  await see('Submitted');
  expect(await ok(leader.get(`/groups/${group.id}`))).toMatchObject({
    pdfUrls: [url],
    documentUrls: [url, expect.any(String)],
  });
});

test("a stale resubmission shows another phone's change, and then keeps both", async () => {
  const { leader, group } = await givenApplication();
  await review(group, REJECT);
  await openResubmission(leader);
  phone.setSignal(false);
  await fill({ 'Group name': 'Harbour Dressmakers' });
  for (const name of [...TO_DOCUMENTS, 'Submit']) await tap(name);
  await ok(
    leader.put(`/groups/${group.id}`, anApplication({ unitId: group.unitId, memberCount: 55 })),
  );
  await review(group, REJECT);
  phone.setSignal(true);

  await tap('Edit and send again');
  await see('Number of members is now: 55');
  for (const name of [...TO_DOCUMENTS, 'Submit']) await tap(name);

  await see('Submitted');
  expect(await ok(leader.get(`/groups/${group.id}`))).toMatchObject({
    name: 'Harbour Dressmakers',
    memberCount: 55,
  });
});

test('a review shows while a document is still unsent', async () => {
  const { leader, group } = await givenApplication();
  await review(group, REJECT);
  await openResubmission(leader);
  for (const name of TO_DOCUMENTS) await tap(name);
  await takePhotos(1);
  link.holdReply('POST /media');
  await tap('Submit');
  await see(/^Your words are in/);

  await review(group, { ...REJECT, reason: 'Still too little.' });

  await see('Review note: Still too little.');
});

test('a review that came on another screen can be read with no signal', async () => {
  const { leader, group } = await givenApplication();
  await openAppAs(leader);
  await phoneHasCached('/me/groups');
  await review(group, REJECT);
  await phoneHasSaved('"/me/groups"', 'rejected');

  phone.setSignal(false);
  restartApp();
  await openMenu('My groups');
  await tap('Harbour Tailors');

  await see('Edit and submit again');
});
