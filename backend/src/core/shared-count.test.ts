import { expect, test } from 'vitest';
import { sharedCount } from './shared-count.ts';

function aCounter() {
  let runs = 0;
  return sharedCount(async () => (runs += 1));
}

test('two who ask at once share one count', async () => {
  const count = aCounter();

  expect(await Promise.all([count(), count()])).toEqual([1, 1]);
});

test('one who asks afterwards gets a fresh count', async () => {
  const count = aCounter();
  await count();

  expect(await count()).toBe(2);
});
