import type { Database } from './database.ts';
import type { FileStore } from './file-store.ts';
import type { Live } from './live.ts';
import type { Logger } from './log.ts';
import type { Settings } from './settings.ts';
import type { Vault } from './vault.ts';

/** The memory, in KiB, and the passes that one Argon2id hash takes. */
export interface HashCost {
  memoryCost: number;
  timeCost: number;
}

/** What the server is made of. Services take it as their first argument. */
export interface Services {
  settings: Settings;
  db: Database;
  /** The only source of the time, in TypeScript and in SQL. */
  now: () => Date;
  log: Logger;
  vault: Vault;
  hashCost: HashCost;
  files: FileStore;
  live: Live;
}
