import type { Scope } from '@townbell/contract/leaderboard';
import { NATION } from '@townbell/contract/units';
import type { Database } from '../../core/database.ts';

/*
 * A user's rank is one more than the number of users ahead of them. In a ward or an LGA those
 * are simply counted. A state or the nation has too many, most of them tied on a few low scores,
 * so there the number is put together from four small parts:
 *
 *   1. users on a higher score, from `score_counts`;
 *   2. users on the same score who reached it in an earlier block of entry ids, from
 *      `block_counts`;
 *   3. `count_changes`: corrections to those two that are not yet folded in;
 *   4. users on the same score who are earlier in the same block, counted one by one.
 *
 * The SQL function `rank_among_many` adds up the first three.
 *
 * A trigger on `standings` appends the corrections, so nothing that moves a user can miss them.
 * Updating the counts there and then would make all awards queue for the same few rows. A rank is
 * exact whether or not a fold has run: folding only keeps part 3 short.
 */

/** For each scope, a query for the rank of user $1. */
export const RANK_QUERIES: Record<Scope, string> = {
  national: `select rank_among_many(mine, ${NATION.id}) + (
      select count(*)::int from standings
      where points = mine.points
        and last_entry_id >= block_start(mine.last_entry_id) and last_entry_id < mine.last_entry_id
    ) as rank, points, sealed_name as "sealedName"
    from standings mine where user_id = $1`,
  state: `select rank_among_many(mine, state_id) + (
      select count(*)::int from standings
      where state_id = mine.state_id and points = mine.points
        and last_entry_id >= block_start(mine.last_entry_id) and last_entry_id < mine.last_entry_id
    ) as rank, points, sealed_name as "sealedName"
    from standings mine where user_id = $1`,
  lga: `select rank_in_lga(mine) as rank, points, sealed_name as "sealedName"
    from standings mine where user_id = $1`,
  ward: `select rank_in_ward(mine) as rank, points, sealed_name as "sealedName"
    from standings mine where user_id = $1`,
};

/** Server processes take turns at changing the counts, so that they cannot deadlock. */
const changeCounts = (db: Database, statement: string): Promise<void> =>
  db.transaction(async (tx) => {
    await tx.lock('rank counts');
    await tx.run(statement);
  });

export const foldCountChanges = (db: Database): Promise<void> =>
  changeCounts(
    db,
    `with changes as (delete from count_changes returning *),
     scores as (
       insert into score_counts as total
       select board_id, points, sum(members) from changes group by 1, 2
       on conflict (board_id, points) do update set members = total.members + excluded.members
     )
     insert into block_counts as total
     select board_id, points, block_start, sum(members) from changes group by 1, 2, 3
     on conflict (board_id, points, block_start) do update set members = total.members + excluded.members`,
  );

/** Users leave old blocks as they earn, so most blocks end up empty. */
export const dropEmptyBlocks = (db: Database): Promise<void> =>
  changeCounts(db, 'delete from block_counts where members = 0');
