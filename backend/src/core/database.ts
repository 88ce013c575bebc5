import { MINUTE, SECOND } from '@townbell/contract/time';
import pg from 'pg';
import { SetupError } from './errors.ts';
import type { Logger } from './log.ts';

// Rows arrive in the contract's shapes: times as ISO text, dates as they are, bigint ids as text.
pg.types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (value) => new Date(value).toISOString());
pg.types.setTypeParser(pg.types.builtins.DATE, (value) => value);

const DEADLOCK = '40P01';

/** For commands, since one statement of a migration or an import may rightly take minutes. */
export const NO_QUERY_TIMEOUT = 0;

const statementNames = new Map<string, string>();

/**
 * A named statement is parsed and planned once per connection, unless knowing a value would lower its
 * estimated cost. Writing a cursor or an array as `(select $1)` keeps that value from the planner.
 */
function statementName(sql: string): string {
  const name = statementNames.get(sql) ?? `s${statementNames.size}`;
  statementNames.set(sql, name);
  return name;
}

/**
 * A choice from a short, fixed list, to be written into a statement. Each choice then has a plan of
 * its own, made once, with the index that suits it.
 */
export const sqlChoice = (choice: string | undefined): string =>
  choice === undefined ? 'null' : pg.escapeLiteral(choice);

/** Runs SQL, on the pool or inside a transaction. What users type always goes in as parameters. */
export class Sql {
  constructor(private readonly connection: pg.Pool | pg.PoolClient) {}

  /** Gives the number of rows changed. */
  async run(text: string, values: unknown[] = []): Promise<number> {
    const result = await this.connection.query({ name: statementName(text), text, values });
    return result.rowCount ?? 0;
  }

  async rows<Row extends object>(text: string, values: unknown[] = []): Promise<Row[]> {
    const result = await this.connection.query<Row>({ name: statementName(text), text, values });
    return result.rows;
  }

  /** Like `rows`, but planned for these very values: for a rare query that no one plan suits. */
  async unpreparedRows<Row extends object>(text: string, values: unknown[]): Promise<Row[]> {
    const result = await this.connection.query<Row>(text, values);
    return result.rows;
  }

  /** Like `rows`, and quicker for a long list. Select ids as text, and no times or bytes. */
  async rowsAsJson<Row extends object>(text: string, values: unknown[] = []): Promise<Row[]> {
    const { rows } = await this.one<{ rows: Row[] }>(
      `select to_json(array(select listed from (${text}) listed)) as rows`,
      values,
    );
    return rows;
  }

  async first<Row extends object>(text: string, values: unknown[] = []): Promise<Row | undefined> {
    const [row] = await this.rows<Row>(text, values);
    return row;
  }

  /** For a statement that always gives a row. */
  async one<Row extends object>(text: string, values: unknown[] = []): Promise<Row> {
    const row = await this.first<Row>(text, values);
    if (!row) throw new Error(`Expected a row from: ${text}`);
    return row;
  }
}

export class Transaction extends Sql {
  readonly onCommit: (() => Promise<void> | void)[] = [];

  /** Makes transactions that ask for the same name take turns. */
  async lock(name: string): Promise<void> {
    await this.run('select pg_advisory_xact_lock(hashtextextended($1, 0))', [name]);
  }
}

export class Database extends Sql {
  constructor(readonly pool: pg.Pool) {
    super(pool);
  }

  /** Use only `tx` inside `work`: waiting there for a second connection can starve the pool. */
  transaction<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    // Deleting an account locks across every domain, so it can deadlock. The loser goes again.
    return this.attempt(work).catch((error: unknown) => {
      if (error instanceof pg.DatabaseError && error.code === DEADLOCK) return this.attempt(work);
      throw error;
    });
  }

  private async attempt<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    const client = await this.pool.connect();
    const tx = new Transaction(client);
    let result: Result;
    try {
      await client.query('begin');
      result = await work(tx);
      await client.query('commit');
    } catch (error) {
      // A connection that cannot roll back is broken, and releasing it with an error discards it.
      await client.query('rollback').then(
        () => client.release(),
        () => client.release(true),
      );
      throw error;
    }
    client.release();
    for (const action of tx.onCommit) await action();
    return result;
  }
}

/**
 * A link that is silently dropped raises no error. Keep-alive finds that out while it is idle, and
 * `queryTimeout` while a query waits on it. PostgreSQL itself ends a statement after half that time,
 * since one that we merely gave up on would go on running, with its locks.
 */
export async function connect(url: string, log: Logger, queryTimeout = MINUTE): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: url,
    max: 16,
    connectionTimeoutMillis: 10 * SECOND,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND,
    query_timeout: queryTimeout,
    statement_timeout: queryTimeout / 2,
    // At the default, which suits spinning disks, a state's list walks the whole nation's rows.
    options: `-c random_page_cost=1.1 ${process.env.PGOPTIONS ?? ''}`,
  });
  const noteLoss = (err: Error): void => log.warn({ err }, 'database connection lost');
  pool.on('error', noteLoss);
  pool.on('connect', (client) => client.on('error', noteLoss));
  try {
    await pool.query('select');
  } catch (cause) {
    await pool.end();
    const why = cause instanceof pg.DatabaseError ? cause.message : 'no answer';
    throw new SetupError(`Cannot reach PostgreSQL (${why}). Start it, or check DATABASE_URL.`, {
      cause,
    });
  }
  return new Database(pool);
}

/** True when no connection came free in time. The pool gives this error no code. */
export const isPoolTimeout = (error: Error): boolean =>
  error.message === 'timeout exceeded when trying to connect';

/** The name of the unique constraint that `error` broke, if that is what it is. */
export const brokenUniqueKey = (error: unknown): string | undefined =>
  error instanceof pg.DatabaseError && error.code === '23505' ? error.constraint : undefined;

export const brokeConstraint = (error: unknown): boolean =>
  error instanceof pg.DatabaseError && error.code?.startsWith('23') === true;
