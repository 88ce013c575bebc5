import type { ContactCard, PeopleFilter, Person } from '@townbell/contract/people';
import { CODE_LENGTH, type UnitRef } from '@townbell/contract/units';
import type { Sql } from '../../core/database.ts';
import { before } from '../../core/paging.ts';
import type { SealedContact } from '../accounts/service.ts';
import type { Periods } from './periods.ts';

export interface Selection {
  unit: UnitRef;
  filter: PeopleFilter | undefined;
  periods: Periods;
}

const IS_NEW = 'm.created_at >= $1';
const IS_ACTIVE = `(m.created_at >= $2 or exists (
  select from activities where user_id = m.id and done_at >= $2 and done_at < $3
))`;

/** The first three values of a query that uses `IS_NEW` and `IS_ACTIVE`. */
const valuesOf = ({ newSince, activeFrom, activeUntil }: Periods): Date[] => [
  newSince,
  activeFrom,
  activeUntil,
];

/** Newest first. A polling unit lists only those who have agreed that theirs may be known. */
export const listContacts = (
  sql: Sql,
  { unit, filter, periods }: Selection,
  cursor: string | undefined,
  limit: number,
): Promise<SealedContact[]> =>
  sql.unpreparedRows(
    `select m.id, sealed_name as "sealedName", sealed_phone as "sealedPhone",
       shares_with_coordinators is true as "isShared"
     from area_members listed join users m on m.id = listed.user_id
     where in_area(ward_code, $4) and listed.user_id < $7 and m.id < $7 and m.suspended_at is null
       and ($5::bigint is null or (home_unit_id = $5 and shares_with_coordinators))
       and case $6::text
         when 'new' then ${IS_NEW}
         when 'inactive' then not ${IS_ACTIVE}
         when 'untrained' then (select trained_at from trained_users where user_id = m.id) is null
         else true
       end
     order by listed.user_id desc limit $8`,
    [
      ...valuesOf(periods),
      unit.code.slice(0, CODE_LENGTH.ward),
      unit.level === 'pu' ? unit.id : null,
      filter,
      before(cursor),
      limit,
    ],
  );

export const listDetails = (
  sql: Sql,
  ids: string[],
  periods: Periods,
): Promise<(SealedContact & Omit<Person, keyof ContactCard>)[]> =>
  sql.rows(
    `select m.id, sealed_name as "sealedName", sealed_phone as "sealedPhone",
       shares_with_coordinators is true as "isShared", role,
       unit_ref(home) as "homeUnit", unit_ref(scope) as "scopeUnit",
       ${IS_NEW} as "isNew", ${IS_ACTIVE} as "isActive",
       (select count(*)::int from training_progress join modules on modules.id = module_id
        where user_id = m.id and not retired) as "modulesDone",
       (select count(*)::int from modules where not retired) as "modulesInAll"
     from users m
     left join units home on home.id = home_unit_id and shares_with_coordinators
     left join units scope on scope.id = scope_unit_id
     where m.id = any($4) order by m.id desc`,
    [...valuesOf(periods), ids],
  );
