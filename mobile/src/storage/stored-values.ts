import { z } from 'zod';
import type { Storage } from '../device/device';
import { logError } from '../device/log';

/** Raise this when the shape of a stored value changes, and convert the older ones in `decode`. */
const STORAGE_VERSION = 1;

const Versioned = z.object({ storageVersion: z.number(), value: z.unknown() });

export const encode = (value: unknown): string =>
  JSON.stringify({ storageVersion: STORAGE_VERSION, value });

function decode(json: string): unknown {
  const stored: unknown = JSON.parse(json);
  const versioned = Versioned.safeParse(stored).data;
  // The first release stored the same shapes as version 1, with no version round them.
  if (!versioned) return stored;
  if (versioned.storageVersion > STORAGE_VERSION)
    throw new Error('A stored value comes from a later release.');
  return versioned.value;
}

export const keysUnder = async (storage: Storage, prefix: string): Promise<string[]> =>
  (await storage.keys()).filter((key) => key.startsWith(prefix));

export interface StoredValues<Value> {
  /** By key, without the prefix. */
  values: Map<string, Value>;
  unreadableKeys: string[];
}

/** Reads each value under a prefix. One that is damaged, or is not of `shape`, costs only itself. */
export async function readUnder<Value>(
  storage: Storage,
  prefix: string,
  shape: z.ZodType = z.unknown(),
): Promise<StoredValues<Value>> {
  const found: StoredValues<Value> = { values: new Map(), unreadableKeys: [] };

  async function read(key: string): Promise<void> {
    try {
      const json = await storage.get(key);
      if (json === null) return;
      const value = decode(json);
      shape.parse(value);
      found.values.set(key.slice(prefix.length), value as Value);
    } catch (error) {
      logError(error);
      found.unreadableKeys.push(key);
    }
  }

  await Promise.all((await keysUnder(storage, prefix)).map(read));
  return found;
}
