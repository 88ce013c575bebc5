import type { Scope } from '@townbell/contract/leaderboard';
import { MAX_IDS_PER_WATCH, type LiveEvent, type LiveRequest } from '@townbell/contract/live';
import { MINUTE, SECOND } from '@townbell/contract/time';
import { createStore } from 'zustand/vanilla';
import type { Network, Socket } from '../device/device';

const HEARTBEAT = 30 * SECOND;
const LONGEST_RETRY = MINUTE;

interface Hooks {
  /** If this fails, so does that try at connecting. */
  beforeConnecting: () => Promise<void>;
  accessToken: () => string;
  /** Events may have been missed while the link was down. */
  onOpen: () => void;
  /** A try has failed or the link has dropped, and another try will follow. */
  onFailed?: () => void;
}

/** The live socket: it connects again with backoff, and notices a link that has silently died. */
export class LiveLink {
  readonly state = createStore(() => ({ connected: false }));
  private readonly listeners = new Set<(event: LiveEvent) => void>();
  private socket: Socket | undefined;
  /** Stands for the current try, so that one overtaken by `disconnect` knows to stop. */
  private attempt: symbol | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;
  private watched: Scope | undefined;

  constructor(
    private readonly network: Pick<Network, 'serverUrl' | 'openSocket'>,
    private readonly hooks: Hooks,
  ) {}

  connect(): void {
    if (this.attempt) return;
    clearTimeout(this.timer);
    const attempt = Symbol('attempt');
    this.attempt = attempt;
    this.hooks.beforeConnecting().then(
      () => {
        if (this.attempt === attempt) this.open(this.hooks.accessToken());
      },
      () => {
        if (this.attempt === attempt) this.retryLater();
      },
    );
  }

  disconnect(): void {
    clearTimeout(this.timer);
    const { socket } = this;
    if (socket) {
      // Android ignores a close while the socket is still connecting.
      socket.onopen = () => socket.close();
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    }
    this.socket = undefined;
    this.attempt = undefined;
    this.state.setState({ connected: false });
  }

  subscribe(listener: (event: LiveEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Asks for one board's updates, or for none. The choice survives reconnecting. */
  watchBoard(scope: Scope | undefined): void {
    this.watched = scope;
    this.send(scope ? { type: 'leaderboard.watch', scope } : { type: 'leaderboard.unwatch' });
  }

  /** Asks for every event about these reports, for as long as the present socket lasts. */
  watchReports(ids: string[]): void {
    for (let start = 0; start < ids.length; start += MAX_IDS_PER_WATCH)
      this.send({ type: 'reports.watch', ids: ids.slice(start, start + MAX_IDS_PER_WATCH) });
  }

  private send(request: LiveRequest): void {
    if (this.state.getState().connected) this.socket?.send(JSON.stringify(request));
  }

  private open(accessToken: string): void {
    this.socket = this.network.openSocket(
      `${this.network.serverUrl.replace(/^http/, 'ws')}/live`,
      accessToken,
    );
    this.awaitSignOfLife();
    this.socket.onclose = () => this.retryLater();
    this.socket.onopen = () => {
      this.failures = 0;
      this.state.setState({ connected: true });
      if (this.watched) this.watchBoard(this.watched);
      this.hooks.onOpen();
    };
    this.socket.onmessage = ({ data }) => {
      this.awaitSignOfLife();
      const event = JSON.parse(data as string) as LiveEvent;
      for (const listener of this.listeners) listener(event);
    };
  }

  /** After a quiet spell, pings. After a second one, gives the socket up. */
  private awaitSignOfLife(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      this.timer = setTimeout(() => this.retryLater(), HEARTBEAT);
      this.send({ type: 'ping' });
    }, HEARTBEAT);
  }

  /** The wait is partly random, so that a restarted server is not met by every phone at once. */
  private retryLater(): void {
    this.hooks.onFailed?.();
    this.disconnect();
    const wait = Math.min(SECOND * 2 ** this.failures, LONGEST_RETRY) * (0.5 + Math.random());
    this.failures += 1;
    this.timer = setTimeout(() => this.connect(), wait);
  }
}
