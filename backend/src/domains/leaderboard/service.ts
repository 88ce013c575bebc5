import { Scope, type Board, type Standing } from '@townbell/contract/leaderboard';
import { shortName } from '@townbell/contract/names';
import type { Actor } from '../../core/access.ts';
import type { Transaction } from '../../core/database.ts';
import { conflict } from '../../core/errors.ts';
import type { Parts } from '../../core/parts.ts';
import { listTop, readStanding, saveStanding, type BoardRef } from './queries.ts';

/** The top of a board, by member id, in rank order. */
export type Top = Map<string, Standing>;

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

export async function readOwnStanding(
  { db, vault }: Parts,
  board: BoardRef,
  userId: string,
): Promise<Standing> {
  const { rank, sealedName, points } = await readStanding(db, board, userId);
  return { rank, name: shortName(vault.open(sealedName)), points };
}

export async function readBoard(parts: Parts, actor: Actor, scope: Scope): Promise<Board> {
  const board = boardOf(actor, scope);
  const top = await readTop(parts, board);
  const me = top.get(actor.id) ?? (await readOwnStanding(parts, board, actor.id));
  return { items: [...top.values()], me };
}

/** Call it when a member's points or home unit have changed. */
export async function placeOnBoards(
  { live }: Parts,
  tx: Transaction,
  userId: string,
): Promise<void> {
  for (const { unitId } of await saveStanding(tx, userId)) live.boardChanged(tx, unitId);
}
