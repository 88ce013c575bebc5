import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Storage } from '../device/device';
import { JsonStore } from '../storage/json-store';
import type { OutboxItem } from './item';

export const OUTBOX_PREFIX = 'outbox:';

/** The least that a stored item must have to be shown and sent. */
export const StoredItem = z.object({
  clientId: z.string(),
  sequence: z.number(),
  madeAt: z.number(),
  path: z.string(),
  words: z.enum(['waiting', 'sent', 'refused']),
  files: z.array(z.object({ name: z.string() })),
});

export interface QueueState {
  /** In the order they were made. */
  items: OutboxItem[];
  /** The item whose file is going up, and how much of that file has gone. */
  upload?: { clientId: string; fraction: number };
}

const inOrder = (items: OutboxItem[]): OutboxItem[] =>
  items.sort((a, b) => a.sequence - b.sequence);

/** One user's queued items: in memory for screens, and on the phone under one key each. */
export class Queue {
  readonly state = createStore<QueueState>(() => ({ items: [] }));
  /** How many stored items could not be read, and so cannot be sent. */
  unreadableCount = 0;
  private readonly store: JsonStore<OutboxItem>;
  private lastSequence = 0;

  constructor(storage: Storage, userId: string) {
    this.store = new JsonStore(storage, `${OUTBOX_PREFIX}${userId}:`, StoredItem);
  }

  get items(): OutboxItem[] {
    return this.state.getState().items;
  }

  async open(): Promise<void> {
    const { values, unreadableKeys } = await this.store.read();
    this.unreadableCount = unreadableKeys.length;
    this.state.setState({ items: inOrder([...values.values()]) });
    this.lastSequence = this.items.at(-1)?.sequence ?? 0;
  }

  nextSequence(): number {
    this.lastSequence += 1;
    return this.lastSequence;
  }

  find(clientId: string): OutboxItem | undefined {
    return this.items.find((item) => item.clientId === clientId);
  }

  /** Adds or replaces an item. It shows as waiting only once it is safely stored. */
  async put(item: OutboxItem): Promise<void> {
    await this.store.put(item.clientId, item);
    this.state.setState({ items: inOrder([...this.without(item.clientId), item]) });
  }

  /** Records progress. If the app ends before this is stored, a request is merely repeated. */
  async update(clientId: string, change: (item: OutboxItem) => Partial<OutboxItem>): Promise<void> {
    const current = this.find(clientId);
    if (!current) return;
    const changed = { ...current, ...change(current) };
    this.state.setState({ items: this.items.map((item) => (item === current ? changed : item)) });
    await this.store.put(clientId, changed);
  }

  async remove(clientId: string): Promise<void> {
    this.state.setState({ items: this.without(clientId) });
    await this.store.remove(clientId);
  }

  private without(clientId: string): OutboxItem[] {
    return this.items.filter((item) => item.clientId !== clientId);
  }
}
