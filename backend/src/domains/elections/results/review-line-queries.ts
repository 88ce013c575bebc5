import { MOST_WAITING_COUNTED } from '@townbell/contract/lines';
import { NATION } from '@townbell/contract/units';
import type { Sql } from '../../../core/database.ts';
import type { Hold, Line } from '../../reports/service.ts';

/** Whether a unit is in area $1, and its contest for office $2. */
const isInLine = ({ unitCode, office }: Line): string => `
  (${unitCode === NATION.code} or (left(unit_code, 2) = left($1, 2) and starts_with(unit_code, $1)))
  and (${office === undefined} or contest_id = any(array(select id from contests where office = $2)))`;

export async function countWaiting(sql: Sql, line: Line): Promise<number> {
  const { count } = await sql.one<{ count: number }>(
    `select count(*)::int from (
       select from contest_units where review_ids <> '{}' and ${isInLine(line)}
       limit ${MOST_WAITING_COUNTED}
     ) waiting`,
    [line.unitCode, line.office],
  );
  return count;
}

/**
 * Holds the oldest unit that nobody else holds, and in which the officer has sent or typed nothing
 * that waits. Gives the oldest of its results that need a review.
 */
export const holdNextUnit = (
  sql: Sql,
  line: Line,
  { now, until, evenSuspended }: Hold,
): Promise<{ id: string } | undefined> =>
  sql.first(
    `with held as (
       select contest_id, pu_id from contest_units
       where held_by = $3 and ${isInLine(line)} and not review_ids && $4
       limit 1 for no key update
     ), free as (
       select contest_id, pu_id from contest_units
       where review_ids <> '{}' and ${isInLine(line)} and not review_ids && $4
         and (held_by is null or held_until <= $5) and not exists (select from held)
         and (
           select bool_and((r.reporter_id is distinct from $3 or r.hidden) and r.corrected_by is distinct from $3)
             and ($7 or bool_or(reporter.suspended_at is null))
           from results r left join users reporter on reporter.id = r.reporter_id
           where r.id = any(review_ids)
         )
       order by review_ids[1] limit 1 for no key update skip locked
     )
     update contest_units set held_by = $3, held_until = $6
     where (contest_id, pu_id) = (select * from held union all select * from free)
     returning review_ids[1] as id`,
    [line.unitCode, line.office, line.officerId, line.skipIds, now, until, evenSuspended],
  );

export async function renewHolds(
  sql: Sql,
  officerId: string,
  resultIds: string[],
  until: Date,
): Promise<void> {
  await sql.run(
    'update contest_units set held_until = $3 where held_by = $1 and review_ids && $2',
    [officerId, resultIds, until],
  );
}

export async function releaseUnits(
  sql: Sql,
  officerId: string,
  resultIds: string[],
): Promise<void> {
  await sql.run('update contest_units set held_by = null where held_by = $1 and review_ids && $2', [
    officerId,
    resultIds,
  ]);
}
