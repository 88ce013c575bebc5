import { BOARD_SIZE, type Scope } from '@townbell/contract/leaderboard';
import { NATION } from '@townbell/contract/places';
import type { Sql } from '../../core/database.ts';
import type { BoardChange } from '../../core/live.ts';
import { boardIdOf, rankIn } from './ranks.ts';

/** One board: a scope, and the state, LGA or ward that it is for. */
export interface BoardRef {
  scope: Scope;
  unitId: string;
}

const RANK_ORDER = 'points desc, last_entry_id';

/** A board's top in rank order. It is one row, which is much quicker to parse than a hundred. */
interface TopRow {
  places: [userId: string, points: number][];
  /** Each in hex, with commas between. */
  sealedNames: string;
}

/** Undefined for a board with nobody on it. */
export const readTopRow = (sql: Sql, { scope, unitId }: BoardRef): Promise<TopRow | undefined> =>
  sql.first(
    `select json_agg(json_build_array(user_id::text, points) order by ${RANK_ORDER}) as places,
       string_agg(encode(sealed_name, 'hex'), ',' order by ${RANK_ORDER}) as "sealedNames"
     from (
       select * from standings s where ${boardIdOf('s', scope)} = $1
       order by ${RANK_ORDER} limit ${BOARD_SIZE}
     ) top having count(*) > 0`,
    [unitId],
  );

export const readStanding = (
  sql: Sql,
  scope: Scope,
  userId: string,
): Promise<{ rank: number; points: number; sealedName: Buffer }> =>
  sql.one(
    `select mine.points, ${rankIn(scope)} as rank, mine.sealed_name as "sealedName"
     from standings mine where mine.user_id = $1`,
    [userId],
  );

/** SQL for each board that these standings are on, as a BoardChange. */
const changesTo = (standings: string): string =>
  `select board_id as "unitId", max(points) as points
   from ${standings}, unnest(array[${NATION.id}, state_id, lga_id, ward_id]) board_id group by board_id`;

/** Copies a member's points, home and name to their standing. Gives the boards they were or are on. */
export const saveStanding = (sql: Sql, userId: string): Promise<BoardChange[]> =>
  sql.rows(
    `with saved as (
       insert into standings (user_id, points, last_entry_id, state_id, lga_id, ward_id, sealed_name)
       select m.id, m.points, (select coalesce(max(id), 0) from points_entries where user_id = m.id),
         home.path[2], home.path[3], home.path[4], m.sealed_name
       from users m join units home on home.id = m.home_unit_id
       where m.id = $1 and m.suspended_at is null
       on conflict (user_id) do update set
         points = excluded.points, last_entry_id = excluded.last_entry_id, sealed_name = excluded.sealed_name,
         state_id = excluded.state_id, lga_id = excluded.lga_id, ward_id = excluded.ward_id
       returning *
     )
     ${changesTo('(table saved union all select * from standings where user_id = $1) old_and_new')}`,
    [userId],
  );

export const deleteStanding = (sql: Sql, userId: string): Promise<BoardChange[]> =>
  sql.rows(
    `with deleted as (delete from standings where user_id = $1 returning *) ${changesTo('deleted')}`,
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
