import type { WebSocket } from '@fastify/websocket';
import { LiveRequest, type LiveEvent } from '@townbell/contract/live';
import { MINUTE } from '@townbell/contract/time';
import type { Actor } from '../../core/access.ts';
import type { App } from '../../core/domain.ts';
import { Refusal } from '../../core/errors.ts';
import type { Services } from '../../core/services.ts';
import { sendOrDrop } from '../../core/socket-sending.ts';
import { boardOf } from '../leaderboard/service.ts';
import { BoardWatchers } from './board-watchers.ts';
import { limitMessages } from './message-limit.ts';

/** After this much silence the system probes a socket, and drops it if the phone has gone. */
const PROBE_AFTER = 2 * MINUTE;

function serve({ live }: Services, socket: WebSocket, actor: Actor, watchers: BoardWatchers): void {
  const reply = (event: LiveEvent): void => sendOrDrop(socket, JSON.stringify(event));
  let stopWatching: (() => void) | undefined;

  function handle(request: LiveRequest): void {
    if (request.type === 'ping') {
      reply({ type: 'pong' });
      return;
    }
    if (request.type === 'reports.watch') {
      live.officers.watch(socket, request.ids);
      return;
    }
    stopWatching?.();
    if (request.type === 'leaderboard.watch') {
      stopWatching = watchers.watch(boardOf(actor, request.scope), socket, actor.id);
    }
  }

  socket.on('close', () => stopWatching?.());
  socket.on('message', (data: Buffer) => {
    try {
      handle(LiveRequest.parse(JSON.parse(data.toString())));
    } catch (error) {
      reply({
        type: 'error',
        message: error instanceof Refusal ? error.message : 'We could not read that message.',
      });
    }
  });
}

export function routes(app: App, services: Services): void {
  const watchers = new BoardWatchers(services);
  services.live.onBoardChanged(({ unitId }) => watchers.markChanged(unitId));
  app.addHook('onClose', () => watchers.close());

  app.get('/live', { websocket: true }, (socket, request) => {
    request.socket.setKeepAlive(true, PROBE_AFTER);
    services.live.join(socket, request.actor);
    limitMessages(socket);
    serve(services, socket, request.actor, watchers);
  });
}
