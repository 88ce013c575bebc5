import type { Home } from '@townbell/contract/home';
import { LAGOS_ZONE } from '@townbell/contract/time';
import type { Sql } from '../../core/database.ts';

export const readScore = (
  sql: Sql,
  userId: string,
  now: Date,
): Promise<Pick<Home, 'points' | 'pointsToday' | 'ward' | 'wardRank'>> =>
  sql.one(
    `select mine.points, unit_ref(u) as ward, rank_in_ward(mine) as "wardRank",
       (select coalesce(sum(amount), 0)::int from points_entries
        where user_id = $1 and created_at >= date_trunc('day', $2::timestamptz, '${LAGOS_ZONE}')
       ) as "pointsToday"
     from standings mine join units u on u.id = mine.ward_id where mine.user_id = $1`,
    [userId, now],
  );
