import { EventEmitter } from 'node:events';
import { SECOND } from '@townbell/contract/time';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { FLOOD_OF_CONNECTIONS, Reconnections } from './reconnections.ts';

beforeEach(() => void vi.useFakeTimers({ toFake: ['setInterval', 'setTimeout', 'clearTimeout'] }));
afterEach(() => void vi.useRealTimers().restoreAllMocks());

function givenConnections(count) {
  const app = { server: new EventEmitter(), addHook: vi.fn() };
  const reconnections = new Reconnections(app, { pool: { waitingCount: 0 } });
  for (let made = 0; made < count; made += 1) app.server.emit('connection');
  return reconnections;
}

/** Gives the statuses that 1,000 waiting phones have had so far, from a process that is that busy. */
function givenWaitingPhones(utilization) {
  vi.spyOn(performance, 'eventLoopUtilization').mockReturnValue({ utilization });
  const reconnections = givenConnections(1000);
  const statuses = [];
  for (let phone = 0; phone < 1000; phone += 1)
    reconnections.wait((refusal) => statuses.push(refusal?.statusCode ?? 200));
  return statuses;
}

test.each([
  [FLOOD_OF_CONNECTIONS, false],
  [FLOOD_OF_CONNECTIONS + 1, true],
])('after %i connections in a second, a phone must wait: %s', (count, mustWait) => {
  expect(givenConnections(count).mustWait).toBe(mustWait);
});

test.each([
  ['with time to spare', 160, 0.3],
  ['that is busy', 20, 1],
])('a process %s lets in %i phones a second', (_, count, utilization) => {
  const statuses = givenWaitingPhones(utilization);

  vi.advanceTimersByTime(SECOND);

  expect(statuses).toEqual(Array(count).fill(200));
});

test('a phone that cannot be let in is told so before it gives up', () => {
  const statuses = givenWaitingPhones(1);

  vi.advanceTimersByTime(29 * SECOND);

  expect(statuses).toHaveLength(1000);
  expect(statuses).toContain(503);
});
