import { BOARD_SIZE, type Scope } from '@townbell/contract/leaderboard';
import { NATION } from '@townbell/contract/places';
import type { Sql } from '../../core/database.ts';

/** One board: a scope, and the state, LGA or ward that it is for. */
export interface BoardRef {
  scope: Scope;
  unitId: string;
}

export interface StandingRow {
  userId: string;
  sealedName: Buffer;
  points: number;
}

const AREA: Record<Scope, string> = {
  national: `${NATION.id}::bigint`,
  state: 's.state_id',
  lga: 's.lga_id',
  ward: 's.ward_id',
};

export const listTop = (sql: Sql, { scope, unitId }: BoardRef): Promise<StandingRow[]> =>
  sql.rows(
    `select s.user_id as "userId", m.sealed_name as "sealedName", s.points
     from standings s join users m on m.id = s.user_id
     where ${AREA[scope]} = $1
     order by s.points desc, s.last_entry_id limit ${BOARD_SIZE}`,
    [unitId],
  );

export const readStanding = (
  sql: Sql,
  { scope, unitId }: BoardRef,
  userId: string,
): Promise<StandingRow & { rank: number }> =>
  sql.one(
    `select mine.user_id as "userId", m.sealed_name as "sealedName", mine.points, 1 + (
       select count(*)::int from standings s
       where ${AREA[scope]} = $1 and s.points >= mine.points
         and (s.points > mine.points or s.last_entry_id < mine.last_entry_id)
     ) as rank
     from standings mine join users m on m.id = mine.user_id where mine.user_id = $2`,
    [unitId, userId],
  );

/** Copies a member's points and home to their standing. Gives the boards they were or are on. */
export const saveStanding = (sql: Sql, userId: string): Promise<{ unitId: string }[]> =>
  sql.rows(
    `with saved as (
       insert into standings (user_id, points, last_entry_id, state_id, lga_id, ward_id)
       select m.id, m.points, (select coalesce(max(id), 0) from points_entries where user_id = m.id),
         home.path[2], home.path[3], home.path[4]
       from users m join units home on home.id = m.home_unit_id where m.id = $1
       on conflict (user_id) do update set
         points = excluded.points, last_entry_id = excluded.last_entry_id,
         state_id = excluded.state_id, lga_id = excluded.lga_id, ward_id = excluded.ward_id
       returning *
     )
     select distinct unnest(array[${NATION.id}, state_id, lga_id, ward_id]) as "unitId"
     from (select * from saved union all select * from standings where user_id = $1) old_and_new`,
    [userId],
  );

/** Moves members whose polling unit now lies in another ward. */
export async function followMovedUnits(sql: Sql): Promise<void> {
  await sql.run(
    `update standings s set state_id = home.path[2], lga_id = home.path[3], ward_id = home.path[4]
     from users m join units home on home.id = m.home_unit_id
     where m.id = s.user_id and home.previous_code is not null and s.ward_id <> home.path[4]`,
  );
}
