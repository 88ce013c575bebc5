import type { Standing } from '@townbell/contract/leaderboard';
import { shortName } from '@townbell/contract/names';
import type { Services } from '../../core/services.ts';
import { listTop, type BoardRef } from './queries.ts';

/** The top of a board, by user id, in rank order. */
export type Top = Map<string, Standing>;

export async function readTop({ db, vault }: Services, board: BoardRef): Promise<Top> {
  const rows = await listTop(db, board);
  return new Map(
    rows.map(({ userId, points, sealedName }, index) => [
      userId,
      { rank: index + 1, name: shortName(vault.open(sealedName)), points },
    ]),
  );
}
