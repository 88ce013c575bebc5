import { expect, test, vi } from 'vitest';
import { MOST_BYTES_UNSENT, sendOrDrop } from './socket-sending.ts';

test('a socket that has fallen behind is dropped, and sent no more', () => {
  const socket = { bufferedAmount: MOST_BYTES_UNSENT + 1, send: vi.fn(), terminate: vi.fn() };

  sendOrDrop(socket, '{}');

  expect(socket.terminate).toHaveBeenCalled();
  expect(socket.send).not.toHaveBeenCalled();
});
