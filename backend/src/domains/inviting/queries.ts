import type { Referrals } from '@townbell/contract/inviting';
import type { Sql } from '../../core/database.ts';

export const countReferrals = (sql: Sql, userId: string): Promise<Referrals> =>
  sql.one(
    `select (select count(*)::int from users where referred_by = $1) as joined,
       coalesce(sum(amount), 0)::int as points
     from points_entries where user_id = $1 and reason = 'referral'`,
    [userId],
  );
