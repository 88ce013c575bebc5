import { z } from 'zod';
import type { Storage } from '../device/device';
import { readUnder } from './stored-values';

/** Where saved replies are kept. They are all that the phone can afford to lose. */
export const CACHE_PREFIX = 'cache:';

export const StoredReply = z.object({
  queryKey: z.array(z.unknown()).readonly(),
  data: z.unknown(),
  savedAt: z.number(),
  /** Needed for field work with no signal, and so the last to give way. */
  essential: z.boolean().optional(),
});
export type SavedReply = z.infer<typeof StoredReply>;

/** Version 0.1.0 saved each report that an officer opened with its reporter's name and phone. */
export const namesReporter = (data: unknown): data is { reporter?: unknown } =>
  typeof data === 'object' && data !== null && 'reporter' in data;

type Rank = Pick<SavedReply, 'essential' | 'savedAt'>;

/** Ordinary replies are evicted before essential ones, and older before newer. */
export const evictionOrder = (a: Rank, b: Rank): number =>
  Number(a.essential ?? false) - Number(b.essential ?? false) || a.savedAt - b.savedAt;

/**
 * The keys of the replies that may be evicted so that `key` can be stored, in that order. Unsent
 * work may evict any reply, but a reply never evicts an essential one.
 */
export async function keysToEvictFor(storage: Storage, key: string): Promise<string[]> {
  const { values, unreadableKeys } = await readUnder<SavedReply>(
    storage,
    CACHE_PREFIX,
    StoredReply,
  );
  const replies = [...values]
    .filter(([, reply]) => !(reply.essential && key.startsWith(CACHE_PREFIX)))
    .sort(([, a], [, b]) => evictionOrder(a, b));
  return [...unreadableKeys, ...replies.map(([name]) => CACHE_PREFIX + name)];
}
