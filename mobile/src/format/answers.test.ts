import { expect, test } from 'vitest';
import { doubtAboutNotHeld } from './answers';

const NOT_HELD = { notHeld: { reason: 'noOfficials' } };

test('"not held" is in doubt when another observer saw the count', () => {
  expect(doubtAboutNotHeld([NOT_HELD, { counted: { resultPosted: true } }])).toMatch(/counted/);
});

test('"not held" is in doubt once its observer takes it back', () => {
  expect(doubtAboutNotHeld([{ notHeld: null }])).toMatch(/taken that back/);
});

test('an observer who has said nothing casts no doubt on "not held"', () => {
  expect(doubtAboutNotHeld([NOT_HELD, {}])).toBeUndefined();
});
