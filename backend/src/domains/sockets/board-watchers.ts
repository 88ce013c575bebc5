import { setImmediate as yieldToOthers } from 'node:timers/promises';
import type { WebSocket } from '@fastify/websocket';
import type { LiveEvent } from '@townbell/contract/live';
import type { Services } from '../../core/services.ts';
import { sendOrDrop } from '../../core/socket-sending.ts';
import { readTop, type BoardRef } from '../leaderboard/service.ts';

/** Changes that come within this time of one another are sent as one. */
const GATHER_CHANGES_MS = 750;
const SOCKETS_PER_TURN = 250;

interface WatchedBoard extends BoardRef {
  /** Each socket, with its user's id. */
  watchers: Map<WebSocket, string>;
  changed: boolean;
  lastSent?: string;
}

/** Sends a changed board to those looking at it, so that thousands need not refetch at once. */
export class BoardWatchers {
  private readonly boards = new Map<string, WatchedBoard>();
  /** Set from a change until it has been sent. */
  private nextSend: NodeJS.Timeout | undefined;

  constructor(private readonly services: Services) {}

  /** Gives the function that stops watching. */
  watch(ref: BoardRef, socket: WebSocket, userId: string): () => void {
    const board = this.boards.get(ref.unitId) ?? { ...ref, watchers: new Map(), changed: false };
    this.boards.set(ref.unitId, board);
    board.watchers.set(socket, userId);
    return () => {
      const wasLast = board.watchers.delete(socket) && board.watchers.size === 0;
      if (wasLast) this.boards.delete(ref.unitId);
    };
  }

  markChanged(unitId: string): void {
    const board = this.boards.get(unitId);
    if (!board) return;
    board.changed = true;
    this.sendSoon();
  }

  close(): void {
    this.boards.clear();
    clearTimeout(this.nextSend);
  }

  private sendSoon(): void {
    this.nextSend ??= setTimeout(() => void this.sendChanged(), GATHER_CHANGES_MS);
  }

  private async sendChanged(): Promise<void> {
    for (const board of this.boards.values()) {
      if (!board.changed) continue;
      board.changed = false;
      await this.send(board).catch((err: unknown) => {
        board.changed = true;
        this.services.log.warn({ err }, 'a leaderboard could not be sent');
      });
    }
    this.nextSend = undefined;
    if ([...this.boards.values()].some(({ changed }) => changed)) this.sendSoon();
  }

  private async send(board: WatchedBoard): Promise<void> {
    const top = await readTop(this.services, board);
    const event = {
      type: 'leaderboard.updated',
      scope: board.scope,
      items: [...top.values()],
    } satisfies LiveEvent;
    const message = JSON.stringify(event);
    // Most awards leave the top of a large board as it was, and users pay for each byte.
    if (message === board.lastSent) return;
    board.lastSent = message;

    const sharedBytes = Buffer.from(message);
    let sent = 0;
    for (const [socket, userId] of board.watchers) {
      const me = top.get(userId);
      sendOrDrop(socket, me ? JSON.stringify({ ...event, me }) : sharedBytes);
      sent += 1;
      if (sent % SOCKETS_PER_TURN === 0) await yieldToOthers();
    }
  }
}
