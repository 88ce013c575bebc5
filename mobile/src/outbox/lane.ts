import { MINUTE, SECOND } from '@townbell/contract/time';
import { logError } from '../device/log';
import type { OutboxItem } from './item';

const FIRST_WAITS = [5 * SECOND, 30 * SECOND, 2 * MINUTE];
const LONGEST_WAIT = 10 * MINUTE;

export const waitAfter = (failedAttempts: number): number =>
  FIRST_WAITS[failedAttempts - 1] ?? LONGEST_WAIT;

/** Works through a line of items one at a time, in order, trying each when its wait is over. */
export class Lane {
  private readonly hurried = new Set<string>();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isRunning = false;
  private latestRun = Promise.resolve();
  private isClosed = false;

  constructor(
    private readonly line: () => OutboxItem[],
    private readonly attempt: (item: OutboxItem) => Promise<void>,
  ) {}

  /** Gives every item a try now, without waiting. */
  hurry(): void {
    for (const { clientId } of this.line()) this.hurried.add(clientId);
    void this.run();
  }

  /** Resolves once nothing more can be tried without waiting. */
  run(): Promise<void> {
    if (!this.isRunning) this.latestRun = this.tryAllThatIsDue();
    return this.latestRun;
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.timer);
  }

  private async tryAllThatIsDue(): Promise<void> {
    this.isRunning = true;
    clearTimeout(this.timer);
    let now = Date.now();
    for (let item = this.next(now); item; item = this.next(now)) {
      this.hurried.delete(item.clientId);
      await this.attempt(item).catch(logError);
      now = Date.now();
    }
    this.isRunning = false;
    this.sleep(now);
  }

  private isDue({ clientId, nextAttemptAt }: OutboxItem, now: number): boolean {
    // A wait longer than any we set means that the phone's clock was put back.
    return this.hurried.has(clientId) || nextAttemptAt <= now || nextAttemptAt > now + LONGEST_WAIT;
  }

  /**
   * Nothing overtakes an item that got no answer. One that the server answered with an error holds
   * back only later work on the same record, so that it cannot block an urgent report.
   */
  private next(now: number): OutboxItem | undefined {
    if (this.isClosed) return undefined;
    const heldSubjects = new Set<string | undefined>();
    for (const item of this.line()) {
      if (item.subject && heldSubjects.has(item.subject)) continue;
      if (this.isDue(item, now)) return item;
      if (item.wasUnreachable) return undefined;
      heldSubjects.add(item.subject);
    }
    return undefined;
  }

  private sleep(now: number): void {
    const waits = this.line()
      .filter((item) => !this.isDue(item, now))
      .map((item) => item.nextAttemptAt - now);
    if (this.isClosed || waits.length === 0) return;
    this.timer = setTimeout(() => void this.run(), Math.min(...waits));
  }
}
