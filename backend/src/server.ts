import { SECOND } from '@townbell/contract/time';
import { buildApp, type Extension } from './app.ts';
import { connect, type Database } from './core/database.ts';
import type { App } from './core/domain.ts';
import { SetupError } from './core/errors.ts';
import { FileStore } from './core/file-store.ts';
import { advanceIdSequences } from './core/id-sequences.ts';
import { startJobs } from './core/jobs.ts';
import { Live } from './core/live.ts';
import { createLogger, type Logger } from './core/log.ts';
import type { HashCost, Services } from './core/services.ts';
import type { Settings } from './core/settings.ts';
import { startTimer } from './core/timers.ts';
import { Vault } from './core/vault.ts';
import { DOMAINS } from './domains/index.ts';
import { prepareMediaFolder } from './domains/media/service.ts';
import { pendingMigrations } from './migrations.ts';

/** Connections that may wait to be accepted. The system caps it: on Linux, at `net.core.somaxconn`. */
const BACKLOG = 16_384;

/** How long a stopping server waits for its requests. A phone sends again whatever is cut off. */
export const GRACE_MS = 10 * SECOND;

const HASH_COST: HashCost = { memoryCost: 19 * 1024, timeCost: 2 };

export interface ServerOptions {
  settings: Settings;
  now?: () => Date;
  log?: Logger;
  hashCost?: HashCost;
  extend?: Extension;
  /** False when the caller runs each job itself. */
  scheduleJobs?: boolean;
}

export interface Server {
  app: App;
  services: Services;
  url: string;
  /** Gives requests `graceMs` to finish, waits for jobs, then lets go of the database. */
  stop: (graceMs?: number) => Promise<void>;
}

/** Every process that adds rows calls this first. */
export async function prepareDatabase(db: Database): Promise<void> {
  const [pending] = await pendingMigrations(db);
  if (pending) throw new SetupError(`Migration ${pending} is pending. Run: npm run migrate`);
  await advanceIdSequences(db);
}

/** The first key that a database meets is its key. Any other could open nothing in it. */
async function requireSameKey(db: Database, vault: Vault): Promise<void> {
  const ours = vault.fingerprint('data key check');
  await db.run('insert into data_key_check (fingerprint) values ($1) on conflict do nothing', [
    ours,
  ]);
  const stored = await db.one<{ fingerprint: Buffer }>('select fingerprint from data_key_check');
  if (!stored.fingerprint.equals(ours)) {
    throw new SetupError('DATA_KEY is not the key that this database was encrypted with.');
  }
}

export async function openServices(options: ServerOptions): Promise<Services> {
  const {
    settings,
    now = (): Date => new Date(),
    log = createLogger(settings.LOG_LEVEL),
    hashCost = HASH_COST,
  } = options;
  const db = await connect(settings.DATABASE_URL, log);
  const vault = new Vault(settings.DATA_KEY);
  try {
    await prepareDatabase(db);
    await requireSameKey(db, vault);
  } catch (error) {
    await db.pool.end();
    throw error;
  }
  const files = new FileStore(settings.MEDIA_DIR, vault);
  return { settings, db, now, log, vault, hashCost, files, live: new Live(db, log) };
}

async function closeApp(app: App, graceMs: number): Promise<void> {
  // Closing drops only the connections that are idle at that moment, and would wait for the rest.
  const sweep = setInterval(() => app.server.closeIdleConnections(), 100);
  const deadline = setTimeout(() => {
    app.log.warn('cutting off the connections that are still open');
    app.server.closeAllConnections();
    for (const socket of app.websocketServer.clients) socket.terminate();
  }, graceMs);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}

export async function startServer(options: ServerOptions): Promise<Server> {
  const { settings, extend, scheduleJobs = true } = options;
  const services = await openServices(options);
  try {
    await prepareMediaFolder(services);
  } catch (error) {
    await services.db.pool.end();
    throw error;
  }
  const app = await buildApp(services, extend);
  await services.live.relay.start();
  const url = await app.listen({ host: settings.HOST, port: settings.PORT, backlog: BACKLOG });
  const jobs = DOMAINS.flatMap((domain) => domain.jobs ?? []);
  const timers = DOMAINS.flatMap((domain) => domain.timers ?? []);
  const timerStops = timers.map((timer) => startTimer(services, timer));
  const stopJobs = scheduleJobs ? await startJobs(services, jobs) : undefined;

  async function stop(graceMs: number): Promise<void> {
    await closeApp(app, graceMs);
    for (const stopTimer of timerStops) await stopTimer();
    await stopJobs?.();
    await services.live.relay.stop();
    await services.db.pool.end();
  }
  let stopping: Promise<void> | undefined;
  return { app, services, url, stop: (graceMs = GRACE_MS) => (stopping ??= stop(graceMs)) };
}
