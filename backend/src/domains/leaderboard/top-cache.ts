import { BOARD_SIZE } from '@townbell/contract/leaderboard';
import { LRUCache } from 'lru-cache';
import type { BoardChange } from '../../core/live.ts';
import type { BoardRef } from './queries.ts';
import type { Top } from './top.ts';

interface Kept {
  top: Promise<Top>;
  /** A user with fewer points than this cannot be in it. */
  lowestPoints: number;
}

/** Enough for the nation, every state and the busiest of the rest. */
const MOST_BOARDS = 200;
/** Bounds a board's age when word of a change is lost, as it is when a process is killed. */
const MAX_AGE_MS = 2500;

/** Shares one reading of a board's top among all who ask for it, until something could change it. */
export class TopCache {
  private readonly kept = new LRUCache<string, Kept>({ max: MOST_BOARDS, ttl: MAX_AGE_MS });

  constructor(private readonly read: (board: BoardRef) => Promise<Top>) {}

  async get(board: BoardRef): Promise<Top> {
    const known = this.kept.get(board.unitId);
    if (known) return known.top;

    const entry = { top: this.read(board), lowestPoints: -Infinity };
    this.kept.set(board.unitId, entry);
    try {
      const top = await entry.top;
      entry.lowestPoints = [...top.values()][BOARD_SIZE - 1]?.points ?? -Infinity;
      return top;
    } catch (error) {
      this.kept.delete(board.unitId);
      throw error;
    }
  }

  /** Most awards go to users far below the top of a large board, and leave it as it was. */
  noteChange({ unitId, points }: BoardChange): void {
    const entry = this.kept.peek(unitId);
    if (entry && points >= entry.lowestPoints) this.kept.delete(unitId);
  }
}
