import type { Storage } from '../device/device';

/** Where saved replies are kept. They are all that the phone can afford to lose. */
export const CACHE_PREFIX = 'cache:';

export const keysUnder = async (storage: Storage, prefix: string): Promise<string[]> =>
  (await storage.keys()).filter((key) => key.startsWith(prefix));

/** JSON values under one prefix of the phone's storage, one key each, written in the order asked. */
export class Shelf<Value> {
  private lastTurn: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: Storage,
    private readonly prefix: string,
  ) {}

  async all(): Promise<Map<string, Value>> {
    const values = new Map<string, Value>();
    const read = async (key: string): Promise<void> => {
      const json = await this.storage.get(key);
      if (json !== null) values.set(key.slice(this.prefix.length), JSON.parse(json) as Value);
    };
    await Promise.all((await keysUnder(this.storage, this.prefix)).map(read));
    return values;
  }

  /** When storage is full, the cache gives way. */
  put(name: string, value: Value): Promise<void> {
    const json = JSON.stringify(value);
    return this.inTurn(async () => {
      try {
        await this.storage.set(this.prefix + name, json);
      } catch (error) {
        if (this.prefix.startsWith(CACHE_PREFIX)) throw error;
        await this.storage.remove(await keysUnder(this.storage, CACHE_PREFIX));
        await this.storage.set(this.prefix + name, json);
      }
    });
  }

  remove(name: string): Promise<void> {
    return this.inTurn(() => this.storage.remove([this.prefix + name]));
  }

  clear(): Promise<void> {
    return this.inTurn(async () => this.storage.remove(await keysUnder(this.storage, this.prefix)));
  }

  /** Sealing takes time, so without turns a removal could overtake the write before it. */
  private inTurn(write: () => Promise<void>): Promise<void> {
    const turn = this.lastTurn.then(write, write);
    this.lastTurn = turn;
    return turn;
  }
}
