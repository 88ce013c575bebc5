import type { PointsEntry, PointsReason } from '@townbell/contract/points';
import { LAGOS_ZONE } from '@townbell/contract/time';
import type { Sql } from '../../core/database.ts';
import { before, PAGE_LIMIT } from '../../core/paging.ts';

export interface NewEntry {
  userId: string;
  amount: number;
  reason: PointsReason;
  /** What earned it. A member is paid once for each reason and reference. */
  refId: string;
  title?: string | null;
  reversesId?: string;
}

const COLUMNS = `id, user_id as "userId", amount, reason, ref_id as "refId", title,
  reverses_id as "reversesId", created_at as "createdAt"`;

/** Adds the entry and moves the member's total. Undefined when the ledger already has it. */
export const insertEntry = (
  sql: Sql,
  entry: NewEntry,
  now: Date,
): Promise<PointsEntry | undefined> =>
  sql.first(
    `with entry as (
       insert into points_entries (user_id, amount, reason, ref_id, title, reverses_id, created_at)
       values ($1, $2, $3, $4, $5, $6, $7) on conflict do nothing returning *
     ), total as (
       update users set points = points + entry.amount from entry where users.id = entry.user_id
     )
     select ${COLUMNS} from entry`,
    [entry.userId, entry.amount, entry.reason, entry.refId, entry.title, entry.reversesId, now],
  );

export const findEntry = (sql: Sql, id: string): Promise<PointsEntry | undefined> =>
  sql.first(`select ${COLUMNS} from points_entries where id = $1`, [id]);

export const listEntries = (sql: Sql, userId: string, cursor?: string): Promise<PointsEntry[]> =>
  sql.rows(
    `select ${COLUMNS} from points_entries where user_id = $1 and id < $2
     order by id desc limit ${PAGE_LIMIT}`,
    [userId, before(cursor)],
  );

export const listAllEntries = (sql: Sql, userId: string): Promise<PointsEntry[]> =>
  sql.rows(`select ${COLUMNS} from points_entries where user_id = $1 order by id`, [userId]);

/** SQL for what member $1 has earned on the Lagos day of time $2. */
export const POINTS_TODAY = `(
  select coalesce(sum(amount), 0)::int from points_entries
  where user_id = $1 and created_at >= date_trunc('day', $2::timestamptz, '${LAGOS_ZONE}')
)`;
