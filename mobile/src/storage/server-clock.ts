import { MINUTE } from '@townbell/contract/time';
import type { Storage } from '../device/device';
import { logError } from '../device/log';
import { JsonStore } from './json-store';

/** What the two clocks read when the server answered. */
export interface Contact {
  serverTime: number;
  phoneTime: number;
}

const SAVE_EVERY = MINUTE;

/** The server's time as the phone last heard it. Cheap phones lose their own with their battery. */
export class ServerClock {
  lastContact: Contact | undefined;
  private savedServerTime = 0;
  private readonly store: JsonStore<Contact>;

  constructor(storage: Storage) {
    // Under the session's prefix, so that signing out removes it.
    this.store = new JsonStore(storage, 'session:clock:');
  }

  async open(): Promise<void> {
    const saved = await this.store.all().catch(logError);
    if (saved) this.lastContact ??= saved.get('lastContact');
  }

  noteContact(serverTime: number): void {
    this.lastContact = { serverTime, phoneTime: Date.now() };
    if (Math.abs(serverTime - this.savedServerTime) < SAVE_EVERY) return;
    this.savedServerTime = serverTime;
    this.store.put('lastContact', this.lastContact).catch(logError);
  }

  /** The time of the last contact, plus what the phone has counted since. */
  now(): number {
    if (!this.lastContact) return Date.now();
    const { serverTime, phoneTime } = this.lastContact;
    return serverTime + Math.max(0, Date.now() - phoneTime);
  }

  hasPassed(time: string): boolean {
    return Date.parse(time) < this.now();
  }
}
