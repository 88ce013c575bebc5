import { givenAdmin, givenVolunteer } from '../support/users.ts';
import {
  fill,
  link,
  openApp,
  openAppAs,
  openMenu,
  phone,
  screen,
  see,
  seeLabel,
  seeNoMore,
  tap,
  waitFor,
} from './app.tsx';

async function signInWith(password) {
  const { user } = await givenVolunteer();
  openApp();
  await fill({ Email: user.email, Password: password });
  await tap('Sign in');
}

test('with no signal, Register does not say that anything is saved', async () => {
  openApp();
  await tap('Create account');

  phone.setSignal(false);

  await see('Offline. You need signal to go on.');
});

test('a refusal offers no Retry', async () => {
  await signInWith('not my password');

  await screen.findByTestId('problem');

  expect(screen.queryByText('Retry')).toBeNull();
});

test('a request that got no answer offers Retry', async () => {
  void link.dropRequest('POST /auth/login');

  await signInWith('not my password');

  await see('Retry');
});

async function saveBadPartyCode() {
  await openAppAs(await givenAdmin());
  await openMenu('Contests');
  await tap('New contest');
  await fill({ 'Party codes': 'OAK, ELM, ASH, F!R' });
  await tap('Save contest');
}

const errorOn = (label) => screen.getByLabelText(label).props.accessibilityHint;

test('a bad party code marks the field that holds the list', async () => {
  await saveBadPartyCode();

  await waitFor(() => expect(errorOn('Party codes')).toMatch(/party code/));
});

test('the mark goes once the party code is put right', async () => {
  await saveBadPartyCode();
  await waitFor(() => expect(errorOn('Party codes')).toBeDefined());

  await fill({ 'Party codes': 'OAK, ELM, ASH, FIR' });

  await waitFor(() => expect(errorOn('Party codes')).toBeUndefined());
});

async function startReportAgain() {
  await openAppAs(await givenVolunteer());
  for (const name of ['Report', 'Vote buying', 'Back', 'Report', 'Start again', 'Clear the form'])
    await tap(name);
  await seeNoMore('This is your saved draft.');
}

test('Start again clears the chips', async () => {
  await startReportAgain();

  expect(screen.queryByRole('radio', { name: 'Vote buying', checked: true })).toBeNull();
});

test('Start again leaves no draft behind', async () => {
  await startReportAgain();

  await tap('Back');
  await tap('Report');

  await seeLabel('Description');
  expect(screen.queryByText('This is your saved draft.')).toBeNull();
});
