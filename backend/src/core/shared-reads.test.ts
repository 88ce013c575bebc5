import { expect, test } from 'vitest';
import { SharedReads } from './shared-reads.ts';

function aCounter() {
  const counts = new SharedReads();
  let runs = 0;
  return (name) => counts.share(name, async () => (runs += 1));
}

test('two who ask at once share one count', async () => {
  const count = aCounter();

  expect(await Promise.all([count('Lagos'), count('Lagos')])).toEqual([1, 1]);
});

test('counts of different things are not shared', async () => {
  const count = aCounter();

  expect(await Promise.all([count('Lagos'), count('Kano')])).toEqual([1, 2]);
});

test('one who asks afterwards gets a fresh count', async () => {
  const count = aCounter();
  await count('Lagos');

  expect(await count('Lagos')).toBe(2);
});
