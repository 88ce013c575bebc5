import { hash } from 'node:crypto';
import type { Standing } from '@townbell/contract/leaderboard';
import { shortName } from '@townbell/contract/names';
import { LRUCache } from 'lru-cache';
import type { Parts } from '../../core/parts.ts';
import type { Vault } from '../../core/vault.ts';
import { readTopRow, type BoardRef } from './queries.ts';

/** The top of a board, by member id, in rank order. */
export type Top = Map<string, Standing>;

/**
 * The names last opened for each board. They are used only while the sealed names have the same
 * digest, and so are never out of date. As bytes, outside the heap, every ward's take about 10 MB.
 */
const opened = new LRUCache<string, { digest: string; names: Uint8Array }>({ max: 10_000 });
const encoder = new TextEncoder();
const decoder = new TextDecoder();

function openNames(vault: Vault, { unitId }: BoardRef, sealedNames: string): string[] {
  const digest = hash('sha256', sealedNames);
  const known = opened.get(unitId);
  if (known?.digest === digest) return decoder.decode(known.names).split('\n');

  const names = sealedNames
    .split(',')
    .map((name) => shortName(vault.open(Buffer.from(name, 'hex'))));
  opened.set(unitId, { digest, names: encoder.encode(names.join('\n')) });
  return names;
}

export async function readTop({ db, vault }: Parts, board: BoardRef): Promise<Top> {
  const row = await readTopRow(db, board);
  if (!row) return new Map();
  const names = openNames(vault, board, row.sealedNames);
  return new Map(
    row.places.map(([userId, points], index) => [
      userId,
      { rank: index + 1, name: names[index] ?? '', points },
    ]),
  );
}
