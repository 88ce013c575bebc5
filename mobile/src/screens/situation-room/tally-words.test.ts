import { expect, test } from 'vitest';
import { whoIsAhead } from './tally-words';

test.each([
  [{ OAK: 10, ELM: 1210 }, 5, 'ELM ahead by 1,200'],
  [{ OAK: 10, ELM: 10, FIG: 3 }, 5, 'OAK and ELM are level'],
  [{ OAK: 10, ELM: 1210 }, 4, 'Too few units to say who leads'],
  [{ OAK: 0, ELM: 0 }, 0, 'No verified result yet'],
])('%j over %i verified units of 100 reads "%s"', (votes, verified, words) => {
  expect(whoIsAhead({ votes, units: { verified, total: 100 } })).toBe(words);
});
