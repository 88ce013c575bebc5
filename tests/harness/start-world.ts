import { randomBytes, randomUUID } from 'node:crypto';
import path from 'node:path';
import { createLogger } from '@townbell/backend/core/log';
import { readSettings, Settings } from '@townbell/backend/core/settings';
import { updateRole } from '@townbell/backend/domains/accounts/queries';
import { DOMAINS } from '@townbell/backend/domains/index';
import { startServer } from '@townbell/backend/server';
import { startCheckouts } from '@townbell/dev/checkouts/start';
import { Caller, register, signIn } from '@townbell/dev/server/caller';
import sharp from 'sharp';
import { WebSocket } from 'ws';
import { TESTS_START_AT } from '../support/today.ts';
import { freshDatabase, scratchFolder } from './databases.ts';

const clockOffset = Date.parse(TESTS_START_AT) - Date.now();

/** The least that Argon2 allows. A run makes thousands of users. */
const hashCost = { memoryCost: 8, timeCost: 1 };

/**
 * The real server on a fresh database, with a clock that tests can move. Journeys run inside
 * Jest's sandbox, so whatever needs Node's own network or native code is reached through here.
 * `installation` holds the settings of an existing database and its files, to start on those.
 */
export async function startWorld(installation = {}) {
  const checkouts = await startCheckouts();
  const env = {
    ...checkouts.env,
    DATABASE_URL: installation.DATABASE_URL ?? (await freshDatabase()),
    PORT: '0',
    TOKEN_SECRET: randomBytes(32).toString('base64'),
    DATA_KEY: randomBytes(32).toString('base64'),
    MEDIA_DIR: path.join(scratchFolder(), randomUUID()),
    RATE_LIMIT_PER_MINUTE: '100000',
    OPERATOR_NAME: 'The Test Movement',
    OPERATOR_EMAIL: 'privacy@example.org',
    ...installation,
  };
  const logLines = [];
  const log = createLogger('info', { write: (line) => logLines.push(line) });
  const servers = [];
  let stoppedClock;
  const now = () => new Date(stoppedClock ?? Date.now() + clockOffset);

  /** Starts another server on the same database and files. */
  async function addServer(overrides = {}, extend = undefined) {
    const settings = readSettings(Settings, { ...env, ...overrides });
    const server = await startServer({ settings, now, log, hashCost, extend, scheduleJobs: false });
    servers.push(server);
    return server;
  }

  const { app, services, url } = await addServer();

  return {
    app,
    services,
    url,
    env,
    logLines,
    now,
    clockOffset,
    addServer,
    checkouts,
    fetch,
    sharp,
    WebSocket,
    visitor: new Caller(url),
    register: (registration, homeCode) => register(url, registration, homeCode),
    signIn: (credentials) => signIn(url, credentials),
    setRole: (userId, role, scopeUnitId) =>
      updateRole(services.db, userId, role, scopeUnitId, services.now()),
    /** Stops the server's clock at that time. */
    setTime(time) {
      stoppedClock = new Date(time).getTime();
    },
    runJob: (name) =>
      DOMAINS.flatMap((domain) => domain.jobs ?? [])
        .find((job) => job.name === name)
        .run(services),
    async stop() {
      for (const server of servers) server.app.server.closeAllConnections();
      await Promise.all(servers.map((server) => server.stop()));
      await checkouts.stop();
    },
  };
}
