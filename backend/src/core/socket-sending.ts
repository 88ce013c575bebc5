import type { WebSocket } from '@fastify/websocket';

/** What may wait in our memory for one socket, beyond what the system's own buffer holds. */
export const MOST_BYTES_UNSENT = 32 * 1024;

/** Sends JSON text, or drops a socket that has fallen behind. Its phone reconnects and refetches. */
export function sendOrDrop(socket: WebSocket, message: string | Buffer): void {
  if (socket.bufferedAmount > MOST_BYTES_UNSENT) socket.terminate();
  else socket.send(message, { binary: false });
}
