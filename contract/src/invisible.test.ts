import { expect, test } from 'vitest';
import { Contact, Credentials, Email, Phone } from './accounts.ts';
import { tidyCode } from './common.ts';

test.each(['200B', '200C', '200E', '202A', '2066', 'FEFF', 'FE0F', '00AD'])(
  'a phone number with U+%s inside it is read as it looks',
  (hex) => {
    const typed = `0803${String.fromCodePoint(parseInt(hex, 16))} 123 4567`;

    expect(Phone.parse(typed)).toBe('+2348031234567');
  },
);

test.each([
  ['an email', Email],
  ['a contact', Contact],
])('%s pasted between direction marks is read as it looks', (_, schema) => {
  expect(schema.parse('\u202A amina@example.com \u202C')).toBe('amina@example.com');
});

test('a box that holds only invisible characters is empty', () => {
  const typed = { phone: '\u202A\u202C', email: 'amina@example.com', password: 'secret' };

  expect(Credentials.parse(typed).phone).toBeUndefined();
});

test('a code pasted between direction marks is read as it looks', () => {
  expect(tidyCode('\u202Aab3d-ef7h\u202C')).toBe('AB3DEF7H');
});
