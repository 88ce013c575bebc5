import { fireEvent } from '@testing-library/react-native/pure';
import { DAY } from '@townbell/contract/time';
import { Platform } from 'react-native';
import { givenVolunteer, IN_OTHER_STATE, PASSWORD } from '../support/users.ts';
import { passTime } from '../support/world.ts';
import {
  fill,
  handedOff,
  link,
  openApp,
  openAppAs,
  phone,
  phoneHasCached,
  restartApp,
  screen,
  see,
  seeLabel,
  tap,
} from './app.tsx';

async function chooseBySearch(level, search, name) {
  await fill({ [level]: search });
  await tap(name);
}

async function signInAs({ user }, password = PASSWORD) {
  await fill({ 'Phone number': user.phone, Password: password });
  await tap('Sign in');
}

async function registerWith(fields = {}) {
  await tap('Create account');
  await fill({
    'Full name': 'Musa Yaro',
    'Phone number': '0801 234 5678',
    Email: 'musa@example.com',
    Password: PASSWORD,
    ...fields,
  });
  await tap(/I am 18 or over/);
  await tap('Join Townbell');
}

test('check 1: a new user picks a polling unit, and Home shows 2 points and their ward', async () => {
  openApp();
  await tap('Create account');
  await fill({
    'Full name': 'Amina Bello',
    'Phone number': '+2348012345678',
    Email: 'amina@example.com',
    Password: PASSWORD,
  });
  await tap(/I am 18 or over/);
  await tap('Join Townbell');

  await chooseBySearch('State', 'lag', 'Lagos');
  await chooseBySearch('LGA', 'har', 'Harbour');
  await chooseBySearch('Ward', 'bell', 'Bell Square');
  await chooseBySearch('Polling unit', 'hall', '002 · Town Hall II');
  await tap('Save Town Hall II (24/11/01/002)');

  await seeLabel('2 points');
  await see('Bell Square · Harbour · Lagos');
});

test('a state is found by the name that people use', async () => {
  openApp();
  await signInAs(await givenVolunteer({ home: null }));

  await chooseBySearch('State', 'Lagos State', 'Lagos');

  await seeLabel('LGA list');
});

test('a registration whose reply is lost completes on Retry', async () => {
  openApp();
  void link.loseReply('POST /auth/register');
  await registerWith();

  await tap('Retry');

  await seeLabel('Polling unit code');
});

test('a common password is refused beside its field', async () => {
  openApp();

  await registerWith({ Password: 'password' });

  await see(/^That password is too easy to guess/);
});

test("the code on a voter's card fills in every level", async () => {
  openApp();
  await signInAs(await givenVolunteer({ home: null }));

  await fill({ 'Polling unit code': '24-11-02-001' });
  await tap('Save Yam Stalls (24/11/02/001)');

  await see('Market Side · Harbour · Lagos');
});

test("a state can be chosen from the phone's own list", async () => {
  const user = await givenVolunteer({ home: null });
  openApp();
  await signInAs(user);

  const list = await seeLabel('State list');
  fireEvent(list, 'valueChange', (await user.unit('19')).id);
  if (Platform.OS === 'ios') await tap('Choose Kano');

  await seeLabel('LGA list');
});

test('a phone number that is taken is refused beside the fields', async () => {
  const { user } = await givenVolunteer();
  openApp();

  await registerWith({ 'Phone number': user.phone });

  await see('That phone number or email already has an account.');
});

test('going back from a half-filled registration asks first', async () => {
  openApp();
  await tap('Create account');
  await fill({ 'Full name': 'Musa Yaro' });

  await tap('Back');

  await see('Leave this form?');
});

test('signing in with no signal offers Retry, which works once there is some', async () => {
  phone.setSignal(false);
  openApp();
  await signInAs(await givenVolunteer());
  await see(/We could not reach Townbell/);

  phone.setSignal(true);
  await tap('Retry');

  await seeLabel('2 points');
});

test('with no signal, the app opens on what it last showed, under the offline banner', async () => {
  await openAppAs(await givenVolunteer());
  await phoneHasCached('/home');

  phone.setSignal(false);
  restartApp();

  await see('Offline. Your work is saved on this phone.');
  await seeLabel('2 points');
});

test('coming to the front the next day earns the daily points, though the token has expired', async () => {
  await openAppAs(await givenVolunteer());
  phone.foreground.emit(false);
  passTime(DAY);

  phone.foreground.emit(true);

  await seeLabel('4 points');
});

test('the referral code goes to the share sheet', async () => {
  const { user } = await openAppAs(await givenVolunteer());

  await tap('Profile');
  await tap('Share code');

  expect(await handedOff('shareText')).toContain(user.referralCode);
});

test('after a change of polling unit, Profile says when it can next be changed', async () => {
  await openAppAs(await givenVolunteer());
  await tap('Profile');
  await tap('Change polling unit');

  await fill({ 'Polling unit code': IN_OTHER_STATE });
  await tap('Save Dye Pits (19/01/01/001)');
  await tap('Yes, change it');

  await see(/You can change this again on/);
});

test("check 12: a volunteer's menu has no Situation Room and no New task", async () => {
  openApp();
  await signInAs(await givenVolunteer());

  await tap('Menu');

  await see('Outbox');
  expect(screen.queryAllByText(/Situation Room|New task/)).toHaveLength(0);
});

test('Forgot password starts with the number that was typed to sign in', async () => {
  openApp();
  await fill({ 'Phone number': '0801 234 5678' });

  await tap('Forgot password?');

  expect((await seeLabel('Phone number or email')).props.value).toBe('0801 234 5678');
});
