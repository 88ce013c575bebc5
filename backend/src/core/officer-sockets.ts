import type { WebSocket } from '@fastify/websocket';
import type { LiveEvent } from '@townbell/contract/live';
import { SECOND } from '@townbell/contract/time';
import { LRUCache } from 'lru-cache';
import { sendOrDrop } from './socket-sending.ts';

const ARRIVALS = ['incident.created', 'result.created'] as const;
const CHANGES = ['incident.status', 'result.status', 'report.photo', 'report.note'] as const;
const TYPES = [...ARRIVALS, ...CHANGES];

type ReportEvent = Extract<LiveEvent, { type: (typeof TYPES)[number] }>;

export const isReportEvent = (event: LiveEvent): event is ReportEvent =>
  TYPES.some((type) => type === event.type);

const EACH_TYPE_AT_MOST_EVERY_MS = SECOND;

/** Past this, a socket stops watching the reports that it named longest ago. */
const MOST_WATCHED = 2000;

/** A phone gives up on a request after this long, so nothing that it has just fetched is older. */
const REMEMBER_CHANGES_MS = 30 * SECOND;

/**
 * Tells this process's officers about reports. On election night these events come faster than 2G
 * carries them, so each type goes to everyone at most once a second: the first at once, and then
 * the latest. An officer misses nothing about the reports that their phone watches.
 */
export class OfficerSockets {
  private readonly watchedBy = new Map<WebSocket, Set<string>>();
  /** Each type that was sent within the last second, with the latest event of it since. */
  private readonly held = new Map<ReportEvent['type'], ReportEvent | undefined>();
  private readonly recent = new LRUCache<string, ReportEvent>({
    max: 20_000,
    ttl: REMEMBER_CHANGES_MS,
  });

  join(socket: WebSocket): void {
    this.watchedBy.set(socket, new Set());
    socket.once('close', () => this.watchedBy.delete(socket));
  }

  /** Does nothing for a socket that is not an officer's. */
  watch(socket: WebSocket, ids: string[]): void {
    const watched = this.watchedBy.get(socket);
    if (!watched) return;
    this.watchedBy.set(socket, new Set([...ids, ...watched].slice(0, MOST_WATCHED)));
    // A report may have changed while it was on its way to the phone.
    const missed = ids.flatMap((id) =>
      CHANGES.flatMap((type) => this.recent.get(`${type}:${id}`) ?? []),
    );
    for (const event of missed) sendOrDrop(socket, JSON.stringify(event));
  }

  send(event: ReportEvent): void {
    this.recent.set(`${event.type}:${event.id}`, event);
    if (!this.held.has(event.type)) {
      this.sendToAll(event);
      return;
    }
    this.held.set(event.type, event);
    for (const [socket, watched] of this.watchedBy)
      if (watched.has(event.id)) sendOrDrop(socket, JSON.stringify(event));
  }

  private sendToAll(event: ReportEvent): void {
    const message = Buffer.from(JSON.stringify(event));
    for (const socket of this.watchedBy.keys()) sendOrDrop(socket, message);

    this.held.set(event.type, undefined);
    setTimeout(() => {
      const latest = this.held.get(event.type);
      this.held.delete(event.type);
      if (latest) this.sendToAll(latest);
    }, EACH_TYPE_AT_MOST_EVERY_MS).unref();
  }
}
