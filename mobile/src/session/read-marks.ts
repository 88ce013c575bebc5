import uuid from 'react-native-uuid';
import { z } from 'zod';
import type { Storage } from '../device/device';
import { logError } from '../device/log';
import { failureOf } from '../network/api-error';
import type { Api } from '../network/client';
import { JsonStore } from '../storage/json-store';

const StoredMark = z.object({ path: z.string(), body: z.looseObject({}).optional() });
type ReadMark = z.infer<typeof StoredMark>;

/**
 * What the user has read, until the server has heard of it. These stay out of the outbox, where
 * they would show as unsent work.
 */
export class ReadMarkQueue {
  private readonly store: JsonStore<ReadMark>;
  private waiting = new Map<string, ReadMark>();

  constructor(
    storage: Storage,
    userId: string,
    private readonly api: Api,
  ) {
    // Under the session's prefix, so that signing out removes them.
    this.store = new JsonStore(storage, `session:readMarks:${userId}:`, StoredMark);
  }

  async open(): Promise<void> {
    this.waiting = await this.store.all();
  }

  /** Tries to send it at once. With no signal, it waits for `sendAll`. */
  async add(mark: ReadMark): Promise<void> {
    const id = uuid.v4();
    this.waiting.set(id, mark);
    await this.store.put(id, mark).catch(logError);
    await this.send(id, mark).catch(logError);
  }

  async sendAll(): Promise<void> {
    for (const [id, mark] of this.waiting) await this.send(id, mark);
  }

  private async send(id: string, { path, body }: ReadMark): Promise<void> {
    try {
      await this.api.send('post', path, body);
    } catch (error) {
      // A refusal, as for an article that was retracted, would be the same next time.
      if (failureOf(error) !== 'refused') throw error;
    }
    this.waiting.delete(id);
    await this.store.remove(id);
  }
}
