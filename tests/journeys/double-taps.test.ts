import { fireEvent } from '@testing-library/react-native/pure';
import { DAY } from '@townbell/contract/time';
import { givenEvent } from '../support/events.ts';
import { givenVolunteer } from '../support/users.ts';
import { ok } from '../support/world.ts';
import { openAppAs, openMenu, phone, screen, tap, waitFor } from './app.tsx';

let start = 0;
beforeEach(() => {
  start += 60_000;
  phone.device.tapFeedback = jest.fn();
});

/** A touch, some milliseconds after the test's first. */
const touchAt = (ms, pageY = 590) => ({ pageX: 180, pageY, timestamp: start + ms });

/** Each tap that counts gives a haptic before it acts. */
async function counts(name, touch) {
  phone.device.tapFeedback.mockClear();
  await tap(name, touch);
  return phone.device.tapFeedback.mock.calls.length > 0;
}

async function rsvpAtStart() {
  const { event } = await givenEvent({ startsIn: DAY });
  const user = await openAppAs(await givenVolunteer());
  await tap('Events');
  await tap(event.title);
  await tap('RSVP', touchAt(0));
  return { user, event };
}

test('a double tap on RSVP does not cancel it', async () => {
  const { user, event } = await rsvpAtStart();

  expect(await counts('Cancel RSVP', touchAt(300, 600))).toBe(false);

  await waitFor(async () =>
    expect((await ok(user.get(`/events/${event.id}`))).myStatus).toBe('going'),
  );
});

test('a tap in the same place counts after half a second', async () => {
  await rsvpAtStart();

  expect(await counts('Cancel RSVP', touchAt(500))).toBe(true);
});

test('a quick tap somewhere else counts', async () => {
  await rsvpAtStart();

  expect(await counts('Back', touchAt(100, 28))).toBe(true);
});

test('a double tap does not close the sheet that it opened', async () => {
  await openAppAs(await givenVolunteer());
  await openMenu('Account and privacy');
  await tap('Delete my account', touchAt(0));

  fireEvent.press(await screen.findByTestId('backdrop'), { nativeEvent: touchAt(300) });

  expect(screen.queryByLabelText('Close')).not.toBeNull();
});
