import type { WebSocket } from '@fastify/websocket';
import type { Role } from '@townbell/contract/accounts';
import type { LiveEvent, Topic } from '@townbell/contract/live';
import { SECOND } from '@townbell/contract/time';
import type { Level, UnitRef } from '@townbell/contract/units';
import type { Actor } from './access.ts';
import { audiencesOf, coordinatorsOf, type Audience } from './audiences.ts';
import type { Database, Transaction } from './database.ts';
import type { Logger } from './log.ts';
import { isReportEvent, OfficerSockets } from './officer-sockets.ts';
import { Relay } from './relay.ts';
import { sendOrDrop } from './socket-sending.ts';

export type { Audience };

/** A user has moved on a unit's board. `points` is the higher of what they had and now have. */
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

/** How long the phones of a unit take to refetch, so that they do not all ask at once. */
const SPREAD_MS: Record<Level, number> = {
  pu: SECOND,
  ward: 2 * SECOND,
  lga: 5 * SECOND,
  state: 15 * SECOND,
  national: 60 * SECOND,
};

/** Coordinators, officers and admins are few, even nationwide. */
const STAFF_SPREAD_MS = 2 * SECOND;

const COORDINATORS_HEAR_EVERY_MS = 10 * SECOND;

/** In one process. A phone has one, and leaves another behind each time that its signal drops. */
export const MOST_SOCKETS_PER_USER = 10;

/** Sends events to open sockets, whichever process holds them, after the transaction commits. */
export class Live {
  readonly relay: Relay<Signal>;
  readonly officers = new OfficerSockets();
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
    this.publish(tx, [`user:${userId}`], { type: 'changed', topics });
  }

  /** The same for all who live in a unit or below it. The nation is everyone. */
  refreshResidents(tx: Transaction, unit: Pick<UnitRef, 'id' | 'level'>, topics: Topic[]): void {
    const spreadMs = SPREAD_MS[unit.level];
    this.publish(tx, [`residents:${unit.id}`], { type: 'changed', topics, spreadMs });
  }

  /**
   * The same for coordinators whose scope holds a unit, and for admins. The notice names no unit
   * and leaves on the clock's next beat, so it does not say where or just when someone acted.
   */
  refreshCoordinators(tx: Transaction, unit: Pick<UnitRef, 'code'>, topics: Topic[]): void {
    const event: LiveEvent = { type: 'changed', topics, spreadMs: STAFF_SPREAD_MS };
    tx.onCommit.push(() => {
      const untilBeat = COORDINATORS_HEAR_EVERY_MS - (Date.now() % COORDINATORS_HEAR_EVERY_MS);
      setTimeout(() => this.publishNow(coordinatorsOf(unit), event), untilBeat).unref();
    });
  }

  /** The same for all who have a role. To reach volunteers, refresh the nation's residents. */
  refreshRole(tx: Transaction, role: Exclude<Role, 'volunteer'>, topics: Topic[]): void {
    this.publish(tx, [`${role}s`], { type: 'changed', topics, spreadMs: STAFF_SPREAD_MS });
  }

  /** Closes sockets whose access has changed. Those still entitled connect again. */
  disconnect(tx: Transaction, audience: Audience): void {
    tx.onCommit.push(() => this.relay.send({ kind: 'disconnect', to: [audience] }));
  }

  /** This process hears at once, so that the user's very next request sees the change. */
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
    this.makeRoomForSocket(actor.id);
    if (actor.role === 'officer') this.officers.join(socket);
    const audiences = audiencesOf(actor);
    for (const audience of audiences) {
      const group = this.sockets.get(audience) ?? new Set();
      this.sockets.set(audience, group.add(socket));
    }
    socket.once('close', () => {
      for (const audience of audiences) {
        const group = this.sockets.get(audience);
        group?.delete(socket);
        if (group?.size === 0) this.sockets.delete(audience);
      }
    });
  }

  /** The oldest go, since they are the likeliest to be dead. */
  private makeRoomForSocket(userId: string): void {
    const newestFirst = [...this.socketsOf([`user:${userId}`])].reverse();
    for (const socket of newestFirst.slice(MOST_SOCKETS_PER_USER - 1)) socket.terminate();
  }

  private socketsOf(audiences: Audience[]): Set<WebSocket> {
    return new Set(audiences.flatMap((audience) => [...(this.sockets.get(audience) ?? [])]));
  }

  private deliver(signal: Signal): void {
    if (signal.kind === 'boardChanged') {
      for (const listener of this.boardListeners) listener(signal.change);
    } else if (signal.kind === 'disconnect') {
      for (const socket of this.socketsOf(signal.to)) socket.close(SERVICE_RESTART);
    } else if (isReportEvent(signal.event) && signal.to.includes('officers')) {
      const others = signal.to.filter((audience) => audience !== 'officers');
      this.officers.send(signal.event);
      this.send(others, signal.event);
    } else {
      this.send(signal.to, signal.event);
    }
  }

  private send(to: Audience[], event: LiveEvent): void {
    const message = Buffer.from(JSON.stringify(event));
    for (const socket of this.socketsOf(to)) sendOrDrop(socket, message);
  }
}
