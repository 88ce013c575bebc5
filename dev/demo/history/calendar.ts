import { clockOn } from '@townbell/contract/postings';
import { DAY, HOUR, lagosDay } from '@townbell/contract/time';

const WAKING_HOUR = 7;
const RESTING_HOUR = 21;

/**
 * The history is planned in days ago, so it is the same whenever the demo starts. This turns
 * those into times.
 */
export class Calendar {
  readonly today: string;
  private readonly midnight: number;
  private readonly hourNow: number;

  constructor(now: Date) {
    this.today = lagosDay(now);
    this.midnight = clockOn(this.today, '00:00').getTime();
    this.hourNow = (now.getTime() - this.midnight) / HOUR;
  }

  /** That hour, Lagos time, so many whole days ago. */
  hourOn(daysAgo: number, hour: number): Date {
    return new Date(this.midnight - daysAgo * DAY + hour * HOUR);
  }

  /** A time when people are awake: 2.9 is early two days ago, 2.1 is that evening, and 0 is now. */
  moment(daysAgo: number): Date {
    const day = Math.floor(daysAgo);
    const last = day === 0 ? this.hourNow : RESTING_HOUR;
    // Early in the morning, today's doings need the hours since midnight.
    const first = Math.max(0, Math.min(WAKING_HOUR, last - 4));
    return this.hourOn(day, last - (daysAgo - day) * (last - first));
  }
}
