import type { Overview, UsersQuery, UserSummary } from '@townbell/contract/administration';
import { LAGOS_ZONE } from '@townbell/contract/time';
import { CODE_LENGTH } from '@townbell/contract/units';
import { sqlChoice, type Sql } from '../../core/database.ts';
import { before, PAGE_LIMIT } from '../../core/paging.ts';

export const listUsers = (
  sql: Sql,
  { cursor, role }: UsersQuery,
  unitCode: string,
): Promise<(Omit<UserSummary, 'fullName'> & { sealedName: Buffer })[]> =>
  sql.rows(
    `select users.id, sealed_name as "sealedName", role, unit_ref(home) as "homeUnit",
       suspended_at is not null as suspended
     from users left join units home on home.id = home_unit_id
     where users.id = any(array(
       select id from users
       where id < (select $1::bigint) and (${sqlChoice(role)} is null or role = ${sqlChoice(role)})
         and case ${unitCode.length}
           when 0 then true
           when ${CODE_LENGTH.state} then starts_with((select code from units where id = home_unit_id), $2)
           else home_unit_id = any((select unit_ids_in($2))::bigint[])
         end
       order by id desc limit ${PAGE_LIMIT}
     ))
     order by users.id desc`,
    [before(cursor), unitCode],
  );

export const listActiveAdmins = (sql: Sql): Promise<{ id: string }[]> =>
  sql.rows(`select id from users where role = 'admin' and suspended_at is null`);

export async function leadsApprovedGroup(sql: Sql, userId: string): Promise<boolean> {
  const group = await sql.first(`select from groups where leader_id = $1 and status = 'approved'`, [
    userId,
  ]);
  return group !== undefined;
}

const DAYS_OF_GROWTH = 14;

export const countEverything = (sql: Sql, today: string): Promise<Overview> =>
  sql.one(
    `with roles as (select role, count(*) from users group by role),
     days as (select $1::date - ago as day from generate_series(${DAYS_OF_GROWTH - 1}, 0, -1) ago),
     growth as (
       select day, (
         select count(*) from users where created_at >= day::timestamp at time zone '${LAGOS_ZONE}'
           and created_at < (day + 1)::timestamp at time zone '${LAGOS_ZONE}'
       ) from days
     )
     select (select sum(count)::int from roles) as members,
       (select json_object_agg(role, count) from roles) as roles,
       (select json_agg(growth order by day) from growth) as "joinedByDay",
       json_build_object(
         'completions', (select count(*) from assignments where status = 'submitted'),
         'groups', (select count(*) from groups where awaits_review),
         'incidents', (select count(*) from incidents where status = 'pending'),
         'results', (select count(*) from contest_units where review_ids <> '{}')
       ) as waiting`,
    [today],
  );
