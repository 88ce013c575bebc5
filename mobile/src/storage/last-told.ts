import { z } from 'zod';
import type { Storage } from '../device/device';
import { JsonStore } from './json-store';

/** The newest notice that this phone has told its user of, by the bell or by a notification. */
export class LastTold {
  private noticeId = 0;
  private readonly store: JsonStore<number>;

  constructor(storage: Storage, userId: string) {
    // Under the session's prefix, so that signing out removes it.
    this.store = new JsonStore(storage, `session:lastTold:${userId}:`, z.number());
  }

  async open(): Promise<void> {
    this.noticeId = (await this.store.all()).get('noticeId') ?? 0;
  }

  isBefore(noticeId: string): boolean {
    return this.noticeId < Number(noticeId);
  }

  async advanceTo(noticeId: string): Promise<void> {
    if (!this.isBefore(noticeId)) return;
    this.noticeId = Number(noticeId);
    await this.store.put('noticeId', this.noticeId);
  }
}
