import { expect, test } from 'vitest';
import { matchesPhoneSearch } from './phone-search.ts';

test.each(['0803 111', '+234 803-111-2222', '+234 (0) 803', '2222'])(
  '%s finds its number',
  (search) => {
    expect(matchesPhoneSearch('+2348031112222', search)).toBe(true);
  },
);

test.each(['0805', 'Tailor 2', '+'])('%s does not find another number', (search) => {
  expect(matchesPhoneSearch('+2348031112222', search)).toBe(false);
});
