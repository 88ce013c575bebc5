import { expect, test } from 'vitest';
import { percentOf, whoIsAhead } from './tally-words';

test.each([
  [{ OAK: 10, ELM: 1210 }, 1, 'ELM ahead by 1,200'],
  [{ OAK: 10, ELM: 10, FIG: 3 }, 1, 'OAK and ELM are level'],
  [{ OAK: 0, ELM: 0 }, 0, 'No verified result yet'],
])('%j over %i verified units reads "%s"', (votes, verified, words) => {
  expect(whoIsAhead({ votes, units: { verified } })).toBe(words);
});

test('all but one of many units is not 100%', () => {
  expect(percentOf(9999, 10_000)).toBe(99);
});
