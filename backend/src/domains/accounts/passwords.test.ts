import { givenVolunteer, PASSWORD } from '@townbell/tests/users';
import { statusesOf, times, world } from '@townbell/tests/world';
import { expect, test } from 'vitest';
import { tooBusy } from '../../core/errors.ts';
import { limitGuesses } from '../../core/guesses.ts';
import { hashPassword } from './passwords.ts';

test('a file is read ahead of the hashes that were waiting before it', async () => {
  let hashed = 0;
  const hashing = times(40, () => hashPassword(PASSWORD).then(() => (hashed += 1)));

  await world().services.files.read('none');

  expect(hashed).toBeLessThan(30);
  await hashing;
});

test('sign-ins that come together all succeed', async () => {
  const { email } = (await givenVolunteer()).user;

  const replies = await times(6, () =>
    world().visitor.post('/auth/login', { email, password: PASSWORD }),
  );

  expect(statusesOf(replies)).toEqual(Array(6).fill(200));
});

test('tries that we were too busy to check lock nobody out', async () => {
  const attempt = () => limitGuesses(world().services, 'someone', () => Promise.reject(tooBusy()));

  for (let tries = 0; tries < 12; tries += 1) await expect(attempt()).rejects.toThrow('very busy');
});
