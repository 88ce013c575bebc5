import { performance } from 'node:perf_hooks';
import { SECOND } from '@townbell/contract/time';
import type { HookHandlerDoneFunction } from 'fastify';
import type { Database } from './database.ts';
import type { App } from './domain.ts';
import { tooBusy } from './errors.ts';

/** More new connections than this in one second is a flood, as after a restart. */
export const FLOOD_OF_CONNECTIONS = 100;

const ADMIT_EVERY_MS = 50;
/** Each phone goes on to open its socket and make about ten reads. */
const ADMITTED = { withTimeToSpare: 8, whenBusy: 1 };
const BUSY_SHARE_OF_TIME = 0.7;

/** Within the 30 s after which a phone gives up, and spread so that they do not all ask again at once. */
const patienceMs = (): number => (15 + 10 * Math.random()) * SECOND;

/**
 * Lets a flood of reconnecting phones in only as fast as this process has time for them. A busy
 * process is slow to accept connections, and a report's would wait behind theirs. They are held and
 * not refused, because a phone that is refused asks again within a second.
 */
export class Reconnections {
  private readonly waiting = new Set<HookHandlerDoneFunction>();
  private connectionsThisSecond = 0;
  private lastAdmission = performance.eventLoopUtilization();

  constructor(
    app: App,
    private readonly db: Database,
  ) {
    app.server.on('connection', () => (this.connectionsThisSecond += 1));
    const intervals = [
      setInterval(() => (this.connectionsThisSecond = 0), SECOND).unref(),
      setInterval(() => this.admitSome(), ADMIT_EVERY_MS).unref(),
    ];
    app.addHook('preClose', (done) => {
      for (const interval of intervals) clearInterval(interval);
      for (const answer of this.waiting) answer(tooBusy());
      done();
    });
  }

  get mustWait(): boolean {
    return this.waiting.size > 0 || this.connectionsThisSecond > FLOOD_OF_CONNECTIONS;
  }

  /** Calls `done` when it is this phone's turn, or with a refusal if that is too long in coming. */
  wait(done: HookHandlerDoneFunction): void {
    const answer = (refusal?: Error): void => {
      clearTimeout(timer);
      this.waiting.delete(answer);
      done(refusal);
    };
    const timer = setTimeout(() => answer(tooBusy()), patienceMs());
    this.waiting.add(answer);
  }

  private admitSome(): void {
    const { utilization } = performance.eventLoopUtilization(this.lastAdmission);
    this.lastAdmission = performance.eventLoopUtilization();
    const isBusy = utilization > BUSY_SHARE_OF_TIME || this.db.pool.waitingCount > 0;

    let places = isBusy ? ADMITTED.whenBusy : ADMITTED.withTimeToSpare;
    for (const answer of this.waiting) {
      if (places === 0) return;
      places -= 1;
      answer();
    }
  }
}
