import { expect, test } from 'vitest';
import { readUnitCode } from './units.ts';

test.each([
  '24/11/01/002',
  '24-11-01-002',
  '24 11 1 2',
  '241101002',
  ' 24.11.01.002 ',
  'PU: 24-11-01-002',
  'Polling unit code 24—11—01—002',
  '\u202a24-11-01-002\u202c',
])('%s is the code 24/11/01/002', (typed) => {
  expect(readUnitCode(typed)).toBe('24/11/01/002');
});

test.each([
  '',
  'Ikeja',
  '24/11/01/002/1',
  '2411010',
  '24-11-01-01O',
  'O4-11-01-002',
  '24-11-01-0125',
])('"%s" is not a code', (typed) => {
  expect(readUnitCode(typed)).toBeNull();
});
