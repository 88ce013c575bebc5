import { DAY, HOUR } from '@townbell/contract/time';
import { givenCrowd, givenEvent, rsvp } from '../support/events.ts';
import { givenVolunteer } from '../support/users.ts';
import { ok, passTime } from '../support/world.ts';
import { fill, openAppAs, phone, restartApp, screen, see, tap } from './app.tsx';
import { loseSignalAfter, phoneHasSaved } from './saved-replies.ts';

async function openEvent() {
  await tap('Events');
  await tap('Ward town hall');
  await see('When');
}

async function loseSignal() {
  await phoneHasSaved('"nearby"', 'Ward town hall');
  phone.setSignal(false);
}

test('an event cancelled while another tab is open shows as cancelled on Home with no signal', async () => {
  const [{ event, coordinator }, user] = [
    await givenEvent({ startsIn: DAY }),
    await givenVolunteer(),
  ];
  await rsvp(user, event);
  await openAppAs(user);
  await see('Going');
  await tap('Menu');
  const { cancelledAt } = await ok(coordinator.post(`/events/${event.id}/cancel`));
  await phoneHasSaved('/me/events', cancelledAt);
  phone.setSignal(false);

  await tap('Home');

  await see('Ward town hall is cancelled');
  expect(screen.queryByText('Going')).toBeNull();
});

test('an event is next on Home though the signal went as its RSVP was confirmed', async () => {
  await givenEvent({ startsIn: DAY });
  await openAppAs(await givenVolunteer());
  await phoneHasSaved('/me/events', 'items');
  await openEvent();
  loseSignalAfter('/rsvp');
  await tap('RSVP');
  await see('Sent');

  restartApp();

  await see('Your next event');
  await see('Going');
});

test("a coordinator shows the code of tomorrow's event with no signal, having never opened it", async () => {
  const { code, coordinator } = await givenEvent({ startsIn: 20 * HOUR });
  await openAppAs(coordinator);
  await phoneHasSaved('/checkin-code', code);
  await loseSignal();
  restartApp();

  await openEvent();
  await tap('Show check-in code');

  await see(code);
});

test('with no signal, a coordinator finds the last of 600 to RSVP in a list never opened', async () => {
  const { event, coordinator } = await givenEvent();
  await givenCrowd(event, 599);
  await rsvp(await givenVolunteer({ fullName: 'Musa Yaro' }), event);
  await openAppAs(coordinator);
  await phoneHasSaved('/attendees', 'Musa Yaro');
  await loseSignal();
  restartApp();
  await openEvent();
  await tap('Attendance');

  await fill({ 'Search by name': 'musa' });

  await see('Musa Yaro');
});

test('with no signal, a search of a list too long to keep says how much of it was searched', async () => {
  const { event, coordinator } = await givenEvent();
  await givenCrowd(event, 2001);
  await openAppAs(coordinator);
  await phoneHasSaved('/attendees', 'Guest');
  await loseSignal();
  await openEvent();
  await tap('Attendance');

  await fill({ 'Search by name': 'musa' });

  await see(/^Only the 2,000 names on this phone were searched/);
});

test('a check-in by location with no signal warns the user to scan the code', async () => {
  await givenEvent();
  await openAppAs(await givenVolunteer());
  await loseSignal();
  await openEvent();
  await tap('Check in');

  await tap('Check in by location');

  await see(/^Scan the QR code before you leave/);
});

test("a scan counts though the phone's clock lost five hours, and the coordinator sees the doubt", async () => {
  const { code, coordinator } = await givenEvent();
  await openAppAs(await givenVolunteer());
  await loseSignal();
  await openEvent();
  await tap('Check in');
  await see('Stand-in camera');
  phone.codesInView.emit(code);
  await see('Waiting to send');
  passTime(5 * HOUR);
  phone.setSignal(true);
  await see('Checked in');

  await openAppAs(coordinator);
  for (const name of ['Menu', 'Manage events', 'Ward town hall', 'Attendance']) await tap(name);

  await see(/^Checked in, time uncertain/);
});
