import { DAY } from '@townbell/contract/time';
import { givenAdmin, givenVolunteer, PASSWORD } from '../support/users.ts';
import { countRows, passTime, world } from '../support/world.ts';
import {
  fill,
  link,
  openAppAs,
  openMenu,
  phone,
  restartApp,
  see,
  takePhotos,
  tap,
  waitFor,
} from './app.tsx';

const DELETED = /^Your account is deleted/;

const storageEmpties = () =>
  waitFor(async () => expect(await phone.device.storage.keys()).toEqual([]));

async function signOut() {
  await openMenu('Sign out');
  await tap('Yes, sign out');
  await see('Create account');
}

async function givenDraftWithPhoto() {
  await openAppAs(await givenVolunteer());
  await tap('Report');
  await takePhotos(1);
  await tap('Back');
}

async function deleteAccount() {
  await openMenu('Account and privacy');
  await tap('Delete my account');
  await fill({ 'Your password': PASSWORD });
  await tap('Delete my account for good');
}

test('signing out leaves nothing of the user on the phone', async () => {
  await openAppAs(await givenVolunteer());

  await signOut();

  await storageEmpties();
});

test('a sign-out with no signal reaches the server the next day, after a restart', async () => {
  await openAppAs(await givenVolunteer());
  phone.setSignal(false);
  await signOut();
  passTime(DAY);
  restartApp();
  await see('Create account');

  phone.setSignal(true);

  await waitFor(async () => expect(await countRows('sessions')).toBe(0));
});

test('a waiting sign-out is dropped when its sign-in has already ended', async () => {
  const user = await openAppAs(await givenVolunteer());
  phone.setSignal(false);
  await signOut();
  await user.post('/auth/logout-everywhere');

  phone.setSignal(true);

  await storageEmpties();
});

test('signing out everywhere is confirmed though its reply is lost', async () => {
  await openAppAs(await givenVolunteer());
  void link.loseReply('POST /auth/logout-everywhere');

  await openMenu('Account and privacy');
  await tap('Sign out everywhere');
  await tap('Yes, sign out');

  await see('You are signed out on every phone.');
});

test('a suspended user is told why they were signed out', async () => {
  const { id } = await openAppAs(await givenVolunteer());

  await (await givenAdmin()).put(`/users/${id}/suspension`, { suspended: true });

  await see(/because an administrator suspended your account/);
});

test('work queued before a forced sign-out is sent after signing in again', async () => {
  const { user } = await openAppAs(await givenVolunteer());
  await openMenu('Training');
  await tap(/Reporting with no signal/);
  await see('Mark complete');
  phone.setSignal(false);
  await tap('Mark complete');
  await see('Waiting to send');
  const otherPhone = await world().signIn({ phone: user.phone, password: PASSWORD });
  await otherPhone.put('/me/password', { password: PASSWORD, newPassword: 'quite another one' });
  phone.setSignal(true);
  await see(/your password was changed.*Your unsent work is kept/);

  await fill({ 'Phone number': user.phone, Password: 'quite another one' });
  await tap('Sign in');

  await waitFor(async () =>
    expect(await countRows(`points_entries where reason = 'training'`)).toBe(1),
  );
});

describe.each([
  ['arrives', () => undefined],
  ['is late', () => link.holdReply('DELETE /me')],
  ['is lost', () => void link.loseReply('DELETE /me')],
])('deleting an account, when the reply %s', (_, arrange) => {
  beforeEach(async () => {
    await givenDraftWithPhoto();
    arrange();
    await deleteAccount();
  });

  test('is confirmed once no draft is left', async () => {
    await see(DELETED);

    expect(await phone.device.storage.keys()).toEqual([]);
  });

  test('removes the unsent photos', async () => {
    await see(DELETED);

    expect(phone.kept.size).toBe(0);
  });
});

test('a deletion that the phone never heard back about is finished at the next start', async () => {
  await givenDraftWithPhoto();
  link.holdReply('DELETE /me');
  await deleteAccount();
  phone.foreground.emit(false);
  await waitFor(async () => expect(await countRows('users')).toBe(0));

  restartApp();

  await see(DELETED);
  expect(await phone.device.storage.keys()).toEqual([]);
});
