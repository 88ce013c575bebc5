import type { z } from 'zod';
import type { Storage } from '../device/device';
import { isOutOfSpace } from '../device/out-of-space';
import { keysToEvictFor } from './saved-replies';
import { encode, keysUnder, readUnder, type StoredValues } from './stored-values';

/** JSON values under one prefix of the phone's storage, one key each, written in the order asked. */
export class JsonStore<Value> {
  private lastTurn: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: Storage,
    private readonly prefix: string,
    /** What a value must look like for the app to use it. */
    private readonly shape?: z.ZodType,
  ) {}

  /** A value that cannot be read is left in storage, and tried again at the next start. */
  read(): Promise<StoredValues<Value>> {
    return readUnder(this.storage, this.prefix, this.shape);
  }

  async all(): Promise<Map<string, Value>> {
    return (await this.read()).values;
  }

  /** When storage is full, saved replies give way one at a time until the value fits. */
  put(name: string, value: Value): Promise<void> {
    const key = this.prefix + name;
    const json = encode(value);
    return this.inTurn(async () => {
      if (await this.setIfRoom(key, json)) return;
      for (const evicted of await keysToEvictFor(this.storage, key)) {
        await this.storage.remove([evicted]);
        if (await this.setIfRoom(key, json)) return;
      }
      throw new Error('The disk is full.');
    });
  }

  remove(name: string): Promise<void> {
    return this.inTurn(() => this.storage.remove([this.prefix + name]));
  }

  clear(): Promise<void> {
    return this.inTurn(async () => this.storage.remove(await keysUnder(this.storage, this.prefix)));
  }

  private async setIfRoom(key: string, json: string): Promise<boolean> {
    try {
      await this.storage.set(key, json);
      return true;
    } catch (error) {
      if (isOutOfSpace(error)) return false;
      throw error;
    }
  }

  /** Sealing takes time, so without turns a removal could overtake the write before it. */
  private inTurn(write: () => Promise<void>): Promise<void> {
    const turn = this.lastTurn.then(write, write);
    this.lastTurn = turn;
    return turn;
  }
}
