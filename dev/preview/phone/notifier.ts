import type { Notifier, Permission } from '@townbell/mobile/device/device';
import { later } from '../../device/later.ts';
import type { Listeners } from '../../device/listeners.ts';
import type { PhoneState, PhoneStore } from './state.ts';

export interface Taps {
  /** Tell this an event's id. */
  onReminder: Listeners<string>;
  /** Tell this a notice's id. */
  onNotification: Listeners<string>;
}

/** Keeps notifications and reminders in the phone's state, from which the controls list them. */
export function listingNotifier(state: PhoneStore, taps: Taps): Notifier {
  const change = (update: (current: PhoneState) => Partial<PhoneState>): Promise<void> =>
    later(() => state.setState(update));

  function permission(): Permission {
    const { wasAskedToNotify, allowsNotifications } = state.getState();
    if (!allowsNotifications) return 'refused';
    return wasAskedToNotify ? 'granted' : 'unasked';
  }

  return {
    permission: () => later(permission),
    askPermission: () => change(() => ({ wasAskedToNotify: true })).then(permission),
    schedule: (eventId, at, words) =>
      change(({ reminders }) => ({
        reminders: [...reminders, { ...words, eventId, at: at.getTime() }],
      })),
    cancel: (eventId) =>
      change(({ reminders }) => ({
        reminders: reminders.filter((reminder) => reminder.eventId !== eventId),
      })),
    scheduled: () =>
      later(() => state.getState().reminders.map((each) => ({ ...each, at: new Date(each.at) }))),
    show: (shown) =>
      change(({ notifications }) => ({
        notifications: [shown, ...notifications.filter((each) => each.noticeId !== shown.noticeId)],
      })),
    dismissAll: () => change(() => ({ notifications: [] })),
    onOpened: taps.onReminder.add,
    onNoticeOpened: taps.onNotification.add,
  };
}
