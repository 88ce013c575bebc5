import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import type { Database } from './core/database.ts';
import { advanceIdSequences } from './core/id-sequences.ts';
import { workerLogger } from './core/jobs.ts';
import type { Logger } from './core/log.ts';

// This file and the built bundle are both one folder below `backend/`.
const FOLDER = fileURLToPath(new URL('../migrations', import.meta.url));

/** Applies what is pending, all or nothing, and gives the names of what it applied. */
export async function migrate(db: Database, log: Logger): Promise<string[]> {
  // A migration can add rows, and may be the first thing to run on a restored backup.
  await advanceIdSequences(db);
  await runMigrations({ pgPool: db.pool, logger: workerLogger(log) });
  const dbClient = await db.pool.connect();
  try {
    const applied = await runner({
      dbClient,
      dir: FOLDER,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      log: (line) => log.debug(line),
    });
    return applied.map(({ name }) => name);
  } finally {
    dbClient.release();
  }
}

export async function pendingMigrations(db: Database): Promise<string[]> {
  const table = await db.first(`select where to_regclass('migrations') is not null`);
  const applied = table ? await db.rows<{ name: string }>('select name from migrations') : [];
  const names = (await readdir(FOLDER)).map((file) => path.basename(file, '.sql'));
  return names.filter((name) => !applied.some((row) => row.name === name));
}
