import { lagosMonth } from '@townbell/contract/areas';
import { DAY, formatInLagos } from '@townbell/contract/time';
import { ScrollView } from 'react-native';
import { givenEvent } from '../support/events.ts';
import { givenApprovedGroup } from '../support/groups.ts';
import { AGREES, finishModules, peopleOf } from '../support/people.ts';
import { earnPoints } from '../support/tasks.ts';
import {
  givenAdmin,
  givenCoordinator,
  givenVolunteer,
  HOME,
  IN_OTHER_LGA,
  IN_OTHER_STATE,
  IN_OTHER_WARD,
  LGA,
  PASSWORD,
  WARD,
} from '../support/users.ts';
import { countRows, ok, world } from '../support/world.ts';
import {
  fill,
  handedOff,
  link,
  openApp,
  openAppAs,
  openMenu,
  phone,
  phoneHasCached,
  restartApp,
  screen,
  see,
  seeLabel,
  seeNoMore,
  sharedText,
  tap,
  waitFor,
} from './app.tsx';

/** Four taps, from the list that shows the vacancy. */
async function fillVacancy(area, name) {
  await tap(area);
  await tap('Appoint a coordinator');
  await tap(name);
  await tap('Yes, appoint');
  await see('Remove');
}

async function acceptInvitation(message) {
  const page = await (await world().fetch(message.split('\n').at(-1))).text();
  await phone.device.storage.remove(['session:current']);
  [phone.firstLink] = /townbell:[^"]+/.exec(page);
  restartApp();

  await see('Join Townbell');
  await fill({
    'Full name': 'Musa Yaro',
    'Phone number': '0801 234 5678',
    Email: 'musa@example.com',
    Password: PASSWORD,
  });
  await tap('My coordinators may call me');
  await tap(/I am 18 or over/);
  await tap('Join Townbell');
  await fill({ 'Polling unit code': HOME });
  await tap(`Save Town Hall I (${HOME})`);
  await see('in your ward');
  return world().signIn({ email: 'musa@example.com', password: PASSWORD });
}

async function doOneOfEverything(user) {
  const { event, code } = await givenEvent();
  await ok(user.post(`/events/${event.id}/checkin`, { code }));
  await earnPoints(user, 10);
  await finishModules(user);
  await givenApprovedGroup();
}

test('an empty movement gains a chain of coordinators, and the last invites, finds and calls a member', async () => {
  const ofState = await givenVolunteer({ fullName: 'Sani Dogo', home: IN_OTHER_LGA });
  const ofLga = await givenVolunteer({ fullName: 'Lola Ibe', home: IN_OTHER_WARD });
  const ofWard = await givenVolunteer({ fullName: 'Wale Jang' });

  await openAppAs(await givenAdmin({ home: IN_OTHER_STATE }));
  await openMenu('My area');
  await fillVacancy('Lagos', 'Sani D.');

  await openAppAs(ofState);
  await openMenu('My area');
  await fillVacancy('Harbour', 'Lola I.');

  await openAppAs(ofLga);
  await openMenu('My area');
  await fillVacancy('Bell Square', 'Wale J.');

  await openAppAs(ofWard);
  await openMenu('My people');
  await tap('Invite');
  await tap('Share link');
  await doOneOfEverything(await acceptInvitation(await handedOff('shareText')));

  await openAppAs(ofWard);
  await openMenu('My area');
  const members = await countRows(
    `users join units on units.id = home_unit_id where starts_with(code, '${WARD}')`,
  );
  for (const figure of [
    `${members} members`,
    `${members} active`,
    '1 trained',
    '1 task done',
    '1 check-in',
    '1 group',
  ])
    await seeLabel(figure);

  await tap('People');
  await fill({ 'Search by name or phone': 'yaro' });
  await tap('Call Musa Yaro');
  expect(await handedOff('dial')).toBe('+2348012345678');

  await tap('Invite');
  await see('1 joined · 20 points earned');
});

test('a removal whose reply is lost can be confirmed again, and leaves a vacancy', async () => {
  await givenCoordinator();
  await openAppAs(await givenCoordinator({ scope: LGA }));
  await openMenu('My area');
  await tap('Bell Square');
  await tap('Remove');
  void link.loseReply(/^PUT .+role$/);
  await tap('Yes, remove');
  await see(/We could not reach Townbell/);

  await tap('Yes, remove');

  await see('Bell Square has no coordinator.');
});

test("the report that is shared is the chosen month's", async () => {
  const earlier = Date.now() - 70 * DAY;
  await openAppAs(await givenCoordinator());
  await openMenu('My area');
  await tap(formatInLagos(Date.now(), 'MMM yyyy'));
  await tap(formatInLagos(earlier, 'MMM yyyy'));
  await seeLabel('0 members');

  await tap('Share CSV');

  expect(await sharedText()).toContain(lagosMonth(earlier));
});

test('with no signal, a coordinator can still find and call someone whom they have listed', async () => {
  const { user } = await givenVolunteer(AGREES);
  await openAppAs(await givenCoordinator());
  await openMenu('My people');
  await phoneHasCached('/people');
  phone.setSignal(false);
  restartApp();

  await openMenu('My people');
  await fill({ 'Search by name or phone': 'bello' });
  await tap('Call Amina Bello');

  expect(await handedOff('dial')).toBe(user.phone);
});

test('a user who was never asked is asked once on Home, and saving unticked says no', async () => {
  const user = await openAppAs(await givenVolunteer());

  await tap('May your coordinators call you?');
  await tap('Save my choice');

  await seeNoMore('May your coordinators call you?');
  expect((await ok(user.get('/me'))).sharesWithCoordinators).toBe(false);
});

test('a user takes their number back in Account', async () => {
  await openAppAs(await givenVolunteer(AGREES));
  await openMenu('Account and privacy');

  await tap('Calls from your coordinators');
  await tap('My coordinators may call me');
  await tap('Save my choice');

  await see('Not allowed');
  expect(await peopleOf(await givenCoordinator())).toMatchObject([{ phone: null }]);
});

test('a user calls their coordinator from Profile', async () => {
  const coordinator = await givenCoordinator();
  await ok(coordinator.put('/me/contact', { shared: true, audience: 'members' }));
  await openAppAs(await givenVolunteer());

  await tap('Profile');
  await tap('Call Chidi Okafor');

  expect(await handedOff('dial')).toBe(coordinator.user.phone);
});

test('a new user is offered a recovery code until they have one', async () => {
  await openAppAs(await givenVolunteer());

  await tap('Get a recovery code');
  await fill({ 'Your password': PASSWORD });
  await tap('Make my code');

  await seeNoMore('Get a recovery code');
  await see(/^\w{4}-\w{4}-\w{4}$/);
});

// A touch in a sheet passes through the scroll views of the screen that opened it.
test('with the keyboard open in a sheet on Home, no scroll view takes the first tap', async () => {
  await openAppAs(await givenVolunteer());
  await tap('Get a recovery code');
  await see('Make my code');
  const settings = screen
    .UNSAFE_getAllByType(ScrollView)
    .map(({ props }) => props.keyboardShouldPersistTaps);
  expect(settings).toEqual(['handled', 'handled']);
});

test('an invitation opened over a half-filled form adds its code and keeps the rest', async () => {
  openApp();
  await tap('Create account');
  await fill({ 'Full name': 'Musa Yaro' });

  phone.links.emit('townbell://join/ABC2345');

  const code = await seeLabel('Referral code (optional)');
  await waitFor(() => expect(code).toHaveDisplayValue('ABC2345'));
  expect(await seeLabel('Full name')).toHaveDisplayValue('Musa Yaro');
});
