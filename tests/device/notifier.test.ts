import { notifier } from '@townbell/mobile/device/notifier';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

jest.mock('expo-notifications', () => {
  const pending = new Map();
  return {
    pending,
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: async (request) => pending.set(request.identifier, request),
    cancelScheduledNotificationAsync: async (identifier) => pending.delete(identifier),
    getAllScheduledNotificationsAsync: async () => [...pending.values()],
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(),
  };
});

const WORDS = { title: 'Town hall', body: 'Sat 12 Jan, 15:00' };
const [EARLY, LATE] = [new Date('2030-01-11T14:00:00Z'), new Date('2030-01-12T13:00:00Z')];

beforeEach(() => Notifications.pending.clear());

test("cancelling an event removes both of its reminders, and no other event's", async () => {
  for (const [eventId, at] of [
    ['1', EARLY],
    ['1', LATE],
    ['12', LATE],
  ])
    await notifier.schedule(eventId, at, WORDS);

  await notifier.cancel('1');

  expect(await notifier.scheduled()).toEqual([{ eventId: '12', at: LATE, ...WORDS }]);
});

test('on Android, the channel is made before permission is asked', async () => {
  const channels = Notifications.setNotificationChannelAsync.mockClear().mock.calls;
  Notifications.requestPermissionsAsync.mockImplementation(async () => ({
    granted: Platform.OS === 'ios' || channels.length > 0,
  }));

  expect(await notifier.askPermission()).toBe('granted');
});

test('the tap that started the app names its event', async () => {
  await notifier.schedule('7', LATE, WORDS);
  const [request] = Notifications.pending.values();
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } });
  const open = jest.fn();

  notifier.onOpened(open);

  expect(open).toHaveBeenCalledWith('7');
});

describe("a tap on a notice's notification", () => {
  beforeEach(async () => {
    await notifier.show({ noticeId: '9', ...WORDS });
    const [request] = Notifications.pending.values();
    Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } });
  });

  test('names the notice', () => {
    const open = jest.fn();

    notifier.onNoticeOpened(open);

    expect(open).toHaveBeenCalledWith('9');
  });

  test('is not taken for a reminder', () => {
    const open = jest.fn();

    notifier.onOpened(open);

    expect(open).not.toHaveBeenCalled();
  });
});
