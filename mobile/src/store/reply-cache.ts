import type { InfiniteData, Query, QueryClient, QueryKey } from '@tanstack/react-query';
import type { Storage } from '../device/device';
import { noteFault } from './faults';
import { CACHE_PREFIX, Shelf } from './shelf';

/** Android allows 6 MB in all and cannot read back a value over 2 MB. Sealing adds a third. */
const MAX_TOTAL_CHARACTERS = 1_500_000;
const MAX_REPLY_CHARACTERS = 500_000;

interface SavedReply {
  queryKey: QueryKey;
  data: unknown;
  savedAt: number;
  /** Needed for field work with no signal, and so the last to give way. */
  essential: boolean;
}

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
  private readonly shelf: Shelf<SavedReply>;
  private readonly usage = new Map<string, Usage>();
  private unsubscribe: (() => void) | undefined;

  constructor(
    storage: Storage,
    memberId: string,
    private readonly queryClient: QueryClient,
  ) {
    this.shelf = new Shelf(storage, `${CACHE_PREFIX}${memberId}:`);
  }

  async open(): Promise<void> {
    // A cache that cannot be read must not keep the member from their outbox.
    const saved = await this.shelf.all().catch(noteFault);
    if (!saved) await this.clear();
    for (const [hash, reply] of saved ?? []) {
      this.queryClient.setQueryData(reply.queryKey, reply.data, {
        updatedAt: Math.min(reply.savedAt, Date.now()),
      });
      this.usage.set(hash, usageOf(reply));
    }
    this.unsubscribe = this.queryClient.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'success')
        this.save(event.query as Query);
    });
  }

  close(): void {
    this.unsubscribe?.();
  }

  clear(): Promise<void> {
    return this.shelf.clear();
  }

  private save({ queryHash, queryKey, state, meta }: Query): void {
    if (!meta?.keep) return;
    const reply = {
      queryKey,
      data: firstPageOnly(state.data),
      savedAt: Date.now(),
      essential: meta.keep === 'essential',
    };
    const usage = usageOf(reply);
    if (usage.size > MAX_REPLY_CHARACTERS) return;
    this.usage.delete(queryHash);
    this.makeRoom(usage.size);
    this.usage.set(queryHash, usage);
    this.shelf.put(queryHash, reply).catch(noteFault);
  }

  private makeRoom(needed: number): void {
    const firstToGo = [...this.usage].sort(
      ([, a], [, b]) => Number(a.essential) - Number(b.essential) || a.savedAt - b.savedAt,
    );
    let total = firstToGo.reduce((sum, [, { size }]) => sum + size, needed);
    for (const [hash, { size }] of firstToGo) {
      if (total <= MAX_TOTAL_CHARACTERS) return;
      total -= size;
      this.usage.delete(hash);
      this.shelf.remove(hash).catch(noteFault);
    }
  }
}
