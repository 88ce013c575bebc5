import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import type { Storage } from '../device/device';
import { logError } from '../device/log';
import { isGone } from '../network/api-error';
import { JsonStore } from '../storage/json-store';
import {
  CACHE_PREFIX,
  evictionOrder,
  namesReporter,
  StoredReply,
  type SavedReply,
} from '../storage/saved-replies';
import { removeFromLists } from './listings';

/** Android allows 6 MB in all and cannot read back a value over 2 MB. Sealing adds a third. */
const MAX_TOTAL_CHARACTERS = 1_500_000;
const MAX_REPLY_CHARACTERS = 500_000;

type Usage = Pick<SavedReply, 'savedAt' | 'essential'> & { size: number };

const usageOf = ({ data, savedAt, essential }: SavedReply): Usage => ({
  savedAt,
  essential,
  size: JSON.stringify(data).length,
});

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' && data !== null && 'pages' in data;

const firstPageOnly = (data: unknown): unknown =>
  isPaged(data) ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;

/** Keeps each query's last reply on the phone, one key each and capped, for use with no signal. */
export class ReplyCache {
  private readonly store: JsonStore<SavedReply>;
  private readonly usage = new Map<string, Usage>();
  private unsubscribe: (() => void) | undefined;

  constructor(
    private readonly storage: Storage,
    userId: string,
    private readonly queryClient: QueryClient,
  ) {
    this.store = new JsonStore(storage, `${CACHE_PREFIX}${userId}:`, StoredReply);
  }

  async open(): Promise<void> {
    const { values, unreadableKeys } = await this.store.read();
    // Unlike unsent work, a reply can be fetched again.
    for (const key of unreadableKeys) await this.storage.remove([key]).catch(logError);
    for (const [hash, reply] of values) {
      if (namesReporter(reply.data)) {
        delete reply.data.reporter;
        await this.store.put(hash, reply).catch(logError);
      }
      this.queryClient.setQueryData(reply.queryKey, reply.data, {
        updatedAt: Math.min(reply.savedAt, Date.now()),
      });
      this.usage.set(hash, usageOf(reply));
    }
    this.unsubscribe = this.queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated') return;
      const { action } = event;
      if (action.type === 'success') this.save(event.query as Query);
      if (action.type === 'error' && isGone(action.error)) this.forget(event.query as Query);
    });
  }

  close(): void {
    this.unsubscribe?.();
  }

  clear(): Promise<void> {
    this.usage.clear();
    return this.store.clear();
  }

  private save({ queryHash, queryKey, state, meta }: Query): void {
    // A reply restored from the phone has no `meta` until a screen asks for it.
    const earlier = this.usage.get(queryHash);
    if (!meta?.keep && !earlier) return;
    const reply = {
      queryKey,
      data: firstPageOnly(state.data),
      savedAt: state.dataUpdatedAt,
      essential: meta?.keep ? meta.keep === 'essential' : earlier?.essential,
    };
    const usage = usageOf(reply);
    if (usage.size > MAX_REPLY_CHARACTERS) return;
    this.usage.delete(queryHash);
    this.makeRoom(usage.size);
    this.usage.set(queryHash, usage);
    this.store.put(queryHash, reply).catch(logError);
  }

  /** What the server has withdrawn must not come back when there is no signal. */
  private forget(query: Query): void {
    if (!query.meta?.keep) return;
    query.setState({ data: undefined, dataUpdatedAt: 0 });
    this.remove(query.queryHash);
    removeFromLists(this.queryClient, query.queryKey);
  }

  private remove(hash: string): void {
    this.usage.delete(hash);
    this.store.remove(hash).catch(logError);
  }

  private makeRoom(needed: number): void {
    const firstToGo = [...this.usage].sort(([, a], [, b]) => evictionOrder(a, b));
    let total = firstToGo.reduce((sum, [, { size }]) => sum + size, needed);
    for (const [hash, { size }] of firstToGo) {
      if (total <= MAX_TOTAL_CHARACTERS) return;
      total -= size;
      this.remove(hash);
    }
  }
}
