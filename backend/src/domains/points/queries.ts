import type { PointsEntry, PointsReason } from '@townbell/contract/points';
import type { Sql } from '../../core/database.ts';
import { before, PAGE_LIMIT } from '../../core/paging.ts';

export interface NewEntry {
  userId: string;
  amount: number;
  reason: PointsReason;
  /** What earned it. A user is paid once for each reason and reference. */
  refId: string;
  title?: string | null;
  reversesId?: string;
}

/** A referral's reference is the friend's id, which their referrer is not told. */
const COLUMNS = `id, user_id as "userId", amount, reason, title,
  case reason when 'referral' then '' else ref_id end as "refId",
  reverses_id as "reversesId", created_at as "createdAt"`;

/** Undefined when that award or reversal has already been made. */
export const insertEntry = (
  sql: Sql,
  entry: NewEntry,
  now: Date,
): Promise<PointsEntry | undefined> =>
  sql.first(
    `insert into points_entries (user_id, amount, reason, ref_id, title, reverses_id, created_at)
     values ($1, $2, $3, $4, $5, $6, $7) on conflict do nothing returning ${COLUMNS}`,
    [entry.userId, entry.amount, entry.reason, entry.refId, entry.title, entry.reversesId, now],
  );

export const findEntry = (sql: Sql, id: string): Promise<PointsEntry | undefined> =>
  sql.first(`select ${COLUMNS} from points_entries where id = $1`, [id]);

/** The award for one thing, if it earned any, and then the entry that took it back, if one did. */
export const listAwardAndReversal = (
  sql: Sql,
  { userId, reason, refId }: Pick<NewEntry, 'userId' | 'reason' | 'refId'>,
): Promise<PointsEntry[]> =>
  sql.rows(
    `select ${COLUMNS} from points_entries where user_id = $1 and reason = $2 and ref_id = $3 order by id`,
    [userId, reason, refId],
  );

export const listEntries = (sql: Sql, userId: string, cursor?: string): Promise<PointsEntry[]> =>
  sql.rows(
    `select ${COLUMNS} from points_entries where user_id = $1 and id < $2
     order by id desc limit ${PAGE_LIMIT}`,
    [userId, before(cursor)],
  );

export const listAllEntries = (sql: Sql, userId: string): Promise<PointsEntry[]> =>
  sql.rows(`select ${COLUMNS} from points_entries where user_id = $1 order by id`, [userId]);
