import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Database } from './database.ts';
import type { Logger } from './log.ts';

const CHANNEL = 'townbell_live';
const FLUSH_EVERY_MS = 100;
const RECONNECT_AFTER_MS = 1000;
/** A listener on a silently dropped link hears nothing, so it is asked for a sign of life. */
const HEARTBEAT_MS = 5000;
/** PostgreSQL refuses a notification of 8,000 bytes or more. Signals are short ASCII. */
const MAX_PAYLOAD = 7000;

/** Joins lines into as few payloads as fit. */
function pack(lines: Iterable<string>): string[] {
  const payloads: string[] = [];
  let payload = '';
  for (const line of lines) {
    if (payload.length + line.length > MAX_PAYLOAD) {
      payloads.push(payload);
      payload = '';
    }
    payload += payload ? `\n${line}` : line;
  }
  return payload ? [...payloads, payload] : payloads;
}

interface Receiver<Signal> {
  onSignal: (signal: Signal) => void;
  /** The connection was down for a time, so signals may have been missed. */
  onGap: () => void;
}

/**
 * Carries signals to every server process, this one included, over LISTEN and NOTIFY. They leave
 * in batches, because a NOTIFY in each write makes all commits queue for one lock.
 */
export class Relay<Signal> {
  private waiting = new Set<string>();
  private listener: pg.Client | undefined;
  private running: Promise<void> | undefined;
  private stopped = false;
  private lastAnswerAt = 0;

  constructor(
    private readonly db: Database,
    private readonly log: Logger,
    private readonly receiver: Receiver<Signal>,
  ) {}

  /** Equal signals in one batch are sent once. */
  send(signal: Signal): void {
    this.waiting.add(JSON.stringify(signal));
  }

  async start(): Promise<void> {
    this.listener = await this.listen();
    this.running = this.run();
  }

  async stop(): Promise<void> {
    this.stopped = true;
    await this.running;
    await this.listener?.end();
  }

  private async run(): Promise<void> {
    let isLastRound = false;
    while (!isLastRound) {
      await sleep(FLUSH_EVERY_MS);
      isLastRound = this.stopped;
      try {
        if (!this.listener) {
          this.listener = await this.listen();
          this.receiver.onGap();
        }
        await this.flush(this.listener);
      } catch (err) {
        this.log.warn({ err }, 'live events are waiting for the database');
        await this.listener?.end();
        await sleep(RECONNECT_AFTER_MS);
      }
    }
  }

  private async listen(): Promise<pg.Client> {
    const client = new pg.Client({ ...this.db.pool.options, query_timeout: HEARTBEAT_MS });
    client.on('error', (err) => this.log.warn({ err }, 'live events lost their connection'));
    client.on('end', () => {
      if (this.listener === client) this.listener = undefined;
    });
    client.on('notification', ({ payload = '' }) => {
      for (const line of payload.split('\n')) this.receiver.onSignal(JSON.parse(line) as Signal);
    });
    await client.connect();
    try {
      await client.query(`listen ${CHANNEL}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    return client;
  }

  /** After a quiet spell it sends even an empty batch, which is the heartbeat. */
  private async flush(listener: pg.Client): Promise<void> {
    if (this.waiting.size === 0 && performance.now() - this.lastAnswerAt < HEARTBEAT_MS) return;
    const batch = this.waiting;
    this.waiting = new Set();
    try {
      await listener.query('select pg_notify($1, payload) from unnest($2::text[]) payload', [
        CHANNEL,
        pack(batch),
      ]);
      this.lastAnswerAt = performance.now();
    } catch (error) {
      this.waiting = new Set([...batch, ...this.waiting]);
      throw error;
    }
  }
}
