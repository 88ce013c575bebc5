import type { Home } from '@townbell/contract/home';
import type { Sql } from '../../core/database.ts';
import { rankIn } from '../leaderboard/ranks.ts';
import { POINTS_TODAY } from '../points/queries.ts';

export const readScore = (
  sql: Sql,
  userId: string,
  now: Date,
): Promise<Pick<Home, 'points' | 'pointsToday' | 'ward' | 'wardRank'>> =>
  sql.one(
    `select mine.points, ${POINTS_TODAY} as "pointsToday", unit_ref(u) as ward, ${rankIn('ward')} as "wardRank"
     from standings mine join units u on u.id = mine.ward_id where mine.user_id = $1`,
    [userId, now],
  );
