import { failureOf, messageOf } from '../network/api-error';
import { fileToSend, wordsToSend, type OutboxItem, type QueuedFile } from './item';
import { Lane, waitAfter } from './lane';
import type { Queue } from './queue';
import type { Transport } from './transport';

type Change = (item: OutboxItem) => Partial<OutboxItem>;

/** How one try ended. It is answered when the server has taken or refused what was sent. */
interface Outcome {
  isAnswered: boolean;
  change: Change;
}

export const FRESH_START = {
  attempts: 0,
  nextAttemptAt: 0,
  lastError: undefined,
  wasUnreachable: false,
};

/** Swaps one of an item's files for others, or for none. */
export const swapFile =
  (clientId: string, ...replacements: QueuedFile[]): Change =>
  ({ files }) => ({
    ...FRESH_START,
    files: files.flatMap((file) => (file.clientId === clientId ? replacements : file)),
  });

const answered = (change: Change): Outcome => ({ isAnswered: true, change });

const tryLater = (error: unknown): Outcome => ({
  isAnswered: false,
  change: ({ attempts }) => ({
    attempts: attempts + 1,
    nextAttemptAt: Date.now() + waitAfter(attempts + 1),
    lastError: messageOf(error),
    wasUnreachable: failureOf(error) === 'unreachable',
  }),
});

/** Sends words and files in separate lanes, so that an urgent report never waits behind photos. */
export class Sender {
  private readonly wordsLane: Lane;
  private readonly filesLane: Lane;
  private isClosed = false;

  constructor(
    private readonly queue: Queue,
    private readonly transport: Transport,
    private readonly onAnswered: (item: OutboxItem) => void,
  ) {
    this.wordsLane = new Lane(
      () => queue.items.filter(wordsToSend),
      async (item) => this.record(item, await this.sendWords(item)),
    );
    this.filesLane = new Lane(
      // Fewest failures first: a large file that keeps failing must not hold up all the others.
      () => queue.items.filter(fileToSend).sort((a, b) => a.attempts - b.attempts),
      async (item) => this.record(item, await this.sendFile(item)),
    );
  }

  sendNow(): void {
    this.wordsLane.hurry();
    this.filesLane.hurry();
  }

  async sendAll(): Promise<void> {
    this.sendNow();
    await this.wordsLane.run();
    await this.filesLane.run();
  }

  close(): void {
    this.isClosed = true;
    this.wordsLane.close();
    this.filesLane.close();
  }

  private async sendWords(item: OutboxItem): Promise<Outcome> {
    try {
      const { id } = await this.transport.sendWords(item);
      return answered(() => ({ ...FRESH_START, words: 'sent', parentId: id }));
    } catch (error) {
      if (failureOf(error) !== 'refused') return tryLater(error);
      return answered(() => ({ ...FRESH_START, words: 'refused', lastError: messageOf(error) }));
    }
  }

  private async sendFile(item: OutboxItem): Promise<Outcome> {
    const file = fileToSend(item);
    if (!file) return answered(() => FRESH_START);
    const showProgress = (fraction: number): void =>
      this.queue.state.setState({ upload: { clientId: item.clientId, fraction } });
    try {
      if (file.state === 'dropped') {
        await this.transport.expectFiles(item, item.files.length - 1);
        return answered(swapFile(file.clientId));
      }
      showProgress(0);
      await this.transport.sendFile(item, file, showProgress);
      return answered(swapFile(file.clientId, { ...file, state: 'sent' }));
    } catch (error) {
      if (failureOf(error) !== 'refused') return tryLater(error);
      if (file.state === 'dropped') return answered(swapFile(file.clientId));
      return answered(
        swapFile(file.clientId, { ...file, state: 'refused', refusal: messageOf(error) }),
      );
    } finally {
      this.queue.state.setState({ upload: undefined });
    }
  }

  private async record({ clientId }: OutboxItem, { isAnswered, change }: Outcome): Promise<void> {
    // Once closed, the stored item may be in the hands of this user's next sign-in.
    if (this.isClosed) return;
    const stored = this.queue.update(clientId, change);
    const item = this.queue.find(clientId);
    if (item && isAnswered) {
      this.onAnswered(item);
      void this.filesLane.run();
    }
    await stored;
  }
}
