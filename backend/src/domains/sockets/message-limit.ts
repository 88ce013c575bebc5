import type { WebSocket } from '@fastify/websocket';
import { MINUTE } from '@townbell/contract/time';

/** A phone sends two pings a minute, and a message for each board, report or page that is opened. */
export const MOST_MESSAGES_A_MINUTE = 300;

/** Drops a socket that sends more than any phone would. */
export function limitMessages(socket: WebSocket): void {
  let count = 0;
  let resetsAt = 0;

  function countOne(): void {
    if (performance.now() >= resetsAt) {
      count = 0;
      resetsAt = performance.now() + MINUTE;
    }
    count += 1;
    if (count > MOST_MESSAGES_A_MINUTE) socket.terminate();
  }

  socket.on('message', countOne).on('ping', countOne).on('pong', countOne);
}
