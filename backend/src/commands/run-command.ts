import { parseArgs } from 'node:util';
import type { z } from 'zod';
import { connect, NO_QUERY_TIMEOUT, type Database } from '../core/database.ts';
import { Refusal, SetupError } from '../core/errors.ts';
import { createLogger, type Logger } from '../core/log.ts';
import type { Services } from '../core/services.ts';
import { readSettings, Settings } from '../core/settings.ts';
import { openServices } from '../server.ts';

/** What the operator can put right is printed plainly. A bug keeps its stack trace. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    // Such as a missing file or a port in use, for which Node's own message says it all.
    const isSystemError = error instanceof Error && 'syscall' in error;
    if (!(error instanceof SetupError || error instanceof Refusal || isSystemError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}

export async function withDatabase<Result>(
  url: string,
  work: (db: Database, log: Logger) => Promise<Result>,
): Promise<Result> {
  const log = createLogger('warn');
  const db = await connect(url, log, NO_QUERY_TIMEOUT);
  try {
    return await work(db, log);
  } finally {
    await db.pool.end();
  }
}

/** For commands that need the database but none of the secrets. */
export const databaseUrl = (): string =>
  readSettings(Settings.pick({ DATABASE_URL: true }), process.env).DATABASE_URL;

export async function withServices(work: (services: Services) => Promise<void>): Promise<void> {
  const services = await openServices({ settings: readSettings(Settings, process.env) });
  try {
    await work(services);
  } finally {
    await services.db.pool.end();
  }
}

/** Reads a `--name value` option for each field of `schema`. */
export function readOptions<Schema extends z.ZodObject>(
  usage: string,
  schema: Schema,
): z.output<Schema> {
  const options = Object.fromEntries(
    Object.keys(schema.shape).map((name) => [name, { type: 'string' as const }]),
  );
  const result = schema.safeParse(parseArgs({ options, strict: false }).values);
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `--${issue.path.join()}: ${issue.message}`);
  throw new SetupError([...problems, `Usage: ${usage}`].join('\n'));
}
