import type { WebSocket } from '@fastify/websocket';
import type { LiveEvent, Topic } from '@townbell/contract/live';
import type { Actor } from './access.ts';
import type { Database, Transaction } from './database.ts';
import type { Logger } from './log.ts';
import { Relay } from './relay.ts';

/** A set of sockets: every officer's, one member's, or one sign-in's. */
export type Audience = 'officers' | `member:${string}` | `session:${string}`;

type Signal =
  | { kind: 'event'; to: Audience[]; event: LiveEvent }
  | { kind: 'disconnect'; to: Audience[] }
  | { kind: 'boardChanged'; unitId: string };

/** The close code that asks a phone to connect again, and so to refetch. */
const SERVICE_RESTART = 1012;

/** Sends events to open sockets, whichever process holds them, after the transaction commits. */
export class Live {
  onBoardChanged: ((unitId: string) => void) | undefined;
  readonly relay: Relay<Signal>;
  private readonly sockets = new Map<Audience, Set<WebSocket>>();

  constructor(db: Database, log: Logger) {
    this.relay = new Relay(db, log, {
      onSignal: (signal) => this.deliver(signal),
      onGap: () => this.deliver({ kind: 'disconnect', to: [...this.sockets.keys()] }),
    });
  }

  publish(tx: Transaction, to: Audience[], event: LiveEvent): void {
    tx.onCommit.push(() => this.relay.send({ kind: 'event', to, event }));
  }

  /** Has a member's phone refetch the queries under these topics. */
  refresh(tx: Transaction, userId: string, topics: Topic[]): void {
    this.publish(tx, [`member:${userId}`], { type: 'changed', topics });
  }

  /** Closes sockets whose access has changed. Those still entitled connect again. */
  disconnect(tx: Transaction, audience: Audience): void {
    tx.onCommit.push(() => this.relay.send({ kind: 'disconnect', to: [audience] }));
  }

  boardChanged(tx: Transaction, unitId: string): void {
    tx.onCommit.push(() => this.relay.send({ kind: 'boardChanged', unitId }));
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
      this.onBoardChanged?.(signal.unitId);
      return;
    }
    const sockets = new Set(
      signal.to.flatMap((audience) => [...(this.sockets.get(audience) ?? [])]),
    );
    for (const socket of sockets) {
      if (signal.kind === 'event') socket.send(JSON.stringify(signal.event));
      else socket.close(SERVICE_RESTART);
    }
  }
}
