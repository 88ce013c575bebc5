import { BOARD_SIZE, Scope, type Board } from '@townbell/contract/leaderboard';
import { shortName } from '@townbell/contract/names';
import type { Actor } from '../../core/access.ts';
import type { Transaction } from '../../core/database.ts';
import { conflict, found } from '../../core/errors.ts';
import type { Services } from '../../core/services.ts';
import { deleteStanding, readStanding, saveStanding, type BoardRef } from './queries.ts';
import type { TopCache } from './top-cache.ts';

export { type BoardRef } from './queries.ts';
export { readTop } from './top.ts';

export function mustHaveHome({ homePath }: Actor): void {
  if (homePath.length === 1) throw conflict('noHomeUnit', 'Choose your polling unit first.');
}

/** The board of that scope which the actor is on. */
export function boardOf(actor: Actor, scope: Scope): BoardRef {
  mustHaveHome(actor);
  return { scope, unitId: found(actor.homePath[Scope.options.indexOf(scope)], 'leaderboard') };
}

export async function readBoard(
  { db, vault }: Services,
  tops: TopCache,
  actor: Actor,
  scope: Scope,
): Promise<Board> {
  const board = boardOf(actor, scope);
  let top = await tops.get(board);
  let me = top.get(actor.id);
  if (!me) {
    const { rank, sealedName, points } = await readStanding(db, scope, actor.id);
    if (rank <= BOARD_SIZE) {
      // They have only just entered the top, and word of it has yet to reach this process.
      tops.noteChange({ unitId: board.unitId, points: Infinity });
      top = await tops.get(board);
    }
    me = top.get(actor.id) ?? { rank, name: shortName(vault.open(sealedName)), points };
  }
  return { items: [...top.values()], me };
}

/** Call it when a user's points, home unit or name have changed. The suspended stay off. */
export async function updateStanding(
  { live }: Services,
  tx: Transaction,
  userId: string,
): Promise<void> {
  for (const change of await saveStanding(tx, userId)) live.boardChanged(tx, change);
}

export async function removeStanding(
  { live }: Services,
  tx: Transaction,
  userId: string,
): Promise<void> {
  for (const change of await deleteStanding(tx, userId)) live.boardChanged(tx, change);
}
