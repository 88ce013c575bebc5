import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Credentials, Email, FullName, Phone } from './accounts.ts';

test.each([
  '0803 123 4567',
  '2348031234567',
  '+234 (0) 803-123-4567',
  '8031234567',
  ' +2348031234567 ',
])('%s is the number +2348031234567', (typed) => {
  expect(Phone.parse(typed)).toBe('+2348031234567');
});

test.each(['0803 123 456', '+23480312345678', '+14155550100', 'call me', ''])(
  '"%s" is not a Nigerian number',
  (typed) => {
    expect(Phone.safeParse(typed).success).toBe(false);
  },
);

test('a mobile number reads the same with a leading 0 as with +234', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[789][01]\d{8}$/), (digits) => {
      expect(Phone.parse(`0${digits}`)).toBe(`+234${digits}`);
    }),
    { seed: 1 },
  );
});

test('an email loses its capitals and outer spaces', () => {
  expect(Email.parse(' Amina@Example.COM ')).toBe('amina@example.com');
});

test.each(['Ọláyínká', "N'golo O'Brien", 'Ɗanjuma Ƙaura', 'محمد'])('%s is a name', (name) => {
  expect(FullName.parse(name)).toBe(name.normalize());
});

test('a name needs a letter', () => {
  expect(FullName.safeParse('12345').success).toBe(false);
});

test('signing in needs a phone or an email', () => {
  const result = Credentials.safeParse({ phone: '', email: ' ', password: 'secret' });

  expect(result.error.issues[0].message).toBe('Enter your phone number or your email.');
});
