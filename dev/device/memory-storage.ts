import type { Storage } from '@townbell/mobile/device/device';
import { later } from './later.ts';

const MEGABYTE = 1024 * 1024;

/** What a value takes up once it is sealed and in base64. */
const storedSize = (value: string): number => ((value.length + 28) * 4) / 3;

/** Storage with Android's limits: 6 MB in all, and a value over 2 MB cannot be read back. */
export function memoryStorage(capacity = 6 * MEGABYTE): Storage {
  const values = new Map<string, string>();
  return {
    keys: () => later(() => [...values.keys()]),
    remove: (keys) => later(() => keys.forEach((key) => values.delete(key))),

    get: (key) =>
      later(() => {
        const value = values.get(key) ?? null;
        if (value && storedSize(value) > 2 * MEGABYTE)
          throw new Error('Row too big to fit into CursorWindow');
        return value;
      }),

    set: (key, value) =>
      later(() => {
        let used = storedSize(value);
        for (const [otherKey, other] of values) if (otherKey !== key) used += storedSize(other);
        if (used > capacity) throw new Error('database or disk is full');
        values.set(key, value);
      }),
  };
}
