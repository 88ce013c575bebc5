import { BOARD_SIZE, Scope, type Board, type Standing } from '@townbell/contract/leaderboard';
import { shortName } from '@townbell/contract/names';
import type { Actor } from '../../core/access.ts';
import type { Transaction } from '../../core/database.ts';
import { conflict } from '../../core/errors.ts';
import type { Parts } from '../../core/parts.ts';
import { deleteStanding, listTop, readStanding, saveStanding, type BoardRef } from './queries.ts';
import type { Top, TopCache } from './top-cache.ts';

/** The board of that scope which the actor is on. */
export function boardOf({ homePath }: Actor, scope: Scope): BoardRef {
  const unitId = homePath[Scope.options.indexOf(scope)];
  if (!unitId || homePath.length === 1)
    throw conflict('noHomeUnit', 'Choose your polling unit first.');
  return { scope, unitId };
}

export async function readTop({ db, vault }: Parts, board: BoardRef): Promise<Top> {
  const rows = await listTop(db, board);
  return new Map(
    rows.map(({ userId, sealedName, points }, index) => [
      userId,
      { rank: index + 1, name: shortName(vault.open(sealedName)), points },
    ]),
  );
}

export async function readBoard(
  { db, vault }: Parts,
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

/** Call it when a member's points or home unit have changed. */
export async function placeOnBoards(
  { live }: Parts,
  tx: Transaction,
  userId: string,
): Promise<void> {
  for (const change of await saveStanding(tx, userId)) live.boardChanged(tx, change);
}

export async function takeOffBoards(
  { live }: Parts,
  tx: Transaction,
  userId: string,
): Promise<void> {
  for (const change of await deleteStanding(tx, userId)) live.boardChanged(tx, change);
}
