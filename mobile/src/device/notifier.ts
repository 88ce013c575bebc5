import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifier, Reminder } from './device';
import { toPermission } from './permission';

const CHANNEL = 'event-reminders';

// Without this nothing shows while the app is open, and on Android no sound means no pop-up.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

/** Android shows its permission prompt only once a channel exists. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Event reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

const identifierOf = (eventId: string, at: Date): string => `${eventId}@${at.getTime()}`;

function reminderOf({ identifier, content }: Notifications.NotificationRequest): Reminder {
  const [eventId = '', time] = identifier.split('@');
  return {
    eventId,
    at: new Date(Number(time)),
    title: content.title ?? '',
    body: content.body ?? '',
  };
}

const scheduled = async (): Promise<Reminder[]> =>
  (await Notifications.getAllScheduledNotificationsAsync()).map(reminderOf);

let wasAsked = false;

/** Local notifications only. No push service is involved, and no push token is made. */
export const notifier: Notifier = {
  scheduled,

  async schedule(eventId, at, { title, body }) {
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: identifierOf(eventId, at),
      content: { title, body },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: CHANNEL,
      },
    });
  },

  async cancel(eventId) {
    const ours = (await scheduled()).filter((reminder) => reminder.eventId === eventId);
    for (const { at } of ours)
      await Notifications.cancelScheduledNotificationAsync(identifierOf(eventId, at));
  },

  async permission() {
    const answer = await Notifications.getPermissionsAsync();
    // From Android 13, a user who was never asked is reported as having said no.
    return !answer.granted && answer.canAskAgain && !wasAsked ? 'unasked' : toPermission(answer);
  },

  async askPermission() {
    wasAsked = true;
    await ensureChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  onOpened(listener) {
    function open(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(reminderOf(response.notification.request).eventId);
    }
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
