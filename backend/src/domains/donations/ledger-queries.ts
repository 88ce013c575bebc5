import type { LedgerEntry, LedgerQuery, LedgerTotals } from '@townbell/contract/donations';
import type { Sql } from '../../core/database.ts';
import { before, PAGE_LIMIT } from '../../core/paging.ts';
import { COLUMNS } from './queries.ts';

export interface LedgerRow extends Omit<LedgerEntry, 'donorName'> {
  sealedName: Buffer | null;
}

const LEDGER = `
  select ${COLUMNS}, (select sealed_name from users where id = d.user_id) as "sealedName"
  from donations d`;

export const findLedgerRow = (sql: Sql, id: string): Promise<LedgerRow | undefined> =>
  sql.first(`${LEDGER} where id = $1`, [id]);

export const lockLedgerRow = (sql: Sql, id: string): Promise<LedgerRow | undefined> =>
  sql.first(`${LEDGER} where id = $1 for no key update`, [id]);

export function listLedger(
  sql: Sql,
  { view, cursor }: LedgerQuery,
  limit = PAGE_LIMIT,
): Promise<LedgerRow[]> {
  const bounds = [before(cursor), limit];
  if (view === 'all') return sql.rows(`${LEDGER} where id < $1 order by id desc limit $2`, bounds);
  return sql.rows(
    `${LEDGER} where id < $1 and flag is not null and flag is distinct from dealt_with_flag
     order by id desc limit $2`,
    bounds,
  );
}

export const sumLedger = (sql: Sql): Promise<LedgerTotals> =>
  sql.one(
    `select coalesce(sum(amount_kobo) filter (where status = 'success'), 0)::float8 as "paidKobo",
       count(*) filter (where status = 'success')::int as paid,
       count(*) filter (where status = 'pending')::int as pending,
       count(*) filter (where status = 'failed')::int as failed,
       count(*) filter (where flag is distinct from dealt_with_flag)::int as flagged
     from donations`,
  );

export async function markFlagDealtWith(sql: Sql, id: string): Promise<void> {
  await sql.run('update donations set dealt_with_flag = flag where id = $1', [id]);
}
