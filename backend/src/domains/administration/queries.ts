import type { MembersQuery, MemberSummary, Overview } from '@townbell/contract/administration';
import { LAGOS_ZONE } from '@townbell/contract/time';
import type { Sql } from '../../core/database.ts';
import { equalsIfGiven, unitInArea } from '../../core/filters.ts';
import { before, PAGE_LIMIT } from '../../core/paging.ts';

export const listUsers = (
  sql: Sql,
  { cursor, role }: MembersQuery,
  areaCode: string,
): Promise<(Omit<MemberSummary, 'fullName'> & { sealedName: Buffer })[]> =>
  sql.rows(
    `select m.id, m.sealed_name as "sealedName", m.role, unit_ref(u) as "homeUnit",
       m.suspended_at is not null as suspended
     from users m left join units u on u.id = m.home_unit_id
     where m.id = any(array(
       select id from users
       where id < $1 and ${equalsIfGiven('role', '$2', role)}
         and ${unitInArea('home_unit_id', '$3', areaCode)}
       order by id desc limit ${PAGE_LIMIT}
     ))
     order by m.id desc`,
    [before(cursor), role, areaCode],
  );

export const listActiveAdmins = (sql: Sql): Promise<{ id: string }[]> =>
  sql.rows(`select id from users where role = 'admin' and suspended_at is null`);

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
         'groups', (select count(*) from groups where status = 'submitted'),
         'incidents', (select count(*) from incidents where status = 'pending'),
         'results', (select count(*) from contest_units where review_ids <> '{}')
       ) as waiting`,
    [today],
  );
