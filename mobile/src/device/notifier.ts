import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifier, Reminder } from './device';
import { toPermission } from './permission';

const REMINDERS = { id: 'event-reminders', name: 'Event reminders' };
const NOTICES = { id: 'notices', name: 'News for you' };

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
async function ensureChannel({ id, name }: { id: string; name: string }): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(id, {
    name,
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

/** Hears of taps on the notifications whose identifier matches, and gives the id that is in it. */
function onTap(identifier: RegExp, listener: (id: string) => void): () => void {
  function open(response: Notifications.NotificationResponse | null): void {
    const id = response?.notification.request.identifier.match(identifier)?.[1];
    if (!id) return;
    Notifications.clearLastNotificationResponse();
    listener(id);
  }
  open(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(open);
  return () => subscription.remove();
}

let wasAsked = false;

/** Local notifications only. No push service is involved, and no push token is made. */
export const notifier: Notifier = {
  scheduled,

  async schedule(eventId, at, { title, body }) {
    await ensureChannel(REMINDERS);
    await Notifications.scheduleNotificationAsync({
      identifier: identifierOf(eventId, at),
      content: { title, body },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: REMINDERS.id,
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
    await ensureChannel(REMINDERS);
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  onOpened: (listener) => onTap(/^(\d+)@/, listener),

  async show({ noticeId, title, body }) {
    await ensureChannel(NOTICES);
    await Notifications.scheduleNotificationAsync({
      identifier: `notice:${noticeId}`,
      content: { title, body },
      trigger: { channelId: NOTICES.id },
    });
  },

  onNoticeOpened: (listener) => onTap(/^notice:(\d+)$/, listener),

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
};
