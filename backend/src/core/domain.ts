import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import type { ParentKind } from '@townbell/contract/media';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Actor } from './access.ts';
import type { Sql, Transaction } from './database.ts';
import type { Job } from './jobs.ts';
import type { Services } from './services.ts';
import type { Timer } from './timers.ts';

export type App = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** How one kind of record takes files, and who may see them. */
export interface MediaParent {
  kind: ParentKind;
  acceptsPdf?: boolean;
  /** Whether a new file may take the place of one that is in. Never so for evidence. */
  allowsReplacing?: boolean;
  /** How many files the record takes in all. Undefined when it is not the actor's to add to. */
  fileLimit: (sql: Sql, actor: Actor, id: string) => Promise<number | undefined>;
  /**
   * Asked when `fileLimit` is undefined. With a number, the actor must not learn whose the record
   * is: a file is kept if it fits that limit and dropped if not, and the answer is the same.
   */
  hiddenFileLimit?: (sql: Sql, actor: Actor, id: string) => Promise<number | undefined>;
  /** Whether this record's files count, as a result's do, against the allowance for sheets. */
  isIrregularSheet?: (sql: Sql, id: string) => Promise<boolean>;
  mayRead: (sql: Sql, actor: Actor, id: string) => Promise<boolean>;
  /** Lowers the number of files that the record waits for. */
  expectFewer?: (sql: Sql, id: string, count: number) => Promise<void>;
  /** Runs in the transaction that attaches a file. */
  onAttached?: (services: Services, tx: Transaction, id: string) => Promise<void> | void;
}

/** What a folder under `domains/` adds to the server. */
export interface Domain {
  routes: (app: App, services: Services, domains: readonly Domain[]) => void;
  jobs?: Job[];
  timers?: Timer[];
  mediaParent?: MediaParent;
  /** Runs just before the import locks the units that it recodes, to take any lock that must come first. */
  beforeUnitsChange?: (tx: Transaction) => Promise<void>;
  /**
   * Runs in the register's import, to put right whatever is derived from the tree of places.
   * `lgaIds` are those that units have left or joined. Reports from such units wait meanwhile.
   */
  onUnitsChanged?: (tx: Transaction, lgaIds: string[]) => Promise<void>;
  /** This domain's sections of "Download my data". */
  exportUser?: (services: Services, userId: string) => Promise<Record<string, unknown>>;
  /** Runs when an admin's reset code is used, since the admin may now hold the account. */
  hideReports?: (services: Services, tx: Transaction, userId: string) => Promise<void>;
  /** Undoes `hideReports`, on an officer's word that the user holds the account. */
  giveBackReports?: (services: Services, tx: Transaction, userId: string) => Promise<void>;
  /** Runs just before a user's row is deleted, for whatever foreign keys cannot do. */
  eraseUser?: (services: Services, tx: Transaction, userId: string) => Promise<void>;
}
