import type { Standing } from '@townbell/contract/leaderboard';
import { shortName } from '@townbell/contract/names';
import { LRUCache } from 'lru-cache';
import type { Services } from '../../core/services.ts';
import type { Vault } from '../../core/vault.ts';
import { listTop, type BoardRef } from './queries.ts';

/** The top of a board, by user id, in rank order. */
export type Top = Map<string, Standing>;

/** Opening names is most of a board's cost. This holds every board down to LGAs, and the busiest wards. */
const shortNames = new LRUCache<string, string>({ max: 150_000 });

function shortNameOf(vault: Vault, userId: string, sealedName: Buffer): string {
  const key = `${userId} ${sealedName.toString('base64')}`;
  const name = shortNames.get(key) ?? shortName(vault.open(sealedName));
  shortNames.set(key, name);
  return name;
}

export async function readTop({ db, vault }: Services, board: BoardRef): Promise<Top> {
  const rows = await listTop(db, board);
  return new Map(
    rows.map(({ userId, points, sealedName }, index) => [
      userId,
      { rank: index + 1, name: shortNameOf(vault, userId, sealedName), points },
    ]),
  );
}
