import type { Area, AreaSummary } from '@townbell/contract/areas';
import { CODE_LENGTH, type UnitRef } from '@townbell/contract/units';
import type { Sql } from '../../core/database.ts';

// The migration that makes `area_figures` says how it is kept.

/** Takes that many of the waiting changes, or all for null. */
export async function recountUsers(sql: Sql, most: number | null): Promise<void> {
  await sql.run('select recount_areas($1)', [most]);
}

/** Takes all of the waiting changes, or none if there are more than `most`. */
export async function recountUsersIfFew(sql: Sql, most: number): Promise<void> {
  await sql.run(
    'select recount_areas($1) where not exists (select from users_to_recount offset $1)',
    [most],
  );
}

export async function recountMovedUsers(sql: Sql): Promise<void> {
  await sql.run(
    `insert into users_to_recount
     select user_id from area_members
     join users on users.id = user_id
     join units home on home.id = home_unit_id
     where home.previous_code is not null and ward_code <> left(home.code, ${CODE_LENGTH.ward})`,
  );
}

type Figures = Omit<AreaSummary, 'coordinators' | 'groups'>;

/** The area, and then its children down to wards. */
export const listFigures = (sql: Sql, unitId: string, month: string): Promise<Figures[]> =>
  sql.rows(
    `select unit_ref(u) as unit, figures.*
     from units u, lateral (
       select coalesce(sum(joined), 0)::int as members,
         coalesce(sum(trained), 0)::int as trained,
         coalesce(sum(joined) filter (where month = $2), 0)::int as joined,
         coalesce(sum(active) filter (where month = $2), 0)::int as active,
         coalesce(sum(tasks_done) filter (where month = $2), 0)::int as "tasksDone",
         coalesce(sum(check_ins) filter (where month = $2), 0)::int as "checkIns"
       from area_figures where area_code = u.code and month <= $2
     ) figures
     where (u.id = $1 or u.parent_id = $1) and u.level <> 'pu'
     order by u.code`,
    [unitId, `${month}-01`],
  );

export const listGrowth = (sql: Sql, areaCode: string, month: string): Promise<Area['growth']> =>
  sql.rows(
    `select to_char(first_day, 'YYYY-MM') as month, coalesce(joined, 0) as joined
     from generate_series($2::timestamp - interval '11 months', $2, '1 month') first_day
     left join area_figures on area_code = $1 and month = first_day::date
     order by first_day`,
    [areaCode, `${month}-01`],
  );

/** An area's approved groups, counted by that much of their unit's code. */
export const countGroups = (
  sql: Sql,
  areaCode: string,
  codeLength: number,
): Promise<{ code: string; count: number }[]> =>
  sql.unpreparedRows(
    `select left(code, $2) as code, count(*)::int
     from groups join units on units.id = unit_id
     where status = 'approved' and starts_with(code, $1)
     group by 1`,
    [areaCode, codeLength],
  );

export interface CoordinatorRow {
  id: string;
  sealedName: Buffer;
  sealedPhone: Buffer | null;
  sharesWithCoordinators: boolean;
  sharesWithMembers: boolean;
  scopeUnit: UnitRef;
}

/** Those who coordinate these very units. A ward's come before its LGA's, and those its state's. */
export const listCoordinators = (sql: Sql, unitIds: string[]): Promise<CoordinatorRow[]> =>
  sql.rows(
    `select m.id, sealed_name as "sealedName", sealed_phone as "sealedPhone",
       shares_with_coordinators is true as "sharesWithCoordinators",
       shares_with_members is true as "sharesWithMembers", unit_ref(scope) as "scopeUnit"
     from users m join units scope on scope.id = scope_unit_id
     where scope_unit_id = any($1) and suspended_at is null
     order by scope.code desc, m.id`,
    [unitIds],
  );
