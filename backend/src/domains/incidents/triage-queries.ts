import type { SeriousWaiting } from '@townbell/contract/incidents';
import { MOST_WAITING_COUNTED } from '@townbell/contract/lines';
import type { Sql } from '../../core/database.ts';
import type { Hold, Line } from '../reports/service.ts';

// Only election incidents are ever pending, so civic reports are in none of these.

export async function countWaiting(sql: Sql, { unitCode }: Line): Promise<number> {
  const { count } = await sql.one<{ count: number }>(
    `select count(*)::int from (
       select from incidents where status = 'pending' and in_area(unit_code, $1, ${unitCode.length})
       limit ${MOST_WAITING_COUNTED}
     ) waiting`,
    [unitCode],
  );
  return count;
}

/** An area's pending incidents of high severity that no officer holds. */
export const countSeriousWaiting = (
  sql: Sql,
  unitCode: string,
  now: Date,
): Promise<SeriousWaiting> =>
  sql.one(
    `select count(*)::int, min(created_at) as "oldestAt" from incidents
     where status = 'pending' and severity = 'high' and in_area(unit_code, $1, ${unitCode.length})
       and (held_by is null or held_until <= $2)`,
    [unitCode, now],
  );

/**
 * Holds the worst incident that nobody else holds and that the officer did not send. A hold of
 * theirs that has run out does not come first: something worse may have come in since.
 */
export const holdNextIncident = (
  sql: Sql,
  { unitCode, officerId, skipIds }: Line,
  { now, until, evenSuspended }: Hold,
): Promise<{ id: string } | undefined> =>
  sql.first(
    `with held as (
       select id from incidents
       where status = 'pending' and starts_with(unit_code, $1) and id <> all($3)
         and held_by = $2 and held_until > $4
       limit 1 for no key update
     ), free as (
       select r.id from incidents r left join users reporter on reporter.id = r.reporter_id
       where r.status = 'pending' and in_area(r.unit_code, $1, ${unitCode.length}) and r.id <> all($3)
         and (r.held_by is null or r.held_until <= $4)
         and not exists (select from held)
         and (r.reporter_id is distinct from $2 or r.hidden)
         and ($6 or reporter.suspended_at is null)
       order by triage_rank(r.severity, r.type), r.id limit 1 for no key update of r skip locked
     )
     update incidents set held_by = $2, held_until = $5
     where id = (select id from held union all select id from free) returning id`,
    [unitCode, officerId, skipIds, now, until, evenSuspended],
  );

export async function renewHolds(
  sql: Sql,
  officerId: string,
  ids: string[],
  until: Date,
): Promise<void> {
  await sql.run('update incidents set held_until = $3 where held_by = $1 and id = any($2)', [
    officerId,
    ids,
    until,
  ]);
}

export async function releaseIncidents(sql: Sql, officerId: string, ids: string[]): Promise<void> {
  await sql.run('update incidents set held_by = null where held_by = $1 and id = any($2)', [
    officerId,
    ids,
  ]);
}
