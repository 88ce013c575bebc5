import pLimit, { type LimitFunction } from 'p-limit';
import { tooMany } from './errors.ts';

const RETRY_AFTER_SECONDS = 30;

interface Limits {
  /** How many of one user's requests are served at a time. */
  atOnce: number;
  /** How many more may wait. Any beyond those are refused with `message`. */
  waiting: number;
  message: string;
}

/** A queue for each user in this process, so that no one user can fill its memory. */
export class UserQueues {
  private readonly queues = new Map<string, { inTurn: LimitFunction; size: number }>();

  constructor(private readonly limits: Limits) {}

  async run<Result>(userId: string, work: () => Promise<Result>): Promise<Result> {
    const { atOnce, waiting, message } = this.limits;
    const queue = this.queues.get(userId) ?? { inTurn: pLimit(atOnce), size: 0 };
    if (queue.size >= atOnce + waiting) throw tooMany(message, RETRY_AFTER_SECONDS);
    this.queues.set(userId, queue);
    queue.size += 1;
    try {
      return await queue.inTurn(work);
    } finally {
      queue.size -= 1;
      if (queue.size === 0) this.queues.delete(userId);
    }
  }
}
