import { DAY, HOUR } from '@townbell/contract/time';
import { givenEvent, rsvp } from '../support/events.ts';
import { givenCoordinator, givenVolunteer } from '../support/users.ts';
import { fromNow, ok, passTime } from '../support/world.ts';
import {
  fill,
  handedOff,
  openAppAs,
  openMenu,
  pickTime,
  screen,
  see,
  seeNoMore,
  tap,
} from './app.tsx';

async function openEventAs(user) {
  await openAppAs(user);
  await tap('Events');
  await tap('Ward town hall');
  await see('When');
}

async function openNewEventForm() {
  await openAppAs(await givenCoordinator());
  await openMenu('New event');
}

test("an event edit from an older copy shows what changed, and then keeps both coordinators' changes", async () => {
  const { event, coordinator } = await givenEvent({ startsIn: DAY });
  await openEventAs(await givenCoordinator());
  await tap('Edit event');
  await fill({ Title: 'Budget town hall' });
  await ok(coordinator.put(`/events/${event.id}`, { ...event, venue: 'The stadium' }));

  await tap('Save changes');
  await see('Venue is now: The stadium');
  await tap('Save changes');

  await see('Budget town hall');
  expect((await ok(coordinator.get(`/events/${event.id}`))).venue).toBe('The stadium');
});

test('a postponed event no longer says that the user is checked in', async () => {
  const [{ event, code, coordinator }, user] = [await givenEvent(), await givenVolunteer()];
  await user.post(`/events/${event.id}/checkin`, { code });
  await openEventAs(user);
  await see(/^You are checked in/);

  await coordinator.put(`/events/${event.id}`, {
    ...event,
    startsAt: fromNow(7 * DAY),
    endsAt: fromNow(8 * DAY),
  });

  await seeNoMore(/^You are checked in/);
});

test('an event that has ended offers no RSVP and cannot be cancelled', async () => {
  const { coordinator } = await givenEvent();
  passTime(3 * HOUR);
  await openAppAs(coordinator);
  await openMenu('Manage events');

  await tap('Ward town hall');

  await see('This event has ended.');
  expect(screen.queryAllByText(/^(RSVP|Cancel event)$/)).toHaveLength(0);
});

describe('an event that was cancelled after a check-in', () => {
  beforeEach(async () => {
    const { event, code, coordinator } = await givenEvent();
    await ok((await givenVolunteer()).post(`/events/${event.id}/checkin`, { code }));
    await ok(rsvp(await givenVolunteer({ fullName: 'Musa Yaro' }), event));
    await ok(coordinator.post(`/events/${event.id}/cancel`));
    await openAppAs(coordinator);
    await openMenu('Manage events');
    await tap('Past and cancelled');
    await tap('Ward town hall');
  });

  test('still shows who came', async () => {
    await tap('Attendance');

    await see(/^Checked in at/);
  });

  test('offers no check-in for those who did not come', async () => {
    await tap('Attendance');

    await see('Was going');
    expect(screen.queryByText('Check in')).toBeNull();
  });

  test('has no code to show', async () => {
    await see('Attendance');

    expect(screen.queryByText('Show check-in code')).toBeNull();
  });
});

test('whoever made an event is not told that they earned points at it', async () => {
  const { event, code, coordinator } = await givenEvent();
  await coordinator.post(`/events/${event.id}/checkin`, { code });

  await openEventAs(coordinator);

  await see('You are checked in.');
});

test("a pasted link's pin is shown in the maps app before the event is saved", async () => {
  await openNewEventForm();
  await fill({
    Coordinates: 'https://maps.example/place/Square/@6.4551,3.3841,13z/data=!3d6.4474!4d3.4012',
  });

  await tap('Check it on a map');

  expect(await handedOff('showPlace')).toEqual({ lat: 6.4474, lng: 3.4012 });
});

test('the event form refuses a position outside Nigeria', async () => {
  await openNewEventForm();
  await fill({ Coordinates: '3.3515, 6.6018' });

  await tap('Post event');

  await see(/^That is not in Nigeria/);
});

test('an end that has passed is caught while the event form is still open', async () => {
  await openNewEventForm();
  await fill({ Title: 'Clean-up rally', Venue: 'The square', Coordinates: '6.6018, 3.3515' });
  await tap('Rally');
  await pickTime('Starts', fromNow(-3 * HOUR));
  await pickTime('Ends', fromNow(-HOUR));

  await tap('Post event');

  await see('Choose an end that is still to come.');
  await see('Post event');
});

test('a code on show changes when another coordinator renews it', async () => {
  const { event, code, coordinator } = await givenEvent();
  await openEventAs(await givenCoordinator());
  await tap('Show check-in code');
  await see(code);

  const renewed = await ok(coordinator.post(`/events/${event.id}/checkin-code`));

  await see(renewed.code);
});
