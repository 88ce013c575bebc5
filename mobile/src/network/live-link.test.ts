import { LiveRequest } from '@townbell/contract/live';
import { MINUTE, SECOND } from '@townbell/contract/time';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { LiveLink } from './live-link';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

async function givenOpenLink() {
  const sockets = [];
  const openSocket = () => sockets[sockets.push({ send: vi.fn(), close: vi.fn() }) - 1];
  const onOpen = vi.fn();
  const link = new LiveLink(
    { serverUrl: 'https://townbell.test', openSocket },
    { beforeConnecting: async () => undefined, accessToken: () => 'token', onOpen },
  );
  link.connect();
  await vi.advanceTimersByTimeAsync(0);
  sockets[0].onopen();
  return { link, sockets, onOpen };
}

test('a socket that stops answering pings is replaced', async () => {
  const { sockets } = await givenOpenLink();

  await vi.advanceTimersByTimeAsync(62 * SECOND);

  expect(sockets).toHaveLength(2);
});

test('a socket that answers pings is kept', async () => {
  const { sockets } = await givenOpenLink();
  sockets[0].send = () => sockets[0].onmessage({ data: '{"type":"pong"}' });

  await vi.advanceTimersByTimeAsync(10 * MINUTE);

  expect(sockets).toHaveLength(1);
});

test('after a drop, the link watches its board again and asks for a refetch', async () => {
  const { link, sockets, onOpen } = await givenOpenLink();
  link.watchBoard('ward');

  sockets[0].onclose();
  await vi.advanceTimersByTimeAsync(2 * SECOND);
  sockets[1].onopen();

  expect(sockets[1].send).toHaveBeenCalledWith('{"type":"leaderboard.watch","scope":"ward"}');
  expect(onOpen).toHaveBeenCalledTimes(2);
});

test('a socket given up while it was connecting is closed once it opens', async () => {
  const { link, sockets } = await givenOpenLink();
  sockets[0].onclose();
  await vi.advanceTimersByTimeAsync(2 * SECOND);
  link.disconnect();
  sockets[1].close.mockClear();

  sockets[1].onopen();

  expect(sockets[1].close).toHaveBeenCalledOnce();
});

test('a long list of reports is watched in messages that the server takes', async () => {
  const { link, sockets } = await givenOpenLink();
  const ids = Array.from({ length: 100 }, (_, index) => String(index + 1));

  link.watchReports(ids);

  const sent = sockets[0].send.mock.calls.map(([text]) => LiveRequest.parse(JSON.parse(text)));
  expect(sent.flatMap((request) => request.ids)).toEqual(ids);
});
