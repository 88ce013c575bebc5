import { CONSENT_VERSION } from '@townbell/contract/privacy';
import { givenIncident } from '../support/reports.ts';
import { earnPoints } from '../support/tasks.ts';
import { givenAdmin, givenOfficer, givenVolunteer, PASSWORD } from '../support/users.ts';
import { ok } from '../support/world.ts';
import {
  fill,
  link,
  openApp,
  openAppAs,
  openMenu,
  phone,
  phoneHasCached,
  see,
  seeLabel,
  seeNoMore,
  sharedText,
  tap,
  waitFor,
} from './app.tsx';

async function openAccount(entry) {
  await openMenu('Account and privacy');
  await tap(entry);
}

async function openMemberAsAdmin(user) {
  await openAppAs(await givenAdmin());
  await openMenu('Members');
  await tap('Find by phone or email');
  await fill({ 'Phone number or email': user.user.phone });
  await tap('Find');
  await see(user.user.email);
}

test('a recovery code made in the app gets a user back in after they forget their password', async () => {
  const { user } = await openAppAs(await givenVolunteer());
  await openAccount('Make a recovery code');
  await fill({ 'Your password': PASSWORD });
  await tap('Make my code');
  const code = (await see(/^\w{4}-\w{4}-\w{4}$/)).props.children;
  for (const name of ['I have written it down', 'Sign out everywhere', 'Yes, sign out'])
    await tap(name);

  await tap('Forgot password?');
  await fill({
    'Phone number or email': user.email,
    'Recovery or reset code': code,
    'New password': 'something else',
  });
  await tap('Set new password');

  await seeLabel('2 points');
});

test('a change of email shows at once', async () => {
  await openAppAs(await givenVolunteer());
  await openAccount('Name, phone and email');

  await fill({ Email: 'amina@example.org', 'Your password': PASSWORD });
  await tap('Save details');

  await see(/amina@example.org$/);
});

describe('details saved over a change from another phone', () => {
  let user;

  beforeEach(async () => {
    user = await openAppAs(await givenVolunteer());
    await openAccount('Name, phone and email');
    await fill({ Email: 'amina@example.org', 'Your password': PASSWORD });
    await ok(user.put('/me', { ...user.user, fullName: 'Amina Yusuf', password: PASSWORD }));
    await tap('Save details');
    await see('Full name is now: Amina Yusuf');
  });

  test('keep both changes when saved again', async () => {
    await tap('Save details');

    await see(/amina@example.org$/);
    expect((await ok(user.get('/me'))).fullName).toBe('Amina Yusuf');
  });

  test('leave no password on the phone', async () => {
    const { storage } = phone.device;

    const stored = await Promise.all((await storage.keys()).map((key) => storage.get(key)));

    expect(stored.join()).not.toContain(PASSWORD);
  });
});

test('a reset whose reply is lost completes on Retry', async () => {
  const user = await givenVolunteer();
  const { code } = await ok(user.post('/me/recovery-code', { password: PASSWORD }));
  openApp();
  void link.loseReply('POST /auth/reset');
  await tap('Forgot password?');
  await fill({
    'Phone number or email': user.user.email,
    'Recovery or reset code': code,
    'New password': 'something else',
  });
  await tap('Set new password');

  await tap('Retry');

  await seeLabel('2 points');
});

test('a change of password whose reply is lost completes on Retry', async () => {
  await openAppAs(await givenVolunteer());
  void link.loseReply('PUT /me/password');
  await openAccount('Change password');
  await fill({ 'Current password': PASSWORD, 'New password': 'something else' });
  await tap('Save password');

  await tap('Retry');

  await see('Your password is changed.');
});

test('a user who agreed to an older notice reads the new one and agrees', async () => {
  const user = await openAppAs(await givenVolunteer({ consentVersion: 1 }));

  await tap(/Read the new notice/);
  await tap('I agree');

  await see('in your ward');
  await seeNoMore('Read the new notice');
  expect((await ok(user.get('/me'))).consentVersion).toBe(CONSENT_VERSION);
});

test('a new notice does not stand between a user and a report', async () => {
  await openAppAs(await givenVolunteer({ consentVersion: 1 }));
  await see('Read the new notice');

  await tap('Report');

  await see('Take photo');
});

test('the privacy notice, which names the operator, can be read before joining', async () => {
  openApp();

  await tap('Create account');
  await tap('Read the privacy notice');

  await see(/^The Test Movement holds it.*never sold/);
});

test('a user downloads their data', async () => {
  const { user } = await openAppAs(await givenVolunteer());

  await openAccount('Download my data');

  expect(JSON.parse(await sharedText()).profile.email).toBe(user.email);
});

test('an admin makes a volunteer the coordinator of a state', async () => {
  await openMemberAsAdmin(await givenVolunteer());

  for (const name of ['Set role', 'Coordinator', 'Area']) await tap(name);
  await fill({ State: 'kan' });
  for (const name of ['Kano', 'Use all of Kano', 'Save role']) await tap(name);

  await see('Coordinator · Kano');
});

test('points that an admin takes back are recorded in the audit log', async () => {
  const user = await givenVolunteer();
  await earnPoints(user, 50);
  await openMemberAsAdmin(user);

  await tap('Take back 50 points');
  await tap('Yes, take them back');
  await see('−50');

  for (const name of ['Back', 'Back', 'Audit log']) await tap(name);
  await see('Took back points');
});

test("a new role's tools appear in an open menu", async () => {
  const user = await openAppAs(await givenVolunteer());
  await tap('Menu');

  await (await givenAdmin()).put(`/users/${user.id}/role`, { role: 'officer' });

  await see('Situation Room');
});

test('when an officer is stood down, the reports that they read leave their phone', async () => {
  const { id, description } = await givenIncident();
  const officer = await openAppAs(await givenOfficer());
  await openMenu('Situation Room');
  await tap('Feed');
  await tap(description);
  await phoneHasCached(`/incidents/${id}`);

  await (await givenAdmin()).put(`/users/${officer.id}/role`, { role: 'volunteer' });

  await waitFor(async () =>
    expect((await phone.device.storage.keys()).join()).not.toContain('/incidents'),
  );
});
