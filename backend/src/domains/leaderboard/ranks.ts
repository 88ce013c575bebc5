import type { Scope } from '@townbell/contract/leaderboard';
import { NATION } from '@townbell/contract/places';
import type { Database } from '../../core/database.ts';

/*
 * A member's rank is one more than the number of members ahead of them. In a ward or an LGA those
 * are simply counted. A state or the nation has too many, most of them tied on a few low scores,
 * so there the number is put together from four small parts:
 *
 *   1. members on a higher score, from `score_counts`;
 *   2. members on the same score who reached it in an earlier block of ledger ids, from
 *      `block_counts`;
 *   3. `count_changes`: corrections to those two that are not yet folded in;
 *   4. members on the same score who are earlier in the same block, counted one by one.
 *
 * A trigger on `standings` appends the corrections, so nothing that moves a member can miss them.
 * Updating the counts there and then would make all awards queue for the same few rows. A rank is
 * exact whether or not a fold has run: folding only keeps part 3 short.
 */

const BOARD_COLUMN = { state: 'state_id', lga: 'lga_id', ward: 'ward_id' };

/** SQL for the id of the board of that scope which a row of `standings` is on. */
export const boardIdOf = (row: string, scope: Scope): string =>
  scope === 'national' ? `${NATION.id}::bigint` : `${row}.${BOARD_COLUMN[scope]}`;

/** SQL for the rank of `mine`, a row of `standings`. */
export function rankIn(scope: Scope): string {
  const board = boardIdOf('mine', scope);
  const count = (condition: string): string =>
    `(select count(*) from standings s where ${boardIdOf('s', scope)} = ${board} and ${condition})`;
  const sum = (table: string, condition: string): string =>
    `(select coalesce(sum(members), 0) from ${table} where board_id = ${board} and (${condition}))`;

  const higher = 'points > mine.points';
  const earlier = 'points = mine.points and last_entry_id < mine.last_entry_id';
  const inEarlierBlock = 'points = mine.points and block_start < block_start(mine.last_entry_id)';
  const ahead =
    scope === 'ward' || scope === 'lga'
      ? [count(higher), count(earlier)]
      : [
          sum('score_counts', higher),
          sum('block_counts', inEarlierBlock),
          sum('count_changes', `${higher} or ${inEarlierBlock}`),
          count(`${earlier} and last_entry_id >= block_start(mine.last_entry_id)`),
        ];
  return `(1 + ${ahead.join(' + ')})::int`;
}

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

/** Members leave old blocks as they earn, so most blocks end up empty. */
export const dropEmptyBlocks = (db: Database): Promise<void> =>
  changeCounts(db, 'delete from block_counts where members = 0');
