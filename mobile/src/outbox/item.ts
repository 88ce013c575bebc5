import type { Topic } from '@townbell/contract/live';
import type { ParentKind } from '@townbell/contract/media';
import type { KeptFile } from '../device/device';
import type { FormAddress } from '../storage/drafts';
import type { Contact } from '../storage/server-clock';

/**
 * A piece of field work, described in full. A new kind is one function that returns this, and an
 * item saved by an older release needs nothing from the code that made it.
 */
export interface Write {
  kind: `${string}.${string}`;
  /** The record that it acts on, such as `task:12`. That record's screen shows it waiting. */
  subject?: string;
  /** Tells apart writes of one kind that do not replace each other, such as two notes on a record. */
  part?: string;
  /** What the user sees in the list of all that waits. */
  title: string;
  /** POST unless given. */
  method?: 'put';
  path: string;
  /** Sent with the item's `clientId` added. */
  payload?: object;
  /** Sent one by one once the words are in, to the record whose `id` the server answered with. */
  attach?: { parentKind: ParentKind; files: KeptFile[] };
  /** The record as it should be afterwards, for whatever must act before the server answers. */
  expected?: object;
  /** What to refetch once the server has answered. */
  topics: Topic[];
  /** The form that it came from, so that it can be resubmitted if it is refused. */
  form?: FormAddress & { values: Record<string, unknown> };
}

export interface QueuedFile extends KeptFile {
  clientId: string;
  /** A dropped file stays until the server has been told not to wait for it. */
  state: 'waiting' | 'sent' | 'refused' | 'dropped';
  refusal?: string;
}

export interface OutboxItem extends Omit<Write, 'attach'> {
  clientId: string;
  /** Its place in the queue. The phone's clock is not trusted for order. */
  sequence: number;
  /** By the phone's clock. */
  madeAt: number;
  /** The server's last answer before it was made. It cannot be older than that. */
  lastContact?: Contact;
  words: 'waiting' | 'sent' | 'refused';
  parentKind?: ParentKind;
  /** Known once the words are in. */
  parentId?: string;
  files: QueuedFile[];
  /** Failed tries since it last made progress. */
  attempts: number;
  nextAttemptAt: number;
  lastError?: string;
  /** Whether the last failed try got no answer at all. */
  wasUnreachable?: boolean;
}

export const isSameAction = (one: Write, other: Write): boolean =>
  one.kind === other.kind && one.subject === other.subject && one.part === other.part;

export const wordsToSend = (item: OutboxItem): boolean => item.words === 'waiting';

export const fileToSend = (item: OutboxItem): QueuedFile | undefined =>
  item.words === 'sent'
    ? item.files.find(({ state }) => state === 'waiting' || state === 'dropped')
    : undefined;

export const hasMoreToSend = (item: OutboxItem): boolean =>
  wordsToSend(item) || fileToSend(item) !== undefined;

export const isRefused = (item: OutboxItem): boolean =>
  item.words === 'refused' || item.files.some(({ state }) => state === 'refused');

export const isDelivered = (item: OutboxItem): boolean =>
  item.words === 'sent' && item.files.every(({ state }) => state === 'sent');
