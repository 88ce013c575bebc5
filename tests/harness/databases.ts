import { readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runCommand, withDatabase } from '@townbell/backend/commands/run-command';
import { connect } from '@townbell/backend/core/database';
import { createLogger } from '@townbell/backend/core/log';
import { importRegister } from '@townbell/backend/domains/units/import';
import {
  dropDatabases,
  ensureDatabase,
  ensureMigratedDatabase,
} from '@townbell/dev/server/databases';

// A run builds one template, each worker copies it, and each test starts by restoring its rows.

const runName = () => process.env.TOWNBELL_TEST_RUN;

export const scratchFolder = () => path.join(tmpdir(), runName());

const tablesIn = async (db, schema) =>
  (await db.rows('select tablename from pg_tables where schemaname = $1', [schema])).map(
    (row) => row.tablename,
  );

export async function setup() {
  process.env.TOWNBELL_TEST_RUN = `townbell_test_${process.pid}_`;
  // No test outlives a crash of PostgreSQL, or reads enough rows to repay compiling a query.
  process.env.PGOPTIONS = '-c synchronous_commit=off -c jit=off';
  await runCommand(async () => {
    await dropDatabases(runName());
    await withDatabase(await ensureMigratedDatabase(`${runName()}template`), async (db) => {
      await importRegister(db, await readFile(new URL('register.csv', import.meta.url)), []);
      await db.run('create schema pristine');
      for (const table of await tablesIn(db, 'public')) {
        if (await db.first(`select from ${table} limit 1`))
          await db.run(`create table pristine.${table} as table ${table}`);
      }
    });
  });
}

export async function teardown() {
  await dropDatabases(runName());
  await rm(scratchFolder(), { recursive: true, force: true });
}

/** A database with no tables, dropped with the rest when the run ends. */
export const emptyDatabase = (name) => ensureDatabase(`${runName()}${name}`);

let workerDatabase;

/** The connection is kept, since planning the statements below costs far more than running them. */
async function openWorkerDatabase() {
  const worker = process.env.VITEST_POOL_ID ?? process.env.JEST_WORKER_ID;
  const url = await ensureDatabase(`${runName()}${worker}`, `${runName()}template`);
  return { url, db: await connect(url, createLogger('error')) };
}

export async function closeWorkerDatabase() {
  await workerDatabase?.db.pool.end();
  workerDatabase = undefined;
}

/** This worker's database, holding what a new installation holds and the small register. */
export async function freshDatabase() {
  workerDatabase ??= await openWorkerDatabase();
  const { url, db } = workerDatabase;
  // First, since its trigger adds rows to another table.
  await db.run('delete from standings');
  // As one statement, foreign keys are checked only once every table has had its turn.
  const together = (steps) =>
    db.run(`with ${steps.map((step, i) => `s${i} as (${step})`).join()} select`);
  await together((await tablesIn(db, 'public')).map((table) => `delete from ${table}`));
  await together(
    (await tablesIn(db, 'pristine')).map(
      (table) => `insert into ${table} overriding system value table pristine.${table}`,
    ),
  );
  return url;
}
