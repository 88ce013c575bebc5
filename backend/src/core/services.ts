import type { Database } from './database.ts';
import type { FileStore } from './file-store.ts';
import type { Live } from './live.ts';
import type { Logger } from './log.ts';
import type { Settings } from './settings.ts';
import type { Vault } from './vault.ts';

/** What the server is made of. Services take it as their first argument. */
export interface Services {
  settings: Settings;
  db: Database;
  /** The only source of the time, in TypeScript and in SQL. */
  now: () => Date;
  log: Logger;
  vault: Vault;
  files: FileStore;
  live: Live;
}
