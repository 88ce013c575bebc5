import uuid from 'react-native-uuid';
import type { Files, KeptFile, Storage } from '../device/device';
import { logError } from '../device/log';
import type { ServerClock } from '../storage/server-clock';
import { isDelivered, isSameAction, type OutboxItem, type QueuedFile, type Write } from './item';
import { Queue } from './queue';
import { FRESH_START, Sender, swapFile } from './sender';
import type { Transport } from './transport';

interface OutboxOptions {
  storage: Storage;
  files: Pick<Files, 'remove'>;
  userId: string;
  transport: Transport;
  clock: Pick<ServerClock, 'lastContact'>;
  /** The server has taken or refused part of this item. Gives `outdated` if screens cannot show that yet. */
  onAnswered: (item: OutboxItem) => Promise<'outdated' | undefined>;
}

const toQueuedFile = (file: KeptFile): QueuedFile => ({
  ...file,
  clientId: uuid.v4(),
  state: 'waiting',
});

/** One user's field work. Each item stays on the phone until the server has all of it. */
export class Outbox {
  readonly queue: Queue;
  private readonly sender: Sender;

  constructor(private readonly options: OutboxOptions) {
    this.queue = new Queue(options.storage, options.userId);
    this.sender = new Sender(
      this.queue,
      options.transport,
      (item) => void this.settle(item).catch(logError),
    );
  }

  open(): Promise<void> {
    return this.queue.open();
  }

  close(): void {
    this.sender.close();
  }

  sendNow(): void {
    this.sender.sendNow();
  }

  /** Like `sendNow`, and resolves once each item has gone or has to wait for another try. */
  sendAll(): Promise<void> {
    return this.sender.sendAll();
  }

  /** Call it when the server can be reached again, to let delivered items go. */
  tidy(): void {
    for (const item of this.queue.items.filter(isDelivered)) this.settle(item).catch(logError);
  }

  /** Resolves once the write is safely on the phone. */
  async add(write: Write): Promise<void> {
    // Trying a simple action again, such as a check-in, clears the refusal of the last try.
    const superseded = this.queue.items.filter(
      (item) => item.words === 'refused' && !item.form && isSameAction(item, write),
    );
    const { lastContact } = this.options.clock;
    await this.enqueue(write, { clientId: uuid.v4(), madeAt: Date.now(), lastContact });
    for (const item of superseded) await this.erase(item);
  }

  /** Sends a refused item again with new words. It keeps its id and the time it was first made. */
  async resubmit(clientId: string, write: Write): Promise<void> {
    await this.enqueue(write, this.refusedItem(clientId));
  }

  async discard(clientId: string): Promise<void> {
    await this.erase(this.refusedItem(clientId));
  }

  /** Puts another file in the place of a refused one, or with none drops it. */
  async replaceFile(clientId: string, refused: QueuedFile, replacement?: KeptFile): Promise<void> {
    const file: QueuedFile = replacement
      ? toQueuedFile(replacement)
      : { ...refused, state: 'dropped' };
    await this.queue.update(clientId, swapFile(refused.clientId, file));
    this.options.files.remove(refused.name);
    this.sendNow();
  }

  /** The server may already have an item that is waiting, so only a refused one can be changed. */
  private refusedItem(clientId: string): OutboxItem {
    const item = this.queue.find(clientId);
    if (item?.words !== 'refused') throw new Error('Only an item that was refused can be changed.');
    return item;
  }

  private async enqueue(
    { attach, ...write }: Write,
    { clientId, madeAt, lastContact }: Pick<OutboxItem, 'clientId' | 'madeAt' | 'lastContact'>,
  ): Promise<void> {
    await this.queue.put({
      ...write,
      ...FRESH_START,
      clientId,
      madeAt,
      lastContact,
      sequence: this.queue.nextSequence(),
      words: 'waiting',
      parentKind: attach?.parentKind,
      files: attach?.files.map(toQueuedFile) ?? [],
    });
    this.sendNow();
  }

  /** A delivered item stays until its record can be shown: a report that vanished would be made again. */
  private async settle(item: OutboxItem): Promise<void> {
    const screens = await this.options.onAnswered(item);
    if (isDelivered(item) && screens !== 'outdated') await this.erase(item);
  }

  private async erase({ clientId, files }: OutboxItem): Promise<void> {
    await this.queue.remove(clientId);
    for (const { name } of files) this.options.files.remove(name);
  }
}
