import { HOUR } from '@townbell/contract/time';
import { OutboxRig } from '@townbell/tests/outbox-rig';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

let rig;

beforeEach(async () => {
  vi.useFakeTimers();
  rig = new OutboxRig();
  await rig.start();
  rig.server.fate = ({ words }) => (words === 'first' ? 'lost' : undefined);
  await rig.report('first');
  await rig.report('second');
  await vi.advanceTimersByTimeAsync(HOUR);
});

afterEach(() => vi.useRealTimers());

const wordsArrived = () => rig.server.records.map(({ words }) => words);

test('nothing overtakes an item that got no answer', () => {
  expect(wordsArrived()).toEqual([]);
});

test('a restart does not let later work overtake an unanswered item', async () => {
  await rig.start();
  await vi.advanceTimersByTimeAsync(HOUR);

  expect(wordsArrived()).toEqual([]);
});

test('once the unanswered item gets through, the rest follow in order', async () => {
  rig.server.fate = () => undefined;

  await vi.advanceTimersByTimeAsync(HOUR);

  expect(wordsArrived()).toEqual(['first', 'second']);
});
