import type { WebSocket } from '@fastify/websocket';
import type { LiveEvent, Topic } from '@townbell/contract/live';
import type { Actor } from './access.ts';
import type { Database, Transaction } from './database.ts';
import type { Logger } from './log.ts';
import { Relay } from './relay.ts';

/** A set of sockets: every officer's, one member's, or one sign-in's. */
export type Audience = 'officers' | `member:${string}` | `session:${string}`;

/** A member has moved on a unit's board. `points` is the higher of what they had and now have. */
export interface BoardChange {
  unitId: string;
  points: number;
}

type Signal =
  | { kind: 'event'; to: Audience[]; event: LiveEvent }
  | { kind: 'disconnect'; to: Audience[] }
  | { kind: 'boardChanged'; change: BoardChange };

/** The close code that asks a phone to connect again, and so to refetch. */
const SERVICE_RESTART = 1012;

/** What may wait in our memory for one socket, beyond what the system's own buffer holds. */
export const MOST_BYTES_UNSENT = 32 * 1024;

/** Sends JSON text, or drops a socket that has fallen behind. Its phone reconnects and refetches. */
export function sendOrDrop(socket: WebSocket, message: string | Buffer): void {
  if (socket.bufferedAmount > MOST_BYTES_UNSENT) socket.terminate();
  else socket.send(message, { binary: false });
}

/** Sends events to open sockets, whichever process holds them, after the transaction commits. */
export class Live {
  readonly relay: Relay<Signal>;
  private readonly sockets = new Map<Audience, Set<WebSocket>>();
  private readonly boardListeners: ((change: BoardChange) => void)[] = [];

  constructor(db: Database, log: Logger) {
    this.relay = new Relay(db, log, {
      onSignal: (signal) => this.deliver(signal),
      onGap: () => this.deliver({ kind: 'disconnect', to: [...this.sockets.keys()] }),
    });
  }

  publish(tx: Transaction, to: Audience[], event: LiveEvent): void {
    tx.onCommit.push(() => this.publishNow(to, event));
  }

  /** For after a write that is one statement, and so needs no transaction. */
  publishNow(to: Audience[], event: LiveEvent): void {
    this.relay.send({ kind: 'event', to, event });
  }

  /** Has a member's phone refetch the queries under these topics. */
  refresh(tx: Transaction, userId: string, topics: Topic[]): void {
    this.publish(tx, [`member:${userId}`], { type: 'changed', topics });
  }

  /** Closes sockets whose access has changed. Those still entitled connect again. */
  disconnect(tx: Transaction, audience: Audience): void {
    tx.onCommit.push(() => this.relay.send({ kind: 'disconnect', to: [audience] }));
  }

  /** This process hears at once, so that the member's very next request sees the change. */
  boardChanged(tx: Transaction, change: BoardChange): void {
    tx.onCommit.push(() => {
      this.deliver({ kind: 'boardChanged', change });
      this.relay.send({ kind: 'boardChanged', change });
    });
  }

  onBoardChanged(listener: (change: BoardChange) => void): void {
    this.boardListeners.push(listener);
  }

  join(socket: WebSocket, actor: Actor): void {
    const audiences: Audience[] = [`member:${actor.id}`, `session:${actor.sessionId}`];
    if (actor.role === 'officer') audiences.push('officers');
    for (const audience of audiences) {
      const group = this.sockets.get(audience) ?? new Set();
      this.sockets.set(audience, group.add(socket));
      socket.once('close', () => {
        group.delete(socket);
        if (group.size === 0) this.sockets.delete(audience);
      });
    }
  }

  private deliver(signal: Signal): void {
    if (signal.kind === 'boardChanged') {
      for (const listener of this.boardListeners) listener(signal.change);
      return;
    }
    const sockets = new Set(
      signal.to.flatMap((audience) => [...(this.sockets.get(audience) ?? [])]),
    );
    for (const socket of sockets) {
      if (signal.kind === 'event') sendOrDrop(socket, JSON.stringify(signal.event));
      else socket.close(SERVICE_RESTART);
    }
  }
}
