import { MINUTE, SECOND } from '@townbell/contract/time';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { OfficerSockets } from './officer-sockets.ts';

beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout'] }));
afterEach(() => void vi.useRealTimers());

function aSocket() {
  const heard = [];
  return { heard, once: vi.fn(), send: (message) => heard.push(JSON.parse(message)) };
}

function givenOfficer() {
  const [officers, socket] = [new OfficerSockets(), aSocket()];
  officers.join(socket);
  return { officers, socket };
}

const created = (id) => ({ type: 'result.created', id });
const verified = (id) => ({ type: 'result.status', id, status: 'verified' });

test('the first event of each type goes at once', () => {
  const { officers, socket } = givenOfficer();

  for (const event of [created('1'), created('2'), verified('1')]) officers.send(event);

  expect(socket.heard).toEqual([created('1'), verified('1')]);
});

test('the last event of a burst follows a second later, once', () => {
  const { officers, socket } = givenOfficer();

  for (const id of ['1', '2', '3']) officers.send(created(id));
  vi.advanceTimersByTime(5 * SECOND);

  expect(socket.heard).toEqual([created('1'), created('3')]);
});

test('a decision on a watched report is heard in the middle of a burst', () => {
  const { officers, socket } = givenOfficer();
  officers.watch(socket, ['2']);
  officers.watch(socket, ['9']);

  for (const id of ['1', '2', '3']) officers.send(verified(id));

  expect(socket.heard).toEqual([verified('1'), verified('2')]);
});

test('a decision made just before its report was watched is heard', () => {
  const { officers, socket } = givenOfficer();
  for (const id of ['1', '2', '3']) officers.send(verified(id));

  officers.watch(socket, ['2']);

  expect(socket.heard).toContainEqual(verified('2'));
});

test("a socket that is not an officer's learns nothing by watching", () => {
  const [{ officers }, stranger] = [givenOfficer(), aSocket()];
  officers.send(verified('1'));

  officers.watch(stranger, ['1', '2']);
  officers.send(verified('2'));

  expect(stranger.heard).toEqual([]);
});

test('a minute of every type at 100 a second, with 100 reports watched, is under 30 KB', () => {
  const { officers, socket } = givenOfficer();
  const ids = Array.from({ length: 6000 }, (_, index) => String(10_000_000_000 + index));
  officers.watch(socket, ids.slice(0, 100));

  for (const [index, id] of ids.entries()) {
    const kind = index % 6 === 0 ? 'incident' : 'result';
    officers.send({ type: `${kind}.created`, id: `2${id.slice(1)}` });
    officers.send({ type: 'report.photo', id });
    officers.send({ type: `${kind}.status`, id, status: 'verified' });
    vi.advanceTimersByTime(MINUTE / ids.length);
  }

  expect(JSON.stringify(socket.heard).length).toBeLessThan(30_000);
});
