import { DAY, HOUR } from '@townbell/contract/time';
import { givenEvent, rsvp, VENUE } from '../support/events.ts';
import { givenCoordinator, givenVolunteer, pointsOf } from '../support/users.ts';
import { fromNow, ok, world } from '../support/world.ts';
import {
  fill,
  handedOff,
  openAppAs,
  openMenu,
  phone,
  pickTime,
  restartApp,
  screen,
  see,
  tap,
  waitFor,
} from './app.tsx';

async function openEvent(user = undefined) {
  await openAppAs(user ?? (await givenVolunteer()));
  await tap('Events');
  await tap('Ward town hall');
  await see('When');
}

async function scan(code, button = 'Check in') {
  await tap(button);
  await see('Stand-in camera');
  phone.codesInView.emit(code);
}

const expectReminders = (event, hoursBefore) =>
  waitFor(() =>
    expect(
      phone.notifier.reminders.map(({ at }) => (Date.parse(event.startsAt) - at) / HOUR),
    ).toEqual(hoursBefore),
  );

async function givenRsvpWithReminders() {
  const given = await givenEvent({ startsIn: 3 * DAY });
  await openEvent();
  await tap('RSVP');
  await see('Going');
  await expectReminders(given.event, [24, 1]);
  return given;
}

test('check 4: a scan two hours early is refused, and at the start it earns 10 points once', async () => {
  const [{ event, code }, user] = [
    await givenEvent({ startsIn: 2 * HOUR }),
    await givenVolunteer(),
  ];
  await openEvent(user);
  await tap('RSVP');
  await see('Going');

  await scan(code);
  await see(/^Check-in opens at/);
  world().setTime(event.startsAt);
  await scan(code, 'Scan again');

  await see('You are checked in, and earned 10 points.');
  await user.post(`/events/${event.id}/checkin`, { code });
  const { items } = (await user.get('/me/points')).body;
  expect(items.filter(({ reason }) => reason === 'event')).toMatchObject([{ amount: 10 }]);
});

test('a scan with no signal waits, and counts once there is some', async () => {
  const { code } = await givenEvent();
  await openEvent();
  phone.setSignal(false);
  await scan(code);
  await see('Waiting to send');

  phone.setSignal(true);

  await see('Checked in');
});

test('with the camera refused, the code can be typed', async () => {
  const { code } = await givenEvent();
  phone.isCameraAllowed = false;
  await openEvent();
  await tap('Check in');
  await see(/The camera is not available/);

  await fill({ 'Check-in code': code.toLowerCase() });
  await tap('Send code');

  await see('Checked in');
});

test('a mistyped code stays in its field, to be corrected', async () => {
  const { code } = await givenEvent();
  await openEvent();
  await tap('Check in');
  await fill({ 'Check-in code': 'WRONG0' });
  await tap('Send code');
  await see("That is not this event's check-in code.");
  expect(screen.getByLabelText('Check-in code').props.value).toBe('WRONG0');

  await fill({ 'Check-in code': code });
  await tap('Send code');

  await see('Checked in');
});

test('an event two hours off promises only the reminder that is still to come', async () => {
  await givenEvent({ startsIn: 2 * HOUR });
  await openEvent();

  await tap('RSVP');

  await see('1 hour before the start');
});

test('a user at the venue checks in by location', async () => {
  await givenEvent();
  await openEvent();
  await tap('Check in');

  await tap('Check in by location');

  await see('Checked in');
});

test('refusing location turns off that way of checking in, and leaves the QR code', async () => {
  const { code } = await givenEvent();
  phone.position = 'refused';
  await openEvent();
  await tap('Check in');

  await tap('Check in by location');

  await screen.findByRole('button', { name: 'Check in by location', disabled: true });
  phone.codesInView.emit(code);
  await see('Checked in');
});

test('once location is allowed, each event shows how far it is', async () => {
  await givenEvent({ lat: VENUE.lat + 0.0108 });
  await openAppAs(await givenVolunteer());
  await tap('Events');

  await tap('Show distances');

  await see(/1\.2 km away/);
});

test('refused notifications show a hint on Events that leads to Settings', async () => {
  await givenEvent({ startsIn: 3 * DAY });
  phone.notifier.answer = 'refused';
  await openEvent();
  await tap('Add reminder');
  await see('Going');

  await tap('Back');
  await tap('Notifications are off, so you will get no reminders.');

  await handedOff('openSettings');
  expect(phone.notifier.calls).toEqual([]);
});

test('an RSVP made with no signal sets its reminders at once', async () => {
  const { event } = await givenEvent({ startsIn: 3 * DAY });
  await openEvent();
  phone.setSignal(false);

  await tap('RSVP');

  await expectReminders(event, [24, 1]);
});

test('cancelling an RSVP removes its reminders', async () => {
  const { event } = await givenRsvpWithReminders();

  await tap('Cancel RSVP');

  await expectReminders(event, []);
});

test('when an event moves, a user who is going is told and their reminders follow', async () => {
  const { event, coordinator } = await givenRsvpWithReminders();

  const moved = await ok(
    coordinator.put(`/events/${event.id}`, { ...event, startsAt: fromNow(2 * DAY) }),
  );

  await see('Time or place changed');
  await expectReminders(moved, [24, 1]);
});

test('when an event is cancelled, a user who was going is told and their reminders go', async () => {
  const { event, coordinator } = await givenRsvpWithReminders();

  await coordinator.post(`/events/${event.id}/cancel`);

  await see('The coordinator cancelled this event.');
  await expectReminders(event, []);
});

test('a tap on a reminder starts the app at its event, even with no signal', async () => {
  const { event } = await givenRsvpWithReminders();
  phone.setSignal(false);

  phone.notifier.launchedBy = event.id;
  restartApp();

  await see('Reminders are on');
});

test("signing out removes the user's reminders", async () => {
  const { event } = await givenRsvpWithReminders();
  await tap('Back');

  await openMenu('Sign out');
  await tap('Yes, sign out');

  await expectReminders(event, []);
});

test('a coordinator posts an event in Lagos time, at their own location', async () => {
  await openAppAs(await givenCoordinator());
  await openMenu('New event');

  await fill({ Title: 'Clean-up rally', Venue: 'The square' });
  await tap('Rally');
  await pickTime('Starts', '2040-01-14T15:00:00+01:00');
  await pickTime('Ends', '2040-01-14T17:00:00+01:00');
  await tap('Use my location');
  await screen.findByDisplayValue('6.60180, 3.35150');
  await tap('Post event');

  await see(/^Sat 15:00 · The square/);
});

test('a check-in code that was opened once shows again with no signal', async () => {
  const { code, coordinator } = await givenEvent({ startsIn: 3 * DAY });
  await openEvent(coordinator);
  await tap('Show check-in code');
  await see(code);
  phone.setSignal(false);

  restartApp();
  for (const name of ['Events', 'Ward town hall', 'Show check-in code']) await tap(name);

  await see(code);
});

test('a coordinator finds a user in the attendance list and checks them in', async () => {
  const { event, coordinator } = await givenEvent();
  const musa = await givenVolunteer({ fullName: 'Musa Yaro' });
  for (const user of [musa, await givenVolunteer()]) await rsvp(user, event);
  await openEvent(coordinator);
  await tap('Attendance');
  await see('Amina Bello');

  await fill({ 'Search by name': 'musa' });
  await tap('Check in');

  await see(/^Checked in at/);
  expect(await pointsOf(musa)).toBe(12);
});

test('with no signal, a user who is too far away is told at once', async () => {
  await givenEvent({ lat: VENUE.lat + 0.0108 });
  await openEvent();
  phone.setSignal(false);
  await tap('Check in');

  await tap('Check in by location');

  await see(/^You are 1.2 km away/);
});
