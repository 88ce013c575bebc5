import {
  type NoticeNotification,
  type Notifier,
  type Permission,
  type Reminder,
} from '@townbell/mobile/device/device';
import { later } from './later.ts';
import { Listeners } from './listeners.ts';

/** A Notifier that shows nothing, and records what it is asked. */
export class RecordingNotifier implements Notifier {
  readonly calls: (['schedule', string, Date] | ['cancel', string])[] = [];
  readonly taps = new Listeners<string>();
  readonly noticeTaps = new Listeners<string>();
  reminders: Reminder[] = [];
  /** Each notification that was raised and has not been dismissed. A repeat sounds again, so it counts. */
  shown: NoticeNotification[] = [];
  /** What the user will answer when they are asked. */
  answer: Permission = 'granted';
  /** The event whose reminder was tapped to start the app. */
  launchedBy: string | undefined;
  /** The notice whose notification was tapped to start the app. */
  launchedByNotice: string | undefined;
  private wasAsked = false;

  schedule(eventId: string, at: Date, words: Pick<Reminder, 'title' | 'body'>): Promise<void> {
    this.calls.push(['schedule', eventId, at]);
    return later(() => void this.reminders.push({ eventId, at, ...words }));
  }

  cancel(eventId: string): Promise<void> {
    this.calls.push(['cancel', eventId]);
    return later(() => {
      this.reminders = this.reminders.filter((reminder) => reminder.eventId !== eventId);
    });
  }

  scheduled(): Promise<Reminder[]> {
    return later(() => [...this.reminders]);
  }

  permission(): Promise<Permission> {
    return later(() => (this.wasAsked ? this.answer : 'unasked'));
  }

  askPermission(): Promise<Permission> {
    this.wasAsked = true;
    return this.permission();
  }

  onOpened(listener: (eventId: string) => void): () => void {
    if (this.launchedBy) listener(this.launchedBy);
    this.launchedBy = undefined;
    return this.taps.add(listener);
  }

  show(notification: NoticeNotification): Promise<void> {
    return later(() => void this.shown.push(notification));
  }

  onNoticeOpened(listener: (noticeId: string) => void): () => void {
    if (this.launchedByNotice) listener(this.launchedByNotice);
    this.launchedByNotice = undefined;
    return this.noticeTaps.add(listener);
  }

  dismissAll(): Promise<void> {
    return later(() => void (this.shown = []));
  }
}
