import { userInfo } from 'node:os';
import { withDatabase } from '@townbell/backend/commands/run-command';
import type { Database } from '@townbell/backend/core/database';
import { SetupError } from '@townbell/backend/core/errors';
import { migrate } from '@townbell/backend/migrations';

/**
 * The address of a database of our own on DATABASE_URL's server. The database that the setting
 * names is never opened, so test logins cannot reach a real one.
 */
function urlOfDatabase(name: string): string {
  const address = process.env.DATABASE_URL || `postgres://${userInfo().username}@127.0.0.1:5432`;
  if (!URL.canParse(address))
    throw new SetupError('DATABASE_URL must look like postgres://user:password@host:5432');
  const url = new URL(address);
  url.pathname = name;
  return url.href;
}

const onServer = <Result>(work: (db: Database) => Promise<Result>): Promise<Result> =>
  withDatabase(urlOfDatabase('postgres'), work);

/** Makes the database unless it is there, and gives its address. */
export async function ensureDatabase(name: string, template = 'template0'): Promise<string> {
  await onServer(async (db) => {
    if (await db.first('select from pg_database where datname = $1', [name])) return;
    await db.run(`create database ${name} template ${template} encoding 'UTF8'`);
  });
  return urlOfDatabase(name);
}

export async function ensureMigratedDatabase(name: string): Promise<string> {
  const url = await ensureDatabase(name);
  await withDatabase(url, migrate);
  return url;
}

export function dropDatabases(prefix: string): Promise<void> {
  return onServer(async (db) => {
    const ours = await db.rows<{ name: string }>(
      'select datname as name from pg_database where starts_with(datname, $1)',
      [prefix],
    );
    await Promise.all(ours.map(({ name }) => db.run(`drop database ${name} with (force)`)));
  });
}
