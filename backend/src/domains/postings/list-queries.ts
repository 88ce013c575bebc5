import type { DayCounts } from '@townbell/contract/overview';
import type { UnitListName, UnitListQuery } from '@townbell/contract/postings';
import type { UnitRef } from '@townbell/contract/units';
import type { Sql } from '../../core/database.ts';
import { PAGE_LIMIT } from '../../core/paging.ts';

const UNFINISHED = { covered: 1, counted: 0, notHeldWaiting: 0, notHeld: 0 };

/** The counts that put a polling unit on each list. */
const COUNTS: Record<Exclude<UnitListName, 'nobody'>, Partial<DayCounts>> = {
  noArrival: { ...UNFINISHED, opened: 0, arrived: 0 },
  noOpening: { ...UNFINISHED, opened: 0 },
  noCount: { ...UNFINISHED, opened: 1 },
  notHeldWaiting: { notHeldWaiting: 1 },
  notHeld: { notHeld: 1 },
};

/** A page of an area's polling units, in the order of their codes. */
export function listUnits(
  sql: Sql,
  pollDate: string,
  areaCode: string,
  { list, cursor }: UnitListQuery,
): Promise<UnitRef[]> {
  if (list === 'nobody') return listUncovered(sql, pollDate, areaCode, cursor);
  // A unit that has sent a result is not silent, whatever it has left unanswered.
  return sql.unpreparedRows(
    `select u.id, u.level, u.name, u.code, u.trail
     from units u join day_counts on unit_id = u.id and poll_date = $1
     where u.level = 'pu' and starts_with(u.code, $2)
       and u.code > coalesce((select code from units where id = $3), '')
       and counts @> $4
       and ($5 <> 'noOpening' or not counts @> '{"arrived": 0}')
       and ($5 in ('notHeldWaiting', 'notHeld') or not exists (
         select from results r join contests c on c.id = r.contest_id
         where r.pu_id = u.id and c.poll_date = $1 and r.status <> 'rejected'
       ))
     order by u.code limit ${PAGE_LIMIT}`,
    [pollDate, areaCode, cursor, COUNTS[list], list],
  );
}

function listUncovered(
  sql: Sql,
  pollDate: string,
  areaCode: string,
  cursor: string | undefined,
): Promise<UnitRef[]> {
  return sql.unpreparedRows(
    `select u.id, u.level, u.name, u.code, u.trail from units u
     where u.level = 'pu' and starts_with(u.code, $2)
       and u.code > coalesce((select code from units where id = $3), '')
       and exists (select from contests c where c.poll_date = $1 and u.path && c.unit_ids)
       and not exists (
         select from day_counts where poll_date = $1 and unit_id = u.id and counts @> '{"covered": 1}'
       )
     order by u.code limit ${PAGE_LIMIT}`,
    [pollDate, areaCode, cursor],
  );
}
