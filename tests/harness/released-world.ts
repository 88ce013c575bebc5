import { randomUUID } from 'node:crypto';
import { cp, readFile } from 'node:fs/promises';
import path from 'node:path';
import { withDatabase } from '@townbell/backend/commands/run-command';
import { migrate } from '@townbell/backend/migrations';
import { emptyDatabase, scratchFolder } from './databases.ts';
import { startWorld } from './start-world.ts';

const FIXTURE = new URL('../fixtures/0.1.0/', import.meta.url);

/** Some minutes after the fixture was made, so that its deadlines and sign-ins have not run out. */
const UPGRADED_AT = '2027-01-08T04:30:00Z';

/** The current server, on a migrated copy of the database and files that version 0.1.0 left. */
export async function startReleasedWorld() {
  const DATABASE_URL = await emptyDatabase(`released_${randomUUID().slice(0, 8)}`);
  const dump = await readFile(new URL('database.sql', FIXTURE), 'utf8');
  await withDatabase(DATABASE_URL, (db) => db.pool.query(dump));
  // On a new connection, since the dump empties the search path of its own.
  await withDatabase(DATABASE_URL, migrate);

  const MEDIA_DIR = path.join(scratchFolder(), randomUUID());
  await cp(new URL('media', FIXTURE), MEDIA_DIR, { recursive: true });

  const world = await startWorld({
    DATABASE_URL,
    MEDIA_DIR,
    TOKEN_SECRET: Buffer.alloc(32, 'fixture token').toString('base64'),
    DATA_KEY: Buffer.alloc(32, 'fixture data').toString('base64'),
  });
  world.setTime(UPGRADED_AT);
  return world;
}
