import type { SeriousWaiting } from '@townbell/contract/incidents';
import { MOST_WAITING_COUNTED } from '@townbell/contract/lines';
import type { Sql } from '../../core/database.ts';
import type { Line } from '../reports/service.ts';

// Only election incidents are ever pending, so civic reports are in none of these.

export interface WaitingIncident {
  id: string;
}

export async function countWaiting(sql: Sql, { unitCode }: Line): Promise<number> {
  const [row] = await sql.unpreparedRows<{ count: number }>(
    `select count(*)::int from (
       select from incidents where status = 'pending' and in_area(unit_code, $1) limit $2
     ) waiting`,
    [unitCode, MOST_WAITING_COUNTED],
  );
  return row?.count ?? 0;
}

/** An area's pending incidents of high severity that no officer holds. */
export async function countSeriousWaiting(
  sql: Sql,
  unitCode: string,
  now: Date,
): Promise<SeriousWaiting> {
  const [row] = await sql.unpreparedRows<SeriousWaiting>(
    `select count(*)::int, min(created_at) as "oldestAt" from incidents
     where status = 'pending' and severity = 'high' and in_area(unit_code, $1)
       and (held_by is null or held_until <= $2)`,
    [unitCode, now],
  );
  return row ?? { count: 0, oldestAt: null };
}

/** Locks the worst incident that nobody holds and that the officer did not send. */
export async function lockFreeIncident(
  sql: Sql,
  { unitCode, officerId, skipIds }: Line,
  now: Date,
  { evenSuspended }: { evenSuspended: boolean },
): Promise<WaitingIncident | undefined> {
  const [incident] = await sql.unpreparedRows<WaitingIncident>(
    `select r.id from incidents r left join users reporter on reporter.id = r.reporter_id
     where r.status = 'pending' and in_area(r.unit_code, $1) and r.id <> all($3)
       and (r.held_by is null or r.held_until <= $4)
       and (r.reporter_id is distinct from $2 or r.hidden)
       and ($5 or reporter.suspended_at is null)
     order by triage_rank(r.severity, r.type), r.id limit 1 for no key update of r skip locked`,
    [unitCode, officerId, skipIds, now, evenSuspended],
  );
  return incident;
}

/** A hold that has run out does not count: something worse may have come in since. */
export const lockHeldIncident = (
  sql: Sql,
  { unitCode, officerId, skipIds }: Line,
  now: Date,
): Promise<WaitingIncident | undefined> =>
  sql.first(
    `select id from incidents
     where status = 'pending' and starts_with(unit_code, $1) and id <> all($3)
       and held_by = $2 and held_until > $4
     limit 1 for no key update`,
    [unitCode, officerId, skipIds, now],
  );

export async function holdIncident(
  sql: Sql,
  { id }: WaitingIncident,
  officerId: string,
  until: Date,
): Promise<void> {
  await sql.run('update incidents set held_by = $2, held_until = $3 where id = $1', [
    id,
    officerId,
    until,
  ]);
}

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
