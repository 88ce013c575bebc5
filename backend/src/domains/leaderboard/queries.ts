import { BOARD_SIZE, type Scope } from '@townbell/contract/leaderboard';
import { NATION } from '@townbell/contract/units';
import type { Sql } from '../../core/database.ts';
import type { BoardChange } from '../../core/live.ts';
import { RANK_QUERIES } from './ranks.ts';

/** One board: a scope, and the state, LGA or ward that it is for. */
export interface BoardRef {
  scope: Scope;
  unitId: string;
}

export interface StandingRow {
  userId: string;
  points: number;
  /** In base64. */
  sealedName: string;
}

const STANDINGS = `select user_id::text as "userId", points, encode(sealed_name, 'base64') as "sealedName"
  from standings`;
const TOP = `order by points desc, last_entry_id limit ${BOARD_SIZE}`;

export function listTop(sql: Sql, { scope, unitId }: BoardRef): Promise<StandingRow[]> {
  switch (scope) {
    case 'national':
      return sql.rowsAsJson(`${STANDINGS} ${TOP}`);
    case 'state':
      return sql.rowsAsJson(`${STANDINGS} where state_id = $1 ${TOP}`, [unitId]);
    case 'lga':
      return sql.rowsAsJson(`${STANDINGS} where lga_id = $1 ${TOP}`, [unitId]);
    case 'ward':
      return sql.rowsAsJson(`${STANDINGS} where ward_id = $1 ${TOP}`, [unitId]);
  }
}

export const readStanding = (
  sql: Sql,
  scope: Scope,
  userId: string,
): Promise<{ rank: number; points: number; sealedName: Buffer }> =>
  sql.one(RANK_QUERIES[scope], [userId]);

/** Copies a user's points, home and name to their standing. Gives the boards they were or are on. */
export const saveStanding = (sql: Sql, userId: string): Promise<BoardChange[]> =>
  sql.rows(
    `with before as (select * from standings where user_id = $1),
     after as (
       insert into standings (user_id, points, last_entry_id, state_id, lga_id, ward_id, sealed_name)
       select users.id, points, (select coalesce(max(id), 0) from points_entries where user_id = $1),
         state_of(home), lga_of(home), ward_of(home), sealed_name
       from users join units home on home.id = home_unit_id
       where users.id = $1 and suspended_at is null
       on conflict (user_id) do update set
         points = excluded.points, last_entry_id = excluded.last_entry_id, sealed_name = excluded.sealed_name,
         state_id = excluded.state_id, lga_id = excluded.lga_id, ward_id = excluded.ward_id
       returning *
     )
     select board_id as "unitId", max(points) as points
     from (select * from before union all select * from after) standing,
       unnest(array[${NATION.id}, state_id, lga_id, ward_id]) board_id
     group by board_id`,
    [userId],
  );

/** Gives the boards that the user was on. */
export const deleteStanding = (sql: Sql, userId: string): Promise<BoardChange[]> =>
  sql.rows(
    `with deleted as (delete from standings where user_id = $1 returning *)
     select unnest(array[${NATION.id}, state_id, lga_id, ward_id]) as "unitId", points from deleted`,
    [userId],
  );

/** Moves users whose polling unit now lies in another ward. */
export async function followMovedUnits(sql: Sql): Promise<void> {
  await sql.run(
    `update standings set state_id = state_of(home), lga_id = lga_of(home), ward_id = ward_of(home)
     from users join units home on home.id = home_unit_id
     where users.id = user_id and home.previous_code is not null and ward_id <> ward_of(home)`,
  );
}
