import { MOST_WAITING_COUNTED } from '@townbell/contract/lines';
import type { Sql } from '../../../core/database.ts';
import type { Line } from '../../reports/service.ts';

export interface WaitingUnit {
  contestId: string;
  puId: string;
  /** The unit's oldest result that needs a review. */
  resultId: string;
}

/** The units that need a review, in area $1 and for office $2. */
const WAITING_UNITS = `
  select contest_id as "contestId", pu_id as "puId", review_ids[1] as "resultId"
  from contest_units unit
  where review_ids <> '{}'
    and ($1 = '' or (left(unit_code, 2) = left($1, 2) and starts_with(unit_code, $1)))
    and ($2::text is null or contest_id = any(array(select id from contests where office = $2)))`;

export async function countWaiting(sql: Sql, line: Line): Promise<number> {
  const { count } = await sql.one<{ count: number }>(
    `select count(*)::int from (${WAITING_UNITS} limit ${MOST_WAITING_COUNTED}) waiting`,
    [line.unitCode, line.office],
  );
  return count;
}

/**
 * Locks the oldest unit that nobody holds, and in which the officer has sent or typed nothing that
 * waits. A unit whose waiting results are all from suspended users counts only if `evenSuspended`.
 */
export async function lockFreeUnit(
  sql: Sql,
  { unitCode, office, officerId, skipIds }: Line,
  now: Date,
  { evenSuspended }: { evenSuspended: boolean },
): Promise<WaitingUnit | undefined> {
  const [unit] = await sql.unpreparedRows<WaitingUnit>(
    `${WAITING_UNITS}
       and not review_ids && $4
       and (held_by is null or held_until <= $5)
       and (
         select bool_and((r.reporter_id is distinct from $3 or r.hidden) and r.corrected_by is distinct from $3)
           and ($6 or bool_or(reporter.suspended_at is null))
         from results r left join users reporter on reporter.id = r.reporter_id
         where r.id = any(review_ids)
       )
     order by review_ids[1] limit 1 for no key update of unit skip locked`,
    [unitCode, office, officerId, skipIds, now, evenSuspended],
  );
  return unit;
}

export const lockHeldUnit = (sql: Sql, line: Line): Promise<WaitingUnit | undefined> =>
  sql.first(
    `${WAITING_UNITS} and held_by = $3 and not review_ids && $4 limit 1 for no key update of unit`,
    [line.unitCode, line.office, line.officerId, line.skipIds],
  );

export async function holdUnit(
  sql: Sql,
  { contestId, puId }: WaitingUnit,
  officerId: string,
  until: Date,
): Promise<void> {
  await sql.run(
    'update contest_units set held_by = $3, held_until = $4 where contest_id = $1 and pu_id = $2',
    [contestId, puId, officerId, until],
  );
}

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
