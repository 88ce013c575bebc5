import { expect, test } from 'vitest';
import { initials, matchesSearch, matchesUnitSearch, shortName } from './names.ts';

test.each([
  ['Amina Bello', 'Amina B.'],
  ['Chidi Emeka okafor', 'Chidi O.'],
  ['Ẹ̀bùn Ọ̀ṣun', 'Ẹ̀bùn Ọ̀.'],
  ['Terna', 'Terna'],
  ['Alhaji Musa Yakubu', 'Musa Y.'],
  ['Dr. Ngozi Umeh', 'Ngozi U.'],
  ['Chief (Mrs) Ada Okafor', 'Ada O.'],
  ['DR.(MRS.)Ada Okafor', 'Ada O.'],
  ['Ada Okafor (Mrs)', 'Ada O.'],
  ['Musa Yakubu, Jr.', 'Musa Y.'],
  ['Prince Emeka Obi', 'Prince O.'],
  ['Dr. Umeh', 'Dr. U.'],
  ['Alhaji', 'Alhaji'],
])('%s is shown to others as %s', (fullName, shown) => {
  expect(shortName(fullName)).toBe(shown);
});

test('initials keep their marks', () => {
  expect(initials('Ẹ̀bùn Ọ̀ṣun')).toBe('Ẹ̀Ọ̀');
});

test('a search needs neither tone marks nor the order of the words', () => {
  expect(matchesSearch('Ẹ̀bùn Ọ̀ṣun', 'osun EBUN')).toBe(true);
});

test.each([
  ['Danladi', 'Sani Ɗanladi'],
  ['Kasimu', 'Ƙasimu'],
  ['Ɓello', 'Amina Bello'],
  ["Sa'adu", 'Sa’adu'],
  ['Saadu', 'Sa’adu'],
  ['Sa’adu', 'Saadu'],
  ['Mary Jane', 'Mary-Jane Obi'],
])('a search for %s finds %s', (search, name) => {
  expect(matchesSearch(name, search)).toBe(true);
});

test('a search needs all of its words', () => {
  expect(matchesSearch('Sani Ɗanladi', 'Musa Danladi')).toBe(false);
});

const STATES = [
  { code: '03', name: 'AKWA IBOM' },
  { code: '24', name: 'LAGOS' },
  { code: '37', name: 'FCT' },
];

test.each([
  ['Abuja', 'FCT'],
  ['federal capital', 'FCT'],
  ['Akwa-Ibom', 'AKWA IBOM'],
  ['Lagos State', 'LAGOS'],
])('a search of the states for %s finds %s alone', (search, name) => {
  expect(STATES.filter((state) => matchesUnitSearch(state, search))).toMatchObject([{ name }]);
});
