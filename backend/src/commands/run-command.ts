import { connect, type Database } from '../core/database.ts';
import { Refusal, SetupError } from '../core/errors.ts';
import { createLogger, type Logger } from '../core/log.ts';
import { readSettings, Settings } from '../core/settings.ts';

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
  const db = await connect(url, log);
  try {
    return await work(db, log);
  } finally {
    await db.pool.end();
  }
}

/** For commands that need the database but none of the secrets. */
export const databaseUrl = (): string =>
  readSettings(Settings.pick({ DATABASE_URL: true }), process.env).DATABASE_URL;
