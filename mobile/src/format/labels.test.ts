import { expect, test } from 'vitest';
import { labelOf } from './labels';

test('a known value has its own label', () => {
  expect(labelOf({ lga: 'LGA' }, 'lga')).toBe('LGA');
});

test.each([
  ['streak', 'Streak'],
  ['onHold', 'On hold'],
  ['member.roleChanged', 'Member role changed'],
])('%s, which a later server adds, reads as "%s"', (value, words) => {
  expect(labelOf({}, value)).toBe(words);
});
