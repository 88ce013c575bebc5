import { aRegistration, givenVolunteer, PASSWORD } from '@townbell/tests/users';
import { statusesOf, times, world } from '@townbell/tests/world';
import { expect, onTestFinished, test } from 'vitest';
import { tooBusy } from '../../core/errors.ts';
import { limitGuesses } from '../../core/guesses.ts';
import { openServices } from '../../server.ts';
import { createAccount } from './joining.ts';
import { findPassword } from './password-queries.ts';
import { hashPassword } from './passwords.ts';

/** The harness hands its server a cheap cost. These are given none, as in production. */
async function productionServices() {
  const services = await openServices({ settings: world().services.settings });
  onTestFinished(() => services.db.pool.end());
  return services;
}

test('a password is kept as an Argon2id hash of 19 MiB and two passes', async () => {
  const services = await productionServices();

  const id = await createAccount(services, aRegistration());

  const { passwordHash } = await findPassword(services.db, id);
  expect(passwordHash).toContain('$argon2id$v=19$m=19456,t=2,p=1$');
});

test('a file is read ahead of the hashes that were waiting before it', async () => {
  const { hashCost } = await productionServices();
  let hashed = 0;
  const hashing = times(40, () => hashPassword(PASSWORD, hashCost).then(() => (hashed += 1)));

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
