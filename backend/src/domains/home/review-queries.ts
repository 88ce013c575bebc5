import { MOST_REVIEWS_COUNTED, type WaitingReviews } from '@townbell/contract/home';
import type { Sql } from '../../core/database.ts';

// Nobody reviews their own work. A hidden report counts like anyone else's, or its absence would show.

export const countWaitingInArea = (
  sql: Sql,
  userId: string,
  areaCode: string,
): Promise<WaitingReviews[]> =>
  sql.rows(
    `select 'completions' as kind, count(*)::int, min(updated_at) as "oldestAt" from (
       select updated_at from assignments
       where status = 'submitted' and user_id <> $1 and in_area(unit_code, $2, ${areaCode.length})
       limit ${MOST_REVIEWS_COUNTED}
     ) waiting
     union all
     select 'civicReports', count(*)::int, null from (
       select from incidents
       where status = 'open' and in_area(unit_code, $2, ${areaCode.length})
         and (reporter_id is distinct from $1 or hidden)
       limit ${MOST_REVIEWS_COUNTED}
     ) waiting`,
    [userId, areaCode],
  );

export const countWaitingForAdmin = (sql: Sql, userId: string): Promise<WaitingReviews[]> =>
  sql.rows(
    `select 'groups' as kind, count(*)::int from (
       select from groups where awaits_review and leader_id <> $1 limit ${MOST_REVIEWS_COUNTED}
     ) waiting`,
    [userId],
  );

export const countWaitingForOfficer = (sql: Sql, userId: string): Promise<WaitingReviews[]> =>
  sql.rows(
    `select 'incidents' as kind, count(*)::int from (
       select from incidents where status = 'pending' and (reporter_id is distinct from $1 or hidden)
       limit ${MOST_REVIEWS_COUNTED}
     ) waiting
     union all
     select 'results', count(*)::int from (
       select from contest_units
       where review_ids <> '{}' and not review_ids && array(
         select id from results where (reporter_id = $1 and not hidden) or corrected_by = $1
       )
       limit ${MOST_REVIEWS_COUNTED}
     ) waiting
     union all
     select 'adminResets', count(*)::int from (
       select from admin_resets where user_id <> $1 limit ${MOST_REVIEWS_COUNTED}
     ) waiting`,
    [userId],
  );
