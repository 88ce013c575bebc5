import { hash } from 'node:crypto';
import type { Standing } from '@townbell/contract/leaderboard';
import { shortName } from '@townbell/contract/names';
import { LRUCache } from 'lru-cache';
import type { Services } from '../../core/services.ts';
import type { Vault } from '../../core/vault.ts';
import { listTop, type BoardRef } from './queries.ts';

/** The top of a board, by user id, in rank order. */
export type Top = Map<string, Standing>;

/** Opening names is most of a board's cost, so they are kept until its order changes. Every board fits. */
const namesByBoard = new LRUCache<string, { digest: string; names: string }>({ max: 10_000 });

function shortNamesOf(vault: Vault, { unitId }: BoardRef, sealedNames: string[]): string[] {
  const digest = hash('sha256', sealedNames.join());
  const known = namesByBoard.get(unitId);
  if (known?.digest === digest) return known.names.split('\n');

  const names = sealedNames.map((sealed) => shortName(vault.open(Buffer.from(sealed, 'base64'))));
  // One string takes a third of the memory of a hundred.
  namesByBoard.set(unitId, { digest, names: names.join('\n') });
  return names;
}

export async function readTop({ db, vault }: Services, board: BoardRef): Promise<Top> {
  const rows = await listTop(db, board);
  const sealedNames = rows.map(({ sealedName }) => sealedName);
  const names = shortNamesOf(vault, board, sealedNames);
  return new Map(
    rows.map(({ userId, points }, index) => [
      userId,
      { rank: index + 1, name: names[index] ?? '', points },
    ]),
  );
}
