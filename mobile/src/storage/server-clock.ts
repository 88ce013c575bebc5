import { MINUTE } from '@townbell/contract/time';
import type { Storage } from '../device/device';
import { logError } from '../device/log';
import { JsonStore } from './json-store';

/** What the two clocks read when the server answered. */
export interface Contact {
  serverTime: number;
  phoneTime: number;
}

/** The server's time at a contact, plus what the phone counted from then until `phoneTime`. */
export const serverTimeAt = (phoneTime: number, contact: Contact | undefined): number =>
  contact ? contact.serverTime + Math.max(0, phoneTime - contact.phoneTime) : phoneTime;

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

  now(): number {
    return serverTimeAt(Date.now(), this.lastContact);
  }

  hasPassed(time: string): boolean {
    return Date.parse(time) < this.now();
  }
}
