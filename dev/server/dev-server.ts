import { existsSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Extension } from '@townbell/backend/app';
import { withDatabase } from '@townbell/backend/commands/run-command';
import type { Database } from '@townbell/backend/core/database';
import { readSettings, Settings } from '@townbell/backend/core/settings';
import { DOMAINS } from '@townbell/backend/domains/index';
import { importRegister } from '@townbell/backend/domains/units/import';
import { startServer, type Server } from '@townbell/backend/server';
import { sampleRegister } from '../demo/sample-register.ts';
import { seedDemo } from '../demo/seed.ts';
import { dropDatabases, ensureDatabase, ensureMigratedDatabase } from './databases.ts';

/** Known to anyone who reads this file, and so only for made-up data. */
export const DEV_SECRETS = {
  TOKEN_SECRET: Buffer.alloc(32, 'dev token').toString('base64'),
  DATA_KEY: Buffer.alloc(32, 'dev data').toString('base64'),
};

interface DevServerOptions {
  name: string;
  env: NodeJS.ProcessEnv;
  extend?: Extension;
}

/** The real register gets a database of its own, since its codes clash with the sample's. */
export const databaseName = (name: string): string =>
  `townbell_${name}_${process.env.PLACES_FILE ? 'real' : 'sample'}`;

export async function loadUnits(db: Database): Promise<void> {
  const file = process.env.PLACES_FILE;
  await importRegister(db, file ? await readFile(file) : sampleRegister(), DOMAINS);
}

const isSeeded = async (db: Database): Promise<boolean> =>
  (await db.first(`select where to_regclass('demo_loaded') is not null`)) !== undefined;

/** The real server on a database of its own, which is given demo data the first time. */
export async function startDevServer({ name, env, extend }: DevServerOptions): Promise<Server> {
  const database = databaseName(name);
  const mediaDir = path.join('.data', database);
  const needsSeeding =
    !existsSync(mediaDir) || !(await withDatabase(await ensureDatabase(database), isSeeded));
  if (needsSeeding) {
    // An interrupted start, or another checkout, may have left half of the data behind.
    await dropDatabases(database);
    await rm(mediaDir, { recursive: true, force: true });
  }

  const settings = readSettings(Settings, {
    RATE_LIMIT_PER_MINUTE: '5000',
    OPERATOR_NAME: 'The Sample Civic Movement',
    OPERATOR_EMAIL: 'privacy@example.org',
    ...env,
    ...DEV_SECRETS,
    DATABASE_URL: await ensureMigratedDatabase(database),
    MEDIA_DIR: mediaDir,
    LOG_LEVEL: 'warn',
  });
  const server = await startServer({ settings, extend });

  if (needsSeeding) {
    console.log('Loading demo data');
    await loadUnits(server.services.db);
    await seedDemo(server);
    await server.services.db.run('create table demo_loaded ()');
  }
  return server;
}
