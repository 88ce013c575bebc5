import { expect, test } from 'vitest';
import { shareOf } from './overview.ts';

test('all but one of many units is not 100%', () => {
  expect(shareOf(9999, 10_000)).toBe('99%');
});
