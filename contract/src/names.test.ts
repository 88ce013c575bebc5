import { expect, test } from 'vitest';
import { initials, matchesSearch, shortName } from './names.ts';

test.each([
  ['Amina Bello', 'Amina B.'],
  ['Chidi Emeka okafor', 'Chidi O.'],
  ['Ẹ̀bùn Ọ̀ṣun', 'Ẹ̀bùn Ọ̀.'],
  ['Terna', 'Terna'],
])('%s is shown to others as %s', (fullName, shown) => {
  expect(shortName(fullName)).toBe(shown);
});

test('initials keep their marks', () => {
  expect(initials('Ẹ̀bùn Ọ̀ṣun')).toBe('Ẹ̀Ọ̀');
});

test('a search needs neither tone marks nor the order of the words', () => {
  expect(matchesSearch('Ẹ̀bùn Ọ̀ṣun', 'osun EBUN')).toBe(true);
});
